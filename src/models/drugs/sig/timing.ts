import type { Range } from './amounts';
import type { Moment, Term } from './terms';

type Rate = Extract<Term, { kind: 'rate' }>;

/** One way of saying when: "twice daily", or "in the morning and at noon". */
interface Group {
  rate?: Rate;
  daily?: boolean;
  moments: Moment[];
}

export interface Timing {
  /** Doses a day, on average. */
  times: Range;
  /** The times of day, when nothing else says how often. */
  moments: Moment[];
  /** It says only "daily". */
  plain: boolean;
  everyDay: boolean;
}

type Joint = 'and' | 'or' | 'comma' | undefined;

const ONCE: Rate = { kind: 'rate', times: [1, 1], interval: false };

export function isSameMoment(a: Moment, b: Moment): boolean {
  return a.hours[0] === b.hours[0] && a.hours[1] === b.hours[1];
}

/** "In the afternoon after lunch" and "every morning, at 8 am" each name one time. */
function restates(last: Moment, next: Moment, joint: Joint): boolean {
  const overlap = last.hours[0] <= next.hours[1] && next.hours[0] <= last.hours[1];
  if (joint === 'and') return false;
  return joint === 'or' || isSameMoment(last, next) || (overlap && (!joint || last.clock || next.clock));
}

function joinedRate(group: Group, next: Rate, joint: Joint): Rate | null {
  const rate = group.rate ?? (joint === 'or' && group.daily ? ONCE : undefined);
  if (!rate) return joint === 'or' ? null : next;
  const least = Math.min(rate.times[0], next.times[0]);
  if (joint === 'or') return { ...next, times: [least, Math.max(rate.times[1], next.times[1])] };
  // "Every 4 hours, up to 3 times daily": the lower rate is the limit.
  if (rate.interval === next.interval) return null;
  return { ...next, times: [least, Math.min(rate.times[1], next.times[1])] };
}

function groupsOf(terms: Term[]): Group[] | null {
  let group: Group = { moments: [] };
  const groups = [group];
  let last: Term | undefined;
  let joint: Joint;
  let openEnded = false;
  for (const term of terms) {
    if (term.kind === 'and' || term.kind === 'or') joint = last && term.kind;
    else if (term.kind === 'comma') joint ??= last && 'comma';
    // "Twice daily and as needed" has no ceiling.
    else if (term.kind === 'prn') openEnded ||= joint === 'and' || joint === 'or';
    else if (term.kind === 'moment' || term.kind === 'rate' || term.kind === 'daily') {
      const before = term.kind === 'moment' && last?.kind === 'moment' ? last : undefined;
      if (joint === 'and' && !before) groups.push((group = { moments: [] }));
      if (term.kind === 'rate') {
        const rate = joinedRate(group, term, joint);
        if (!rate) return null;
        group.rate = rate;
      } else if (joint === 'or' && !before) return null;
      else if (term.kind !== 'moment') group.daily = true;
      else if (!before || !restates(before, term, joint)) group.moments.push(term);
      [last, joint, openEnded] = [term, undefined, false];
    }
  }
  return openEnded ? null : groups;
}

function timesOf({ rate, moments, daily }: Group): Range | null {
  // "Twice daily, morning and noon" agrees with itself. "Three times daily at bedtime" does not.
  if (rate) return moments.length === 0 || moments.length === rate.times[1] ? rate.times : null;
  const times = moments.length || Number(daily ?? 0);
  return [times, times];
}

/** How often the terms around one dose say to take it. Null when they contradict each other or run on. */
export function timingOf(terms: Term[]): Timing | null {
  const groups = groupsOf(terms);
  const [days, ...otherDays] = terms.filter((term) => term.kind === 'days');
  if (!groups || otherDays.length > 0) return null;

  const times: Range = [0, 0];
  for (const group of groups) {
    const range = timesOf(group);
    if (!range) return null;
    times[0] += range[0];
    times[1] += range[1];
  }
  const moments = groups.every(({ rate, moments }) => !rate && moments.length > 0)
    ? groups.flatMap((group) => group.moments)
    : [];
  if (!days) {
    const plain = groups.length === 1 && moments.length === 0 && times[1] === 1;
    return { times, moments, plain, everyDay: true };
  }

  // "Daily and weekly" and "every 6 hours, 3 times weekly" could each mean two things.
  const before = terms
    .slice(0, terms.indexOf(days))
    .findLast(({ kind }) => kind !== 'comma' && kind !== 'prn');
  if (before?.kind === 'or' || (before?.kind === 'and' && times[1] > 0)) return null;
  if (days.countsDoses && times[1] > 1) return null;
  const [least, most] = times[1] > 0 ? times : ONCE.times;
  return { times: [least * days.share[0], most * days.share[1]], moments, plain: false, everyDay: false };
}
