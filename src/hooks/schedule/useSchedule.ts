import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { InputOf } from '../../interfaces/contract/endpoint';
import * as api from '../../interfaces/contract/schedule';
import { addDays } from '../../models/common/calendar';
import type { ListedAppointment, PatientVisits } from '../../models/schedule/appointment';
import { queryClient } from '../core/queryClient';
import { ALONGSIDE, apiQuery, useApiQuery } from '../core/useApiQuery';
import { useStore } from '../core/useStore';
import { unconfirmed } from './unconfirmed';

type Visits = UseQueryResult<{ items: ListedAppointment[] }>;

/** The whole practice's day. The provider filter is applied on screen, so it is instant and works offline. */
export function useDay(date: string): Visits {
  const day = useApiQuery(api.listAppointments, { query: { date } });
  const changes = useStore(unconfirmed);
  if (!day.data || Object.keys(changes).length === 0) return day;
  return { ...day, data: { items: day.data.items.map((visit) => ({ ...visit, ...changes[visit.id] })) } };
}

/** Loads the days on either side, so that a swipe shows them at once. */
export function useNeighbouringDays(date: string): void {
  useEffect(() => {
    for (const neighbour of [addDays(date, 1), addDays(date, -1)]) {
      void queryClient.prefetchQuery(apiQuery(api.listAppointments, { query: { date: neighbour } }));
    }
  }, [date]);
}

/** Never from the cache, since a form starts from it. */
export function useAppointment(id: string): UseQueryResult<ListedAppointment> {
  return useApiQuery(api.getAppointment, { params: { id } }, { gcTime: 0 });
}

export function usePatientVisits(id: string): UseQueryResult<PatientVisits> {
  return useApiQuery(api.getPatientVisits, { params: { id } }, ALONGSIDE);
}

/** Both of these wait until the form holds enough to ask. */
export function useOverlaps(query: Partial<InputOf<typeof api.listOverlaps>['query']>): Visits {
  const parsed = api.listOverlaps.query.safeParse(query);
  return useApiQuery(api.listOverlaps, parsed.success ? { query: parsed.data } : null);
}

export function useFreeTimes(
  query: Partial<InputOf<typeof api.listFreeTimes>['query']>,
): UseQueryResult<{ items: string[] }> {
  const parsed = api.listFreeTimes.query.safeParse(query);
  return useApiQuery(api.listFreeTimes, parsed.success ? { query: parsed.data } : null, {
    keepPrevious: true,
  });
}
