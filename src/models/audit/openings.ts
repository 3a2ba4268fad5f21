import { MINUTE_MS } from '../common/durations';
import type { AuditEvent } from './auditEvent';

/** A chart's sections are asked for together, and answered in any order. */
const TOGETHER_MS = MINUTE_MS / 6;

function isRead({ action, outcome, patient_id }: AuditEvent): boolean {
  return action === 'view' && outcome === 'success' && patient_id !== null;
}

function isOpening(event: AuditEvent): boolean {
  return isRead(event) && event.entity === 'patient' && !event.detail.part;
}

/** The part of the chart's first screen that an event read, if it is one of those fetched beside the chart. */
function sectionOf(event: AuditEvent): string | undefined {
  if (!isRead(event)) return undefined;
  if (event.entity === 'prescription') return event.entity_id === null ? 'prescriptions' : undefined;
  return event.entity === 'patient' && event.detail.part === 'renewals' ? 'renewals' : undefined;
}

/**
 * One line for each opening of a chart, naming the sections that were read with it. Each read stays an event of
 * its own in the trail and its export, and one that came with no opening keeps its line.
 */
export function foldOpenings<Event extends AuditEvent>(events: readonly Event[]): Event[] {
  const sections = new Map(events.filter(isOpening).map((opening) => [opening, new Set<string>()]));
  const kept = events.filter((event) => {
    const section = sectionOf(event);
    if (!section) return true;
    const [, read] =
      [...sections].find(
        ([{ actor_id, patient_id, at }, taken]) =>
          actor_id === event.actor_id &&
          patient_id === event.patient_id &&
          Math.abs(Date.parse(at) - Date.parse(event.at)) <= TOGETHER_MS &&
          !taken.has(section),
      ) ?? [];
    read?.add(section);
    return !read;
  });
  return kept.map((event) => {
    const read_with_it = [...(sections.get(event) ?? [])].sort();
    return read_with_it.length > 0 ? { ...event, detail: { ...event.detail, read_with_it } } : event;
  });
}

/** One line for a run of offline copies that one person's devices kept of one patient. */
export function foldCopies<Event extends AuditEvent>(events: readonly Event[]): Event[] {
  const runs: [Event, ...Event[]][] = [];
  for (const event of events) {
    const run = runs.at(-1);
    const same = ['action', 'outcome', 'actor_id', 'patient_id'] as const;
    if (event.action === 'fetch_ahead' && run && same.every((key) => run[0][key] === event[key]))
      run.push(event);
    else runs.push([event]);
  }
  return runs.map(([newest, ...older]) =>
    older.length > 0 ? { ...newest, detail: { ...newest.detail, times: older.length + 1 } } : newest,
  );
}
