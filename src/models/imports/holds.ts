import * as z from 'zod';
import { id } from '../common/fields';
import { patientIdentity } from '../patients/patient';
import { likeness, type Likeness } from './likeness';

const person = patientIdentity
  .pick({ first_name: true, last_name: true, date_of_birth: true, sex: true })
  .extend({
    chart_number: z.string().nullable(),
    phone: z.string().nullable(),
    address_line: z.string().nullable(),
  });
export type HeldPerson = z.infer<typeof person>;

export const importHold = z.object({
  id,
  source: z.string(),
  reason: z.string(),
  likeness,
  incoming: person,
  candidate: person.extend({ id }),
  /** How many records wait with the patient, and how many of them are allergies. */
  records: z.int(),
  allergies: z.int(),
});
export type ImportHold = z.infer<typeof importHold>;

export const holdDecision = z.enum(['same', 'different', 'discard']);
export type HoldDecision = z.infer<typeof holdDecision>;

export const holdList = z.object({
  items: z.array(importHold),
  total: z.int(),
  /** How many wait of each kind, whichever kind was asked for. */
  counts: z.record(likeness, z.int()),
});
export type HoldList = z.infer<typeof holdList>;

/** Only where nothing but a number is shared is it safe to open charts unseen. Nothing is ever joined unseen. */
export function canSeparateAll(kind: Likeness): boolean {
  return kind === 'number';
}

export const bulkDecision = z
  .object({ likeness, decision: holdDecision.exclude(['same']) })
  .refine((all) => all.decision === 'discard' || canSeparateAll(all.likeness), {
    path: ['decision'],
    message: 'These may have a chart already. Decide them one by one',
  });
export type BulkDecision = z.infer<typeof bulkDecision>;
