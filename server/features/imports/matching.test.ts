import { afterAll, expect, test } from 'vitest';
import { decideImportHold, listImportHolds } from '../../../src/interfaces/contract/imports';
import { listPatients } from '../../../src/interfaces/contract/patients';
import { listAppointments } from '../../../src/interfaces/contract/schedule';
import { skippedAllergies } from '../../../src/models/imports/importRun';
import { sourceAllergy, sourcePatient, sourceProblem } from '../../demo/sourceRecords';
import { activeTitles, chartFor, importFiles, ndjson, reasonsOf } from '../../testing/imports';
import { addTestPatient, openChart } from '../../testing/patients';
import { startTestServer } from '../../testing/server';

const server = await startTestServer();
afterAll(server.close);

const ana = sourcePatient('1', 'Ana Rivera', '1961-03-04');

test.each([
  ['same', 'a namesake with no identifier in common', {}, 1],
  ['different', 'a twin under the same chart number', { chart_number: 'H1', first_name: 'Eva' }, 2],
] as const)(
  'a doubtful match waits with its records until ruled %s: %s',
  async (decision, _, fields, charts) => {
    const { admin, staff } = await server.newPractice();
    const typed = await addTestPatient(staff, fields);
    const files = { a: ndjson(ana, sourceAllergy('a', '1', 'Codeine')) };
    expect((await importFiles(admin, files)).total).toMatchObject({ read: 2, held: 2 });
    expect((await importFiles(admin, { later: ndjson(sourceProblem('p', '1', 'Asthma')) })).total.held).toBe(
      1,
    );
    expect((await openChart(staff, typed)).clinical_items).toEqual([]);

    const { items: holds } = await admin.call(listImportHolds, { query: {} });
    expect(holds).toMatchObject([{ records: 2, allergies: 1, candidate: { id: typed.id } }]);
    await admin.call(decideImportHold, { params: { id: holds[0]?.id ?? '' }, body: { decision } });
    const { items: patients } = await staff.call(listPatients, { query: {} });
    const chart = await openChart(staff, patients.find(({ first_name }) => first_name === 'Ana') ?? typed);
    expect([patients.length, activeTitles(chart, 'allergy'), activeTitles(chart, 'problem')]).toEqual([
      charts,
      ['Codeine'],
      ['Asthma'],
    ]);
    expect((await importFiles(admin, files)).total).toMatchObject({ read: 2, unchanged: 2 });
    expect((await admin.call(listImportHolds, { query: {} })).total).toBe(0);
  },
);

test('the records of a skipped patient do not go to the chart that has their number', async () => {
  const { admin, staff } = await server.newPractice();
  const typed = await addTestPatient(staff, { chart_number: '7' });
  const run = await importFiles(admin, {
    'allergies.csv': 'MRN,Allergen\n7,Codeine',
    'patients.csv': 'MRN,Name,DOB\n7,"Doe, Jane",never',
  });
  expect([run.total.skipped, (await openChart(staff, typed)).allergies]).toEqual([2, []]);
});

test('practitioners are matched by NPI, by name or by choice, and times are the practice’s', async () => {
  const { admin, staff, provider, provider2 } = await server.newPractice();
  const [first, last] = provider2.user.full_name.replace(/^Dr\.? /, '').split(/[ ,]+/);
  const rows = [
    `9:00 AM,,${provider.user.npi},Confirmed`,
    `9:30 AM,"${last}, ${first} MD",,No show`,
    '7:30 PM,Dr. Else Where,,Canceled',
  ];
  const files = {
    'patients.csv': 'MRN,Name,DOB\n1,"Rivera, Ana",1961-03-04',
    'visits.csv': [
      'MRN,Appt Date,Minutes,Appt Time,Provider,NPI,Status',
      ...rows.map((row) => `1,1/15/2027,20,${row}`),
    ].join('\n'),
  };
  const run = await importFiles(admin, files);
  expect(run.practitioners.map(({ matched_by }) => matched_by)).toEqual(['npi', 'name', null]);
  expect(await reasonsOf(admin, run, 'skipped')).toEqual(['No provider is matched to “Dr. Else Where”']);

  await importFiles(admin, files, {
    practitioners: [{ key: run.practitioners[2]?.key ?? '', provider_id: provider.id }],
  });
  const { items } = await staff.call(listAppointments, { query: { date: '2027-01-15' } });
  expect(items.map(({ starts_at, provider_id, status }) => [starts_at, provider_id, status])).toEqual([
    ['2027-01-15T14:00:00.000Z', provider.id, 'scheduled'],
    ['2027-01-15T14:30:00.000Z', provider2.id, 'no_show'],
    ['2027-01-16T00:30:00.000Z', provider.id, 'cancelled'],
  ]);
  expect((await importFiles(admin, files)).counts.appointment).toMatchObject({ read: 3, unchanged: 3 });
});

