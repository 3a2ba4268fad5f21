import { isActiveProvider, type User } from '../../models/accounts/user';
import { useColleagues } from '../accounts/useColleagues';

/** Who can be booked. Empty until the list has loaded. */
export function useProviders(): User[] {
  return useColleagues().data?.items.filter(isActiveProvider) ?? [];
}
