import { Suspense, useEffect, type ReactNode } from 'react';
import type { Viewer } from '../../hooks/core/useViewer';
import { useSessionKnown } from '../../hooks/signin/useSessionState';
import { LoadingPage } from './LoadingPage';
import { preloadScreen, renderScreen } from './screenCode';

const workspace = {
  async load() {
    const [{ Workspace }, { TAB_ROUTES }] = await Promise.all([import('./Workspace'), import('./tabs')]);
    await Promise.all(TAB_ROUTES.map(preloadScreen));
    return Workspace;
  },
};

/** The router and the tabs are no part of the first load. They arrive while the password or PIN is typed. */
export function usePreloadedWorkspace(): void {
  const known = useSessionKnown();
  useEffect(() => {
    if (!known) return;
    const frame = requestAnimationFrame(() => setTimeout(() => void preloadScreen(workspace)));
    return () => cancelAnimationFrame(frame);
  }, [known]);
}

export function SignedInApp(session: Viewer & { locked: boolean }): ReactNode {
  return (
    <Suspense fallback={!session.locked && <LoadingPage />}>{renderScreen(workspace, session)}</Suspense>
  );
}
