import fc from 'fast-check';
import { expect, test } from 'vitest';
import { likenessOf, nameFit } from './likeness';

const maria = { first_name: 'María', last_name: 'Garcia-Lopez', date_of_birth: '1961-03-04' };

test.each([
  ['MARIA', 'GARCIA LOPEZ', true, true],
  ['M.', 'Lopez', true, true],
  ['Maria Elena', 'Garcia-Lopez', true, true],
  ['Garcia Lopez Maria', 'E', true, true],
  ['', 'Garcia', true, true],
  ['Garcia', 'Maria', true, true],
  ['Lopez', 'M', true, true],
  ['Mari', 'Garcia-Lopes', true, true],
  ['Maria', 'Smith', true, false],
  ['Eva', 'Garcia-Lopez', false, true],
  ['Tom', 'Stranger', false, false],
])('%s %s against María Garcia-Lopez: first name %s, last name %s', (first_name, last_name, first, last) => {
  expect(nameFit({ first_name, last_name }, maria)).toEqual({ first, last });
});

test.each([
  ['Maria', 'Garcia Lopez', '1961-03-04', 'namesake'],
  ['Eva', 'Garcia-Lopez', '1961-03-04', 'partial'],
  ['Maria', 'Garcia-Lopez', '1961-04-03', 'partial'],
  ['Garcia-Lopez', 'Maria', '1961-04-03', 'partial'],
  ['Tom', 'Stranger', '1980-01-01', 'number'],
])('%s %s, born %s, is %s', (first_name, last_name, date_of_birth, expected) => {
  expect(likenessOf({ first_name, last_name, date_of_birth }, maria)).toBe(expected);
});

test('people who share any one detail never pass as sharing only a number', () => {
  const person = fc.record({ first_name: fc.string(), last_name: fc.string(), date_of_birth: fc.string() });
  const detail = fc.constantFrom('first_name', 'last_name', 'date_of_birth');
  fc.assert(
    fc.property(person, person, detail, (one, other, shared) => {
      expect(likenessOf({ ...one, [shared]: other[shared] }, other)).not.toBe('number');
    }),
    { seed: 11 },
  );
});
