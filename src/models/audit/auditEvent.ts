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

function spelledOut(name: string): string {
  const words = name.replace(/[_.]/g, ' ').replace(/\b(npi|dea|pin|pdmp)\b/g, (word) => word.toUpperCase());
  return words.charAt(0).toUpperCase() + words.slice(1);
}

// What a reviewer meets most, as they would say it.
const PHRASES: Record<string, string> = {
  'patient: view': 'Chart viewed',
  'patient: create': 'Patient added',
  'user: sign_in': 'Sign-in',
  'user: sign_out': 'Sign-out',
  'user: unlock': 'Unlock',
  'user: step_up': 'Two-factor check',
  'user: invite': 'Invitation',
  'user: grant_admin': 'Made an administrator',
  'user: revoke_admin': 'No longer an administrator',
  'audit_trail: view': 'Audit trail viewed',
};

/** Words for any event, whichever feature wrote it: a phrase, or else `Appointment: cancel`. */
export function describeEvent({ entity, action }: Pick<AuditEvent, 'entity' | 'action'>): string {
  const name = `${entity}: ${action}`;
  return PHRASES[name] ?? spelledOut(name);
}

export function actorOf({ actor_id, actor_name }: AuditEntry): string {
  return actor_name ?? (actor_id ? 'Unknown person' : 'The platform');
}

/** An event's detail as labelled lines. */
export function detailLines({ detail }: Pick<AuditEvent, 'detail'>): { label: string; value: string }[] {
  return Object.entries(detail).map(([key, value]) => ({
    label: spelledOut(key),
    value: typeof value === 'string' ? value : JSON.stringify(value),
  }));
}
