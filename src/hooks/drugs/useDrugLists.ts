import type { UseQueryResult } from '@tanstack/react-query';
import {
  addFavourite,
  addPracticeDrug,
  listFavourites,
  listPracticeDrugs,
  removeFavourite,
  removePracticeDrug,
} from '../../interfaces/contract/drugs';
import type { Favourite } from '../../models/drugs/favourite';
import type { PracticeDrug } from '../../models/drugs/practiceDrug';
import { type ApiMutation, useApiMutation } from '../core/useApiMutation';
import { ALONGSIDE, useApiQuery } from '../core/useApiQuery';

export function usePracticeDrugs(): UseQueryResult<{ items: PracticeDrug[] }> {
  return useApiQuery(listPracticeDrugs, {});
}

export function useAddPracticeDrug(): ApiMutation<typeof addPracticeDrug> {
  return useApiMutation(addPracticeDrug, { invalidates: ['prescriptions'] });
}

export function useRemovePracticeDrug(): ApiMutation<typeof removePracticeDrug> {
  return useApiMutation(removePracticeDrug, { invalidates: ['prescriptions'] });
}

export function useFavourites(): UseQueryResult<{ items: Favourite[] }> {
  return useApiQuery(listFavourites, {}, ALONGSIDE);
}

export function useAddFavourite(): ApiMutation<typeof addFavourite> {
  return useApiMutation(addFavourite);
}

export function useRemoveFavourite(): ApiMutation<typeof removeFavourite> {
  return useApiMutation(removeFavourite);
}
