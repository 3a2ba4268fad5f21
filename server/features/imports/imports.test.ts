import { afterAll, expect, test } from 'vitest';
import {
  decideImportHold,
  discardImport,
  downloadSkipped,
  getImport,
  listImportHolds,
  previewImport,
  startImport,
} from '../../../src/interfaces/contract/imports';
import { listPatients, updatePatient } from '../../../src/interfaces/contract/patients';
import { listAppointments } from '../../../src/interfaces/contract/schedule';
import { importChoices, totalOf } from '../../../src/models/imports/importRun';
import { sourceAllergy, sourceOrder, sourcePatient, sourceProblem } from '../../demo/sourceRecords';
import {
  activeTitles,
  bundleOf,
  chartFor,
  importFiles,
  ndjson,
  previewFiles,
  reasonsOf,
  settled,
  zipOf,
} from '../../testing/imports';
import { addTestItem, addTestPatient, openChart } from '../../testing/patients';
import { startTestServer } from '../../testing/server';
import { stopClinicalItem } from '../chart/service';
import { memoryFile } from './files/sourceFile';
import { runImport } from './runImport';
import { beginAttempt, createRun, sweepRuns } from './runs';

const server = await startTestServer();
afterAll(server.close);

const ana = sourcePatient('1', 'Ana Rivera', '1961-03-04');

test('case 15: NKDA is imported, and codeine added later stands alone', async () => {
  const { admin, staff } = await server.newPractice();
  const files = { 'patients.csv': 'MRN,Name,DOB,Allergies\n1,"Rivera, Ana",1961-03-04,NKDA' };
  await importFiles(admin, files);
  const chart = await chartFor(staff, 'rivera');
  expect([chart.allergy_state, chart.allergies]).toEqual(['asserts-none', []]);

  await addTestItem(staff, chart.patient, { kind: 'allergy', title: 'Codeine' });
  await importFiles(admin, files);
  expect(await chartFor(staff, 'rivera')).toMatchObject({
    allergy_state: 'listed',
    allergies: [{ title: 'Codeine' }],
    allergy_statement: null,
  });
});

test('of two phone columns the first real number is kept, and “unknown” allergies are no entry', async () => {
  const { admin, staff } = await server.newPractice();
  const run = await importFiles(admin, {
    'list.csv':
      'MRN,Name,DOB,Home Ph,Cell #,Allergies\n1,Ana Rivera,1961-03-04,555-0123,212 555 0123,unknown',
  });
  expect(run.total).toMatchObject({ read: 1, new: 1 });
  expect(await reasonsOf(admin, run, 'notice')).toEqual([
    expect.stringContaining('“555-0123” is not a real number'),
  ]);
  expect(await chartFor(staff, 'rivera')).toMatchObject({
    patient: { phone: '+12125550123' },
    allergy_state: 'not-recorded',
  });
});

test('case 30: the century is shown, the impossible date flagged, zeros kept, and a second run adds nothing', async () => {
  const { admin, staff } = await server.newPractice();
  const files = {
    'list.csv':
      'Chart,Last,First,DOB,ZIP,Phone\n000123,Young,Max,6/9/00,02134,555-0123\n000124,=Never,Was,2/30/1980,02134,',
  };
  const preview = await previewFiles(admin, files);
  expect(preview.total).toMatchObject({ read: 2, new: 1, skipped: 1 });
  expect(await reasonsOf(admin, preview, 'notice')).toEqual([
    'Date of birth “6/9/00” was read as 2000-06-09, in the 2000s',
    'Phone “555-0123” was left out: Enter a phone number with its area code',
  ]);
  expect((await staff.call(listPatients, { query: {} })).items).toEqual([]);

  const run = await importFiles(admin, files);
  expect((await chartFor(staff, 'young')).patient).toMatchObject({
    chart_number: '000123',
    postal_code: '02134',
    date_of_birth: '2000-06-09',
    phone: null,
  });
  const { body } = await admin.attempt(downloadSkipped, { params: { id: run.id } });
  expect(body).toContain(
    `Skipped,"list.csv, row 3",Patients,"'=Never, Was",Date of birth “2/30/1980” is not a real date,"000124,`,
  );
  expect((await importFiles(admin, files)).total).toMatchObject({
    new: 0,
    changed: 0,
    unchanged: 1,
    skipped: 1,
  });
});

