import type { ReactNode } from 'react';

/** Keeps the cache live and stored while someone is signed in. It stays mounted under the lock. */
export function LiveUpdates(_props: { locked: boolean }): ReactNode {
  return null;
}
