import * as z from 'zod';
import { id, instant, plainDate } from '../common/fields';

export const AUDIT_PAGE_SIZE = 50;

const outcome = z.enum(['success', 'failure']);

const auditEvent = z.object({
  id,
  practice_id: id,
  /** Null when the platform itself acted. */
  actor_id: id.nullable(),
  entity: z.string(),
  entity_id: id.nullable(),
  patient_id: id.nullable(),
  action: z.string(),
  outcome,
  detail: z.record(z.string(), z.unknown()),
  at: instant,
});
export type AuditEvent = z.infer<typeof auditEvent>;

/** An event with the names that its ids stand for. */
export const auditEntry = auditEvent.extend({
  actor_name: z.string().nullable(),
  patient_name: z.string().nullable(),
  chart_number: z.string().nullable(),
  /** The person whose account the event is about. */
  subject_name: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const auditFilter = z.object({
  patient_id: id.optional(),
  actor_id: id.optional(),
  entity_id: id.optional(),
  /** First and last day, in the practice's time zone. */
  from: plainDate.optional(),
  to: plainDate.optional(),
  outcome: outcome.optional(),
});
export type AuditFilter = z.infer<typeof auditFilter>;

/** Someone who has viewed a chart or its prescriptions. */
export const chartReader = z.object({
  actor_id: id,
  actor_name: z.string(),
  last_at: instant,
  /** On how many of the practice's days. One visit to a chart is several events, so those are not counted. */
  days: z.int(),
});
export type ChartReader = z.infer<typeof chartReader>;

export const readerFilter = auditFilter.pick({ from: true, to: true }).extend({ patient_id: id });
export type ReaderFilter = z.infer<typeof readerFilter>;

export function actorOf({ actor_id, actor_name }: AuditEntry): string {
  return actor_name ?? (actor_id ? 'Unknown person' : 'The platform');
}
