import { sql } from 'kysely';
import type { Chart } from '../../../src/models/chart/chart';
import type { UserTx } from '../../db/database';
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
