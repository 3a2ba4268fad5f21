import { sql } from 'kysely';
import type { Chart } from '../../../src/models/chart/chart';
import type { CachedView } from '../../../src/models/offline/cachedView';
import type { UserTx } from '../../db/database';
import { json } from '../../db/values';
import { audit } from '../audit/record';
import { readChart } from '../chart/service';

/** Only patients who are expected, so that this cannot be used to read any chart without a view on record. */
export async function chartsAhead(tx: UserTx, wanted: string[]): Promise<Chart[]> {
  const { rows } = await sql<{ patient_id: string }>`
    select distinct a.patient_id
    from practice p, date_trunc('day', now() at time zone p.timezone) as today, appointment a
    where a.patient_id = any(${wanted}::uuid[])
      and a.starts_at >= today at time zone p.timezone
      and a.starts_at < (today + interval '2 days') at time zone p.timezone`.execute(tx.db);
  const patient_ids = rows.map(({ patient_id }) => patient_id);
  if (patient_ids.length === 0) return [];

  const [charts] = await Promise.all([
    Promise.all(patient_ids.map((id) => readChart(tx, id))),
    audit(tx, { entity: 'offline_copy', entity_id: null, action: 'fetch_ahead', detail: { patient_ids } }),
  ]);
  return charts;
}

/** A view of a patient this practice lacks is dropped, not refused: a refusal would hold up the rest for good. */
export async function auditCachedViews(tx: UserTx, views: CachedView[]): Promise<void> {
  await sql`
    insert into audit_event (id, practice_id, actor_id, entity, entity_id, patient_id, action, detail)
    select seen.id, ${tx.practice_id}, ${tx.user_id}, seen.entity, seen.entity_id, seen.patient_id, 'view',
      jsonb_build_object('from_cache', true, 'viewed_at', seen.viewed_at)
    from jsonb_to_recordset(${json(views)}) as seen(id uuid, entity text, entity_id uuid, patient_id uuid, viewed_at text)
    where exists (select from patient where patient.id = seen.patient_id)
    on conflict do nothing`.execute(tx.db);
}
