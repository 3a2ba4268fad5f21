import { sql, type RawBuilder } from 'kysely';
import type { ThreadMatch } from '../../../src/models/messages/thread';
import { foldName } from '../../../src/models/patients/names';
import type { UserTx } from '../../db/database';
import { json, texts } from '../../db/values';
import { NEWEST_FIRST, selectOneEach, selectThreads } from './queries';

const MAX_MATCHES = 50;
const MAX_NAME_WORDS = 8;

/** Words that more messages have are found sooner by reading the newest threads than through the index. */
export const MAX_INDEX_HITS = 2_000;

interface Indexed {
  named: string[];
  /** The number of the latest matching message, by thread. Null when the threads have to be read. */
  latest: Record<string, number> | null;
}

async function lookUp(tx: UserTx, words: string[], patterns: string[]): Promise<Indexed> {
  const sets = words.filter(foldName).map((word) => sql`select threads_named(${word}, ${foldName(word)})`);
  const named =
    sets.length > 0 && sets.length <= MAX_NAME_WORDS
      ? sql`array(${sql.join(sets, sql` intersect `)})`
      : sql`'{}'::uuid[]`;
  const { rows } = await sql<Indexed>`
    select to_json(${named}) as named, messages_with(${words.join(' ')}, ${patterns}, ${MAX_INDEX_HITS}) as latest`.execute(
    tx.db,
  );
  return rows[0] as Indexed;
}

/** Finds threads that have every word in one message, or in their subject and names taken together. */
export async function matchThreads(tx: UserTx, typed: string): Promise<ThreadMatch[]> {
  const words = typed.split(/\s+/);
  // The index knows no punctuation. These tell `0.5` from `5 at 0800`.
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const { named, latest } = await lookUp(tx, words, patterns);

  const matchIn = (thread: RawBuilder<unknown>): RawBuilder<unknown> =>
    latest
      ? sql`select * from messages_before(${thread}, (${json(latest)} ->> ${thread}::text)::int + 1, 1)`
      : sql`select * from message where thread_id = ${thread} and body ilike all(${patterns}::text[])
          and coalesce(words_of(body) @@ (select words_beginning(${typed})), true) order by seq desc limit 1`;
  const ids = [...named, ...Object.keys(latest ?? {})];
  if (latest && ids.length === 0) return [];
  // `is true` makes this one hashed look-up for each membership, where a join would compare every pair.
  const known = sql`(me.thread_id in (select unnest(${texts(ids)}::uuid[]))) is true`;
  const found = latest ? known : sql`(${known} or (select seq from (${matchIn(sql`t.id`)}) hit) is not null)`;

  const threads = await selectThreads(tx, found, MAX_MATCHES, NEWEST_FIRST);
  const withMatch = threads.map(({ id }) => id).filter((id) => !latest || id in latest);
  const matches = await selectOneEach(tx, withMatch, matchIn(sql`wanted.id`));
  return threads.map((thread) => ({ thread, match: matches.get(thread.id) ?? null }));
}
