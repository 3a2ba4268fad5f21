import { createStore } from '../../models/common/store';
import type { ClientKind } from '../../models/signin/account';
import { nextSession, type SessionEvent, type SessionState } from '../../models/signin/session';
import { device } from '../device/device';

export const sessionState = createStore<SessionState>({ status: 'starting' });

/** Only ever in memory. */
export const currentToken = createStore<string | null>(null);

export function dispatch(event: SessionEvent): void {
  sessionState.set(nextSession(sessionState.get(), event));
}

export function clientKind(): ClientKind {
  return device.platform === 'web' ? 'browser' : 'phone';
}

export function inBrowser(): boolean {
  return clientKind() === 'browser';
}
