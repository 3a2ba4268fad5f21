import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../../../db/database';
import { planOnce } from '../../../db/plans';
import { anyOf, json } from '../../../db/values';
import { allocateChartNumbers } from '../../patients/chartNumbers';
import { indexPatients } from '../../patients/indexing';
import type { DependentRecord, PatientRecord } from '../records/record';
import type { Chart } from './directory';
import { DETAIL_COLUMNS } from './versions';

export type EntryTable = 'clinical_item' | 'appointment';

export const ENTRY_COLUMNS: Record<EntryTable, string[]> = {
  clinical_item:
    'kind title detail code value diastolic unit asserts_none recorded_at undated active end_reason ended_at'.split(
      ' ',
    ),
  appointment: 'provider_id starts_at duration_min type reason room status'.split(' '),
};

const list = (columns: readonly string[], prefix = ''): RawBuilder<unknown> =>
  sql.raw(columns.map((column) => prefix + column).join(', '));

/** Rows as a relation. One JSON parameter keeps a batch to one statement, and COPY is closed to row-level security. */
const rowsOf = (table: string, rows: Iterable<object>): RawBuilder<unknown> =>
  sql`json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify([...rows])}::text::json) given`;

/** What one batch will write. A preview gathers the same, and drops it. */
export class Changes {
  readonly opened = new Set<Chart>();
  readonly updated = new Set<Chart>();
  readonly links: { key: string; patient_id: string }[] = [];
  readonly holds = new Map<
    string,
    { id: string; patient: PatientRecord; candidate_id: string; reason: string }
  >();
  readonly held = new Map<
    string,
    { hold_id: string; key: string; record: Omit<DependentRecord, 'patient'> }
  >();
  readonly added: Record<EntryTable, Map<string, object>> = {
    clinical_item: new Map(),
    appointment: new Map(),
  };
  readonly changed: Record<EntryTable, Map<string, object>> = {
    clinical_item: new Map(),
    appointment: new Map(),
  };
  /** The charts that this batch changes. */
  readonly touched = new Set<string>();

  async write(tx: Tx, source: string): Promise<void> {
    const unnumbered = [...this.opened].filter(({ details }) => !details.chart_number);
    // An imported number of the generated shape must be in the table before others are generated.
    const numbered = [...this.opened].filter(({ details }) => details.chart_number);
    await Promise.all([this.onlyAdds() && planOnce(tx), this.insertCharts(tx, source, numbered)]);
    const numbers = await allocateChartNumbers(tx, unnumbered.length);
    for (const [index, { details }] of unnumbered.entries()) details.chart_number = numbers[index] ?? null;

    const named = [...this.opened, ...this.updated].map(({ id, details }) => ({ id, ...details }));
    await Promise.all([
      this.insertCharts(tx, source, unnumbered),
      this.updateCharts(tx),
      this.insertLinks(tx),
      ...this.writeHolds(tx, source),
      ...this.writeEntries(tx, 'clinical_item', source),
      ...this.writeEntries(tx, 'appointment', source),
    ]);
    // A chart that a person edited meanwhile was not updated, and must keep its own search terms.
    const ids = [...this.updated].map(({ id }) => id);
    const stored = ids.length
      ? await tx.db
          .selectFrom('patient')
          .select(['id', 'first_name', 'last_name'])
          .where('id', '=', anyOf(ids))
          .execute()
      : [];
    await indexPatients(tx, [...named, ...stored]);
  }

  private onlyAdds(): boolean {
    const { updated, changed, touched } = this;
    return touched.size > 0 && updated.size + changed.clinical_item.size + changed.appointment.size === 0;
  }

  private async insertCharts(tx: Tx, source: string, charts: Chart[]): Promise<void> {
    if (charts.length === 0) return;
    const rows = charts.map(({ id, details, opened_as, as_of }) => ({
      id,
      ...details,
      source_key: `${opened_as}@${id}`,
      source_digest: as_of,
    }));
    const columns = list(['id', 'source_key', 'source_digest', ...DETAIL_COLUMNS]);
    await sql`
      insert into patient (practice_id, source, ${columns})
      select ${tx.practice_id}, ${source}, ${columns} from ${rowsOf('patient', rows)}`.execute(tx.db);
  }

  private async updateCharts(tx: Tx): Promise<void> {
    if (this.updated.size === 0) return;
    const rows = [...this.updated].map(({ id, details, as_of }) => ({
      id,
      ...details,
      source_digest: as_of,
    }));
    const columns = ['source_digest', ...DETAIL_COLUMNS.filter((column) => column !== 'chart_number')];
    await sql`
      update patient set (${list(columns)}) = (${list(columns, 'given.')}) from ${rowsOf('patient', rows)}
      where patient.id = given.id and patient.edited_at is null`.execute(tx.db);
  }

  private async insertLinks(tx: Tx): Promise<void> {
    if (this.links.length === 0) return;
    await sql`
      insert into patient_link (practice_id, key, patient_id)
      select ${tx.practice_id}, key, patient_id from ${rowsOf('patient_link', this.links)}
      on conflict do nothing`.execute(tx.db);
  }

  private writeHolds(tx: Tx, source: string): Promise<unknown>[] {
    if (this.holds.size + this.held.size === 0) return [];
    const links = [...this.holds.values()].flatMap(({ id, patient }) =>
      patient.keys.map((key) => ({ key, hold_id: id })),
    );
    return [
      sql`
        insert into import_hold (practice_id, source, id, patient, candidate_id, reason)
        select ${tx.practice_id}, ${source}, id, patient, candidate_id, reason
        from jsonb_populate_recordset(null::import_hold, ${json([...this.holds.values()])})
        on conflict (id) do update
          set patient = excluded.patient, candidate_id = excluded.candidate_id, reason = excluded.reason`,
      sql`
        insert into held_link (practice_id, key, hold_id)
        select ${tx.practice_id}, key, hold_id from ${rowsOf('held_link', links)} on conflict do nothing`,
      sql`
        insert into held_record (practice_id, hold_id, key, record)
        select ${tx.practice_id}, hold_id, key, record
        from jsonb_populate_recordset(null::held_record, ${json([...this.held.values()])})
        on conflict (practice_id, hold_id, key) do update set record = excluded.record`,
    ].map((statement) => statement.execute(tx.db));
  }

  private writeEntries(tx: Tx, table: EntryTable, source: string): Promise<unknown>[] {
    const [added, changed] = [this.added[table], this.changed[table]];
    const columns = [...ENTRY_COLUMNS[table], 'source_digest'];
    const inserted = list(['id', 'patient_id', 'source_key', ...columns]);
    const statements = [
      added.size > 0 &&
        sql`
          insert into ${sql.raw(table)} (practice_id, source, ${inserted})
          select ${tx.practice_id}, ${source}, ${inserted} from ${rowsOf(table, added.values())}`,
      changed.size > 0 &&
        sql`
          update ${sql.raw(table)} entry set source = ${source}, (${list(columns)}) = (${list(columns, 'given.')})
          from ${rowsOf(table, changed.values())}
          where entry.id = any(${[...changed.keys()]}::uuid[]) and entry.id = given.id and entry.edited_at is null`,
    ];
    return statements.flatMap((statement) => (statement ? [statement.execute(tx.db)] : []));
  }
}
