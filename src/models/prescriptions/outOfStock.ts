import { isPossible } from './actions';
import type { Prescription } from './prescription';
import { prescribedMedication } from './signedContent';
import type { StockReport } from './views';

type AtPharmacy = Pick<Prescription, 'pharmacy_id' | 'pharmacy_name'>;

const sameText = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

/** Two branches of a chain share a name, so names decide only when one side has no id. */
export function isSamePharmacy(a: AtPharmacy, b: AtPharmacy): boolean {
  return a.pharmacy_id && b.pharmacy_id
    ? a.pharmacy_id === b.pharmacy_id
    : sameText(a.pharmacy_name, b.pharmacy_name);
}

export interface Move {
  /** Signed months, each to be cancelled and drafted again. */
  replace: Prescription[];
  /** Months not yet signed, which only need the new pharmacy. */
  redirect: Prescription[];
}

/** What leaves the pharmacy of `request`. `months` is that request and the later ones of its series. */
export function planMove(request: Prescription, months: Prescription[], replacements: Prescription[]): Move {
  const movable = months.filter(
    (month) =>
      isSamePharmacy(month, request) && !replacements.some(({ replaces_id }) => replaces_id === month.id),
  );
  return {
    replace: movable.filter((month) => isPossible('cancel', month)),
    redirect: movable.filter(({ status }) => status === 'pending'),
  };
}

type Carried =
  | keyof typeof prescribedMedication.shape
  | 'ingredient'
  | 'unverified'
  | 'one_off'
  | 'series_id'
  | 'series_index';

/** The same prescription again. A fill date that has come is dropped; a later one is kept. */
export function replacementFor(
  month: Prescription,
  today: string,
): Pick<Prescription, Carried | 'replaces_id' | 'note'> {
  const { ingredient, unverified, one_off, series_id, series_index, earliest_fill_date } = month;
  return {
    ...prescribedMedication.parse(month),
    earliest_fill_date: earliest_fill_date && earliest_fill_date > today ? earliest_fill_date : null,
    ingredient,
    unverified,
    one_off,
    series_id,
    series_index,
    replaces_id: month.id,
    note: `Out of stock at ${month.pharmacy_name}`,
  };
}

export type Stocked = Pick<Prescription, 'drug_name'> & Partial<Pick<Prescription, 'ingredient'>>;

/** The newest report that a pharmacy was out of this drug, under any of its names. */
export function stockReportFor(
  newestFirst: readonly StockReport[],
  drug: Stocked,
  pharmacy: AtPharmacy,
): StockReport | undefined {
  return newestFirst.find(
    (report) =>
      isSamePharmacy(report, pharmacy) &&
      (sameText(report.drug_name, drug.drug_name) ||
        (report.ingredient !== null && report.ingredient === drug.ingredient)),
  );
}
