import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/models/common/durations';
import { SYSTEM, type Actor } from '../../db/actor';
import type { Tx } from '../../db/database';
import { randomToken, sha256 } from '../../keys/tokens';
import type { Platform } from '../../platform';
import { newSecret } from './authenticators';
import type { Person } from './people';
import type { OneTimeTokenRow } from './tables';

type Purpose = OneTimeTokenRow['purpose'];

const LIFETIME_MS: Record<Purpose, number> = {
  challenge: 5 * MINUTE_MS,
  reset: HOUR_MS,
  second_factor: DAY_MS,
  setup: DAY_MS,
  invitation: 7 * DAY_MS,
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
      token_hash: sha256(token),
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
      .where('token_hash', '=', sha256(token))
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
