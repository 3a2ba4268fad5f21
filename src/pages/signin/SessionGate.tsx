import { lazy, Suspense, useEffect, type ReactNode } from 'react';
import { Failure } from '../../components/kit/States';
import { Door } from '../../components/signin/Door';
import type { Viewer } from '../../hooks/core/useViewer';
import { useGateAddress } from '../../hooks/signin/useGateAddress';
import { AccountContext } from '../../hooks/signin/useSession';
import { retryStart, useSessionState } from '../../hooks/signin/useSessionState';
import { accountOf } from '../../models/signin/session';
import { LockScreen } from './LockScreen';
import { Welcome } from './Welcome';

const loadSignIn = () => import('./SignInPage');
const SignInPage = lazy(async () => ({ default: (await loadSignIn()).SignInPage }));
const LinkPage = lazy(async () => ({ default: (await import('./LinkPage')).LinkPage }));

const PRELOAD_AFTER_MS = 2_000;

interface SessionGateProps {
  children: (session: Viewer & { locked: boolean }) => ReactNode;
}

/** Shows the signed-out screens and the lock, and the app itself once someone is signed in. */
export function SessionGate({ children }: SessionGateProps): ReactNode {
  const state = useSessionState();
  const { link, closeLink, ready } = useGateAddress(state.status);
  const account = accountOf(state);

  // Signing out must work after the connection has gone.
  useEffect(() => {
    const timer = setTimeout(() => void Promise.allSettled([loadSignIn()]), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (state.status === 'starting') return null;
  if (state.status === 'unreachable')
    return (
      <Door title="Can’t reach your practice" needsConnection={false}>
        <Failure offline title="Needs a connection" hint="The server did not answer." onRetry={retryStart} />
      </Door>
    );
  if (link !== null)
    return (
      <Suspense>
        <LinkPage key={link} token={link} onClose={closeLink} />
      </Suspense>
    );
  if (state.status === 'signed_out')
    return (
      <Suspense>
        <SignInPage notice={state.notice} />
      </Suspense>
    );

  const locked = state.status === 'locked';
  return (
    <>
      {account && ready && (
        <AccountContext key={account.session_id} value={account}>
          {!locked && state.fresh ? (
            <Welcome />
          ) : (
            children({ me: account.me, practice: account.practice, locked })
          )}
        </AccountContext>
      )}
      {locked && <LockScreen who={state.who} away={state.away} />}
    </>
  );
}