test('a later file updates what was imported, each item shows its source, and every chart is audited', async () => {
  const { admin, staff, transact } = await server.newPractice();
  const order = sourceOrder('m', '1', 'Ambien');
  const died = { deceasedDateTime: '2026-02-03T23:30:00-05:00', address: [{ state: 'Massachusetts' }] };
  await importFiles(
    admin,
    { 'a.zip': await zipOf({ a: bundleOf(ana, order, sourceAllergy('a', '1', 'Codeine')) }) },
    { source: 'Old EHR' },
  );
  const run = await importFiles(admin, {
    a: ndjson(
      { ...order, status: 'stopped' },
      { ...ana, ...died, name: [{ family: 'Lopez', given: ['Ana'] }] },
    ),
  });
  expect(run.total).toMatchObject({ read: 2, changed: 2 });

  const chart = await chartFor(staff, 'lopez');
  expect(chart.patient).toMatchObject({ region: 'MA', deceased: true, deceased_on: '2026-02-03' });
  expect(chart.allergies).toMatchObject([{ source: 'Old EHR', recorded_at: '2021-05-14T16:00:00.000Z' }]);
  expect(activeTitles(chart, 'medication')).toEqual([]);
  const events = await transact(({ db }) =>
    db.selectFrom('audit_event').select(['actor_id', 'patient_id']).where('action', '=', 'import').execute(),
  );
  expect(events).toEqual(Array(2).fill({ actor_id: admin.id, patient_id: chart.patient.id }));
  expect(server.logged.join()).not.toMatch(/Rivera|Codeine/);
});

test('an import that ends or renames an allergy says so', async () => {
  const { admin } = await server.newPractice();
  await importFiles(admin, { a: bundleOf(ana, sourceAllergy('a', '1', 'Codeine')) });
  const run = await importFiles(admin, { a: bundleOf(ana, sourceAllergy('a', '1', 'Latex')) });
  expect(await reasonsOf(admin, run, 'notice')).toEqual([
    'The allergy “Codeine” is no longer active on the chart',
  ]);
});

test('entries made or changed here are never overwritten', async () => {
  const { admin, staff } = await server.newPractice();
  await importFiles(admin, { a: bundleOf(ana, sourceOrder('m', '1', 'Ambien')) });
  const { patient, clinical_items: items } = await chartFor(staff, 'rivera');
  await staff.call(updatePatient, {
    params: patient,
    body: { version: patient.version, first_name: 'Anabel', date_of_birth: '1961-04-03' },
  });
  await staff.transact((tx) => stopClinicalItem(tx, items[0]?.id ?? ''));
  await addTestItem(staff, patient, { kind: 'problem', title: 'Gout' });

  const run = await importFiles(admin, {
    a: bundleOf(ana, sourceOrder('m', '1', 'Ambien CR'), sourceAllergy('a', '1', 'Latex')),
  });
  expect(run).toMatchObject({ total: { new: 1, unchanged: 2 }, notices: 2 });
  const chart = await openChart(staff, patient);
  expect([
    chart.patient.first_name,
    ...['medication', 'problem', 'allergy'].map((kind) => activeTitles(chart, kind)),
  ]).toEqual(['Anabel', [], ['Gout'], ['Latex']]);
});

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

    const { items: holds } = await admin.call(listImportHolds, {});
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
    expect((await admin.call(listImportHolds, {})).total).toBe(0);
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

test('columns corrected after the first preview are the ones imported', async () => {
  const { admin, staff } = await server.newPractice();
  const { id, tables, total } = await previewFiles(admin, {
    'list.csv': 'Nr,Last,First,Geboren\n5,Rivera,Ana,3/4/1961',
  });
  expect([total.skipped, tables[0]?.columns]).toEqual([1, [null, 'last_name', 'first_name', null]]);
  const columns = ['chart_number', 'last_name', 'first_name', 'date_of_birth'] as const;
  await admin.call(previewImport, {
    params: { id },
    body: {
      tables: [{ name: 'list.csv', kind: 'patients', columns: [...columns], date_order: 'day-first' }],
    },
  });
  await settled(admin, id);
  await admin.call(startImport, { params: { id } });
  await settled(admin, id);
  expect((await chartFor(staff, 'rivera')).patient).toMatchObject({
    chart_number: '5',
    date_of_birth: '1961-04-03',
  });
});

