import { sql } from 'kysely';
import type { Actor } from '../db/actor';
import type { Tx } from '../db/database';

export async function tableNames(tx: Tx<Actor>): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public' order by 1`.execute(tx.db);
  return rows.map(({ name }) => name);
}

/** Each table's row count and a digest of its rows: one practice's, or all that the actor may see. */
export async function contentsOf(tx: Tx<Actor>, practice_id?: string): Promise<Record<string, string>> {
  const contents: Record<string, string> = {};
  for (const table of await tableNames(tx)) {
    const { rows } = await sql<{ digest: string }>`
      select count(*) || ' rows ' || coalesce(md5(string_agg(md5(t::text), '' order by md5(t::text))), '') as digest
      from ${sql.table(table)} t ${practice_id ? sql`where practice_id = ${practice_id}` : sql``}`.execute(
      tx.db,
    );
    contents[table] = rows[0]?.digest ?? '';
  }
  return contents;
}
