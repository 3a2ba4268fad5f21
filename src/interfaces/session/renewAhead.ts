import { jwtDecode } from 'jwt-decode';
import type { AccessClaims } from '../../models/accounts/user';
import { renewToken } from '../api/tokenSource';
import { currentToken, sessionState } from './state';

const MARGIN_SECONDS = 45;

/** Renews each access token shortly before it expires, so that no tap waits for a 401 and a refresh. */
export function renewAheadOfExpiry(): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  currentToken.subscribe(() => {
    clearTimeout(timer);
    const token = currentToken.get();
    if (!token) return;
    // Its lifetime rather than its expiry time, since the device's clock may be wrong.
    const { exp, iat } = jwtDecode<AccessClaims & { iat: number }>(token);
    timer = setTimeout(
      () => {
        // If this fails, the next call's 401 renews the token instead.
        if (sessionState.get().status === 'open') renewToken(token).catch(() => undefined);
      },
      Math.max(MARGIN_SECONDS, exp - iat - MARGIN_SECONDS) * 1000,
    );
  });
}
