import { tidy } from '../records/text';

const COUNTED =
  'records|rows|lines|entries|items|count|patients|allergies|medications|problems|appointments|visits';

function footer(counted: string): RegExp {
  const total = `((grand |sub)?totals?( ${counted})?|(record |row )?count)[ :=]+[\\d,]+( (${COUNTED}))?`;
  return new RegExp(
    `^(${total}|[\\d,]+ (records|rows|patients)( [a-z]+)?|page \\d{1,4}( of \\d+)?|end of report)$`,
    'i',
  );
}

/** One cell is never a record. Two can be: "Total knee replacement" and a chart number. */
const BY_CELLS = [undefined, footer('[a-z ]+'), footer(`([a-z]+ ){0,2}(${COUNTED})`)];

/** "Total records: 8,004" under a list of allergies is not a lost allergy. */
export function isFooter(cells: readonly string[]): boolean {
  const filled = cells.filter(Boolean);
  return BY_CELLS[filled.length]?.test(tidy(filled.join(' '))) ?? false;
}
