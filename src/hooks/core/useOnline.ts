import { online } from '../../interfaces/api/connection';
import { useStore } from './useStore';

/** False with no network, and when the server does not answer. */
export function useOnline(): boolean {
  return useStore(online);
}
