import * as z from 'zod';

/** Where a prescription goes once it is signed. */
export const pharmacyConnection = z.enum(['none', 'simulated', 'live']);
export type PharmacyConnection = z.infer<typeof pharmacyConnection>;
