import type { UseQueryResult } from '@tanstack/react-query';
import { listUsers } from '../../interfaces/contract/users';
import type { User } from '../../models/accounts/user';
import { MINUTE_MS } from '../../models/common/durations';
import { useApiQuery } from '../core/useApiQuery';

/** Everyone in the practice by name, the viewer and deactivated people included. */
export function useColleagues(): UseQueryResult<{ items: User[] }> {
  return useApiQuery(listUsers, {}, { staleTime: 5 * MINUTE_MS });
}

/** Looks up a colleague's name. It is undefined until the list has loaded. */
export function useNameOf(): (user_id: string | null) => string | undefined {
  const { data } = useColleagues();
  return (user_id) => data?.items.find(({ id }) => id === user_id)?.full_name;
}
