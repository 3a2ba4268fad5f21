import { sql } from 'kysely';
import { dateIn } from '../../src/models/common/calendar';
import type { Actor } from './actor';
import type { Tx } from './database';

export async function practiceTimeZone(tx: Tx): Promise<string> {
  return (await tx.db.selectFrom('practice').select('timezone').executeTakeFirstOrThrow()).timezone;
}

export interface PracticeClock {
  timezone: string;
  today: string;
}

export async function practiceClock(tx: Tx): Promise<PracticeClock> {
  const timezone = await practiceTimeZone(tx);
  return { timezone, today: dateIn(Date.now(), timezone) };
}

/** How many seconds lie between this process's clock and the database's. */
export async function clockDrift(tx: Tx<Actor>): Promise<number> {
  const { rows } = await sql<{ at: string }>`select clock_timestamp() as at`.execute(tx.db);
  return Math.round(Math.abs(Date.parse(rows[0]?.at ?? '') - Date.now()) / 1000);
}
