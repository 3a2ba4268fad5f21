import * as z from 'zod';
import { prescription } from '../prescriptions/prescription';

/** History is the prescriptions whose supply reaches into this many past days. */
export const HISTORY_DAYS = 400;
export const MAX_HISTORY = 500;

/** A prescription that is pending or that a pharmacy may have filled. */
export const pastPrescription = prescription.extend({
  provider_name: z.string(),
  /** Whether its entry in the medication list is active; null when it has none. */
  on_list: z.boolean().nullable(),
});
export type PastPrescription = z.infer<typeof pastPrescription>;

/** A few days that carry a regular prescription on to a visit. */
export function isBridge({ one_off, renews_id }: Pick<PastPrescription, 'one_off' | 'renews_id'>): boolean {
  return one_off && renews_id !== null;
}
