import { lazy, Suspense, type ReactNode } from 'react';

// The first screen does not wait for the socket library.
const LiveServices = lazy(async () => ({ default: (await import('./LiveServices')).LiveServices }));

/** Keeps the cache live and stored while someone is signed in. It stays mounted under the lock. */
export function LiveUpdates({ locked }: { locked: boolean }): ReactNode {
  return (
    <Suspense>
      <LiveServices locked={locked} />
    </Suspense>
  );
}
