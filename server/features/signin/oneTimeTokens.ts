import { SYSTEM, type Actor } from '../../db/actor';
import type { Tx } from '../../db/database';
import type { Platform } from '../../platform';
import { newSecret } from './authenticators';
import { digestOf, randomToken } from './hashing';
import type { Person } from './people';
import type { OneTimeTokenRow } from './tables';

type Purpose = OneTimeTokenRow['purpose'];

const HOUR = 3_600_000;
const LIFETIME_MS: Record<Purpose, number> = {
  challenge: 5 * 60_000,
  reset: HOUR,
  second_factor: 24 * HOUR,
  setup: 24 * HOUR,
  invitation: 7 * 24 * HOUR,
};

export async function issueToken(
  { keys }: Platform,
  tx: Tx<Actor>,
  purpose: Purpose,
  person: Person | null,
): Promise<{ token: string; expires_at: string }> {
  const token = randomToken();
  const expires_at = new Date(Date.now() + LIFETIME_MS[purpose]).toISOString();
  await tx.db
    .insertInto('one_time_token')
    .values({
      token_hash: digestOf(token),
      practice_id: person?.practice_id,
      user_id: person?.id,
      purpose,
      encrypted_secret: purpose === 'challenge' ? null : keys.encrypt(newSecret()),
      expires_at,
    })
    .execute();
  return { token, expires_at };
}

/** Finds an unexpired token without using it up. */
export function findToken(platform: Platform, token: string): Promise<OneTimeTokenRow | undefined> {
  return platform.database.withActor(SYSTEM, (tx) =>
    tx.db
      .selectFrom('one_time_token')
      .selectAll()
      .where('token_hash', '=', digestOf(token))
      .where('expires_at', '>', new Date().toISOString())
      .executeTakeFirst(),
  );
}

export function holderOf({ user_id, practice_id }: OneTimeTokenRow): Person | null {
  return user_id && practice_id ? { id: user_id, practice_id } : null;
}

/** False if another request got there first. */
export async function spendToken(tx: Tx, { token_hash }: OneTimeTokenRow): Promise<boolean> {
  const spent = await tx.db
    .deleteFrom('one_time_token')
    .where('token_hash', '=', token_hash)
    .returning('token_hash')
    .execute();
  return spent.length > 0;
}
