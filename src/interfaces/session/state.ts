import { jwtDecode } from 'jwt-decode';
import type { AccessClaims } from '../../models/accounts/user';
import { createStore } from '../../models/common/store';
import type { Account, ClientKind } from '../../models/signin/account';
import { nextSession, type SessionEvent, type SessionState } from '../../models/signin/session';
import { device } from '../device/device';

export const sessionState = createStore<SessionState>({ status: 'starting' });

/** Only ever in memory. */
export const currentToken = createStore<string | null>(null);

/** The server goes by the token's role and practice, so the app offers what those allow. */
function asClaimed(account: Account): Account {
  const token = currentToken.get();
  if (!token) return account;
  const { role, is_admin, practice_id } = jwtDecode<AccessClaims>(token);
  return { ...account, me: { ...account.me, role, is_admin, practice_id } };
}

export function dispatch(given: SessionEvent): void {
  const event = 'account' in given ? { ...given, account: asClaimed(given.account) } : given;
  sessionState.set(nextSession(sessionState.get(), event));
}

export function clientKind(): ClientKind {
  return device.platform === 'web' ? 'browser' : 'phone';
}

export function inBrowser(): boolean {
  return clientKind() === 'browser';
}
