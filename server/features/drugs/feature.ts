import {
  addFavourite,
  addPracticeDrug,
  listFavourites,
  listPracticeDrugs,
  removeFavourite,
  removePracticeDrug,
} from '../../../src/interfaces/contract/drugs';
import type { Feature } from '../../http/feature';
import { route } from '../../http/route';
import { createFavourite, deleteFavourite, readFavourites } from './favourites';
import { createPracticeDrug, deletePracticeDrug, readPracticeDrugs } from './practiceDrugs';

export const drugsFeature: Feature = {
  routes: [
    route(listPracticeDrugs, async ({ tx }) => ({ items: await readPracticeDrugs(tx) })),
    route(addPracticeDrug, ({ tx, body }) => createPracticeDrug(tx, body)),
    route(removePracticeDrug, ({ tx, params }) => deletePracticeDrug(tx, params.id)),
    route(listFavourites, async ({ tx }) => ({ items: await readFavourites(tx) })),
    route(addFavourite, ({ tx, body }) => createFavourite(tx, body)),
    route(removeFavourite, ({ tx, params }) => deleteFavourite(tx, params.id)),
  ],
};
