import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  deaCheckDigit,
  deaLetterWarnings,
  deaNumber,
  npi,
  npiCheckDigit,
  splitDeaNumber,
} from './identifiers';

const digits = (length: number): fc.Arbitrary<string> => fc.stringMatching(new RegExp(`^\\d{${length}}$`));

describe('an NPI', () => {
  test.each([
    ['1234567893', true],
    [' 1234567893 ', true],
    ['1999999901', true],
    ['1234567890', false],
    ['123456789', false],
    ['12345678931', false],
    ['123456789x', false],
  ])('%j is valid: %s', (typed, valid) => expect(npi.safeParse(typed).success).toBe(valid));

  test('with any one digit mistyped is refused', () => {
    const slip = [digits(9), fc.nat(9), fc.integer({ min: 1, max: 9 })] as const;
    fc.assert(
      fc.property(...slip, (firstNine, place, by) => {
        const right = `${firstNine}${npiCheckDigit(firstNine)}`;
        const wrong = [...right].with(place, String((Number(right[place]) + by) % 10)).join('');
        expect([npi.safeParse(right).success, npi.safeParse(wrong).success]).toEqual([true, false]);
      }),
      { seed: 1 },
    );
  });
});

describe('a DEA number', () => {
  test.each([
    ['FD1234563', 'FD1234563'],
    ['fd1234563-a12', 'FD1234563-A12'],
    ['B91234563', 'B91234563'],
    ['FD1234567', undefined],
    ['F1234563', undefined],
    ['FD1234563-', undefined],
  ])('%j reads as %j', (typed, read) => expect(deaNumber.safeParse(typed).data).toBe(read));

  test('has exactly one right check digit', () => {
    fc.assert(
      fc.property(digits(6), (firstSix) => {
        const accepted = [...'0123456789'].filter(
          (last) => deaNumber.safeParse(`AB${firstSix}${last}`).success,
        );
        expect(accepted).toEqual([String(deaCheckDigit(firstSix))]);
      }),
      { seed: 2 },
    );
  });

  test('keeps a hospital’s suffix apart', () => {
    expect(splitDeaNumber('FD1234563-A12')).toEqual({ dea_number: 'FD1234563', suffix: 'A12' });
    expect(splitDeaNumber('FD1234563').suffix).toBeNull();
  });

  test('draws a warning for unusual letters', () => {
    expect(deaLetterWarnings('FD1234563', 'Jane Doe')).toEqual([]);
    expect(deaLetterWarnings('FA1234563', 'Inés Ruiz-Ávila')).toEqual([]);
    expect(deaLetterWarnings('FH1234563-A12', 'Jane Doe')).toEqual([]);
    expect(deaLetterWarnings('PX1234563', 'Jane Doe')).toHaveLength(2);
  });
});
