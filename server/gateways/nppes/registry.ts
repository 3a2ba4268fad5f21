import type { NpiLookup } from '../../../src/models/accounts/npiLookup';
import type { PharmacyListing } from '../../../src/models/pharmacies/pharmacy';
import type { Place } from '../../../src/models/pharmacies/pharmacyInput';
import type { Settings } from '../../settings';
import { readPharmacies, readProvider } from './reply';

const TIMEOUT_MS = 8000;

type RegistrySettings = Pick<Settings, 'NPPES_URL'>;

/** The registry's JSON, or undefined when it is down, slow or showing a maintenance page. */
async function ask({ NPPES_URL }: RegistrySettings, criteria: Record<string, string>): Promise<unknown> {
  const url = new URL(NPPES_URL);
  url.search = new URLSearchParams({ version: '2.1', ...criteria }).toString();
  return fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS), redirect: 'error' })
    .then((response): Promise<unknown> | undefined =>
      response.ok ? response.json() : response.body?.cancel(),
    )
    .catch(() => undefined);
}

export async function lookUpProvider(settings: RegistrySettings, npi: string): Promise<NpiLookup> {
  return readProvider(await ask(settings, { number: npi }), npi);
}

/** Pharmacies whose shop, not only their head office, is in a place. Null when the registry fails. */
export async function findPharmacies(
  settings: RegistrySettings,
  place: Place,
): Promise<PharmacyListing[] | null> {
  const criteria = { enumeration_type: 'NPI-2', taxonomy_description: 'Pharmacy', limit: '200', ...place };
  const isThere = (listing: PharmacyListing): boolean =>
    'state' in place ? listing.region === place.state : listing.postal_code === place.postal_code;
  const listings = readPharmacies(await ask(settings, { ...criteria, address_purpose: 'LOCATION' }));
  return listings && listings.filter(isThere).sort((a, b) => a.name.localeCompare(b.name));
}
