import { sql, type RawBuilder } from 'kysely';
import type {
  AuditEntry,
  AuditFilter,
  ChartReader,
  ReaderFilter,
} from '../../../src/models/audit/auditEvent';
import { addDays, instantAt } from '../../../src/models/common/calendar';
import type { Tx } from '../../db/database';

export type Condition = RawBuilder<unknown>;

export function duringDays(from: string | undefined, to: string | undefined, timeZone: string): Condition[] {
  return [
    ...(from ? [sql`at >= ${instantAt(from, '00:00', timeZone)}`] : []),
    ...(to ? [sql`at < ${instantAt(addDays(to, 1), '00:00', timeZone)}`] : []),
  ];
}

async function ofPatient(tx: Tx, patient_id: string): Promise<Condition> {
  const { rows } = await sql<{ id: string }>`select unnest(chart_ids(${patient_id})) as id`.execute(tx.db);
  // Only plain equality lets the index return rows in order of time, and most charts were never merged.
  return rows.length > 1
    ? sql`patient_id = any (${rows.map(({ id }) => id)}::uuid[])`
    : sql`patient_id = ${patient_id}`;
}

export async function conditionsOf(tx: Tx, filter: AuditFilter, timeZone: string): Promise<Condition[]> {
  const conditions = duringDays(filter.from, filter.to, timeZone);
  if (filter.patient_id) conditions.push(await ofPatient(tx, filter.patient_id));
  if (filter.actor_id) conditions.push(sql`actor_id = ${filter.actor_id}`);
  if (filter.entity_id) conditions.push(sql`entity_id = ${filter.entity_id}`);
  // A literal, so that the planner can use the index of failures.
  if (filter.outcome) conditions.push(sql`outcome = ${sql.lit(filter.outcome)}`);
  return conditions;
}

/** Continues a list after one of its events. The cost does not grow with the depth of the page. */
export function olderThan(event_id: string): Condition {
  const at = sql`(select at from audit_event where id = ${event_id})`;
  return sql`at <= ${at} and (at < ${at} or id < ${event_id})`;
}

/** The newest events that meet every condition, with names. */
export async function readEntries(tx: Tx, conditions: Condition[], limit: number): Promise<AuditEntry[]> {
  const { rows } = await sql<AuditEntry>`
    select e.*,
      (select full_name from app_user where id = e.actor_id) as actor_name,
      (select full_name from app_user where id = e.entity_id) as subject_name,
      p.last_name || ', ' || p.first_name as patient_name, p.chart_number
    from (
      select id, practice_id, actor_id, entity, entity_id, patient_id, action, outcome, detail, at
      from audit_event
      where ${sql.join([sql`true`, ...conditions], sql` and `)}
      order by at desc, id desc limit ${limit}
    ) e left join patient p on p.id = e.patient_id
    order by e.at desc, e.id desc`.execute(tx.db);
  return rows;
}

export async function readChartReaders(
  tx: Tx,
  filter: ReaderFilter,
  timeZone: string,
): Promise<ChartReader[]> {
  const conditions = await conditionsOf(tx, { ...filter, outcome: 'success' }, timeZone);
  const { rows } = await sql<ChartReader>`
    select actor_id, (select full_name from app_user where id = actor_id) as actor_name, max(at) as last_at,
      count(distinct (at at time zone ${timeZone})::date)::int as days
    from audit_event
    where ${sql.join(conditions, sql` and `)}
      and action = 'view' and entity in ('patient', 'prescription') and actor_id is not null
    group by actor_id order by last_at desc`.execute(tx.db);
  return rows;
}
