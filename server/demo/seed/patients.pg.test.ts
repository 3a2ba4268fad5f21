import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import type { Actor } from '../../db/actor';
import type { Database, Tx } from '../../db/database';
import { startTestServer } from '../../testing/server';
import { seedPatients } from './patients';

const server = await startTestServer();
afterAll(() => server.close());

/** How many entries of the patient table's indexes a search has read on average. */
async function readPerSearch(tx: Tx<Actor>): Promise<number> {
  const { rows } = await sql<{ read: number }>`
    select sum(pg_stat_get_xact_tuples_returned(indexrelid)) / sum(pg_stat_get_xact_numscans(indexrelid)) as read
    from pg_index where indrelid = 'patient'::regclass`.execute(tx.db);
  return Number(rows[0]?.read);
}

test('a chart’s items find their patient without reading everyone who came before', async () => {
  const { sample } = await server.newPractice();
  const { database } = server.platform;
  let lastBatch = NaN;
  const withActor: Database['withActor'] = (actor, work) =>
    database.withActor(actor, async (tx) => {
      const result = await work(tx);
      lastBatch = await readPerSearch(tx);
      await sql`select pg_stat_force_next_flush()`.execute(tx.db);
      return result;
    });
  const platform = { ...server.platform, database: { ...database, withActor } };
  await seedPatients({ ...sample, platform, patientCount: 1100, today: '2027-01-05' });
  expect(lastBatch).toBeLessThan(5);
});
