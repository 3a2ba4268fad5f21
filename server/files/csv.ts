import { stringify } from 'csv-stringify/sync';

export type Cell = string | number | boolean | null | undefined;

/** Rows as CSV. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function toCsv(rows: readonly (readonly Cell[])[]): string {
  return stringify([...rows], {
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    cast: { boolean: String },
  });
}

/** The start of a CSV file: the byte-order mark by which Excel knows UTF-8, and the headings. */
export function csvHeader(headings: readonly string[]): string {
  return `\uFEFF${toCsv([headings])}`;
}
