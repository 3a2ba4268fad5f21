import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { call } from '../../interfaces/api/client';
import {
  countImportHolds,
  decideImportHold,
  decideImportHolds,
  listImportHolds,
} from '../../interfaces/contract/imports';
import type { AppError } from '../../models/common/errors';
import type { BulkDecision, HoldList } from '../../models/imports/holds';
import type { Likeness } from '../../models/imports/likeness';
import { invalidate } from '../core/queryClient';
import { useApiMutation, type ApiMutation } from '../core/useApiMutation';
import { useApiQuery } from '../core/useApiQuery';
import { useViewer } from '../core/useViewer';

const SLOW = { timeoutMs: 60_000 };

export function useHeldCount(): number {
  const { is_admin } = useViewer().me;
  return useApiQuery(countImportHolds, is_admin ? {} : null, { staleTime: 0 }).data?.total ?? 0;
}

export function useHolds(likeness?: Likeness): UseQueryResult<HoldList> {
  return useApiQuery(listImportHolds, { query: { likeness } }, { staleTime: 0, keepPrevious: true });
}

export function useHoldDecision(): ApiMutation<typeof decideImportHold> {
  return useApiMutation(decideImportHold, { invalidates: ['patients', 'schedule'], ...SLOW });
}

/** Decides everyone of one kind, a share in each call. Resolves to how many were decided. */
export function useBulkDecision(): UseMutationResult<number, AppError, BulkDecision> {
  return useMutation({
    async mutationFn(body: BulkDecision) {
      for (let all = 0; ;) {
        const { decided, remaining } = await call(decideImportHolds, { body }, SLOW);
        all += decided;
        if (remaining === 0) return all;
      }
    },
    onSettled: () => invalidate('imports', 'patients', 'schedule'),
  });
}
