import {
  addFavorite,
  addPracticeDrug,
  listFavorites,
  listPracticeDrugs,
  removeFavorite,
  removePracticeDrug,
} from '../../../src/interfaces/contract/drugs';
import type { Feature } from '../../http/feature';
import { route } from '../../http/route';
import { createFavorite, deleteFavorite, readFavorites } from './favorites';
import { createPracticeDrug, deletePracticeDrug, readPracticeDrugs } from './practiceDrugs';

export const drugsFeature: Feature = {
  routes: [
    route(listPracticeDrugs, async ({ tx }) => ({ items: await readPracticeDrugs(tx) })),
    route(addPracticeDrug, ({ tx, body }) => createPracticeDrug(tx, body)),
    route(removePracticeDrug, ({ tx, params }) => deletePracticeDrug(tx, params.id)),
    route(listFavorites, async ({ tx }) => ({ items: await readFavorites(tx) })),
    route(addFavorite, ({ tx, body }) => createFavorite(tx, body)),
    route(removeFavorite, ({ tx, params }) => deleteFavorite(tx, params.id)),
  ],
};
