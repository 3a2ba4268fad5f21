import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { conflict, found } from '../../../src/models/common/errors';
import { type Favourite, type FavouriteInput, MAX_FAVOURITES } from '../../../src/models/drugs/favourite';
import type { Tx } from '../../db/database';
import { idInUse } from '../../db/replay';
import { announce } from '../../realtime/announce';
import { audit } from '../audit/record';

export function readFavourites(tx: Tx): Promise<Favourite[]> {
  return tx.db
    .selectFrom('favourite')
    .selectAll()
    .orderBy(sql`lower(drug_name)`)
    .orderBy('created_at')
    .execute();
}

async function changed(tx: Tx, { id, drug_name, strength }: Favourite, action: string): Promise<void> {
  await Promise.all([
    audit(tx, { entity: 'favorite', entity_id: id, action, detail: { drug_name, strength } }),
    announce(tx, 'drugs'),
  ]);
}

/** Keeping the same prescription twice returns the first. */
export async function createFavourite(tx: Tx, { id, ...content }: FavouriteInput): Promise<Favourite> {
  const kept = await readFavourites(tx);
  const earlier = kept.find((favourite) => isDeepStrictEqual(favourite, { ...favourite, ...content }));
  if (earlier) return earlier;
  if (kept.length >= MAX_FAVOURITES)
    throw conflict('list_full', 'Remove a favorite to make room for this one');

  const created = await tx.db
    .insertInto('favourite')
    .values({ ...content, id, practice_id: tx.practice_id })
    .onConflict((taken) => taken.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!created) throw idInUse();
  await changed(tx, created, 'create');
  return created;
}

export async function deleteFavourite(tx: Tx, id: string): Promise<void> {
  const removed = await tx.db.deleteFrom('favourite').where('id', '=', id).returningAll().executeTakeFirst();
  await changed(tx, found(removed, 'Favorite'), 'delete');
}
