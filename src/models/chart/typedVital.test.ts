import fc from 'fast-check';
import { expect, it } from 'vitest';
import { vitalFromTyped } from './typedVital';
import { VITALS } from './vitals';

it.each([
  ['', 'lb', null],
  ['154 lbs', 'lb', 154],
  ['98.6F', '°F', 98.6],
  ['72 bpm', '/min', 72],
  [`5'6"`, 'in', 66],
  ['5’ 10.5', 'in', 70.5],
  ['6 ft', 'in', 72],
  [`5'13"`, 'in', NaN],
  [`5'6"`, 'cm', NaN],
  ['70 kg', 'lb', NaN],
  ['37 C', '°F', NaN],
  ['7 lb 8 oz', 'lb', NaN],
  ['%', '%', NaN],
])('%s typed into a field in %s is %s', (typed, unit, value) => {
  expect(vitalFromTyped(typed, unit)).toBe(value);
});

it('takes a number with the field’s own unit after it, and with no other', () => {
  const units = fc.constantFrom(...Object.values(VITALS).flatMap((vital) => vital.units));
  fc.assert(
    fc.property(fc.nat(3000), units, units, (tenths, typed, unit) => {
      expect(vitalFromTyped(`${tenths / 10} ${typed}`, unit)).toBe(typed === unit ? tenths / 10 : NaN);
    }),
    { seed: 7 },
  );
});
