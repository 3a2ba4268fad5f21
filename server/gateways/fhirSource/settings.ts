import * as z from 'zod';

export const fhirSourceSettings = {
  /** How long a pull waits for the existing system to prepare and deliver an export. */
  SYNC_TIMEOUT_MINUTES: z.coerce.number().int().min(1).max(600).default(240),
};
