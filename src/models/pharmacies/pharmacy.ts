import * as z from 'zod';
import { id, instant } from '../common/fields';
import { formatAddress } from '../patients/demographics';
import { foldName, foldWords } from '../patients/names';

export const MAX_PHARMACIES = 2000;

/** A pharmacy as the NPI registry lists it. The registry has no NCPDP ids. */
export const pharmacyListing = z.object({
  name: z.string(),
  address_line: z.string(),
  city: z.string(),
  region: z.string(),
  postal_code: z.string(),
  phone: z.string(),
  npi: z.string(),
});
export type PharmacyListing = z.infer<typeof pharmacyListing>;

export const pharmacy = pharmacyListing.extend({
  id,
  practice_id: id,
  npi: z.string().nullable(),
  /** What routes an electronic prescription to it. */
  ncpdp_id: z.string().nullable(),
  active: z.boolean(),
  created_at: instant,
});
export type Pharmacy = z.infer<typeof pharmacy>;

/** Whether every typed word is in the pharmacy's name, address or phone number. */
export function matchesPharmacy(candidate: Pharmacy, search: string): boolean {
  const known = foldName(`${candidate.name} ${formatAddress(candidate) ?? ''} ${candidate.phone}`);
  return foldWords(search).every((word) => known.includes(word));
}
