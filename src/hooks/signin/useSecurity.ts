import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '../../interfaces/api/client';
import * as api from '../../interfaces/contract/security';
import { getAccount } from '../../interfaces/contract/signin';
import { createKey } from '../../interfaces/session/biometricKey';
import { updateAccount } from '../../interfaces/session/session';
import { AppError } from '../../models/common/errors';
import type { SecurityOverview, SignedInDevice } from '../../models/signin/security';
import { invalidate } from '../core/queryClient';
import { useApiMutation, type ApiMutation } from '../core/useApiMutation';
import { useApiQuery } from '../core/useApiQuery';
import { useViewer } from '../core/useViewer';

// The account lists its biometric keys, and a prescriber's standing depends on their authenticators.
const touchesAccount = { invalidates: ['accounts' as const, 'prescriptions' as const] };

export function useSecurity(): UseQueryResult<SecurityOverview> {
  return useApiQuery(api.getSecurity, {});
}

/** A sign-in is not announced, so the list is fetched whenever it comes into view. */
export function useDevices(user_id?: string): UseQueryResult<{ items: SignedInDevice[] }> {
  return useApiQuery(api.listDevices, { query: { user_id } }, { staleTime: 0 });
}

export function useRevokeDevice(): ApiMutation<typeof api.revokeDevice> {
  return useApiMutation(api.revokeDevice, touchesAccount);
}

export function useChangePassword(): ApiMutation<typeof api.changePassword> {
  return useApiMutation(api.changePassword);
}

export function useOfferKey(): ApiMutation<typeof api.offerAuthenticatorKey> {
  return useApiMutation(api.offerAuthenticatorKey);
}

export function useAddAuthenticator(): ApiMutation<typeof api.addAuthenticator> {
  return useApiMutation(api.addAuthenticator, touchesAccount);
}

export function useAttestAuthenticator(): ApiMutation<typeof api.attestAuthenticator> {
  return useApiMutation(api.attestAuthenticator, touchesAccount);
}

export function useRemoveAuthenticator(): ApiMutation<typeof api.removeAuthenticator> {
  return useApiMutation(api.removeAuthenticator, touchesAccount);
}

export function useReplaceRecoveryCodes(): ApiMutation<typeof api.replaceRecoveryCodes> {
  return useApiMutation(api.replaceRecoveryCodes);
}

export function useRemoveBiometricKey(): ApiMutation<typeof api.removeBiometricKey> {
  return useApiMutation(api.removeBiometricKey, touchesAccount);
}

/** Makes this device's biometric key and enrols it. The password vouches for it. */
export function useEnrolBiometrics(): (answer: { password: string }) => Promise<void> {
  const viewer = useViewer();
  return async ({ password }) => {
    const made = await createKey(await call(api.getBiometricChallenge), viewer);
    if (made.outcome !== 'passed')
      throw new AppError(400, 'biometric_refused', 'The biometric check was not completed. Try again.');
    await call(api.enrolBiometricKey, { body: { password, registration: made.value } });
    await updateAccount(await call(getAccount));
    void invalidate('signin');
  };
}
