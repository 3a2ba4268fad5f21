import * as z from 'zod';
import { id, requiredText } from '../common/fields';
import { requestFields } from '../requests/requestInput';

export const version = z.int('The version is required').min(1).max(1_000_000);

export const reason = requiredText('Reason', 500);
export const reasonInput = z.object({ reason });

export const approval = z.object({
  // Checked last, so that a missing proof hides neither a 403 nor a 409.
  proof: z.string().max(200).default(''),
  version,
  /** A reason for each serious warning, named by its key. */
  overrides: z
    .array(z.object({ key: z.string().max(1000), reason }))
    .max(100)
    .default([]),
});
export type Approval = z.output<typeof approval>;

export const outOfStockInput = requestFields
  .pick({ pharmacy_id: true, pharmacy_name: true })
  .extend({ id: id.optional() });
export type OutOfStockInput = z.output<typeof outOfStockInput>;
