import type { AppError } from '../common/errors';
import { lockedView, type Account, type LockedAccount } from './account';

export type SessionState =
  | { status: 'starting' }
  /** A browser could not ask the server whether its cookie is signed in. */
  | { status: 'unreachable' }
  | { status: 'signed_out'; notice: string | null }
  /**
   * `account` is set while the app stays mounted behind the lock, keeping what was typed.
   * `away` means that it locked out of sight, so whoever sees the lock has just come back.
   * `expired` means that it has reached its maximum age, so only the password and a code open it.
   */
  | { status: 'locked'; who: LockedAccount; account: Account | null; away: boolean; expired: boolean }
  /** `fresh` lasts from typing the code until the offer of a PIN has been answered. */
  | { status: 'open'; account: Account; fresh: boolean };

export type SessionEvent =
  | { type: 'unreachable' }
  | { type: 'found_locked'; who: LockedAccount; expired?: boolean }
  | { type: 'opened'; account: Account; fresh?: boolean }
  | { type: 'account_changed'; account: Account }
  | { type: 'settled' }
  | { type: 'locked'; away?: boolean }
  | { type: 'expired' }
  | { type: 'ended'; notice: string | null };

export function accountOf(state: SessionState): Account | null {
  return state.status === 'open' || state.status === 'locked' ? state.account : null;
}

export function nextSession(state: SessionState, event: SessionEvent): SessionState {
  const current = accountOf(state);
  switch (event.type) {
    case 'unreachable':
      return state.status === 'starting' ? { status: 'unreachable' } : state;
    case 'found_locked': {
      const same = current?.session_id === event.who.session_id;
      return {
        status: 'locked',
        who: event.who,
        account: same ? current : null,
        away: true,
        expired: event.expired ?? false,
      };
    }
    case 'opened':
      return { status: 'open', account: event.account, fresh: event.fresh ?? false };
    case 'account_changed': {
      // A reply that arrives late must not unlock the app or bring back an ended sign-in.
      if (current?.session_id !== event.account.session_id) return state;
      // Nor may it forget a failure that the server has not heard of.
      const biometric_failures = Math.max(current.biometric_failures, event.account.biometric_failures);
      const account = { ...event.account, biometric_failures };
      if (state.status === 'locked') return { ...state, account, who: lockedView(account) };
      return state.status === 'open' ? { ...state, account } : state;
    }
    case 'settled':
      return state.status === 'open' ? { ...state, fresh: false } : state;
    case 'locked':
      if (state.status !== 'open') return state;
      return {
        status: 'locked',
        who: lockedView(state.account),
        account: state.account,
        away: event.away ?? false,
        expired: false,
      };
    case 'expired': {
      const locked = nextSession(state, { type: 'locked' });
      return locked.status === 'locked' ? { ...locked, expired: true } : state;
    }
    case 'ended':
      // Several calls may be refused at once; the first refusal is the one that explains.
      return state.status === 'signed_out' ? state : { status: 'signed_out', notice: event.notice };
  }
}

/** What the sign-in screen says after the server ended a sign-in. */
export function noticeFor(error: AppError): string {
  const explainsItself = error.status === 423 || error.code === 'too_many_pins';
  return explainsItself ? error.message : 'You were signed out. Sign in again to continue.';
}
