import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { SYSTEM, type SystemActor } from '../../db/actor';
import type { Tx } from '../../db/database';
import type { Platform } from '../../platform';
import {
  digestOf,
  linkText,
  SEAL_PURPOSE,
  SEALED_COLUMNS,
  type ChainHead,
  type Seal,
  type SealedEvent,
} from './chain';
import { headsDirectory, keepLostHead, readHead, writeHead } from './heads';

const SEAL_INTERVAL_MS = 1000;
const BATCH = 2000;

export type Sealing = Pick<Platform, 'database' | 'keys' | 'settings'>;

async function latestHeads(tx: Tx<SystemActor>, practice_ids: string[]): Promise<ChainHead[]> {
  const { rows } = await sql<ChainHead>`
    select latest.* from unnest(${practice_ids}::uuid[]) practice(id), lateral (
      select practice_id, seq, mac from audit_seal where practice_id = practice.id order by seq desc limit 1
    ) latest`.execute(tx.db);
  return rows;
}

export async function isInChain(tx: Tx<SystemActor>, { practice_id, seq, mac }: ChainHead): Promise<boolean> {
  const seal = await tx.db
    .selectFrom('audit_seal')
    .select('mac')
    .where('practice_id', '=', practice_id)
    .where('seq', '=', seq)
    .executeTakeFirst();
  return seal?.mac === mac;
}

async function takeQueued(tx: Tx<SystemActor>): Promise<Map<string, SealedEvent[]>> {
  const { rows } = await sql<SealedEvent>`
    with taken as (
      delete from audit_queue where ctid = any (array(select ctid from audit_queue limit ${BATCH})) returning event_id
    )
    select ${SEALED_COLUMNS} from audit_event e
    where e.id = any (array(select event_id from taken)) order by e.at, e.id`.execute(tx.db);
  return new Map(Object.entries(groupBy(rows, ({ practice_id }) => practice_id)));
}

async function sealBatch({ keys }: Sealing, tx: Tx<SystemActor>): Promise<Seal[]> {
  await sql`select pg_advisory_xact_lock(hashtext('audit_seal'))`.execute(tx.db);
  const queued = await takeQueued(tx);
  if (queued.size === 0) return [];

  const heads = new Map((await latestHeads(tx, [...queued.keys()])).map((head) => [head.practice_id, head]));
  const seals = [...queued].map(([practice_id, events]) => {
    const previous = heads.get(practice_id);
    const link = {
      practice_id,
      seq: (previous?.seq ?? 0) + 1,
      event_ids: events.map(({ id }) => id),
      digests: Buffer.concat(events.map(digestOf)),
      sealed_at: new Date().toISOString(),
    };
    return { ...link, mac: keys.mac(SEAL_PURPOSE, linkText(link, previous?.mac ?? '')) };
  });
  await tx.db.insertInto('audit_seal').values(seals).execute();
  return seals;
}

/** Moves the kept heads forward. One that the chain has lost is set aside, never overwritten. */
async function keepHeads(platform: Sealing, seals: Seal[]): Promise<void> {
  const directory = headsDirectory(platform);
  const kept = await Promise.all(seals.map(({ practice_id }) => readHead(directory, practice_id)));
  const intact = await platform.database.withActor(SYSTEM, (tx) =>
    Promise.all(kept.map(async (head) => head !== null && isInChain(tx, head))),
  );
  for (const [index, seal] of seals.entries()) {
    const head = kept[index];
    if (head && !intact[index]) await keepLostHead(directory, head);
    else if (head && head.seq > seal.seq) continue; // Another process on this machine got further.
    await writeHead(directory, seal);
  }
}

/** Seals every event that is waiting, and says how many there were. */
export async function sealAuditTrail(platform: Sealing): Promise<number> {
  for (let total = 0; ;) {
    const seals = await platform.database.withActor(SYSTEM, (tx) => sealBatch(platform, tx));
    const count = sumBy(seals, ({ event_ids }) => event_ids.length);
    if (count > 0) await keepHeads(platform, seals);
    total += count;
    if (count < BATCH) return total;
  }
}

/** Seals once a second until the returned function is called, and once more then. */
export function startSealer(platform: Platform): () => Promise<void> {
  const stop = new AbortController();
  const running = (async () => {
    while (!stop.signal.aborted) {
      await sleep(SEAL_INTERVAL_MS, undefined, { signal: stop.signal }).catch(() => undefined);
      await sealAuditTrail(platform).catch((err: unknown) =>
        platform.log.error({ err }, 'audit sealing failed'),
      );
    }
  })();
  return () => {
    stop.abort();
    return running;
  };
}
