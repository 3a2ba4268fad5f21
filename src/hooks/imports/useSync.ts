import type { UseQueryResult } from '@tanstack/react-query';
import { serverUrl } from '../../interfaces/api/connection';
import { getSync, removeSync, saveSync, startSync, testSync } from '../../interfaces/contract/sync';
import { isBusy } from '../../models/imports/importRun';
import type { SyncConnection } from '../../models/imports/sync';
import { useApiMutation, type ApiMutation } from '../core/useApiMutation';
import { useApiQuery } from '../core/useApiQuery';
import { POLL_MS } from './useImports';

export function useSync(): UseQueryResult<{ connection: SyncConnection | null }> {
  return useApiQuery(
    getSync,
    {},
    {
      staleTime: 0,
      refetchInterval: ({ state }) => {
        const run = state.data?.connection?.last_run;
        return run && isBusy(run) ? POLL_MS : false;
      },
    },
  );
}

interface SyncActions {
  save: ApiMutation<typeof saveSync>;
  test: ApiMutation<typeof testSync>;
  start: ApiMutation<typeof startSync>;
  remove: ApiMutation<typeof removeSync>;
}

export function useSyncActions(): SyncActions {
  return {
    save: useApiMutation(saveSync),
    test: useApiMutation(testSync),
    start: useApiMutation(startSync),
    remove: useApiMutation(removeSync),
  };
}

export function keySetAddress({ key_set_path }: SyncConnection): string {
  return new URL(serverUrl(key_set_path), location.href).href;
}
