import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { online } from '../../interfaces/api/connection';
import { queryClient } from './queryClient';

function subscribe(listener: () => void): () => void {
  const stops = [
    online.subscribe(listener),
    queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
  ];
  return () => stops.forEach((stop) => stop());
}

function oldestOnScreen(): number | null {
  if (online.get()) return null;
  const times = queryClient
    .getQueryCache()
    .findAll({ type: 'active', predicate: ({ queryKey }) => CLINICAL_TOPICS.has(queryKey[0]) })
    .map(({ state }) => state.dataUpdatedAt)
    .filter(Boolean);
  return times.length > 0 ? Math.min(...times) : null;
}

// Reference lists (colleagues, drugs) are kept for long, and would make a fresh schedule look old.
const CLINICAL_TOPICS = new Set<unknown>(['schedule', 'patients', 'messages', 'prescriptions']);

/** While offline, when the oldest data on screen was loaded. */
export function useOfflineSince(): number | null {
  return useSyncExternalStore(subscribe, oldestOnScreen);
}
