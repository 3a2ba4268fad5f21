import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Tx } from '../../../db/database';
import { digestOf, stableId } from '../records/keys';
import { recordTypeOf, subjectOf, type AppointmentRecord, type ItemRecord } from '../records/record';
import { ENTRY_COLUMNS, type Changes, type EntryTable } from './changes';
import type { Chart } from './directory';
import type { Ledger } from './ledger';
import { isLater, REPEATED } from './versions';

/** A clinical item or a visit whose chart is known. */
export interface Entry {
  record: ItemRecord | AppointmentRecord;
  chart: Chart;
}

interface Version {
  digest: string;
  as_of: number | undefined;
  edited?: boolean;
  /** The title, when it is an active allergy. */
  allergy?: string | null;
}

const tableOf = ({ record }: Entry): EntryTable => (record.type === 'item' ? 'clinical_item' : 'appointment');

export const KEPT_EDIT = 'It was entered or changed here, so the source’s version was not taken';

async function storedVersions(tx: Tx, table: EntryTable, ids: string[]): Promise<[string, Version][]> {
  if (ids.length === 0) return [];
  const allergy =
    table === 'appointment'
      ? sql`null`
      : sql`case when kind = 'allergy' and active and asserts_none is null then title end`;
  const { rows } = await sql<Pick<Version, 'edited' | 'allergy'> & { id: string; source_digest: string }>`
    select entry.* from unnest(${`{${ids.join()}}`}::text::uuid[]) wanted (id), lateral (
      select id, source_digest, edited_at is not null as edited, ${allergy} as allergy
      from ${sql.raw(table)} where id = wanted.id offset 0
    ) entry`.execute(tx.db);
  return rows.map(({ id, source_digest, ...marks }) => {
    const [digest = '', as_of] = source_digest.split(' ');
    return [id, { digest, as_of: Number(as_of) || undefined, ...marks }];
  });
}

function versionOf(entry: Entry): Version {
  const { record } = entry;
  const fields: Partial<Record<string, unknown>> =
    record.type === 'item' ? record.fields : { provider_id: record.provider_id, ...record.fields };
  // In the table's order, because a record that was held comes back with its fields in another.
  const values = ENTRY_COLUMNS[tableOf(entry)].map((column) => fields[column]);
  return { digest: digestOf(values.join('\0')), as_of: record.as_of };
}

function rowOf({ record, chart }: Entry, id: string, { digest, as_of }: Version, now: string): object {
  const row = { id, patient_id: chart.id, source_key: record.key, source_digest: `${digest} ${as_of ?? ''}` };
  if (record.type === 'item') {
    const { recorded_at } = record.fields;
    return Object.assign(row, record.fields, { recorded_at: recorded_at ?? now, undated: !recorded_at });
  }
  return Object.assign(row, record.fields, {
    patient_id: chart.current_id,
    provider_id: record.provider_id,
    // Two systems may give one key to different visits, and the key is unique in the practice.
    source_key: `${record.key}@${chart.id}`,
  });
}

/** Sorts items and visits into new, changed and unchanged. An entry's id follows from its chart and its key. */
export class EntrySorter {
  /** What this import has met, so that a record repeated in it cannot undo itself on each run. */
  private readonly met = new LRUCache<string, Version>({ max: 50_000 });

  constructor(
    private readonly ledger: Ledger,
    private readonly startedAt: string,
  ) {}

  async sort(tx: Tx, entries: Entry[], changes: Changes): Promise<void> {
    const identified = entries.map((entry) => ({ entry, id: stableId(entry.chart.id, entry.record.key) }));
    const idsIn = (table: EntryTable): string[] =>
      identified
        .filter(({ entry }) => tableOf(entry) === table && !changes.opened.has(entry.chart))
        .map(({ id }) => id);
    const found = await Promise.all(
      (['clinical_item', 'appointment'] as const).map((table) => storedVersions(tx, table, idsIn(table))),
    );
    const stored = new Map(found.flat());

    for (const { entry, id } of identified) {
      const { record, chart } = entry;
      const [type, subject] = [recordTypeOf(record), subjectOf(record)];

      const version = versionOf(entry);
      const repeated = this.met.get(id);
      const earlier = stored.get(id);
      const current = repeated ?? earlier;

      if (current?.digest === version.digest || isLater(current?.as_of, version.as_of)) {
        if (current && !repeated) this.met.set(id, current);
        this.ledger.enter(record, type, 'unchanged', subject);
      } else if (earlier?.edited) {
        this.ledger.enter(record, type, 'unchanged', subject);
        this.ledger.notice(record, type, subject, KEPT_EDIT);
      } else if (repeated && !isLater(version.as_of, repeated.as_of)) {
        this.ledger.enter(record, type, 'skipped', subject, REPEATED);
      } else {
        const table = tableOf(entry);
        const isNew = !current || changes.added[table].has(id);
        (isNew ? changes.added : changes.changed)[table].set(id, rowOf(entry, id, version, this.startedAt));
        changes.touched.add(chart.current_id);
        this.met.set(id, version);
        this.ledger.enter(record, type, current ? 'changed' : 'new', subject, standingOf(entry));
        if (
          earlier?.allergy &&
          record.type === 'item' &&
          (subject !== earlier.allergy || !record.fields.active)
        )
          this.ledger.notice(
            record,
            type,
            subject,
            `The allergy “${earlier.allergy}” is no longer active on the chart`,
          );
      }
    }
  }
}

function standingOf({ record, chart: { details } }: Entry): string {
  const state =
    record.type === 'item' ? !record.fields.active && 'inactive' : record.fields.status.replace('_', ' ');
  return `${details.last_name}, ${details.first_name}${state ? ` · ${state}` : ''}`;
}
