import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi, type Mock } from 'vitest';
import { getChart } from '../../interfaces/contract/chart';
import type { Endpoint } from '../../interfaces/contract/endpoint';
import { listPatients } from '../../interfaces/contract/patients';
import { trackPrescription } from '../../interfaces/contract/prescriptions';
import { listRenewals } from '../../interfaces/contract/requests';
import { queryClient, queryKeyOf } from '../core/queryClient';
import { applyChange } from './changes';
import { patch } from './refetch';

/** Puts a reply on screen, and returns what would fetch it again. */
function showing(endpoint: Endpoint, id: string, reply: object): Mock {
  const queryFn = vi.fn(() => reply);
  const queryKey = queryKeyOf(endpoint, { params: { id } });
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: reply, staleTime: Infinity }).subscribe(
    vi.fn(),
  );
  return queryFn;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(async () => {
  await vi.advanceTimersByTimeAsync(5_000);
  queryClient.clear();
  vi.useRealTimers();
});

it('one patient’s change fetches their screens and the lists, and nobody else’s', () => {
  const touched = [
    showing(getChart, 'ana', { patient: { id: 'ana' } }),
    showing(listRenewals, 'merged into ana', { items: [] }),
    showing(trackPrescription, 'for ana', { summary: { patient: { id: 'ana' } } }),
    showing(listPatients, '', { items: [] }),
  ];
  const spared = [
    showing(getChart, 'ben', { patient: { id: 'ben' } }),
    showing(listRenewals, 'ben', { items: [] }),
    showing(trackPrescription, 'for ben', { summary: { patient: { id: 'ben' } } }),
  ];
  applyChange({ topics: ['patients', 'prescriptions'], chart_ids: ['ana', 'merged into ana'] });
  expect(touched.map(({ mock }) => mock.calls.length)).toEqual([1, 1, 1, 1]);
  expect(spared.map(({ mock }) => mock.calls.length)).toEqual([0, 0, 0]);
});

it('a burst of changes is fetched at once, and once more for all the rest', async () => {
  const chart = showing(getChart, 'ana', { patient: { id: 'ana' } });
  for (let change = 0; change < 20; change++) {
    applyChange({ topics: ['patients'] });
    await vi.advanceTimersByTimeAsync(10);
  }
  expect(chart).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(5_000);
  expect(chart).toHaveBeenCalledTimes(2);
});

it('a covered screen’s reply stays stale when it is patched after a change', () => {
  const queryKey = queryKeyOf(listPatients);
  queryClient.setQueryData(queryKey, 1);
  applyChange({ topics: ['patients'] });
  patch<number>({ queryKey }, (count) => count + 1);
  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: 2, isInvalidated: true });
});
