import { expect, test } from 'vitest';
import { tableAdvice, withEarlierColumns, type TableReport } from './importRun';

const found: TableReport = {
  name: 'March.csv',
  kind: 'patients',
  headings: ['Name', 'DOB', 'Best contact'],
  columns: ['full_name', 'date_of_birth', null],
  examples: [],
  rows: 1,
  date_order: null,
  ambiguous_date: null,
};
const corrected: TableReport = {
  ...found,
  name: 'February.csv',
  columns: ['full_name', 'date_of_birth', 'phone'],
  date_order: 'day-first',
};

test('a list with no column for phones says so', () => {
  expect(tableAdvice(found).join()).toContain('Phone');
  expect(tableAdvice(corrected).join()).not.toContain('Phone');
});

test('the same headings take the columns of the last import, but not its date order', () => {
  expect(withEarlierColumns(found, [corrected])).toEqual({ ...found, columns: corrected.columns });
});

test.each<[string, Partial<TableReport>]>([
  ['its headings are in another order', { headings: ['DOB', 'Name', 'Best contact'] }],
  ['it listed something else under another name', { kind: 'allergies' }],
  ['it was left out that time', { name: 'March.csv', kind: 'none' }],
])('an earlier table is no guide when %s', (_, difference) => {
  expect(withEarlierColumns(found, [{ ...corrected, ...difference }])).toBe(found);
});
