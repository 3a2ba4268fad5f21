import type { UseQueryResult } from '@tanstack/react-query';
import { getChecklist, getReadiness, setChecklistDismissed } from '../../interfaces/contract/readiness';
import { MINUTE_MS } from '../../models/common/durations';
import type { Checklist } from '../../models/insights/checklist';
import type { Readiness } from '../../models/insights/holdups';
import { type ApiMutation, useApiMutation } from '../core/useApiMutation';
import { useApiQuery } from '../core/useApiQuery';

// Nothing announces that midnight has passed or that a sync has fallen silent.
const IDLE_MS = 5 * MINUTE_MS;
const RETRYING_MS = 2_000;

export function useReadiness(): UseQueryResult<Readiness> {
  return useApiQuery(
    getReadiness,
    {},
    {
      refetchInterval: ({ state }) =>
        state.data?.items.some((line) => line.kind === 'sync' && line.retrying) ? RETRYING_MS : IDLE_MS,
    },
  );
}

export function useChecklist(): UseQueryResult<Checklist> {
  return useApiQuery(getChecklist, {});
}

export function useSetChecklistDismissed(): ApiMutation<typeof setChecklistDismissed> {
  return useApiMutation(setChecklistDismissed);
}
