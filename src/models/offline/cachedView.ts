import * as z from 'zod';
import { id, instant } from '../common/fields';

export const MAX_VIEWS_PER_REPORT = 200;

/** A look at a patient's record that the server did not see, because the device's copy served it. */
export const cachedView = z.object({
  /** Becomes the audit event's id, so a repeated report adds nothing. */
  id,
  entity: z.enum(['patient', 'prescription', 'thread']),
  entity_id: id,
  patient_id: id,
  /** By the device's clock. */
  viewed_at: instant,
});
export type CachedView = z.infer<typeof cachedView>;
