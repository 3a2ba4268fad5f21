import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from './calendar';
import { dateFromTyped, maskTypedDate, typedFromDate } from './typedDate';

const type = (keys: string): string => [...keys].reduce((shown, key) => maskTypedDate(shown + key), '');

const TODAY = '2027-01-05';

it.each([
  '03071985',
  '3/7/1985',
  '03-07-1985',
  '3.7.19855',
  '3/7/85',
  '1985-03-07',
  'Mar 7, 1985',
  '7 March 1985',
])('typing or pasting %s gives March 7, 1985', (keys) => {
  expect(dateFromTyped(type(keys), TODAY)).toBe('1985-03-07');
  expect(dateFromTyped(maskTypedDate(keys), TODAY)).toBe('1985-03-07');
});

it('lets a slash be deleted', () => {
  expect(maskTypedDate('03/07')).toBe('03/07');
});

it.each(['3/7', '3/7/19', '3/7/198', '3/7/20', '2/30/1985', '25/12/1985'])('%s is not yet a date', (keys) => {
  expect(dateFromTyped(type(keys), TODAY)).toBe(keys);
});

it('returns any date that is shown and typed again', () => {
  fc.assert(
    fc.property(fc.nat(60_000), (days) => {
      const date = addDays('1900-01-01', days);
      expect(dateFromTyped(type(typedFromDate(date).replaceAll('/', '')), TODAY)).toBe(date);
    }),
    { seed: 2 },
  );
});
