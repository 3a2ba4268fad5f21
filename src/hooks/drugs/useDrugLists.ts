import type { UseQueryResult } from '@tanstack/react-query';
import {
  addFavorite,
  addPracticeDrug,
  listFavorites,
  listPracticeDrugs,
  removeFavorite,
  removePracticeDrug,
} from '../../interfaces/contract/drugs';
import type { Favorite } from '../../models/drugs/favorite';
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

export function useFavorites(): UseQueryResult<{ items: Favorite[] }> {
  return useApiQuery(listFavorites, {}, ALONGSIDE);
}

export function useAddFavorite(): ApiMutation<typeof addFavorite> {
  return useApiMutation(addFavorite);
}

export function useRemoveFavorite(): ApiMutation<typeof removeFavorite> {
  return useApiMutation(removeFavorite);
}
