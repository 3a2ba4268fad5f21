import { sql } from 'kysely';
import { MINUTE_MS } from '../../../src/models/common/durations';
import type { BiometricAssertion, BiometricChallenge } from '../../../src/models/signin/factors';
import type { Tx } from '../../db/database';
import { randomToken } from '../../keys/tokens';
import type { Platform } from '../../platform';
import { auditOwn } from './people';
import { staleBiometric } from './refusals';
import { verifyAssertion, type Ceremony } from './signatures';
import type { BiometricKeyRow, SessionRow } from './tables';

const CHALLENGE_MS = 5 * MINUTE_MS;

/** A browser's key outlives its sign-ins. A phone's serves only the sign-in that enrolled it. */
export function usableKeys(tx: Tx, session: SessionRow): Promise<BiometricKeyRow[]> {
  const keys = tx.db.selectFrom('biometric_key').selectAll().where('user_id', '=', session.user_id);
  return session.client === 'phone'
    ? keys.where('session_id', '=', session.id).execute()
    : keys.where((or) => or('kind', '=', 'webauthn').or('session_id', '=', session.id)).execute();
}

export async function issueChallenge(tx: Tx, session: SessionRow): Promise<BiometricChallenge> {
  const challenge = randomToken();
  await tx.db
    .updateTable('session')
    .set({ biometric_challenge: challenge, biometric_challenge_at: new Date().toISOString() })
    .where('id', '=', session.id)
    .execute();
  const keys = await usableKeys(tx, session);
  return { challenge, credential_ids: keys.map(({ credential_id }) => credential_id) };
}

export function ceremonyOf({ publicUrl }: Platform, session: SessionRow): Ceremony {
  const { biometric_challenge: challenge, biometric_challenge_at: issued } = session;
  if (!challenge || !issued || Date.now() - Date.parse(issued) > CHALLENGE_MS) throw staleBiometric();
  return { challenge, origin: publicUrl };
}

/** Uses up the challenge that `session` held when it was read. */
export async function spendChallenge(tx: Tx, session: SessionRow): Promise<void> {
  const spent = await tx.db
    .updateTable('session')
    .set({ biometric_challenge: null })
    .where('id', '=', session.id)
    .where('biometric_challenge', '=', session.biometric_challenge)
    .returning('id')
    .executeTakeFirst();
  if (!spent) throw staleBiometric();
}

/** The key that made an assertion, with its new counter, or null. Call it outside a transaction. */
export async function signerOf(
  platform: Platform,
  session: SessionRow,
  keys: BiometricKeyRow[],
  assertion: BiometricAssertion,
): Promise<BiometricKeyRow | null> {
  const ceremony = ceremonyOf(platform, session);
  const key = keys.find(({ credential_id }) => credential_id === assertion.credential_id);
  const counter = key && (await verifyAssertion(assertion, key, ceremony));
  return key && typeof counter === 'number' ? { ...key, counter } : null;
}

export async function recordKeyUse(tx: Tx, session: SessionRow, key: BiometricKeyRow): Promise<void> {
  await spendChallenge(tx, session);
  await tx.db
    .updateTable('biometric_key')
    .set({ counter: key.counter, session_id: session.id, last_used_at: sql`now()` })
    .where('id', '=', key.id)
    .execute();
}

export async function countBiometricFailure(tx: Tx, session_id: string): Promise<number> {
  const { user_id, biometric_failures } = await tx.db
    .updateTable('session')
    .set({ biometric_failures: sql`least(biometric_failures + 1, 100)` })
    .where('id', '=', session_id)
    .returning(['user_id', 'biometric_failures'])
    .executeTakeFirstOrThrow();
  await auditOwn(tx, user_id, 'biometric_check', { session_id, biometric_failures }, 'failure');
  return biometric_failures;
}
