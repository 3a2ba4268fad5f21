import { useEffect, useSyncExternalStore } from 'react';
import { online } from '../../interfaces/api/connection';
import { getAccount } from '../../interfaces/contract/signin';
import { device } from '../../interfaces/device/device';
import { watchForAbsence } from '../../interfaces/session/lockWatch';
import { resumeBrowser, startSession, updateAccount } from '../../interfaces/session/session';
import { dispatch, sessionState } from '../../interfaces/session/state';
import { accountOf, type SessionState } from '../../models/signin/session';
import { queryClient } from '../core/queryClient';
import { currentToast } from '../core/toast';
import { useApiQuery } from '../core/useApiQuery';
import { useStore } from '../core/useStore';

export const retryStart = resumeBrowser;

/** Ends the offer of a PIN that follows signing in. */
export function settleIn(): void {
  dispatch({ type: 'settled' });
}

/** Nothing fetched for one sign-in may be seen by the next. */
function forgetOnChange(): () => void {
  let holder: string | undefined;
  return sessionState.subscribe(() => {
    const account = accountOf(sessionState.get());
    if (sessionState.get().status === 'signed_out') sessionStorage.clear();
    if (holder === account?.session_id) return;
    if (holder) queryClient.clear();
    if (!currentToast.get()?.forAnyone) currentToast.set(null);
    holder = account?.session_id;
    device.crashReports.setUser(account?.me.id ?? null);
  });
}

export function useSessionStatus(): SessionState['status'] {
  return useSyncExternalStore(sessionState.subscribe, () => sessionState.get().status);
}

/** False until the app knows whether anyone is signed in. */
export function useSessionKnown(): boolean {
  return useSyncExternalStore(sessionState.subscribe, () => sessionState.get().status !== 'starting');
}

/** Starts the session and keeps it current. Only the gate calls this. */
export function useSessionState(): SessionState {
  const state = useStore(sessionState);
  const { status } = state;
  const connected = useStore(online);
  const session_id = status === 'open' ? state.account.session_id : null;

  useEffect(() => {
    void startSession();
    return forgetOnChange();
  }, []);

  useEffect(() => (session_id ? watchForAbsence() : undefined), [session_id]);

  useEffect(() => {
    if (status === 'unreachable' && connected) void resumeBrowser();
  }, [status, connected]);

  // A colleague's change to this person or to the practice arrives as a refetch of this.
  const { data, isFetchedAfterMount } = useApiQuery(getAccount, session_id ? {} : null);
  useEffect(() => {
    if (data && isFetchedAfterMount) void updateAccount(data);
  }, [data, isFetchedAfterMount]);

  return state;
}
