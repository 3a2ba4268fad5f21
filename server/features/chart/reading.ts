import { allergyStatusOf } from '../../../src/models/chart/allergies';
import { ITEM_PAGE, type Chart, type ClinicalSummary } from '../../../src/models/chart/chart';
import { itemKind } from '../../../src/models/chart/clinicalItem';
import type { Tx } from '../../db/database';
import { readChartHolder, requirePatient } from '../patients/service';
import { allergiesAndMedications, firstItems } from './queries';

/** A chart, in one round trip. It writes no audit event: that is the caller's duty. */
export async function readChart(tx: Tx, patient_id: string): Promise<Chart> {
  const [{ merged_chart_numbers, ...patient }, items] = await Promise.all([
    readChartHolder(tx, patient_id),
    firstItems(tx, patient_id),
  ]);
  const kinds = itemKind.options.map((kind) => ({
    kind,
    all: items.filter((item) => item.kind === kind && !item.asserts_none),
    limit: kind === 'allergy' ? Infinity : ITEM_PAGE,
  }));
  return {
    patient,
    merged_chart_numbers,
    ...allergyStatusOf(items),
    clinical_items: kinds.flatMap(({ all, limit }) => all.slice(0, limit)),
    truncated: kinds.filter(({ all, limit }) => all.length > limit).map(({ kind }) => kind),
  };
}

/** The patient with their allergy state and active allergies and medications, across merged charts. Not audited. */
export async function clinicalSummary(tx: Tx, patient_id: string): Promise<ClinicalSummary> {
  const [patient, items] = await Promise.all([requirePatient(tx, patient_id), allergiesAndMedications(tx, patient_id)]);
  return { patient, ...allergyStatusOf(items), medications: items.filter(({ kind }) => kind === 'medication') };
}
