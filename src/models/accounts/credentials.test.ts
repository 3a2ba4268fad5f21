import { expect, test } from 'vitest';
import {
  mayCompleteGrant,
  missingCredentials,
  type CredentialFacts,
  type DeaRegistration,
} from './credentials';
import { namesAgree } from './npiLookup';

const TODAY = '2027-01-05';
const AT = '2027-01-01T12:00:00.000Z';

function until(expires_on: string | null): DeaRegistration {
  return { id: 'r', user_id: 'jane', dea_number: 'FD1234563', suffix: null, state: 'MA', expires_on };
}

const READY: CredentialFacts = {
  user_id: 'jane',
  full_name: 'Jane Doe',
  role: 'provider',
  active: true,
  npi: '1234567893',
  npi_verified_at: AT,
  registry_name: 'JANE DOE',
  registrations: [until('2028-01-31')],
  suspended_reason: null,
  grant_entered_by: null,
  grant_entered_at: null,
  grant_completed_by: null,
  grant_completed_at: null,
  separate_authenticator: false,
  live_pharmacy: false,
};
const LIVE = { live_pharmacy: true, separate_authenticator: true };

test.each<[Partial<CredentialFacts>, string[]]>([
  [{}, []],
  [
    { npi: null, npi_verified_at: null, registrations: [] },
    ['No NPI is recorded', 'No DEA registration is recorded'],
  ],
  [{ npi_verified_at: null }, ['The NPI has not been verified']],
  [{ registrations: [until(TODAY)] }, []],
  [{ registrations: [until(null)] }, []],
  [
    { registrations: [until('2027-01-04'), until('2025-06-30')] },
    ['The DEA registration expired on Jan 4, 2027'],
  ],
  [{ registrations: [until('2027-01-04'), until('2029-06-30')] }, []],
  [{ suspended_reason: 'revoked' }, ['Signing rights were revoked']],
  [{ role: 'staff' }, ['Only providers can sign']],
  [LIVE, ['Signing rights have not been granted']],
  [{ ...LIVE, grant_entered_at: AT }, ['A second person must complete the grant of signing rights']],
  [{ ...LIVE, grant_entered_at: AT, grant_completed_at: AT }, []],
  [
    { live_pharmacy: true, grant_entered_at: AT, grant_completed_at: AT },
    ['No authenticator is attested as separate from the signing device'],
  ],
])('with %j, what is missing is %j', (change, missing) => {
  expect(missingCredentials({ ...READY, ...change }, TODAY)).toEqual(missing);
});

test.each([
  [{ id: 'jane', role: 'provider', is_admin: false }, true],
  [{ id: 'partner', role: 'provider', is_admin: true }, true],
  [{ id: 'partner', role: 'provider', is_admin: false }, false],
  [{ id: 'manager', role: 'staff', is_admin: true }, false],
  [{ id: 'first', role: 'provider', is_admin: true }, false],
] as const)('%j may complete a grant: %s', (person, may) => {
  expect(mayCompleteGrant({ user_id: 'jane', grant_entered_by: 'first' }, person)).toBe(may);
});

test.each([
  ['JANE Q DOE', 'Dr. Jane Doe', true],
  ['JOSE OGRADY', 'José O’Grady', true],
  ['JOHN DOE', 'Jane Doe', false],
])('the registry’s %s agrees with %s: %s', (registered, own, agrees) => {
  expect(namesAgree(registered, own)).toBe(agrees);
});
