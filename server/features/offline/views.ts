import { createHmac } from 'node:crypto';
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { CachedView } from '../../../src/models/offline/cachedView';
import {
  unsealView,
  type SealedView,
  type SealOwner,
  type ViewSeal,
} from '../../../src/models/offline/sealedView';
import { platformActor, type UserActor } from '../../db/actor';
import type { Tx } from '../../db/database';
import { json } from '../../db/values';
import type { Keyring } from '../../keys/keyring';
import type { Platform } from '../../platform';

type Seen = CachedView & { user_id: string };

/** A view of a patient this practice lacks is dropped, not refused: a refusal would hold up the rest for good. */
export async function auditCachedViews(tx: Tx, views: Seen[]): Promise<void> {
  await sql`
    insert into audit_event (id, practice_id, actor_id, entity, entity_id, patient_id, action, detail)
    select seen.id, ${tx.practice_id}, seen.user_id, seen.entity, seen.entity_id, seen.patient_id, 'view',
      jsonb_build_object('from_cache', true, 'viewed_at', seen.viewed_at)
    from jsonb_to_recordset(${json(views)})
      as seen(id uuid, user_id uuid, entity text, entity_id uuid, patient_id uuid, viewed_at text)
    where exists (select from patient where patient.id = seen.patient_id)
    on conflict do nothing`.execute(tx.db);
}

function keyOf(keys: Keyring, { practice_id, user_id, key_id }: SealOwner): string {
  return createHmac('sha256', keys.secret('offline views', key_id))
    .update(practice_id + user_id)
    .digest('hex');
}

export function sealFor(keys: Keyring, { practice_id, user_id }: UserActor): ViewSeal {
  const owner = { practice_id, user_id, key_id: keys.currentId };
  return { owner, key: keyOf(keys, owner) };
}

/** A computer may be shared, so the viewer is whoever's key opens the view, and not the caller. */
export async function auditSealedViews({ keys, database }: Platform, sealed: SealedView[]): Promise<void> {
  const opened = sealed.flatMap(({ owner, box }) => {
    const view = keys.has(owner.key_id) && unsealView(keyOf(keys, owner), box);
    return view ? { ...view, ...owner } : [];
  });
  for (const [practice_id, views] of Object.entries(groupBy(opened, (view) => view.practice_id))) {
    await database.withActor(platformActor(practice_id), (tx) => auditCachedViews(tx, views));
  }
}
