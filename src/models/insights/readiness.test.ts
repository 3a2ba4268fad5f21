import { expect, test } from 'vitest';
import { addDays } from '../common/calendar';
import { checklistOf } from './checklist';
import { describeExpiry } from './holdupWording';
import { type ExpectedPatient, holdupsOf, type ReadinessFacts, type SyncState } from './readiness';

const TODAY = '2027-01-05';
const NOW = Date.parse('2027-01-05T15:00:00Z');
const hoursAgo = (hours: number): string => new Date(NOW - hours * 3_600_000).toISOString();

function judged(facts: Partial<ReadinessFacts>) {
  const viewer = { id: 'me', role: 'staff', is_admin: true } as const;
  const nothing = {
    patients: [],
    failed: [],
    stranded: [],
    prescribers: [],
    own_authenticators: 1,
    sync: null,
  };
  return holdupsOf({ viewer, ...nothing, ...facts }, TODAY, NOW);
}

const kinds = (facts: Partial<ReadinessFacts>): string[] => judged(facts).map(({ kind }) => kind);

test.each<[string, Partial<SyncState>, boolean]>([
  ['that succeeded lately', { last_success_at: hoursAgo(3) }, false],
  ['that has missed one pull', { last_success_at: hoursAgo(9) }, false],
  ['that has missed two pulls', { last_success_at: hoursAgo(9.1) }, true],
  ['whose last pull failed', { last_success_at: hoursAgo(1), error: 'Refused' }, true],
  ['that has not run yet', {}, false],
  ['whose first pull never ended', { last_started_at: hoursAgo(10) }, true],
  ['that is only run by hand', { every_hours: 0, last_success_at: hoursAgo(900) }, false],
])('a sync %s', (_name, state, stopped) => {
  const fresh = { last_started_at: null, last_success_at: null, error: null, running: false };
  expect(kinds({ sync: { source: 'Old EHR', every_hours: 4, ...fresh, ...state } })).toEqual(
    stopped ? ['sync'] : [],
  );
});

test('registrations are listed from 60 days ahead, soonest first, unless a later one takes over', () => {
  const held: [string, number | null][] = [
    ['MA', 60],
    ['NH', 61],
    ['VT', -3],
    ['ME', 5],
    ['ME', 900],
    ['RI', null],
  ];
  const registrations = held.map(([state, days], index) => ({
    id: String(index),
    user_id: 'lee',
    dea_number: 'FL4178932',
    suffix: null,
    state,
    expires_on: days === null ? null : addDays(TODAY, days),
  }));
  expect(
    judged({ prescribers: [{ full_name: 'Hannah Lee', grant_entered_at: null, registrations }] }),
  ).toMatchObject([{ registration: { state: 'VT' } }, { registration: { state: 'MA' } }]);
});

test('only a prescriber is asked for a backup authenticator, and only until there is one', () => {
  const viewer = { id: 'me', role: 'provider', is_admin: false } as const;
  expect(kinds({ viewer })).toEqual(['authenticator']);
  expect(kinds({ viewer, own_authenticators: 2 })).toEqual([]);
  expect(kinds({})).toEqual([]);
});

test.each<[string, ExpectedPatient['allergies'], string[]]>([
  ['no entry', [], ['allergies']],
  ['an allergy', [{ kind: 'allergy', active: true }], []],
  ['only a past allergy', [{ kind: 'allergy', active: false }], ['allergies']],
  ['no known drug allergies', [{ kind: 'allergy', active: true, asserts_none: 'drug' }], []],
  ['only no known food allergies', [{ kind: 'allergy', active: true, asserts_none: 'other' }], ['allergies']],
])('a chart with %s', (_name, allergies, expected) => {
  const address = { address_line: '12 Elm St', city: 'Salem', region: 'MA', postal_code: '01970' };
  const name = {
    first_name: 'Ana',
    last_name: 'Rivera',
    date_of_birth: '1961-03-04',
    sex: 'female',
  } as const;
  const patient = { id: 'ana', chart_number: '1', deceased: false, version: 1, ...name, ...address };
  expect(kinds({ patients: [{ patient, starts_at: null, allergies }] })).toEqual(expected);
});

test('an expiry is said in days, and holds through its last day', () => {
  expect([-1, 0, 1, 24].map((days) => describeExpiry(addDays(TODAY, days), TODAY))).toEqual([
    'Expired Jan 4, 2027',
    'Expires today',
    'Expires tomorrow',
    'Expires in 24 days',
  ]);
});

test('the checklist has every step for a lone administrator, and none for a working practice', () => {
  const founder = { id: 'ada', is_provider: true, can_sign: false };
  const bare = { has_pharmacy: false, has_patient: false, own_authenticators: 1, dismissed: false };
  expect(checklistOf({ ...bare, people: [founder] })).toMatchObject({
    remaining: ['colleagues', 'prescriber', 'pharmacy', 'backup', 'patients'],
    provider_to_verify: 'ada',
  });
  const people = [founder, { id: 'lee', is_provider: true, can_sign: true }];
  const working = { people, has_pharmacy: true, has_patient: true, own_authenticators: 2, dismissed: false };
  expect(checklistOf(working).remaining).toEqual([]);
});
