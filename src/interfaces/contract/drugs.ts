import { byId, listOf } from '../../models/common/fields';
import { favourite, favouriteInput } from '../../models/drugs/favourite';
import { practiceDrug, practiceDrugInput } from '../../models/drugs/practiceDrug';
import { endpoint } from './endpoint';

export const listPracticeDrugs = endpoint({
  method: 'GET',
  path: '/practice-drugs',
  topic: 'drugs',
  summary: 'The drugs and stricter schedules that the practice has added',
  access: 'member',
  reply: listOf(practiceDrug),
});

export const addPracticeDrug = endpoint({
  method: 'POST',
  path: '/practice-drugs',
  topic: 'drugs',
  summary: 'Add a drug, or set a stricter schedule for a listed one',
  access: 'admin',
  body: practiceDrugInput,
  status: 201,
  reply: practiceDrug,
  errors: { 409: 'Its id or name is already listed, or the list is full' },
});

export const removePracticeDrug = endpoint({
  method: 'DELETE',
  path: '/practice-drugs/:id',
  topic: 'drugs',
  summary: 'Take a drug off the practice’s list',
  access: 'admin',
  params: byId,
});

export const listFavourites = endpoint({
  method: 'GET',
  path: '/favourites',
  topic: 'drugs',
  summary: 'The practice’s favourite prescriptions',
  access: 'member',
  reply: listOf(favourite),
});

export const addFavourite = endpoint({
  method: 'POST',
  path: '/favourites',
  topic: 'drugs',
  summary: 'Keep a drug, its directions and its quantity as a favourite',
  access: 'member',
  body: favouriteInput,
  status: 201,
  reply: favourite,
  errors: { 409: 'Its id is taken, or the list is full' },
});

export const removeFavourite = endpoint({
  method: 'DELETE',
  path: '/favourites/:id',
  topic: 'drugs',
  summary: 'Remove a favourite',
  access: 'member',
  params: byId,
});
