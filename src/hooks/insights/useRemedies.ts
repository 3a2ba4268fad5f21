import { updatePatient } from '../../interfaces/contract/patients';
import { startSync } from '../../interfaces/contract/sync';
import { type ApiMutation, useApiMutation } from '../core/useApiMutation';

export function useSaveAddress(): ApiMutation<typeof updatePatient> {
  return useApiMutation(updatePatient, { invalidates: ['insights', 'prescriptions'] });
}

export function useRetrySync(): ApiMutation<typeof startSync> {
  return useApiMutation(startSync, { invalidates: ['insights'] });
}
