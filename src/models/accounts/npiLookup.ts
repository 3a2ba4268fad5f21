import * as z from 'zod';
import { foldWords } from '../patients/names';

const npiFailure = z.enum(['not_found', 'deactivated', 'organization', 'unreachable']);
export type NpiFailure = z.infer<typeof npiFailure>;

export const NPI_FAILURES: Record<NpiFailure, string> = {
  not_found: 'The registry has no provider with this NPI. Check the number.',
  deactivated: 'This NPI has been deactivated. The provider must ask CMS to reactivate it.',
  organization: 'This NPI belongs to an organization. Enter the provider’s own NPI.',
  unreachable: 'The NPI registry could not be reached. Try again in a moment.',
};

const registeredProvider = z.object({
  outcome: z.literal('found'),
  npi: z.string(),
  name: z.string(),
  credential: z.string().nullable(),
  specialty: z.string().nullable(),
  location: z.string().nullable(),
});
export type RegisteredProvider = z.infer<typeof registeredProvider>;

export const npiLookup = z.union([
  registeredProvider,
  z.object({ outcome: npiFailure, message: z.string() }),
]);
export type NpiLookup = z.infer<typeof npiLookup>;

/** Whether the registry's first and last names both appear in the account's name. */
export function namesAgree(registryName: string, fullName: string): boolean {
  const registered = foldWords(registryName);
  const own = foldWords(fullName);
  return [registered.at(0), registered.at(-1)].every((word) => word !== undefined && own.includes(word));
}