test('a row goes by its number if half of its name fits, with a notice, and on no stranger’s chart', async () => {
  const { admin, staff } = await server.newPractice();
  const run = await importFiles(admin, {
    'patients.csv': 'MRN,Name,DOB\n7,"Rivera, Margaret",1961-03-04\n8,"Chen, Wei",1970-01-02',
    'allergies.csv': [
      'MRN,Name,Allergen',
      '7,"RIVERA, MARGARET M",Codeine',
      '7,RIVERA MARG,Egg',
      '7,Iodine contrast,Iodine',
      '7,Peggy Rivera,Latex',
      '7,Margaret Hill,Sulfa',
      '7,Tom Stranger,Morphine',
      '8,Li Chen,NKDA',
    ].join('\n'),
  });
  const allergies = activeTitles(await chartFor(staff, 'rivera'), 'allergy');
  expect(allergies.toSorted()).toEqual(['Codeine', 'Egg', 'Iodine', 'Latex', 'Sulfa']);
  expect(await reasonsOf(admin, run, 'notice')).toEqual([
    'It names “Rivera, Peggy”, but its identifier is that of “Rivera, Margaret”. Check that they are one person',
    'It names “Hill, Margaret”, but its identifier is that of “Rivera, Margaret”. Check that they are one person',
  ]);
  expect(await reasonsOf(admin, run, 'skipped')).toEqual([
    'It names “Stranger, Tom”, but its identifier is that of “Rivera, Margaret”',
    'It names “Chen, Li”, but its identifier is that of “Chen, Wei”',
  ]);
});

test('a record of two cells that starts with "Total" is no footer', async () => {
  const { admin, staff } = await server.newPractice();
  const run = await importFiles(admin, {
    'patients.csv': 'MRN,Name,DOB\n7,"Rivera, Ana",1961-03-04\n,Total Page,19610306',
    'allergies.csv': 'Allergen,MRN\nTotal parenteral nutrition,7\nTotal active allergies,1',
    'problems.csv': 'Problem,MRN\nTotal knee replacement,7\nTotal for this clinic: 1',
  });
  expect(run.counts).toMatchObject({ patient: { new: 2 }, other: { skipped: 2 } });
  const chart = await chartFor(staff, 'rivera');
  expect([activeTitles(chart, 'allergy'), activeTitles(chart, 'problem')]).toEqual([
    ['Total parenteral nutrition'],
    ['Total knee replacement'],
  ]);
});

test('a report’s footer and rows that say "Unknown" are counted, but not as lost allergies', async () => {
  const { admin } = await server.newPractice();
  const run = await importFiles(admin, {
    'patients.csv': 'MRN,Name,DOB\n7,"Rivera, Ana",1961-03-04\nTotal patients,1',
    'allergies.csv': 'MRN,Allergen\n7,Unknown\n7,Unknown\n8,Latex\n\n"Total records: 1,003"',
  });
  expect(run.counts).toMatchObject({ patient: { read: 1 }, allergy: { skipped: 3 }, other: { skipped: 2 } });
  expect([skippedAllergies(run), run.causes[0]?.count]).toEqual([1, 1]);
});
