import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { AuditEvent } from '../../../src/models/audit/auditEvent';

// Stored seals depend on everything in this file. A new format needs a new purpose.
export const SEAL_PURPOSE = 'audit-seal';

const HASH_BYTES = 16;
const DIGEST_BYTES = HASH_BYTES + 8;

export interface Seal {
  practice_id: string;
  seq: number;
  event_ids: string[];
  digests: Uint8Array;
  sealed_at: string;
  mac: string;
}

/** Where a practice's chain ended at some moment. */
export type ChainHead = Pick<Seal, 'practice_id' | 'seq' | 'mac'>;

/** An event with its detail as PostgreSQL prints it, which no JSON parser has had a chance to round. */
export type SealedEvent = Omit<AuditEvent, 'detail'> & { detail: string };

export const SEALED_COLUMNS = sql`
  e.id, e.practice_id, e.actor_id, e.entity, e.entity_id, e.patient_id, e.action, e.outcome, e.detail::text, e.at`;

/** A hash of what the event says, then its time in the clear, so that a move can be told from an edit. */
export function digestOf(event: SealedEvent): Buffer {
  const { id, practice_id, actor_id, entity, entity_id, patient_id, action, outcome, detail } = event;
  const content = JSON.stringify([
    id,
    practice_id,
    actor_id,
    entity,
    entity_id,
    patient_id,
    action,
    outcome,
    detail,
  ]);
  const digest = createHash('sha256').update(content).digest().subarray(0, DIGEST_BYTES);
  digest.writeDoubleBE(Date.parse(event.at), HASH_BYTES);
  return digest;
}

/** How an event now differs from its place in a seal. */
export function compareWithSeal(
  event: SealedEvent | undefined,
  { digests }: Seal,
  position: number,
): 'removed' | 'changed' | 'reordered' | null {
  if (!event) return 'removed';
  const sealed = digests.subarray(position * DIGEST_BYTES, (position + 1) * DIGEST_BYTES);
  const current = digestOf(event);
  if (current.equals(sealed)) return null;
  return current.subarray(0, HASH_BYTES).equals(sealed.subarray(0, HASH_BYTES)) ? 'reordered' : 'changed';
}

/** What a seal's `mac` is made over. `previous` is the `mac` before it, or '' for the first. */
export function linkText(seal: Omit<Seal, 'mac'>, previous: string): string {
  const events = createHash('sha256')
    .update(seal.event_ids.join())
    .update('\n')
    .update(seal.digests)
    .digest('hex');
  return JSON.stringify([seal.practice_id, seal.seq, Date.parse(seal.sealed_at), previous, events]);
}
