import type { UseQueryResult } from '@tanstack/react-query';
import { getChart } from '../../interfaces/contract/chart';
import type { Chart } from '../../models/chart/chart';
import { useApiQuery } from '../core/useApiQuery';

/** A patient's chart. It is fetched each time that its screen shows, since the fetch is what is audited. */
export function useChart(id: string | null | undefined): UseQueryResult<Chart> {
  return useApiQuery(getChart, id ? { params: { id } } : null, { staleTime: 0 });
}
