import { useState } from 'react';
import { call } from '../../interfaces/api/client';
import { listPatients } from '../../interfaces/contract/patients';
import { SEARCH_LIMIT, type ListedPatient, type PatientList } from '../../models/patients/patient';
import { matchesLoaded, readSearch } from '../../models/patients/searchQuery';
import { useApiPages, type Pages } from '../core/useApiPages';
import { useApiQuery } from '../core/useApiQuery';
import { useClock } from '../core/useClock';
import { useDebounced } from '../core/useDebounced';
import { loadedPatients } from './loadedPatients';

type Query = ReturnType<typeof useApiQuery<typeof listPatients>>;

export interface PatientSearch {
  /** The text that is being searched for; empty while browsing. */
  q: string;
  query: Pick<Query, 'data' | 'error' | 'fetchStatus' | 'refetch'>;
  /** The server could not be asked, so only patients that were already loaded were searched. */
  loadedOnly: boolean;
  /** What is listed was found for an earlier text. */
  outdated: boolean;
  /** The rest of the alphabetical list. */
  rest: Pick<Pages<ListedPatient>, 'hasNextPage' | 'isFetchingNextPage'> & { fetchNextPage: () => unknown };
}

function nextPage({ more, items }: PatientList): { after: string | undefined } | null {
  return more ? { after: items.at(-1)?.id } : null;
}

function useDirectory(): Pick<PatientSearch, 'query' | 'rest'> {
  const first = useApiQuery(listPatients, { query: {} });
  const [continued, setContinued] = useState(false);
  const second = first.data && nextPage(first.data);
  const pages = useApiPages(listPatients, { query: { ...second } }, nextPage, {
    enabled: continued && Boolean(second),
  });
  const later = (continued && second && pages.data?.items) || [];
  // Opening a chart moves it up among the recent ones, while a later page may still hold it.
  const items = new Map([...(first.data?.items ?? []), ...later].map((patient) => [patient.id, patient]));
  return {
    query: { ...first, data: first.data && { ...first.data, items: [...items.values()] } },
    rest: {
      hasNextPage: later.length > 0 ? pages.hasNextPage : Boolean(second),
      isFetchingNextPage: pages.isFetching,
      fetchNextPage: () => (continued ? pages.fetchNextPage() : setContinued(true)),
    },
  };
}

/** Patients that match the text as it is typed; without text, recent patients and then everyone. */
export function usePatientSearch(typed: string): PatientSearch {
  const q = useDebounced(typed.trim(), 120);
  const { today } = useClock();
  const directory = useDirectory();
  const search = useApiQuery(listPatients, q ? { query: { q } } : null, { keepPrevious: true });
  const typing = q !== typed.trim();
  if (!q) return { q, ...directory, loadedOnly: false, outdated: typing };

  const answered = search.data !== undefined && !search.isPlaceholderData;
  const loadedOnly = !answered && search.fetchStatus === 'paused';
  if (!loadedOnly) {
    // An earlier search's results may stand in for a moment, but not its finding nobody.
    const data = answered || search.data?.items.length ? search.data : undefined;
    return { q, query: { ...search, data }, rest: directory.rest, loadedOnly, outdated: typing || !answered };
  }
  const wanted = readSearch(q, today);
  const items = loadedPatients().filter((patient) => matchesLoaded(patient, wanted));
  const data = {
    items: items.slice(0, SEARCH_LIMIT),
    more: items.length > SEARCH_LIMIT,
    approximate: false,
    recent: 0,
  };
  return { q, query: { ...search, data }, rest: directory.rest, loadedOnly, outdated: typing };
}

/** Asks the server now. Nothing when it cannot answer, which the results under the box explain. */
export function fetchMatches(typed: string): Promise<PatientList | undefined> {
  return call(listPatients, { query: { q: typed.trim() } }).catch(() => undefined);
}