test('an interrupted import is finished by running it again, and two at once add nothing twice', async () => {
  const { practice, transact } = await server.newPractice();
  const people = Array.from({ length: 30 }, (_, index) =>
    sourcePatient(`${index}`, `Ann Lee${index}`, '1970-01-01'),
  );
  const problems = Array.from({ length: 5000 }, (_, index) =>
    sourceProblem(`${index}`, `${index % 30}`, 'Asthma'),
  );
  const files = [memoryFile('a.ndjson', ndjson(...people, ...problems))];
  const begin = () =>
    transact(async (tx) =>
      beginAttempt(tx, await createRun(tx, 'command', importChoices.parse({})), 'running'),
    );
  const stored = async (): Promise<number> =>
    (
      await transact(({ db }) =>
        db.selectFrom('clinical_item').select('id').where('practice_id', '=', practice.id).execute(),
      )
    ).length;

  const stop = new AbortController();
  await expect(
    runImport(server.platform, await begin(), files, {
      signal: stop.signal,
      onProgress: (done) => done > 0.15 && stop.abort(),
    }),
  ).rejects.toThrow();
  const before = await stored();
  expect(before).toBeGreaterThan(0);
  expect(before).toBeLessThan(5000);

  const reports = await Promise.all(
    [await begin(), await begin()].map((ticket) => runImport(server.platform, ticket, files)),
  );
  expect(reports.reduce((sum, { counts }) => sum + totalOf(counts).new, 0)).toBe(5000 - before);
  expect(await stored()).toBe(5000);
});

test('items written side by side reach their own charts, the later version wins, and each chart is audited', async () => {
  const { admin, staff, transact } = await server.newPractice();
  const ids = Array.from({ length: 30 }, (_, index) => String(index));
  await importFiles(admin, {
    a: ndjson(...ids.map((id) => sourcePatient(id, `Ana Rivera${id}x`, '1961-03-04'))),
  });
  const problems = (title: string, lastUpdated: string): object[] =>
    ids.flatMap((id) =>
      Array.from({ length: 50 }, (_, index) => ({
        ...sourceProblem(`${id}-${index}`, id, `${title} ${id}`),
        meta: { lastUpdated },
      })),
    );
  const files = { b: ndjson(...problems('Cough', '2024-01-01'), ...problems('Sjögren’s', '2025-01-01')) };
  const run = await importFiles(admin, files);
  expect(run.total).toMatchObject({ read: 3000, new: 1500, changed: 1500 });
  expect(activeTitles(await chartFor(staff, 'rivera17x'), 'problem')).toEqual(Array(50).fill('Sjögren’s 17'));

  const events = await transact(({ db }) =>
    db.selectFrom('audit_event').select('patient_id').where('action', '=', 'import').execute(),
  );
  expect(events).toHaveLength(2 * ids.length);
  expect((await importFiles(admin, files)).total).toMatchObject({ read: 3000, unchanged: 3000 });
});

test('uploaded files are gone after the run, a discard or a day, and only administrators can read them', async () => {
  const { admin, staff, transact } = await server.newPractice();
  const chunks = async (reader = { transact }): Promise<number> =>
    (await reader.transact(({ db }) => db.selectFrom('import_chunk').select('position').execute())).length;
  const files = {
    a: `${ndjson(ana)}\n${`${ndjson({ resourceType: 'Claim', text: 'x'.repeat(1000) })}\n`.repeat(1500)}`,
  };
  expect((await importFiles(admin, files)).total).toMatchObject({ read: 1501, new: 1 });
  expect(await chunks()).toBe(0);

  const discarded = await previewFiles(admin, files);
  expect([await chunks(), await chunks(staff)]).toEqual([2, 0]);
  await admin.call(discardImport, { params: { id: discarded.id } });
  expect(await chunks()).toBe(0);

  const { id } = await previewFiles(admin, files);
  await transact(({ db }) =>
    db
      .updateTable('import_run')
      .set({ status: 'running', updated_at: '2020-01-01T00:00:00Z' })
      .where('id', '=', id)
      .execute(),
  );
  expect(await admin.call(getImport, { params: { id } })).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('interrupted') as string,
  });
  await transact(sweepRuns);
  expect(await chunks()).toBe(0);
});
