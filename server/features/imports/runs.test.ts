import { afterAll, expect, test } from 'vitest';
import {
  discardImport,
  getImport,
  listImportLines,
  startImport,
} from '../../../src/interfaces/contract/imports';
import { importChoices, totalOf, type ImportRun } from '../../../src/models/imports/importRun';
import { sourcePatient, sourceProblem } from '../../demo/sourceRecords';
import { activeTitles, chartFor, importFiles, ndjson, previewFiles } from '../../testing/imports';
import { startTestServer } from '../../testing/server';
import { memoryFile } from './files/sourceFile';
import { Unreadable } from './records/record';
import { failAttempt, runImport } from './runImport';
import { beginAttempt, createRun, sweepRuns } from './runs';

const server = await startTestServer();
afterAll(server.close);

const ana = sourcePatient('1', 'Ana Rivera', '1961-03-04');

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

test('uploaded files go when the import ends, fails, is discarded or is abandoned', async () => {
  const { admin, staff, transact } = await server.newPractice();
  const chunks = async (reader = { transact }): Promise<number> =>
    (await reader.transact(({ db }) => db.selectFrom('import_chunk').select('position').execute())).length;
  const sweepAfter = async (minutes: number, id: string, status: ImportRun['status']): Promise<number> => {
    const updated_at = new Date(Date.now() - minutes * 60_000).toISOString();
    await transact(({ db }) =>
      db.updateTable('import_run').set({ status, updated_at }).where('id', '=', id).execute(),
    );
    await transact(sweepRuns);
    return chunks();
  };
  const files = {
    a: `${ndjson(ana)}\n${`${ndjson({ resourceType: 'Claim', text: 'x'.repeat(1000) })}\n`.repeat(1500)}`,
  };
  expect((await importFiles(admin, files)).total).toMatchObject({ read: 1501, new: 1 });
  expect(await chunks()).toBe(0);

  const discarded = await previewFiles(admin, files);
  expect([await chunks(), await chunks(staff)]).toEqual([2, 0]);
  await admin.call(discardImport, { params: { id: discarded.id } });
  expect(await chunks()).toBe(0);

  const failed = await previewFiles(admin, files);
  const ticket = await transact((tx) => beginAttempt(tx, failed.id, 'running'));
  await failAttempt(server.platform, ticket, new Unreadable('No good'));
  expect(await chunks()).toBe(0);

  const { id: left } = await previewFiles(admin, files);
  expect([await sweepAfter(50, left, 'previewed'), await sweepAfter(70, left, 'previewed')]).toEqual([2, 0]);
  expect((await admin.attempt(startImport, { params: { id: left } })).body).toMatchObject({
    code: 'files_gone',
  });

  const { id } = await previewFiles(admin, files);
  expect([await sweepAfter(5, id, 'running'), await sweepAfter(15, id, 'running')]).toEqual([2, 0]);
  expect(await admin.call(getImport, { params: { id } })).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('interrupted') as string,
  });
});

test('a report groups its notices by cause, and lists the rows of each', async () => {
  const { admin } = await server.newPractice();
  const rows = ['2134,', '1002,555-0123', '1003,'].map(
    (rest, index) => `${index},Ana Lee${index},1961-03-04,${rest}`,
  );
  const { id, causes } = await previewFiles(admin, { list: ['MRN,Name,DOB,ZIP,Phone', ...rows].join('\n') });
  expect(causes).toMatchObject([
    { outcome: 'notice', count: 3, reason: expect.stringMatching(/^ZIP code “…” was read as …,/) as string },
    { outcome: 'notice', count: 1 },
  ]);
  const { items } = await admin.call(listImportLines, {
    params: { id },
    query: { outcome: 'notice', cause: causes[1]?.id },
  });
  expect(items).toMatchObject([
    { place: 'list, row 3', reason: expect.stringContaining('555-0123') as string },
  ]);
});
