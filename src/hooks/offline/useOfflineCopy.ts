import { useEffect } from 'react';
import { cachedViewsKey } from '../../interfaces/offline/cachedViewsKey';
import { keepStored } from '../../interfaces/offline/keepStored';
import { useClock } from '../core/useClock';
import { useOnline } from '../core/useOnline';
import { inForeground } from '../core/usePageVisible';
import { useStore } from '../core/useStore';
import { useViewer } from '../core/useViewer';
import { watchCachedViews } from './cachedViews';
import { startFetchingAhead } from './fetchAhead';
import { startStoredCache } from './storedCache';
import { startReportingViews, unreportedViews } from './unreportedViews';

/** Keeps on this device what its user would need with no connection, and accounts for its use. */
export function useOfflineCopy(locked: boolean): void {
  const { id, role } = useViewer().me;
  const { today } = useClock();
  const foreground = useStore(inForeground);
  const connected = useOnline() && !locked;

  useEffect(() => startStoredCache(id), [id]);
  useEffect(() => keepStored(unreportedViews, cachedViewsKey(id)), [id]);
  useEffect(watchCachedViews, []);
  useEffect(() => (connected ? startReportingViews(id) : undefined), [connected, id]);
  useEffect(
    () => (connected && foreground ? startFetchingAhead({ id, role }, today) : undefined),
    [connected, foreground, id, role, today],
  );
}
