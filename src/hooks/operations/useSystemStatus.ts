import type { UseQueryResult } from '@tanstack/react-query';
import { getSystemStatus } from '../../interfaces/contract/operations';
import type { SystemStatus } from '../../models/operations/check';
import { useApiQuery } from '../core/useApiQuery';

export function useSystemStatus(): UseQueryResult<SystemStatus> {
  return useApiQuery(getSystemStatus, {}, { gcTime: 0 });
}
