import { afterAll, expect, test } from 'vitest';
import {
  countImportHolds,
  decideImportHolds,
  listImportHolds,
} from '../../../src/interfaces/contract/imports';
import type { BulkDecision } from '../../../src/models/imports/holds';
import type { Caller } from '../../testing/caller';
import { activeTitles, chartFor, importFiles } from '../../testing/imports';
import { addTestPatient } from '../../testing/patients';
import { startTestServer } from '../../testing/server';

const server = await startTestServer();
afterAll(server.close);

const patients = (...rows: string[]): string => ['MRN,Last Name,First Name,DOB', ...rows].join('\n');
const countsOf = async (admin: Caller): Promise<object> =>
  (await admin.call(listImportHolds, { query: {} })).counts;

const MAIN = patients('1,Rivera,Ana,1961-03-04', '2,Okafor,Ben,1970-01-02', '3,Chen,Lily,1980-05-06');

/** A second office, which also numbers its charts from 1. */
const SECOND = {
  'patients.csv': patients('1,Stranger,Tom,1990-07-08', '2,Okafor,Dan,1970-01-02', '3,Rivera,Ana,1961-03-04'),
  'allergies.csv': 'MRN,Patient Name,Allergen\n1,"Stranger, Tom",Morphine',
};

async function twoOffices(): Promise<{ admin: Caller; staff: Caller }> {
  const { admin, staff } = await server.newPractice();
  await importFiles(admin, { 'patients.csv': MAIN });
  await importFiles(admin, SECOND, { source: 'Second office' });
  return { admin, staff };
}

test('someone with another’s number is held against their own namesake, not against that chart', async () => {
  const { admin } = await twoOffices();
  const { items } = await admin.call(listImportHolds, { query: {} });
  expect(
    items.map(({ likeness, incoming, candidate }) => [likeness, incoming.first_name, candidate.first_name]),
  ).toEqual([
    ['number', 'Tom', 'Ana'],
    ['partial', 'Dan', 'Ben'],
    ['namesake', 'Ana', 'Ana'],
  ]);
  expect((await admin.call(listImportHolds, { query: { likeness: 'partial' } })).items).toHaveLength(1);
});

test('those who share only a number get charts all at once, and later lists tell the two apart', async () => {
  const { admin, staff } = await twoOffices();
  const body = { likeness: 'number', decision: 'different' } as const;
  expect(await admin.call(decideImportHolds, { body })).toEqual({ decided: 1, remaining: 0 });
  expect(await countsOf(admin)).toEqual({ number: 0, partial: 1, namesake: 1 });

  await importFiles(admin, {
    'allergies.csv': 'MRN,Patient Name,Allergen\n1,Tom Stranger,Latex\n1,Ana Rivera,Sulfa',
  });
  expect(activeTitles(await chartFor(staff, 'stranger'), 'allergy')).toEqual(['Latex', 'Morphine']);
  expect(activeTitles(await chartFor(staff, 'rivera'), 'allergy')).toEqual(['Sulfa']);
});

test('someone who got a chart while they waited is held against it, and gets no second one', async () => {
  const { admin, staff } = await twoOffices();
  const tom = await addTestPatient(staff, {
    first_name: 'Tom',
    last_name: 'Stranger',
    date_of_birth: '1990-07-08',
  });
  const body = { likeness: 'number', decision: 'different' } as const;
  expect(await admin.call(decideImportHolds, { body })).toEqual({ decided: 0, remaining: 0 });
  const { items } = await admin.call(listImportHolds, { query: { likeness: 'namesake' } });
  expect(items.at(-1)).toMatchObject({ candidate: { id: tom.id }, allergies: 1, source: 'Second office' });
});

test('no charts are joined in bulk, and no lookalike gets a second chart in bulk', async () => {
  const { admin } = await twoOffices();
  for (const asked of [
    'number same',
    'partial same',
    'namesake same',
    'partial different',
    'namesake different',
  ]) {
    const [likeness, decision] = asked.split(' ');
    const body = { likeness, decision } as BulkDecision;
    await expect(admin.call(decideImportHolds, { body })).rejects.toThrow(': 400 ');
  }
  expect(await admin.call(countImportHolds)).toEqual({ total: 3 });
});

test('a long list is discarded in shares, and only the kind that was asked for', async () => {
  const { admin } = await twoOffices();
  const rows = Array.from(
    { length: 205 },
    (_, day) => `1,Other,Uma,${new Date(day * 864e5).toISOString().slice(0, 10)}`,
  );
  await importFiles(admin, { 'patients.csv': patients(...rows) });
  const body = { likeness: 'number', decision: 'discard' } as const;
  expect(await admin.call(decideImportHolds, { body })).toEqual({ decided: 200, remaining: 6 });
  expect(await admin.call(decideImportHolds, { body })).toEqual({ decided: 6, remaining: 0 });
  expect(await countsOf(admin)).toEqual({ number: 0, partial: 1, namesake: 1 });
});
