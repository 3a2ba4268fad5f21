import { countApprovals } from '../../interfaces/contract/prescriptions';
import { useApiQuery } from '../core/useApiQuery';

/** How many requests wait for the viewer, who must be a provider. */
export function useApprovalsCount(): number | undefined {
  return useApiQuery(countApprovals, {}).data?.count;
}
