import { sql, type RawBuilder } from 'kysely';

/** A jsonb parameter. Without this the driver would send an array as a PostgreSQL array. */
export function json<T>(value: T): RawBuilder<T> {
  return sql<T>`${JSON.stringify(value)}::jsonb`;
}

/** The database's clock, which every process shares. */
export const NOW = sql<string>`now()`;

/** How both engines read values, by type id, so that rows match the entity models. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  17: (bytea) => Buffer.from(bytea.slice(2), 'hex'),
  20: Number,
  1082: (date) => date,
  1184: (timestamptz) => new Date(timestamptz).toISOString(),
  1700: Number,
};
