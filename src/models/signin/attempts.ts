import { MINUTE_MS } from '../common/durations';
import { AppError } from '../common/errors';
import { formatCount, formatTime } from '../common/formats';

/**
 * Wrong answers allowed before a lock-out. Each scope counts apart: a right password must not
 * buy more guesses at the code, and a stranger at the sign-in screen must not stop a prescriber
 * who is already signed in.
 */
const ATTEMPTS_ALLOWED = {
  password: 5,
  code: 5,
  link: 5,
  confirm: 8,
  own_password: 5,
  pin: 5,
  reset_mail: 3,
} as const;
export type AttemptScope = keyof typeof ATTEMPTS_ALLOWED;

export const LOCK_OUT_MS = 15 * MINUTE_MS;

export interface Attempts {
  failures: number;
  last_failed_at: string | null;
}

/** Failures are forgotten a lock-out's length after the last one. */
export function recentFailures({ failures, last_failed_at }: Attempts, now: number): number {
  return last_failed_at && now < Date.parse(last_failed_at) + LOCK_OUT_MS ? failures : 0;
}

/** When the lock-out ends, or null if there is none. */
export function lockedOutUntil(scope: AttemptScope, attempts: Attempts, now: number): number | null {
  if (!attempts.last_failed_at || recentFailures(attempts, now) < ATTEMPTS_ALLOWED[scope]) return null;
  return Date.parse(attempts.last_failed_at) + LOCK_OUT_MS;
}

/**
 * The app names the time, on the device's clock, which stays true while it is on screen. The server gives
 * minutes, since the practice's zone would tell a stranger that the address has an account.
 */
export function lockedOut(until: number, now: number, deviceZone?: string): AppError {
  const wait = formatCount(Math.max(1, Math.ceil((until - now) / MINUTE_MS)), 'minute');
  const firstFreeMinute = new Date(Math.ceil(until / MINUTE_MS) * MINUTE_MS).toISOString();
  const when = deviceZone ? `at ${formatTime(firstFreeMinute, deviceZone)}` : `in ${wait}`;
  const message = `Too many attempts. Try again ${when}.`;
  return new AppError(429, 'locked_out', message, undefined, Math.ceil((until - now) / 1000));
}
