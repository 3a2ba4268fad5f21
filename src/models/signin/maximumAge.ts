import { DAY_MS } from '../common/durations';
import { AppError } from '../common/errors';
import type { ClientKind } from './account';

/** How long one password and code are good for, however busy the sign-in. Browsers are often shared. */
export const MAXIMUM_AGE_MS: Record<ClientKind, number> = {
  browser: DAY_MS,
  phone: 30 * DAY_MS,
  api: 30 * DAY_MS,
};

export function isTooOld(signIn: { client: ClientKind; verified_at: string }, now: number): boolean {
  return now >= Date.parse(signIn.verified_at) + MAXIMUM_AGE_MS[signIn.client];
}

export function describeMaximumAge(client: ClientKind): string {
  const days = MAXIMUM_AGE_MS[client] / DAY_MS;
  return `For security, a sign-in lasts ${days === 1 ? '24 hours' : `${days} days`}`;
}

export function signInExpired(client: ClientKind): AppError {
  return new AppError(401, 'sign_in_expired', `${describeMaximumAge(client)}. Sign in again to continue.`);
}
