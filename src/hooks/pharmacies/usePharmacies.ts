import type { UseQueryResult } from '@tanstack/react-query';
import * as api from '../../interfaces/contract/pharmacies';
import { HOUR_MS, MINUTE_MS } from '../../models/common/durations';
import type { Pharmacy, PharmacyListing } from '../../models/pharmacies/pharmacy';
import { useApiMutation, type ApiMutation } from '../core/useApiMutation';
import { ALONGSIDE, useApiQuery } from '../core/useApiQuery';

/** The practice's pharmacies by name, retired ones included. */
export function usePharmacies(): UseQueryResult<{ items: Pharmacy[] }> {
  return useApiQuery(api.listPharmacies, {}, { staleTime: 5 * MINUTE_MS });
}

export function usePatientPharmacy(
  id: string | null | undefined,
): UseQueryResult<{ pharmacy: Pharmacy | null }> {
  return useApiQuery(api.getPatientPharmacy, id ? { params: { id } } : null, ALONGSIDE);
}

export function useRegistryPharmacies(near: string | null): UseQueryResult<{ items: PharmacyListing[] }> {
  return useApiQuery(api.searchPharmacyRegistry, near ? { query: { near } } : null, {
    staleTime: HOUR_MS,
  });
}

export function useAddPharmacy(): ApiMutation<typeof api.addPharmacy> {
  return useApiMutation(api.addPharmacy);
}

export function useChangePharmacy(): ApiMutation<typeof api.changePharmacy> {
  return useApiMutation(api.changePharmacy, { invalidates: ['prescriptions'] });
}

export function useSetPatientPharmacy(): ApiMutation<typeof api.setPatientPharmacy> {
  return useApiMutation(api.setPatientPharmacy);
}
