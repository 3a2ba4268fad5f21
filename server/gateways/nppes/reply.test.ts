import fc from 'fast-check';
import { expect, test } from 'vitest';
import { REGISTERED_PHARMACIES } from '../../demo/directory';
import { pharmacyRecord, providerRecord } from '../../demo/standIns/registryRecords';
import { readPharmacies, readProvider } from './reply';

const NPI = '1234567893';
const JANE = providerRecord(NPI, 'Jane Doe');
const outcomeOf = (...results: unknown[]): string => readProvider({ results }, NPI).outcome;

test('a record with nothing but a name and a credential is enough', () => {
  const basic = { first_name: 'JANE', last_name: 'DOE', credential: 'MD' };
  const reply = { result_count: 1, results: [{ number: NPI, enumeration_type: 'NPI-1', basic }] };
  expect(readProvider(reply, NPI)).toEqual({
    outcome: 'found',
    npi: NPI,
    name: 'JANE DOE',
    credential: 'MD',
    specialty: null,
    location: null,
  });
});

test('a deactivated NPI is known by its error or by its status', () => {
  const Errors = [{ field: 'number', number: '15', description: `CMS deactivated NPI ${NPI}` }];
  expect(readProvider({ Errors }, NPI).outcome).toBe('deactivated');
  expect(outcomeOf(providerRecord(NPI, 'Jane Doe', 'D'))).toBe('deactivated');
});

test('a reactivated NPI is active, although it keeps its deactivation date', () => {
  expect(outcomeOf({ ...JANE, basic: { ...JANE.basic, deactivation_date: '2019-01-01' } })).toBe('found');
});

test('a record for another number verifies nothing', () => {
  expect(outcomeOf(providerRecord('1999999901', 'John Roe'))).toBe('not_found');
});

test('any other JSON counts as no answer', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (body) => {
      expect([readProvider(body, NPI).outcome, readPharmacies(body)]).toEqual(['unreachable', null]);
    }),
    { seed: 1 },
  );
});

test('a pharmacy has its shop’s name and address, not its owner’s', () => {
  const [first] = readPharmacies({ results: [...REGISTERED_PHARMACIES.map(pharmacyRecord), JANE] }) ?? [];
  expect(first).toMatchObject({ name: 'DERBY SQUARE PHARMACY', city: 'SALEM', postal_code: '01970' });
  expect(readPharmacies({ results: [JANE] })).toEqual([]);
});
