import { chunk } from 'es-toolkit';
import { call } from '../../interfaces/api/client';
import { getChart } from '../../interfaces/contract/chart';
import { fetchChartsAhead } from '../../interfaces/contract/offline';
import { listPatients } from '../../interfaces/contract/patients';
import { listApprovals } from '../../interfaces/contract/prescriptions';
import { listAppointments } from '../../interfaces/contract/schedule';
import { listUsers } from '../../interfaces/contract/users';
import type { Unsubscribe } from '../../interfaces/device/capabilities';
import type { User } from '../../models/accounts/user';
import { addDays } from '../../models/common/calendar';
import { MINUTE_MS } from '../../models/common/durations';
import { CHARTS_PER_FETCH, patientsAhead } from '../../models/offline/fetchAhead';
import { queryClient, queryKeyOf } from '../core/queryClient';
import { apiQuery } from '../core/useApiQuery';

const FIRST_RUN_MS = 1_000;
const RENEW_AFTER_MS = 30 * MINUTE_MS;
// Any change to any chart marks them all stale, so that alone does not renew them at once.
const RENEW_STALE_AFTER_MS = 10 * MINUTE_MS;

type Person = Pick<User, 'id' | 'role'>;

const chartKey = (id: string): readonly unknown[] => queryKeyOf(getChart, { params: { id } });

function needsChart(id: string): boolean {
  const state = queryClient.getQueryState(chartKey(id));
  return (
    !state?.data ||
    Date.now() - state.dataUpdatedAt > (state.isInvalidated ? RENEW_STALE_AFTER_MS : RENEW_AFTER_MS)
  );
}

async function fetchAhead({ id: user_id, role }: Person, today: string, signal: AbortSignal): Promise<void> {
  const lasting = { staleTime: RENEW_AFTER_MS };
  const days = await Promise.all(
    [today, addDays(today, 1)].map((date) =>
      queryClient.fetchQuery({ ...apiQuery(listAppointments, { query: { date } }), ...lasting }),
    ),
  );
  signal.throwIfAborted();
  void queryClient.prefetchQuery({ ...apiQuery(listUsers, {}), ...lasting });
  // The other tabs then have something to show at their first tap.
  void queryClient.prefetchQuery({ ...apiQuery(listPatients, { query: {} }), ...lasting });
  if (role === 'provider') void queryClient.prefetchQuery({ ...apiQuery(listApprovals, {}), ...lasting });

  const wanted = patientsAhead(
    days.flatMap(({ items }) => items),
    user_id,
  ).filter(needsChart);
  for (const patient_ids of chunk(wanted, CHARTS_PER_FETCH)) {
    const askedAt = Date.now();
    const { items } = await call(fetchChartsAhead, { body: { patient_ids } }, { signal });
    signal.throwIfAborted();
    for (const chart of items) {
      const key = chartKey(chart.patient.id);
      // Someone may have opened and changed the chart while this copy was on its way.
      if ((queryClient.getQueryState(key)?.dataUpdatedAt ?? 0) < askedAt)
        queryClient.setQueryData(key, chart);
    }
  }
}

/** Keeps today's and tomorrow's schedule and those patients' charts on the device. */
export function startFetchingAhead(person: Person, today: string): Unsubscribe {
  const stopping = new AbortController();
  let timer = setTimeout(run, FIRST_RUN_MS);

  function run(): void {
    void fetchAhead(person, today, stopping.signal)
      // Nobody is waiting for this, and the next run asks for whatever is still missing.
      .catch(() => undefined)
      .then(() => stopping.signal.aborted || (timer = setTimeout(run, MINUTE_MS)));
  }

  return () => {
    stopping.abort();
    clearTimeout(timer);
  };
}
