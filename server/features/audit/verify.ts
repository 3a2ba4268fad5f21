import { sql } from 'kysely';
import type { ChainFault } from '../../../src/models/audit/incidentReport';
import { SYSTEM, type SystemActor } from '../../db/actor';
import type { Tx } from '../../db/database';
import type { Platform } from '../../platform';
import {
  compareWithSeal,
  linkText,
  SEAL_PURPOSE,
  SEALED_COLUMNS,
  type ChainHead,
  type Seal,
  type SealedEvent,
} from './chain';
import { isInChain } from './sealer';

const MAX_FAULTS = 100;
const SEALS_PER_PAGE = 1000;
const EVENTS_PER_PAGE = 5000;

type Verifying = Pick<Platform, 'database' | 'keys'>;

export interface ChainVerdict {
  practice_id: string;
  /** How many sealed events were checked. */
  events: number;
  head: ChainHead | null;
  /** The first hundred. None means that the chain is whole. */
  faults: ChainFault[];
}

interface Page {
  seals: Seal[];
  events: Map<string, SealedEvent>;
}

async function readPage(tx: Tx<SystemActor>, practice_id: string, after: number): Promise<Page> {
  const { rows: seals } = await sql<Seal>`
    select practice_id, seq, event_ids, digests, sealed_at, mac from (
      select *, sum(cardinality(event_ids)) over (order by seq) - cardinality(event_ids) as earlier
      from audit_seal where practice_id = ${practice_id} and seq > ${after} order by seq limit ${SEALS_PER_PAGE}
    ) page where earlier < ${EVENTS_PER_PAGE} order by seq`.execute(tx.db);
  const { rows: events } = await sql<SealedEvent>`
    select ${SEALED_COLUMNS} from audit_event e
    where e.id = any (${seals.flatMap(({ event_ids }) => event_ids)}::uuid[])`.execute(tx.db);
  return { seals, events: new Map(events.map((event) => [event.id, event])) };
}

function* faultsIn(
  { keys }: Verifying,
  seal: Seal,
  previous: ChainHead | null,
  page: Page,
): Generator<ChainFault> {
  const expected = (previous?.seq ?? 0) + 1;
  if (seal.seq !== expected) {
    yield { kind: 'removed', seq: expected, event_id: null };
  } else if (!keys.verifyMac(SEAL_PURPOSE, linkText(seal, previous?.mac ?? ''), seal.mac)) {
    yield { kind: 'broken_seal', seq: seal.seq, event_id: null };
    return;
  }
  for (const [position, event_id] of seal.event_ids.entries()) {
    const kind = compareWithSeal(page.events.get(event_id), seal, position);
    if (kind) yield { kind, seq: seal.seq, event_id };
  }
}

/** Events in no seal and not waiting for one. One statement, so a sealer at work cannot confuse it. */
async function strayEvents(
  tx: Tx<SystemActor>,
  practice_id: string,
  after: number,
  since: string,
): Promise<ChainFault[]> {
  await sql`set local statement_timeout = 0`.execute(tx.db);
  const { rows } = await sql<{ id: string }>`
    select id from audit_event where practice_id = ${practice_id} and at >= ${since}
    except select unnest(event_ids) from audit_seal where practice_id = ${practice_id} and seq > ${after}
    except select event_id from audit_queue
    limit ${MAX_FAULTS}`.execute(tx.db);
  return rows.map(({ id }) => ({ kind: 'inserted', seq: null, event_id: id }));
}

async function lastSealBefore(
  tx: Tx<SystemActor>,
  practice_id: string,
  moment: string,
): Promise<ChainHead | null> {
  const head = await tx.db
    .selectFrom('audit_seal')
    .select(['practice_id', 'seq', 'mac'])
    .where('practice_id', '=', practice_id)
    // Seals are timed by the server's clock and events by the database's.
    .where('sealed_at', '<', sql<string>`${moment}::timestamptz - interval '1 hour'`)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return head ?? null;
}

/** Checks one practice's chain against its events and the given heads; with `since`, only from then on. */
export async function verifyChain(
  platform: Verifying,
  practice_id: string,
  heads: ChainHead[],
  since?: string,
): Promise<ChainVerdict> {
  const read = <T>(work: (tx: Tx<SystemActor>) => Promise<T>): Promise<T> =>
    platform.database.withActor(SYSTEM, work);
  const start = since ? await read((tx) => lastSealBefore(tx, practice_id, since)) : null;
  const faults: ChainFault[] = [];
  for (const kept of heads.filter((head) => head.practice_id === practice_id)) {
    if (!(await read((tx) => isInChain(tx, kept))))
      faults.push({ kind: 'cut_off', seq: kept.seq, event_id: null });
  }

  let head = start;
  let events = 0;
  for (let more = true; more;) {
    const after = head?.seq ?? 0;
    const page = await read((tx) => readPage(tx, practice_id, after));
    for (const seal of page.seals) {
      if (faults.length < MAX_FAULTS) faults.push(...faultsIn(platform, seal, head, page));
      head = { practice_id, seq: seal.seq, mac: seal.mac };
      events += seal.event_ids.length;
    }
    more = page.seals.length > 0;
  }

  faults.push(...(await read((tx) => strayEvents(tx, practice_id, start?.seq ?? 0, since ?? '-infinity'))));
  return { practice_id, events, head, faults: faults.slice(0, MAX_FAULTS) };
}

/**
 * Checks every practice's whole trail, and changes nothing. `heads` come from outside the
 * database: `readHeads` for a live one, or those that a backup recorded.
 */
export async function verifyAuditTrail(platform: Verifying, heads: ChainHead[]): Promise<ChainVerdict[]> {
  const practices = await platform.database.practiceIds();
  // A head also speaks for a practice that has been removed altogether.
  const ids = new Set([...practices, ...heads.map(({ practice_id }) => practice_id)]);
  const verdicts: ChainVerdict[] = [];
  for (const practice_id of ids) verdicts.push(await verifyChain(platform, practice_id, heads));
  return verdicts;
}
