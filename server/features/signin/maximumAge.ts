import { AppError } from '../../../src/models/common/errors';
import { isTooOld, signInExpired } from '../../../src/models/signin/maximumAge';
import type { Tx } from '../../db/database';
import type { Platform } from '../../platform';
import { readUser } from '../accounts/service';
import type { Admission } from './account';
import { checkCode, checkPassword } from './login';
import { examine, renew, withSignIn } from './refreshTokens';
import { wrongPassword } from './refusals';
import { firstLockTime, fromNow, lockSession } from './sessions';
import type { SessionRow } from './tables';

/**
 * The refusal for a sign-in that has reached its maximum age, which is locked rather than ended,
 * so that its device keeps what was typed. Return it from `withSignIn`, or the lock rolls back.
 */
export async function settleAge(tx: Tx, session: SessionRow): Promise<AppError | undefined> {
  if (!isTooOld(session, Date.now())) return undefined;
  await lockSession(tx, session);
  return signInExpired(session.client);
}

/** Starts a sign-in's age afresh, with the checks, lock-outs and audit of a new one. */
export async function signInAgain(
  platform: Platform,
  token: string | undefined,
  { password, code }: { password: string; code: string },
): Promise<Admission> {
  const { id, email } = await withSignIn(platform, token, async (tx, { session }) => ({
    id: session.id,
    email: (await readUser(tx, session.user_id)).email,
  }));
  const challenge = await checkPassword(platform, email, password).catch((error: unknown) => {
    throw error instanceof AppError && error.code === 'wrong_credentials' ? wrongPassword() : error;
  });

  return checkCode(platform, { challenge, code }, async (tx, person) => {
    const presented = await examine(tx, id, token ?? '');
    if (presented instanceof AppError) throw presented;
    const session = await tx.db
      .updateTable('session')
      .set({
        verified_at: fromNow(0),
        locked_at: null,
        lock_due_at: presented.session.client === 'browser' ? firstLockTime() : null,
        pin_failures: 0,
        biometric_failures: 0,
      })
      .where('id', '=', id)
      .where('user_id', '=', person.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return renew(tx, session, await presented.rotate());
  });
}
