import { AppError, invalid } from '../../../src/models/common/errors';
import {
  BIOMETRIC_FAILURES_ALLOWED,
  biometricsBlocked,
  type Factor,
  type TwoFactors,
  type VerifiedFactors,
} from '../../../src/models/signin/factors';
import type { UserActor } from '../../db/actor';
import type { Tx, UserTx } from '../../db/database';
import type { Platform } from '../../platform';
import { readSession } from './account';
import { limited } from './attempts';
import { spendCode } from './authenticators';
import { countBiometricFailure, recordKeyUse, signerOf, usableKeys } from './biometricKeys';
import { passwordMatches } from './hashing';
import { readHashes } from './people';
import { wrongBiometric, wrongCode, wrongPassword } from './refusals';
import type { SessionRow } from './tables';

export interface FactorRules {
  /** A biometric key may come as well, but cannot take the password's place. */
  requirePassword?: boolean;
  /** The code must come from an authenticator attested to be separate from the signing device. */
  requireSeparateToken?: boolean;
}

async function unblockedSession(tx: Tx, session_id: string): Promise<SessionRow> {
  const session = await readSession(tx, session_id);
  if (session.biometric_failures >= BIOMETRIC_FAILURES_ALLOWED) throw biometricsBlocked();
  return session;
}

/** Refuses with 403 once this sign-in has failed the biometric check three times. */
export async function assertBiometricsNotBlocked(tx: UserTx): Promise<void> {
  await unblockedSession(tx, tx.actor.session_id);
}

function notSeparate(): AppError {
  const message =
    'Use a code from an authenticator that is separate from this device, and mark it so in Settings';
  return new AppError(400, 'token_not_separate', message, { code: message });
}

/**
 * Verifies a code together with the password or a biometric key, and says which it was. It opens
 * its own transactions, so that a failure is counted and audited although the call is refused.
 * Nothing is spent unless everything holds.
 */
export async function verifyTwoFactors(
  platform: Platform,
  actor: UserActor,
  { code, password, assertion }: TwoFactors,
  { requirePassword = false, requireSeparateToken = false }: FactorRules = {},
): Promise<VerifiedFactors> {
  const { session, hashes, keys } = await platform.database.withActor(actor, async (tx) => {
    const own = await unblockedSession(tx, actor.session_id);
    return { session: own, hashes: await readHashes(tx, own.user_id), keys: await usableKeys(tx, own) };
  });
  if (password === undefined && (requirePassword || !assertion))
    throw invalid({ password: 'Enter your password' });

  const key = assertion && (await signerOf(platform, session, keys, assertion));
  const passwordHolds = password === undefined || (await passwordMatches(hashes?.password_hash, password));

  const by = { id: session.user_id, practice_id: session.practice_id };
  return limited(platform, { by, scope: 'confirm', action: 'step_up' }, async (tx) => {
    await unblockedSession(tx, session.id);
    if (key === null) {
      await countBiometricFailure(tx, session.id);
      return wrongBiometric();
    }
    if (!passwordHolds) return wrongPassword();
    const authenticator = await spendCode(platform, tx, by.id, code);
    if (!authenticator) return wrongCode();
    const separate_authenticator = authenticator.attested_separate_at !== null;
    if (requireSeparateToken && !separate_authenticator) throw notSeparate();
    if (key) await recordKeyUse(tx, session, key);

    const factors: Factor[] = [];
    if (password !== undefined) factors.push('password');
    if (key) factors.push(key.kind);
    factors.push('totp');
    return {
      factors,
      authenticator_id: authenticator.id,
      separate_authenticator,
      biometric_key_id: key?.id ?? null,
    };
  });
}
