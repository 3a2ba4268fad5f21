import type { UseQueryResult } from '@tanstack/react-query';
import { changePractice, getPractice } from '../../interfaces/contract/practice';
import type { Practice } from '../../models/accounts/practice';
import { useApiMutation, type ApiMutation } from '../core/useApiMutation';
import { useApiQuery } from '../core/useApiQuery';

export function usePractice(): UseQueryResult<Practice> {
  return useApiQuery(getPractice, {});
}

export function useChangePractice(): ApiMutation<typeof changePractice> {
  return useApiMutation(changePractice, { invalidates: ['signin', 'schedule', 'prescriptions'] });
}
