import { checkConnection, online } from '../../interfaces/api/connection';
import { queryClient } from './queryClient';

/** Reloads what is on screen: pull to refresh. */
export async function refreshVisible(): Promise<void> {
  if (!online.get()) return checkConnection();
  await queryClient.refetchQueries({ type: 'active' });
}
