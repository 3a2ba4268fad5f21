import * as z from 'zod';
import { id, instant, optionalText, plainDate } from '../common/fields';

const chainFault = z.object({
  kind: z.enum(['changed', 'removed', 'reordered', 'inserted', 'broken_seal', 'cut_off']),
  /** The seal at which it was found. */
  seq: z.number().nullable(),
  event_id: id.nullable(),
});
export type ChainFault = z.infer<typeof chainFault>;

export function describeFault({ kind, seq, event_id }: ChainFault): string {
  switch (kind) {
    case 'changed':
      return `Event ${event_id} was changed (seal ${seq})`;
    case 'removed':
      return event_id ? `Event ${event_id} was removed (seal ${seq})` : `Seal ${seq} was removed`;
    case 'reordered':
      return `Event ${event_id} was moved in time, out of its order (seal ${seq})`;
    case 'inserted':
      return `Event ${event_id} is outside the chain`;
    case 'broken_seal':
      return `Seal ${seq} was altered or reordered, or was made with another key`;
    case 'cut_off':
      return `The chain once reached seal ${seq}, and its end has been cut off or replaced`;
  }
}

/** The auditable events of 21 CFR 1311.150(a) that appear in the trail. */
export const incidentKind = z.enum(['access', 'prescription', 'permission', 'operator']);
export type IncidentKind = z.infer<typeof incidentKind>;

export const INCIDENT_KINDS: Record<IncidentKind, string> = {
  access: 'Refused sign-ins and access',
  prescription: 'Refused or failed prescription actions',
  permission: 'Permission changes',
  operator: 'Actions from the server’s command line',
};

export const incidentReport = z.object({
  id,
  day: plainDate,
  /** Every event of the day, incident or not. */
  event_count: z.number(),
  counts: z.record(incidentKind, z.number()),
  /** Interference with the trail itself. */
  chain_faults: z.array(chainFault),
  created_at: instant,
  reviewed_by: id.nullable(),
  reviewed_at: instant.nullable(),
  review_note: z.string().nullable(),
});
export type IncidentReport = z.infer<typeof incidentReport>;

export function findingsIn({
  counts,
  chain_faults,
}: Pick<IncidentReport, 'counts' | 'chain_faults'>): number {
  return Object.values(counts).reduce((sum, count) => sum + count, chain_faults.length);
}

export const reportReview = z.object({ note: optionalText('Note', 1000) });
