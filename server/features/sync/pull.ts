import { retry } from 'es-toolkit';
import { sql } from 'kysely';
import { MINUTE_MS } from '../../../src/models/common/durations';
import { AppError } from '../../../src/models/common/errors';
import { formatCount } from '../../../src/models/common/formats';
import { MB } from '../../../src/models/imports/limits';
import { platformActor } from '../../db/actor';
import type { Tx } from '../../db/database';
import { json, NOW } from '../../db/values';
import { BulkClient, type ExportFile } from '../../gateways/fhirSource/bulkClient';
import { complaintIn, sourceFailed } from '../../gateways/fhirSource/transport';
import type { Platform } from '../../platform';
import { announce } from '../../realtime/announce';
import { audit } from '../audit/record';
import type { Concept } from '../imports/records/record';
import { failAttempt, runImport } from '../imports/runImport';
import { updateAttempt } from '../imports/runs';
import { dropFiles, storedFiles, storeFile } from '../imports/storedFiles';
import { connectionRow, type Pull } from './connection';
import type { ConnectionRow } from './tables';

const TRIES = 6;
const HEARTBEAT_MS = 20_000;

function clientFor(
  { settings, keys }: Platform,
  row: ConnectionRow,
  signal: AbortSignal,
  tries: number,
): BulkClient {
  const key = { public_key: row.public_key, private_key: keys.decrypt(row.private_key_encrypted) };
  return new BulkClient({ settings, signal, tries }, row.settings, key);
}

export async function testConnection(
  platform: Platform,
  row: ConnectionRow,
): Promise<{ ok: boolean; message: string }> {
  const signal = AbortSignal.timeout(12_000);
  try {
    const missing = await clientFor(platform, row, signal, 1).signIn();
    if (missing.length > 0)
      return { ok: false, message: `Signed in, but without access to ${missing.join(', ')}` };
    return { ok: true, message: `Signed in to ${new URL(row.settings.base_url).host}` };
  } catch (error) {
    if (signal.aborted) return { ok: false, message: 'The existing system did not answer in time' };
    if (error instanceof AppError) return { ok: false, message: error.message };
    throw error;
  }
}

/** The first real fault in a file of OperationOutcomes, which may also hold mere remarks. */
async function faultIn(client: BulkClient, file: ExportFile): Promise<string | null> {
  let text = '';
  for await (const chunk of await client.download(file))
    if ((text += Buffer.from(chunk).toString()).length > 8 * MB) return 'too many faults to read';
  for (const line of text.split('\n').filter((one) => one.trim())) {
    try {
      const { words, harmless } = complaintIn(JSON.parse(line));
      if (!harmless) return words || 'no reason given';
    } catch {
      return 'no reason given';
    }
  }
  return null;
}

interface Fetched {
  transactionTime: string;
  faults: string[];
}

/** fetch reports a body that breaks off as a TypeError. */
const brokeOff = (error: unknown): boolean => error instanceof TypeError;

/** Has the source make an export, and keeps its files with the run. */
async function fetchExport(
  platform: Platform,
  ticket: Pull,
  row: ConnectionRow,
  signal: AbortSignal,
): Promise<Fetched> {
  const client = clientFor(platform, row, signal, TRIES);
  const actor = platformActor(ticket.practice_id);
  const withheld = await client.signIn();
  const statusUrl = await client.kickOff(ticket.full ? null : row.since);
  try {
    const { transactionTime, files } = await client.manifest(statusUrl);
    const faults = withheld.length > 0 ? [`no access to ${withheld.join(', ')}`] : [];
    // A record that was deleted and then made again is in both lists, and must end up present.
    const ordered = files.toSorted((a, b) => Number(b.role === 'deleted') - Number(a.role === 'deleted'));
    for (const [index, file] of ordered.entries()) {
      if (file.role === 'error') {
        const fault = await faultIn(client, file);
        if (fault) faults.push(fault);
        continue;
      }
      const name = `${file.role === 'deleted' ? 'Deleted' : file.type.replace(/\W/g, '').slice(0, 40)}.${index + 1}.ndjson`;
      const download = async (): Promise<unknown> =>
        storeFile(platform.database, actor, { run_id: ticket.run_id, name }, await client.download(file));
      await retry(download, { retries: 2, shouldRetry: brokeOff }).catch((error: unknown) => {
        throw brokeOff(error) ? sourceFailed(`The download of ${name} broke off`) : error;
      });
    }
    return { transactionTime, faults };
  } finally {
    // A courtesy: the source deletes an export in time anyway.
    await clientFor(platform, row, AbortSignal.timeout(5000), 1)
      .release(statusUrl)
      .catch(() => undefined);
  }
}

