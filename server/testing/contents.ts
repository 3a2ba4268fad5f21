import { sql } from 'kysely';
import type { Actor } from '../db/actor';
import type { Tx } from '../db/database';

/** Column names by table. */
export type Columns = Record<string, string[]>;

export async function columnsOf(tx: Tx<Actor>): Promise<Columns> {
  const { rows } = await sql<{ columns: Columns }>`
    select json_object_agg(table_name, names) as columns from (
      select table_name, json_agg(column_name order by ordinal_position) as names
      from information_schema.columns join pg_tables on tablename = table_name and schemaname = table_schema
      where table_schema = 'public' group by table_name) tables`.execute(tx.db);
  return rows[0]?.columns ?? {};
}

/** Each table's row count and a digest of its rows. By default, of every practice and every column. */
export async function contentsOf(
  tx: Tx<Actor>,
  only: { practice_id?: string; columns?: Columns } = {},
): Promise<Record<string, string>> {
  const contents: Record<string, string> = {};
  for (const [table, names] of Object.entries(only.columns ?? (await columnsOf(tx)))) {
    const { rows } = await sql<{ digest: string }>`
      select count(*) || ' rows ' || coalesce(md5(string_agg(digest, '' order by digest collate "C")), '') as digest
      from (
        select md5(row(${sql.join(names.map((name) => sql.ref(name)))})::text) as digest from ${sql.table(table)}
        ${only.practice_id ? sql`where practice_id = ${only.practice_id}` : sql``}
      ) digests`.execute(tx.db);
    contents[table] = rows[0]?.digest ?? '';
  }
  return contents;
}
