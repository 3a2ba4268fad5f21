import type { ReactNode } from 'react';
import type { Viewer } from '../../hooks/core/useViewer';

interface SessionGateProps {
  children: (session: Viewer & { locked: boolean }) => ReactNode;
}

/** Shows the signed-out screens and the lock, and the app itself once someone is signed in. */
export function SessionGate(_props: SessionGateProps): ReactNode {
  return null;
}
