import { useEffect } from 'react';
import { startBridge } from './bridge';

/** Keeps the cache live. Behind the lock nothing arrives; unlocking catches up. */
export function useRealtime(locked: boolean): void {
  useEffect(() => (locked ? undefined : startBridge()), [locked]);
}
