import { MINUTE_MS } from '../common/durations';
import type { AuditEvent } from './auditEvent';

/** A screen's reads are asked for together, and an open screen follows a change at once. */
const MOMENT_MS = 10_000;
/** After this long without a read, a screen is no longer taken to be open. */
const SITTING_MS = 30 * MINUTE_MS;

interface Opening<Event> {
  /** The read that stands for it: of the chart itself, once there is one. */
  event: Event;
  last_at: number;
  sections: Set<string>;
  refreshes: number;
}

/** The part of the chart's first screen that a view read, if it is one of those fetched beside the chart. */
function sectionOf({ entity, entity_id, detail }: AuditEvent): string | undefined {
  if (entity === 'prescription') return entity_id === null ? 'prescriptions' : undefined;
  return entity === 'patient' && detail.part === 'renewals' ? 'renewals' : undefined;
}

function screenOf(event: AuditEvent): string {
  const { actor_id, patient_id, entity, entity_id, detail } = event;
  const part = sectionOf(event) ? undefined : entity === 'patient' ? detail.part : entity_id;
  return JSON.stringify([actor_id, patient_id, part]);
}

function lineOf<Event extends AuditEvent>({ event, sections, refreshes }: Opening<Event>): Event {
  const read_with_it = [...sections].filter((section) => section !== sectionOf(event)).sort();
  const folded = { ...(read_with_it.length > 0 && { read_with_it }), ...(refreshes > 0 && { refreshes }) };
  return { ...event, detail: { ...event.detail, ...folded } };
}

/**
 * One line for each opening of a patient's screen, from events listed newest first. It takes in the sections read
 * with the chart, and the reads by which the open screen followed changes. The trail and its export keep each read.
 */
export function foldOpenings<Event extends AuditEvent>(events: readonly Event[]): Event[] {
  const changedAt = new Map<string | null, number>();
  const latest = new Map<string, Opening<Event>>();
  const openings: Opening<Event>[] = [];
  const reads = new Set<Event>();

  for (const event of events.toReversed()) {
    if (event.outcome !== 'success' || !event.patient_id || event.action === 'fetch_ahead') continue;
    const at = Date.parse(event.at);
    if (event.action !== 'view') {
      changedAt.set(event.patient_id, at);
      continue;
    }
    const section = sectionOf(event);
    let opening = latest.get(screenOf(event));
    const since = at - (opening?.last_at ?? -Infinity);
    const isTogether = since <= MOMENT_MS && Boolean(section ?? (opening && sectionOf(opening.event)));
    const isRefresh = since <= SITTING_MS && at - (changedAt.get(event.patient_id) ?? -Infinity) <= MOMENT_MS;
    if (!opening || !(isTogether || isRefresh)) {
      opening = { event, last_at: at, sections: new Set(), refreshes: 0 };
      latest.set(screenOf(event), opening);
      openings.push(opening);
    } else if (!section) {
      if (sectionOf(opening.event)) opening.event = event;
      else opening.refreshes += 1;
    }
    if (section) opening.sections.add(section);
    opening.last_at = at;
    reads.add(event);
  }

  const lines = new Map(openings.map((opening) => [opening.event, lineOf(opening)]));
  return events.flatMap((event) => (reads.has(event) ? (lines.get(event) ?? []) : event));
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
