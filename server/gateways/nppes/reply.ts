import * as z from 'zod';
import { NPI_FAILURES, type NpiFailure, type NpiLookup } from '../../../src/models/accounts/npiLookup';
import type { PharmacyListing } from '../../../src/models/pharmacies/pharmacy';

// The registry has changed numbers into strings before, and sends null and '' alike for a gap.
const loose = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? '').trim());

const record = z.object({
  number: loose,
  enumeration_type: z.enum(['NPI-1', 'NPI-2']),
  basic: z.object({
    status: loose,
    first_name: loose,
    middle_name: loose,
    last_name: loose,
    credential: loose,
    organization_name: loose,
  }),
  addresses: z
    .array(
      z.object({
        address_purpose: loose,
        address_1: loose,
        address_2: loose,
        city: loose,
        state: loose,
        postal_code: loose,
        telephone_number: loose,
      }),
    )
    .default([]),
  taxonomies: z.array(z.object({ desc: loose, primary: z.boolean().nullish() })).default([]),
  other_names: z.array(z.object({ type: loose, organization_name: loose })).default([]),
});
type RegistryRecord = z.infer<typeof record>;

// Refusals come with HTTP 200 and no `results`.
const registryReply = z.union([
  z.object({ results: z.array(record) }),
  z.object({ Errors: z.array(z.object({ field: loose, description: loose })) }),
]);

function failure(outcome: NpiFailure): NpiLookup {
  return { outcome, message: NPI_FAILURES[outcome] };
}

// A reactivated record keeps its deactivation date, so only the status counts.
function isActive({ basic }: RegistryRecord): boolean {
  return basic.status === 'A' || basic.status === '';
}

function locationOf({ addresses }: RegistryRecord): RegistryRecord['addresses'][number] | undefined {
  return addresses.find(({ address_purpose }) => address_purpose === 'LOCATION');
}

function words(...parts: string[]): string {
  return parts.filter(Boolean).join(' ');
}

/** What the registry's reply says about an NPI. A reply that says nothing about it counts as no reply. */
export function readProvider(body: unknown, npi: string): NpiLookup {
  const reply = registryReply.safeParse(body).data;
  if (!reply) return failure('unreachable');
  if ('Errors' in reply) {
    if (reply.Errors.some(({ description }) => /deactivated/i.test(description)))
      return failure('deactivated');
    return failure(reply.Errors.some(({ field }) => field === 'number') ? 'not_found' : 'unreachable');
  }

  const match = reply.results.find(({ number }) => number === npi);
  if (!match) return failure('not_found');
  if (match.enumeration_type === 'NPI-2') return failure('organization');
  if (!isActive(match)) return failure('deactivated');

  const { first_name, middle_name, last_name, credential } = match.basic;
  if (!last_name) return failure('unreachable');
  const location = locationOf(match);
  return {
    outcome: 'found',
    npi,
    name: words(first_name, middle_name, last_name),
    credential: credential || null,
    specialty: (match.taxonomies.find(({ primary }) => primary) ?? match.taxonomies[0])?.desc || null,
    location: location ? `${location.city}, ${location.state}` : null,
  };
}

/** The pharmacies in a search reply, or null when the registry refused or sent something else. */
export function readPharmacies(body: unknown): PharmacyListing[] | null {
  const reply = registryReply.safeParse(body).data;
  if (!reply || 'Errors' in reply) return null;

  return reply.results.flatMap((result) => {
    const location = locationOf(result);
    if (!location || result.enumeration_type !== 'NPI-2' || !isActive(result)) return [];
    const shop = result.other_names.find(({ type }) => type === 'Doing Business As');
    return {
      name: shop?.organization_name || result.basic.organization_name,
      address_line: words(location.address_1, location.address_2),
      city: location.city,
      region: location.state,
      postal_code: location.postal_code.slice(0, 5),
      phone: location.telephone_number,
      npi: result.number,
    };
  });
}
