import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from './calendar';
import { dateFromTyped, maskTypedDate, typedFromDate } from './typedDate';

const type = (keys: string): string => [...keys].reduce((shown, key) => maskTypedDate(shown + key), '');

it.each(['03071985', '3/7/1985', '03-07-1985', '3.7.19855'])('typing %s gives March 7, 1985', (keys) => {
  expect(dateFromTyped(type(keys))).toBe('1985-03-07');
});

it('takes a pasted ISO date, and lets a slash be deleted', () => {
  expect(maskTypedDate('1985-03-07')).toBe('03/07/1985');
  expect(maskTypedDate('03/07')).toBe('03/07');
});

it('does not guess a century', () => {
  expect(dateFromTyped('3/7/85')).toBe('3/7/85');
});

it('returns any date that is shown and typed again', () => {
  fc.assert(
    fc.property(fc.nat(60_000), (days) => {
      const date = addDays('1900-01-01', days);
      expect(dateFromTyped(type(typedFromDate(date).replaceAll('/', '')))).toBe(date);
    }),
    { seed: 2 },
  );
});
