import { sql } from 'kysely';
import { conflict, found } from '../../../src/models/common/errors';
import { isBusy, type ImportChoices, type ImportRun } from '../../../src/models/imports/importRun';
import type { Tx } from '../../db/database';
import { json, NOW } from '../../db/values';
import { filesOf } from './storedFiles';
import type { RunRow } from './tables';

export const INTERRUPTED =
  'The import was interrupted. Run it again with the same files: what it has loaded will not be added twice';

/** One try at a preview or a run. */
export interface Ticket {
  practice_id: string;
  run_id: string;
  attempt: number;
}

/** A run whose worker has gone silent reads as failed, so that it can be started again. */
export async function readRun(tx: Tx, id: string, lock = false): Promise<ImportRun> {
  const row = await tx.db
    .selectFrom('import_run')
    .select(['id', 'origin', 'status', 'choices', 'report', 'progress', 'error', 'created_at'])
    .select(sql<boolean>`updated_at < now() - interval '2 minutes'`.as('silent'))
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  const { silent, ...run } = found(row, 'Import');
  const files = await filesOf(tx, id);
  return silent && isBusy(run) ? { ...run, files, status: 'failed', error: INTERRUPTED } : { ...run, files };
}

export async function createRun(
  tx: Tx,
  origin: RunRow['origin'],
  choices: ImportChoices,
  id: string = crypto.randomUUID(),
): Promise<string> {
  await tx.db
    .insertInto('import_run')
    .values({ id, practice_id: tx.practice_id, origin, choices: json(choices), created_by: tx.user_id })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return id;
}

/** Starts a preview or a run afresh. Any worker still on an earlier attempt stops at its next batch. */
export async function beginAttempt(
  tx: Tx,
  run_id: string,
  status: 'previewing' | 'running',
  choices?: ImportChoices,
): Promise<Ticket> {
  if (isBusy(await readRun(tx, run_id, true)))
    throw conflict('import_busy', 'The import is already under way');
  await tx.db.deleteFrom('import_line').where('run_id', '=', run_id).execute();
  const { attempt } = await tx.db
    .updateTable('import_run')
    .set({ status, progress: 0, error: null, report: null, updated_at: NOW, attempt: sql`attempt + 1` })
    .set({ choices: choices && json(choices), created_by: tx.user_id ?? undefined })
    .where('id', '=', run_id)
    .returning('attempt')
    .executeTakeFirstOrThrow();
  return { practice_id: tx.practice_id, run_id, attempt };
}

/** The import was discarded, or started again elsewhere. */
export class Overtaken extends Error {}

type Update = Partial<Pick<RunRow, 'status' | 'progress' | 'error' | 'report'>>;

/** Records how an attempt stands, which also shows that its worker is alive. */
export async function updateAttempt(
  tx: Tx,
  { run_id, attempt }: Ticket,
  update: Update = {},
): Promise<RunRow> {
  const row = await tx.db
    .updateTable('import_run')
    .set({ ...update, report: update.report && json(update.report), updated_at: NOW })
    .where('id', '=', run_id)
    .where('attempt', '=', attempt)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new Overtaken();
  return row;
}

/**
 * Removes abandoned files and old reports: both hold patient data. A preview leaves time to be read,
 * whereas an upload or a worker that has gone silent is not coming back.
 */
export async function sweepRuns(tx: Tx): Promise<void> {
  await sql`
    delete from import_file where run_id in (
      select id from import_run
      where updated_at < now() - case when status = 'previewed' then interval '1 hour' else interval '10 minutes' end
    )
  `.execute(tx.db);
  await sql`
    delete from import_run
    where updated_at < now() - case when status in ('done', 'failed') then interval '30 days' else interval '1 day' end
  `.execute(tx.db);
}
