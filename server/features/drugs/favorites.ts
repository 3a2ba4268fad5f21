import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { conflict, found } from '../../../src/models/common/errors';
import { type Favorite, type FavoriteInput, MAX_FAVORITES } from '../../../src/models/drugs/favorite';
import type { Tx } from '../../db/database';
import { idInUse } from '../../db/replay';
import { announce } from '../../realtime/announce';
import { audit } from '../audit/record';

export function readFavorites(tx: Tx): Promise<Favorite[]> {
  return tx.db
    .selectFrom('favorite')
    .selectAll()
    .orderBy(sql`lower(drug_name)`)
    .orderBy('created_at')
    .execute();
}

async function changed(tx: Tx, { id, drug_name, strength }: Favorite, action: string): Promise<void> {
  await Promise.all([
    audit(tx, { entity: 'favorite', entity_id: id, action, detail: { drug_name, strength } }),
    announce(tx, 'drugs'),
  ]);
}

/** Keeping the same prescription twice returns the first. */
export async function createFavorite(tx: Tx, { id, ...content }: FavoriteInput): Promise<Favorite> {
  const kept = await readFavorites(tx);
  const earlier = kept.find((favorite) => isDeepStrictEqual(favorite, { ...favorite, ...content }));
  if (earlier) return earlier;
  if (kept.length >= MAX_FAVORITES)
    throw conflict('list_full', 'Remove a favorite to make room for this one');

  const created = await tx.db
    .insertInto('favorite')
    .values({ ...content, id, practice_id: tx.practice_id })
    .onConflict((taken) => taken.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!created) throw idInUse();
  await changed(tx, created, 'create');
  return created;
}

export async function deleteFavorite(tx: Tx, id: string): Promise<void> {
  const removed = await tx.db.deleteFrom('favorite').where('id', '=', id).returningAll().executeTakeFirst();
  await changed(tx, found(removed, 'Favorite'), 'delete');
}
