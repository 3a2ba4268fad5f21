import { Readable } from 'node:stream';
import {
  countImportHolds,
  createImport,
  decideImportHold,
  decideImportHolds,
  discardImport,
  downloadSkipped,
  getImport,
  listImportHolds,
  listImportLines,
  listImports,
  PAGE_OF_LINES,
  previewImport,
  startImport,
  uploadImportFile,
} from '../../../src/interfaces/contract/imports';
import { AppError, conflict } from '../../../src/models/common/errors';
import {
  importChoices,
  importLine,
  type ImportChoices,
  type ImportRun,
} from '../../../src/models/imports/importRun';
import { IMPORT_LIMITS } from '../../../src/models/imports/limits';
import { platformActor } from '../../db/actor';
import type { Tx } from '../../db/database';
import type { Feature } from '../../http/feature';
import { manualRoute, route } from '../../http/route';
import { saveAs } from '../../http/saveAs';
import { forEachPractice } from '../../jobs/eachPractice';
import { defineJob } from '../../jobs/job';
import { scheduled, worker } from '../../jobs/worker';
import type { Platform } from '../../platform';
import { audit } from '../audit/record';
import { countHolds, decideHold, decideHolds, listHolds } from './holds';
import { linesAfter, skippedCsv } from './lines';
import { beginAttempt, createRun, readRun, sweepRuns, type Ticket } from './runs';
import { filesGone, storedFiles, storeFile } from './storedFiles';

const importJob = defineJob<Ticket>('import', { retryLimit: 0, expireInSeconds: 12 * 3600 });

async function begin(platform: Platform, tx: Tx, id: string, choices?: ImportChoices): Promise<ImportRun> {
  const { files, origin, status } = await readRun(tx, id, true);
  if (files.length === 0 && status === 'previewed') throw filesGone();
  if (files.length === 0 || origin !== 'upload') throw conflict('no_files', 'Choose the files to import');
  if (!choices && status !== 'previewed') throw conflict('not_previewed', 'Preview the import first');
  await platform.jobs.enqueue(
    tx,
    importJob,
    await beginAttempt(tx, id, choices ? 'previewing' : 'running', choices),
  );
  return readRun(tx, id);
}

const routes = [
  route(listImports, async ({ tx }) => {
    const latest = await tx.db
      .selectFrom('import_run')
      .select('id')
      .where('origin', '<>', 'sync')
      .where('status', '<>', 'draft')
      .orderBy('created_at', 'desc')
      .limit(20)
      .execute();
    return { items: await Promise.all(latest.map(({ id }) => readRun(tx, id))) };
  }),

  route(createImport, async ({ tx, body }) =>
    readRun(tx, await createRun(tx, 'upload', importChoices.parse({}), body.id)),
  ),

  route(getImport, ({ tx, params }) => readRun(tx, params.id)),

  manualRoute(uploadImportFile, async ({ platform: { database }, actor, params, query, request }) => {
    const { status, files } = await database.withActor(actor, (tx) => readRun(tx, params.id));
    if (status !== 'draft') throw conflict('import_begun', 'Files cannot be added after the preview');
    if (files.length >= IMPORT_LIMITS.uploads)
      throw new AppError(
        413,
        'too_large',
        `Choose at most ${IMPORT_LIMITS.uploads} files, or put them in a zip`,
      );
    return storeFile(database, actor, { run_id: params.id, name: query.name }, request.body as Readable);
  }),

  route(previewImport, ({ platform, tx, params, body }) => begin(platform, tx, params.id, body)),

  route(startImport, ({ platform, tx, params }) => begin(platform, tx, params.id)),

  route(discardImport, async ({ tx, params: { id } }) => {
    const { status } = await readRun(tx, id);
    await tx.db.deleteFrom('import_run').where('id', '=', id).execute();
    await audit(tx, { entity: 'import', entity_id: id, action: 'discard', detail: { status } });
  }),

  route(listImportLines, async ({ tx, params: { id }, query }) => {
    await readRun(tx, id);
    const lines = await linesAfter(tx, id, query, PAGE_OF_LINES + 1);
    await audit(tx, { entity: 'import', entity_id: id, action: 'view', detail: { outcome: query.outcome } });
    const items = lines.slice(0, PAGE_OF_LINES).map((line) => importLine.parse(line));
    return { items, next: lines.length > PAGE_OF_LINES ? (items.at(-1)?.position ?? null) : null };
  }),

  manualRoute(downloadSkipped, async ({ platform: { database }, actor, params: { id }, reply }) => {
    await database.withActor(actor, async (tx) => {
      await readRun(tx, id);
      await audit(tx, { entity: 'import', entity_id: id, action: 'download' });
    });
    saveAs(reply, 'skipped-rows.csv');
    return Readable.from(skippedCsv(database, actor, id));
  }),

  route(listImportHolds, async ({ tx, query }) => {
    const holds = await listHolds(tx, query.likeness);
    if (holds.total > 0) await audit(tx, { entity: 'import_hold', entity_id: null, action: 'view' });
    return holds;
  }),

  route(decideImportHold, ({ tx, params, body }) => decideHold(tx, params.id, body.decision)),

  route(countImportHolds, ({ tx }) => countHolds(tx)),

  route(decideImportHolds, ({ tx, body }) => decideHolds(tx, body)),
];

export const importsFeature: Feature = {
  routes,
  workers: [
    worker(
      importJob,
      async ({ platform, data: ticket, signal }) => {
        const { runImport, failAttempt } = await import('./runImport');
        try {
          const files = await storedFiles(
            platform.database,
            platformActor(ticket.practice_id),
            ticket.run_id,
          );
          if (files.length === 0) throw filesGone();
          await runImport(platform, ticket, files, { signal });
        } catch (error) {
          await failAttempt(platform, ticket, error);
        }
      },
      { localConcurrency: 2 },
    ),
    scheduled('import-sweep', '*/5 * * * *', (platform) =>
      forEachPractice(platform, (id) => platform.database.withActor(platformActor(id), sweepRuns)),
    ),
  ],
};
