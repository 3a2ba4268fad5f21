import { AppError } from '../../../src/models/common/errors';
import {
  lockedOut,
  lockedOutUntil,
  recentFailures,
  type AttemptScope,
} from '../../../src/models/signin/attempts';
import { SYSTEM, type Actor } from '../../db/actor';
import type { Tx } from '../../db/database';
import { sha256 } from '../../keys/tokens';
import type { Platform } from '../../platform';
import { auditOwn, onBehalfOf, type Person } from './people';

export interface Attempt {
  by: Person;
  scope: AttemptScope;
  /** The audit action under which a failure is recorded. */
  action: string;
}

interface Counter {
  subject: string;
  scope: AttemptScope;
  practice_id: string | null;
}

function counterOf(by: Person, scope: AttemptScope): Counter {
  return { subject: by.id, scope, practice_id: by.practice_id };
}

/** Counts one failure, or returns the lock-out that is already in force. */
async function judge<T>(tx: Tx<Actor>, counter: Counter, check: () => Promise<T | AppError>) {
  // The upsert locks the row, so guesses sent together are judged one after another.
  const before = await tx.db
    .insertInto('attempt_limit')
    .values(counter)
    .onConflict((conflict) => conflict.columns(['subject', 'scope']).doUpdateSet({ scope: counter.scope }))
    .returning(['failures', 'last_failed_at'])
    .executeTakeFirstOrThrow();
  const now = Date.now();
  const until = lockedOutUntil(counter.scope, before, now);
  if (until) return lockedOut(until, now);

  const result = await check();
  const after =
    result instanceof AppError
      ? { failures: recentFailures(before, now) + 1, last_failed_at: new Date(now).toISOString() }
      : { failures: 0, last_failed_at: null };
  await tx.db
    .updateTable('attempt_limit')
    .set(after)
    .where('subject', '=', counter.subject)
    .where('scope', '=', counter.scope)
    .execute();
  const begins = lockedOutUntil(counter.scope, after, now);
  return begins ? lockedOut(begins, now) : result;
}

/**
 * Runs a check under an attempt limit. `check` returns the error of a wrong answer, which is
 * counted, audited and committed before it is thrown. An error that it throws rolls back instead.
 */
export async function limited<T>(
  platform: Platform,
  attempt: Attempt,
  check: (tx: Tx) => Promise<T | AppError>,
): Promise<T> {
  const { by, scope, action } = attempt;
  const result = await onBehalfOf(platform, by, async (tx) => {
    const verdict = await judge(tx, counterOf(by, scope), () => check(tx));
    if (verdict instanceof AppError) await auditOwn(tx, by.id, action, { reason: verdict.code }, 'failure');
    return verdict;
  });
  if (result instanceof AppError) throw result;
  return result;
}

/** The answer for an address with no account: the same refusals, and then the same lock-out. */
export function refuseStranger(platform: Platform, email: string, refusal: AppError): Promise<AppError> {
  const counter: Counter = { subject: sha256(email), scope: 'password', practice_id: null };
  return platform.database.withActor(SYSTEM, (tx) =>
    judge<never>(tx, counter, () => Promise.resolve(refusal)),
  );
}

/** Counts a use of something that is rationed rather than guessed. False once the ration is spent. */
export async function withinRation(tx: Tx, by: Person, scope: AttemptScope): Promise<boolean> {
  let allowed = false;
  await judge(tx, counterOf(by, scope), () => {
    allowed = true;
    return Promise.resolve(new AppError(429, 'rationed', 'Counted'));
  });
  return allowed;
}

export async function clearLockOuts(tx: Tx, user_id: string): Promise<void> {
  await tx.db.deleteFrom('attempt_limit').where('subject', '=', user_id).execute();
}
