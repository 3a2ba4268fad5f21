import { addDays, clockIn, dateIn, instantAt, weekdayOf } from '../common/calendar';
import { MINUTE_MS } from '../common/durations';
import type { Appointment } from './appointment';

export type Span = Pick<Appointment, 'starts_at' | 'duration_min'>;
export type Booking = Span & Pick<Appointment, 'status'>;

const OFFICE_HOURS = { opens: '08:00', closes: '17:00' };
const STEP_MINUTES = 15;
const LEAST_APART_MINUTES = 30;
const SUGGESTIONS = 8;
export const FREE_TIME_DAYS = 28;

/** A start so far outside office hours that AM and PM were probably mixed up. */
export function isAtNight(time: string): boolean {
  return time < '06:00' || time >= '21:00';
}

export function endOf({ starts_at, duration_min }: Span): number {
  return Date.parse(starts_at) + duration_min * MINUTE_MS;
}

interface Stretch {
  start: number;
  end: number;
}

function stretchOf(span: Span): Stretch {
  return { start: Date.parse(span.starts_at), end: endOf(span) };
}

/** One visit may start as another ends. */
function meet(one: Stretch, other: Stretch): boolean {
  return one.start < other.end && other.start < one.end;
}

function holdsTime({ status }: Booking): boolean {
  return status !== 'cancelled' && status !== 'no_show';
}

export function overlaps(wanted: Span, booked: Booking): boolean {
  return holdsTime(booked) && meet(stretchOf(wanted), stretchOf(booked));
}

/** The same time on the practice's clock some days on, whatever daylight saving does in between. */
export function daysLater(starts_at: string, days: number, timeZone: string): string {
  if (days === 0) return new Date(starts_at).toISOString();
  return instantAt(addDays(dateIn(starts_at, timeZone), days), clockIn(starts_at, timeZone), timeZone);
}

export function weeklyStarts(starts_at: string, weeks: number, timeZone: string): string[] {
  return Array.from({ length: weeks }, (_, week) => daysLater(starts_at, week * 7, timeZone));
}

const REPEATED = ['provider_id', 'type', 'duration_min', 'reason'] as const;
type Repeated = Booking & Pick<Appointment, (typeof REPEATED)[number]>;
/** A series survives a holiday. The same slot after a longer gap is a follow-up booked by itself. */
const MOST_WEEKS_MISSED = 2;

/** Among a patient's booked visits, those that repeat `first` in the rest of its `weeks`, soonest first. */
export function repeatsOf<Visit extends Repeated>(
  first: Repeated,
  booked: readonly Visit[],
  { weeks, timeZone }: { weeks: number; timeZone: string },
): Visit[] {
  const alike = booked.filter(
    (visit) => visit.status === 'scheduled' && REPEATED.every((field) => visit[field] === first[field]),
  );
  const repeats: Visit[] = [];
  let missed = 0;
  for (const start of weeklyStarts(first.starts_at, weeks, timeZone).slice(1)) {
    const repeat = alike.find(({ starts_at }) => starts_at === start);
    if (repeat) repeats.push(repeat);
    missed = repeat ? 0 : missed + 1;
    if (missed > MOST_WEEKS_MISSED) break;
  }
  return repeats;
}

/** Sunday to Saturday. */
export function weekOf(date: string): string[] {
  return Array.from({ length: 7 }, (_, day) => addDays(date, day - weekdayOf(date)));
}

interface FreeTimeSearch {
  from: string;
  duration_min: number;
  booked: readonly Booking[];
  timeZone: string;
  now: number;
}

/**
 * Starts in office hours that clash with nothing, one after another: all through `from`, so that its afternoon
 * is offered too, and then on weekdays until there are enough.
 */
export function freeTimes({ from, duration_min, booked, timeZone, now }: FreeTimeSearch): string[] {
  const taken = booked.filter(holdsTime).map(stretchOf);
  const found: string[] = [];
  for (let day = 0; day < FREE_TIME_DAYS && found.length < SUGGESTIONS; day++) {
    const date = addDays(from, day);
    if (day > 0 && weekdayOf(date) % 6 === 0) continue;
    const opens = Date.parse(instantAt(date, OFFICE_HOURS.opens, timeZone));
    const closes = Date.parse(instantAt(date, OFFICE_HOURS.closes, timeZone));
    const thatDay = taken.filter((visit) => meet(visit, { start: opens, end: closes }));

    let earliest = now;
    for (let at = opens; at + duration_min * MINUTE_MS <= closes; at += STEP_MINUTES * MINUTE_MS) {
      const wanted = { start: at, end: at + duration_min * MINUTE_MS };
      if (at < earliest || thatDay.some((visit) => meet(wanted, visit))) continue;
      if (found.push(new Date(at).toISOString()) === SUGGESTIONS && day > 0) break;
      earliest = at + Math.max(duration_min, LEAST_APART_MINUTES) * MINUTE_MS;
    }
  }
  return found;
}
