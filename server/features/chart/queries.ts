import { sql, type RawBuilder } from 'kysely';
import { ITEM_PAGE, type ItemPage } from '../../../src/models/chart/chart';
import { clinicalItem, type ClinicalItem, type ItemKind } from '../../../src/models/chart/clinicalItem';
import { searchWords } from '../../../src/models/chart/itemText';
import type { Tx } from '../../db/database';
import { JsonList, jsonRow } from '../../db/jsonRows';

const ITEM = sql.raw(jsonRow(clinicalItem.keyof().options));
const NAMES = sql.raw(`
  left join (select id as author_id, full_name as recorded_by_name from app_user) author on author_id = recorded_by
  left join (select id as ender_id, full_name as ended_by_name from app_user) ender on ender_id = ended_by`);
const ORDER = sql.raw('active desc, undated, recorded_at desc, title, id');

function inChart(patient_id: string): RawBuilder<boolean> {
  return sql`patient_id = any((select chart_ids(${patient_id}))::uuid[])`;
}

/** An item as JSON, for a JsonList. */
export interface ItemRow {
  kind: ItemKind;
  json: string;
}

async function selectRows(tx: Tx, items: RawBuilder<unknown>, order = ORDER): Promise<ItemRow[]> {
  const query = sql<ItemRow>`select kind, ${ITEM} as json from (${items}) item ${NAMES} order by ${order}`;
  return (await query.execute(tx.db)).rows;
}

async function selectItems(tx: Tx, rest: RawBuilder<unknown>): Promise<ClinicalItem[]> {
  return new JsonList<ClinicalItem>(await selectRows(tx, sql`select * ${rest}`)).toJSON();
}

/** Every allergy, and one more than a page of each other kind, so that the caller can tell if there are more. */
export function firstItems(tx: Tx, patient_id: string): Promise<ItemRow[]> {
  return selectRows(
    tx,
    sql`select * from (
      select *, row_number() over (partition by kind order by ${ORDER}) as place
      from clinical_item where ${inChart(patient_id)}
    ) item where place <= ${sql.lit(ITEM_PAGE + 1)} or kind = 'allergy'`,
    sql`kind, place`,
  );
}

export function allergiesAndMedications(tx: Tx, patient_id: string): Promise<ClinicalItem[]> {
  return selectItems(
    tx,
    sql`from clinical_item
      where ${inChart(patient_id)} and (kind = 'allergy' or kind = 'medication' and active)`,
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
