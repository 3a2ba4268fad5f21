import { expect, test } from 'vitest';
import { readFiles, recordsIn } from '../../../testing/imports';

const ROSTER = 'MRN,Name,DOB\n1,Ana Rivera,1961-03-24';

test.each([
  ['"No known drug, food or latex allergies"', 'asserts-none', []],
  ['"None, per mother"', 'asserts-none', []],
  ['N', 'asserts-none', []],
  ['Allergy status unknown', 'not-recorded', []],
  ['Yes', 'listed', ['Unnamed substance']],
  ['"NKDA, seasonal allergies"', 'listed', ['seasonal allergies']],
])('a roster’s allergy cell %s', async (cell, allergy_state, allergies) => {
  const list = `MRN,Name,DOB,Allergies,Medications\n1,Ana Rivera,1961-03-24,${cell},None`;
  expect(await readFiles({ list })).toMatchObject({
    patients: [{ allergy_state, allergies, medications: [] }],
    skipped: [],
  });
});

test('a denial of one substance is no allergy, and a doubtful denial is kept and pointed out', async () => {
  const list = 'MRN,Allergen\n1,Not allergic to peanuts\n1,None except codeine';
  expect(await readFiles({ ROSTER, list })).toMatchObject({
    patients: [{ allergies: ['None except codeine'] }],
    skipped: [{ where: 'list, row 2' }],
    notices: [{ where: 'list, row 3' }],
  });
});

test('an inactive patient keeps their allergy, its reaction and their address', async () => {
  const list =
    'MRN,Name,DOB,ZIP,Status,Allergy,Reaction\n1,Ana Rivera,1961-03-24,02134,Inactive,Codeine,Hives';
  expect(await recordsIn({ list })).toMatchObject([
    { details: { postal_code: '02134' } },
    { fields: { title: 'Codeine', detail: 'Hives', active: true } },
  ]);
  const report = 'MRN,Patient Status,Allergen,Reaction\n1,Inactive,Codeine,Hives';
  expect((await readFiles({ a: ROSTER, b: report })).patients[0]?.allergies).toEqual(['Codeine']);
});

test.each(['1/1/1900', '1900-01-01 00:00:00.000', '12/30/1899', '0001-01-01', '1970-01-01'])(
  'the date %s ends no allergy and no life',
  async (never) => {
    const records = await recordsIn({
      a: `MRN,Name,DOB,Date of death\n1,Ana Rivera,1961-03-24,${never}`,
      b: `MRN,Allergen,End date\n1,Codeine,${never}`,
    });
    expect(records).toMatchObject([{ details: { deceased: false } }, { fields: { active: true } }]);
  },
);

test.each([
  ['f - Filled', 'scheduled'],
  ['3 - Checked Out', 'completed'],
  ['x - Cancelled', 'cancelled'],
  ['N/S : No-Show', 'no_show'],
])('a schedule report’s status “%s”', async (written, status) => {
  const list = `patientid,apptdate,apptstarttime,apptslotstatus\n1,3/24/2026,09:00 AM,${written}`;
  expect(await recordsIn({ list })).toMatchObject([
    { fields: { status, starts_at: '2026-03-24T13:00:00.000Z' } },
  ]);
});

test('numbers as programs write them, under a ruled header', async () => {
  const list =
    'MRN,Date,Systolic,Diastolic,Pulse,Weight （lb）\n---,---,---,---,---,---\n1.001E+03,2021-03-24,128.0,82.0,n/a,154.5';
  expect(await recordsIn({ 'vitals.csv': list })).toMatchObject([
    { patient: { keys: ['chart|1001'] }, fields: { value: 128, diastolic: 82 } },
    { fields: { value: 154.5, unit: 'lb' } },
  ]);
});
