import { sql, type RawBuilder } from 'kysely';

/** A jsonb parameter. Without this the driver would send an array as a PostgreSQL array. */
export function json<T>(value: T): RawBuilder<T> {
  return sql<T>`${JSON.stringify(value)}::jsonb`;
}

/** A text[] parameter. Seeing an array's length, PostgreSQL would plan each call anew, which takes longer than running it. */
export function texts(values: readonly string[] | RawBuilder<string[]>): RawBuilder<string[]> {
  return sql`(select ${values}::text[])`;
}

/** For `where(column, '=', anyOf(ids))`. Unlike `in`, it is one parameter, and allows an empty list. */
export function anyOf(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}

/** The database's clock, which every process shares. */
export const NOW = sql<string>`now()`;

/** `2027-01-05 03:46:37.12+00` as ISO 8601. Going through a Date is several times slower, so only other forms do. */
function toInstant(text: string): string {
  if (text[4] !== '-' || !text.endsWith('+00')) return new Date(text).toISOString();
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

/** How both engines read values, by type id, so that rows match the entity models. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  17: (bytea) => Buffer.from(bytea.slice(2), 'hex'),
  20: Number,
  1082: (date) => date,
  1184: toInstant,
  1700: Number,
};
