import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readSearch } from './searchQuery';

const TODAY = '2027-01-05';

describe('the search box', () => {
  it('separates a name from a birth date on either side, trying both centuries', () => {
    const expected = { words: ['smith'], birth_dates: ['2025-03-07', '1925-03-07'] };
    expect(readSearch('smith 3/7/25', TODAY)).toMatchObject(expected);
    expect(readSearch('Mar 7, 25 Smith', TODAY)).toMatchObject(expected);
  });

  it('keeps the name while the date is unfinished', () => {
    expect(readSearch('smith 3/7', TODAY)).toMatchObject({ words: ['smith'], birth_dates: [] });
  });

  it('bounds the work for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (typed) => {
        expect(readSearch(typed, TODAY).words.length).toBeLessThanOrEqual(5);
      }),
      { seed: 3 },
    );
  });
});
