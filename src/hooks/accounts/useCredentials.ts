import type { UseQueryResult } from '@tanstack/react-query';
import * as api from '../../interfaces/contract/credentials';
import type { Endpoint } from '../../interfaces/contract/endpoint';
import type { Credentials } from '../../models/accounts/credentials';
import { useApiMutation, type ApiMutation } from '../core/useApiMutation';
import { useApiQuery } from '../core/useApiQuery';

export function useCredentials(id: string): UseQueryResult<Credentials> {
  return useApiQuery(api.getCredentials, { params: { id } });
}

/** A hook for one change to credentials. Each also decides who can sign, and may change the viewer's profile. */
function credentialChange<E extends Endpoint>(endpoint: E): () => ApiMutation<E> {
  return function useCredentialChange() {
    return useApiMutation(endpoint, { invalidates: ['prescriptions', 'signin'], timeoutMs: 15_000 });
  };
}

export const useLookUpNpi = credentialChange(api.lookUpNpi);
export const useConfirmNpi = credentialChange(api.confirmNpi);
export const useAddRegistration = credentialChange(api.addRegistration);
export const useChangeRegistration = credentialChange(api.changeRegistration);
export const useRemoveRegistration = credentialChange(api.removeRegistration);
export const useEnterGrant = credentialChange(api.enterGrant);
export const useCompleteGrant = credentialChange(api.completeGrant);
export const useRevokeSigning = credentialChange(api.revokeSigning);
export const useReinstateSigning = credentialChange(api.reinstateSigning);