async function saveMedications(tx: Tx, medications: [string, Concept][]): Promise<void> {
  const rows = medications.map(([key, concept]) => ({ key, ...concept }));
  await sql`
    insert into sync_medication (practice_id, key, title, code)
    select ${tx.practice_id}, key, title, code from jsonb_populate_recordset(null::sync_medication, ${json(rows)})
    on conflict (practice_id, key) do update set title = excluded.title, code = excluded.code`.execute(tx.db);
}

/** One pull, from sign-in to charts. The next asks only for what changed since, if this one was complete. */
export async function pull(platform: Platform, ticket: Pull, shutdown: AbortSignal): Promise<void> {
  const { database, settings } = platform;
  const actor = platformActor(ticket.practice_id);
  const row = await database.withActor(actor, (tx) => connectionRow(tx));
  if (row?.last_run_id !== ticket.run_id) return;

  const stop = new AbortController();
  const deadline = AbortSignal.timeout(settings.SYNC_TIMEOUT_MINUTES * MINUTE_MS);
  const heartbeat = setInterval(() => {
    database.withActor(actor, (tx) => updateAttempt(tx, ticket)).catch(() => stop.abort());
  }, HEARTBEAT_MS);
  let outcome: { since: string } | { error: string };
  try {
    const signal = AbortSignal.any([shutdown, stop.signal, deadline]);
    const { transactionTime, faults } = await fetchExport(platform, ticket, row, signal).catch(
      (error: unknown) => {
        throw deadline.aborted
          ? sourceFailed(
              `The export was not ready after ${formatCount(settings.SYNC_TIMEOUT_MINUTES, 'minute')}`,
            )
          : error;
      },
    );
    const stored = await database.withActor(actor, ({ db }) =>
      db.selectFrom('sync_medication').select(['key', 'title', 'code']).execute(),
    );
    const medications = new Map<string, Concept>(
      stored.map(({ key, title, code }) => [key, { title, code }]),
    );
    const before = new Set(medications.values());
    const files = (await storedFiles(database, actor, ticket.run_id)).filter(({ size }) => size > 0);
    const report = await runImport(platform, ticket, files, {
      signal: shutdown,
      medications,
      incremental: row.since !== null,
    });
    await database.withActor(actor, (tx) =>
      saveMedications(
        tx,
        [...medications].filter(([, concept]) => !before.has(concept)),
      ),
    );

    if (report.refused_files > 0)
      faults.push(`${formatCount(report.refused_files, 'file')} could not be read`);
    // A full export lists no deletions, so the next pull of changes still starts where the last one ended.
    const since = (ticket.full && row.since) || transactionTime;
    outcome =
      faults.length > 0
        ? { error: `The export was incomplete (${faults[0]}). What arrived was imported` }
        : { since };
  } catch (error) {
    outcome = { error: await failAttempt(platform, ticket, error) };
  } finally {
    clearInterval(heartbeat);
  }

  const result =
    'error' in outcome
      ? { last_error: outcome.error, last_error_at: NOW }
      : { ...outcome, last_success_at: NOW, last_full_at: ticket.full ? NOW : undefined, last_error: null };
  await database.withActor(actor, async (tx) => {
    await dropFiles(tx, ticket.run_id);
    await tx.db.updateTable('sync_connection').set(result).where('last_run_id', '=', ticket.run_id).execute();
    await audit(tx, {
      entity: 'sync',
      entity_id: ticket.run_id,
      action: 'pull',
      outcome: 'error' in outcome ? 'failure' : 'success',
    });
    await announce(tx, 'imports');
  });
}
