import { IonApp } from '@ionic/react';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queryClient } from './hooks/core/queryClient';
import { AppFrame } from './pages/shell/AppFrame';
import { ServerGate } from './pages/shell/ServerGate';
import { SignedInApp, usePreloadedWorkspace } from './pages/shell/SignedInApp';
import { SessionGate } from './pages/signin/SessionGate';

export function App(): ReactNode {
  usePreloadedWorkspace();
  return (
    <QueryClientProvider client={queryClient}>
      <IonApp>
        <AppFrame>
          <ServerGate>
            <SessionGate>{(session) => <SignedInApp {...session} />}</SessionGate>
          </ServerGate>
        </AppFrame>
      </IonApp>
    </QueryClientProvider>
  );
}
