import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readPharmacies, readProvider } from './reply';

const FOLDER = join(process.env.SAMPLE_DATA_DIR ?? '', 'nppes');
const recorded = (name: string): unknown => JSON.parse(readFileSync(join(FOLDER, name), 'utf8'));

const EXPECTED: Record<string, object> = {
  'individual.json': {
    outcome: 'found',
    name: 'JANE Q EXAMPLE',
    credential: 'M.D.',
    specialty: 'Orthopaedic Surgery',
    location: 'ANYTOWN, NC',
  },
  'organization.json': { outcome: 'organization' },
  'empty.json': { outcome: 'not_found' },
  // The registry refused the question, which says nothing about the NPI.
  'error-no-criteria.json': { outcome: 'unreachable' },
  'error-needs-more-criteria.json': { outcome: 'unreachable' },
};

test('every recorded registry reply has an expected reading', () => {
  expect(readdirSync(FOLDER).sort()).toEqual(Object.keys(EXPECTED).sort());
});

test.each(Object.entries(EXPECTED))('the registry’s %s is read rightly', (name, reading) => {
  const npi = name === 'organization.json' ? '1999999901' : '1234567893';
  expect(readProvider(recorded(name), npi)).toMatchObject(reading);
});

test('as search replies, an organization is listed at its location and a refusal is not an empty list', () => {
  expect(readPharmacies(recorded('organization.json'))).toMatchObject([
    { name: 'EXAMPLE ANESTHESIA LLC', address_line: '100 EXAMPLE ST', region: 'GA', npi: '1999999901' },
  ]);
  expect(readPharmacies(recorded('empty.json'))).toEqual([]);
  expect(readPharmacies(recorded('error-needs-more-criteria.json'))).toBeNull();
});
