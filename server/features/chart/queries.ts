import { sql, type RawBuilder } from 'kysely';
import { ITEM_PAGE, type ItemPage } from '../../../src/models/chart/chart';
import { clinicalItem, type ClinicalItem, type ItemKind } from '../../../src/models/chart/clinicalItem';
import { searchWords } from '../../../src/models/chart/itemText';
import type { Tx } from '../../db/database';

const STORED = clinicalItem.omit({ recorded_by_name: true, ended_by_name: true }).keyof().options;

// Most items are imported and most never end, so the look-ups are usually skipped.
const nameOf = (column: string): string =>
  `case when ${column} is not null then (select full_name from app_user where id = ${column}) end as ${column}_name`;

const ITEM = sql.raw([...STORED, nameOf('recorded_by'), nameOf('ended_by')].join(', '));
const ORDER = sql.raw('active desc, undated, recorded_at desc, title, id');

function inChart(patient_id: string): RawBuilder<boolean> {
  return sql`patient_id = any((select chart_ids(${patient_id}))::uuid[])`;
}

async function selectItems(tx: Tx, rest: RawBuilder<unknown>): Promise<ClinicalItem[]> {
  return (await sql<ClinicalItem>`select ${ITEM} ${rest}`.execute(tx.db)).rows;
}

/** Every allergy, and one more than a page of each other kind, so that the caller can tell if there are more. */
export function firstItems(tx: Tx, patient_id: string): Promise<ClinicalItem[]> {
  return selectItems(
    tx,
    sql`from (
      select *, row_number() over (partition by kind order by ${ORDER}) as place
      from clinical_item where ${inChart(patient_id)}
    ) item where place <= ${sql.lit(ITEM_PAGE + 1)} or kind = 'allergy' order by kind, place`,
  );
}

export function allergiesAndMedications(tx: Tx, patient_id: string): Promise<ClinicalItem[]> {
  return selectItems(
    tx,
    sql`from clinical_item
      where ${inChart(patient_id)} and (kind = 'allergy' or kind = 'medication' and active) order by ${ORDER}`,
  );
}

export interface ItemFilter {
  patient_id: string;
  kind?: ItemKind;
  q?: string;
  offset?: number;
}

export async function pageOfItems(
  tx: Tx,
  { patient_id, kind, q = '', offset = 0 }: ItemFilter,
): Promise<ItemPage> {
  const items = await selectItems(
    tx,
    sql`from clinical_item
      where ${inChart(patient_id)}
        and asserts_none is null and kind = coalesce(${kind ?? null}, kind)
        and not exists (
          select from unnest(${searchWords(q)}::text[]) word
          where strpos(lower(concat(title, ' ', detail)), word) = 0)
      order by ${ORDER} limit ${sql.lit(ITEM_PAGE + 1)} offset ${offset}`,
  );
  return { items: items.slice(0, ITEM_PAGE), next: items.length > ITEM_PAGE ? offset + ITEM_PAGE : null };
}

export async function readItem(tx: Tx, id: string): Promise<ClinicalItem | undefined> {
  return (await selectItems(tx, sql`from clinical_item where id = ${id}`))[0];
}

export async function lockItem(tx: Tx, id: string): Promise<ClinicalItem | undefined> {
  return (await selectItems(tx, sql`from clinical_item where id = ${id} for no key update`))[0];
}
