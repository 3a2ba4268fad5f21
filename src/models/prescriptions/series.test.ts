import { expect, test } from 'vitest';
import { WAITING } from '../../../server/testing/prescriptionExamples';
import type { Prescription } from './prescription';
import { groupMonths } from './series';

const month = (earliest_fill_date: string | null, fields: Partial<Prescription> = {}): Prescription => ({
  ...WAITING,
  series_id: WAITING.id,
  earliest_fill_date,
  ...fields,
});
const sizes = (...months: Prescription[]): number[] =>
  groupMonths(months, (request) => request).map((group) => group.length);

test('months that differ only in their fill dates are shown as one', () => {
  expect(sizes(month('2027-01-05'), month('2027-02-04'), month('2027-03-06'))).toEqual([3]);
});

test.each<Partial<Prescription>>([
  { quantity: 29 },
  { strength: '99 mg' },
  { directions: 'Take 2 at noon' },
  { substitution_allowed: false },
  { pharmacy_name: 'Elsewhere' },
  { pharmacy_note: 'Deliver it' },
  { note: 'Check her pulse' },
  { series_id: null },
  { earliest_fill_date: null },
])('a month with %o is never hidden behind another', (change) => {
  expect(sizes(month('2027-01-05'), month('2027-02-04', change), month('2027-03-06'))).toEqual([1, 1, 1]);
});
