import { expect, test } from 'vitest';
import { commonPeriods, formatPeriod, monthOf } from './period';

test('a month runs to its last day, in a leap year too', () => {
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(commonPeriods('2027-03-31')['Last month']).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

test.each([
  ['2027-01-05', '2027-01-05', 'Jan 5, 2027'],
  ['2027-01-01', '2027-01-31', 'January 2027'],
  ['2027-01-01', '2027-01-30', 'Jan 1, 2027 – Jan 30, 2027'],
])('%s to %s reads %s', (from, to, text) => expect(formatPeriod({ from, to })).toBe(text));
