import * as z from 'zod';
import { id, instant } from '../common/fields';

const value = z.union([z.string(), z.number(), z.boolean()]).nullable();

/** One field of one edit. `version` is the version that the edit made. */
export const fieldChange = z.object({
  version: z.int(),
  at: instant,
  by: id,
  by_name: z.string(),
  field: z.string(),
  from: value,
  to: value,
});
export type FieldChange = z.infer<typeof fieldChange>;
