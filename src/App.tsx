import { IonApp } from '@ionic/react';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queryClient } from './hooks/core/queryClient';
import { AppFrame } from './pages/shell/AppFrame';
import { ServerGate } from './pages/shell/ServerGate';
import { Workspace } from './pages/shell/Workspace';
import { SessionGate } from './pages/signin/SessionGate';

export function App(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <IonApp>
        <AppFrame>
          <ServerGate>
            <SessionGate>{(session) => <Workspace {...session} />}</SessionGate>
          </ServerGate>
        </AppFrame>
      </IonApp>
    </QueryClientProvider>
  );
}
