import type { UseQueryResult } from '@tanstack/react-query';
import {
  createRequest,
  editRequest,
  getPrescribingContext,
  listRenewals,
} from '../../interfaces/contract/requests';
import type { PrescribingContext, Renewal } from '../../models/requests/views';
import { type ApiMutation, useApiMutation } from '../core/useApiMutation';
import { ALONGSIDE, useApiQuery } from '../core/useApiQuery';

/** It is not kept once the form closes: a renewal must never start from a dose that was current earlier. */
export function usePrescribingContext(patientId: string | null): UseQueryResult<PrescribingContext> {
  return useApiQuery(getPrescribingContext, patientId ? { params: { id: patientId } } : null, {
    gcTime: 0,
    staleTime: 0,
  });
}

export function useRenewals(patientId: string): UseQueryResult<{ items: Renewal[] }> {
  return useApiQuery(listRenewals, { params: { id: patientId } }, ALONGSIDE);
}

export function useCreateRequest(): ApiMutation<typeof createRequest> {
  return useApiMutation(createRequest, { invalidates: ['insights'] });
}

export function useEditRequest(): ApiMutation<typeof editRequest> {
  return useApiMutation(editRequest, { invalidates: ['insights'] });
}
