import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commonDirections } from './commonDirections';
import { isOneOffCourse, readDirections } from './directions';
import { daysSupplyOf, quantityFor } from './dosing';
import { identify } from './identify';
import { PRODUCTS } from './table/products';

test.each([
  ['Take 1 tablet by mouth daily', 1],
  ['Take one tablet by mouth twice a day', 2],
  ['Take 1 tablet twice daily for 30 days', 2],
  ['1 tab po BID', 2],
  ['1 tab p.o. t.i.d. p.r.n.', 3],
  ['1-2 tabs q4-6h prn pain', 12],
  ['Take 1 to 2 tablets every 4 to 6 hours as needed, max 8 tablets per day', 8],
  ['Take 1 tablet every 4 hours as needed. Do not exceed 4 tablets in 24 hours', 4],
  ['Take 1 tablet up to 3 times a day', 3],
  ['Take 1 tablet every 4 hours, up to 3 times daily', 3],
  ['Take 2 tablets in the morning and 1 at noon', 3],
  ['Take 1 tablet in the morning and at noon', 2],
  ['Take 1 tablet at 8 am and 1/2 tablet at 1pm', 1.5],
  ['Take one and a half tablets at bedtime', 1.5],
  ['Take 1 1/2 tablets daily', 1.5],
  ['Take half a tablet every night', 0.5],
  ['Take ½ tablet daily', 0.5],
  ['Take one 10 mg tablet daily', 1],
  ['Take 1 tablet (10 mg) once daily in the morning with breakfast', 1],
  ['Take 1 tablet daily 30 minutes before bed', 1],
  ['Take 1 capsule every other day', 0.5],
  ['Every morning take 2 capsules', 2],
  ['Take 1 tablet every eight hours', 3],
])('"%s" is at most %d a day', (directions, most) => {
  expect(readDirections(directions)).toMatchObject({ measure: 'count', most });
});

test.each([
  'Use as directed',
  'Take 1 tablet as needed',
  'Take 2 tablets daily for 7 days, then 1 daily',
  'Take 1 tablet at bedtime; may repeat once',
  'Take 1 tablet daily on school days',
  'Take 1 tablet in the morning and 2 when it hurts',
  'Take 1 tablet every 0 hours',
  'Tome 1 tableta dos veces al día',
])('"%s" is not guessed at', (directions) => expect(readDirections(directions)).toBeNull());

test.each([
  ['tablet', '10 mg', 'Take 1 tablet twice daily', 60, 30],
  ['tablet', '10 mg', 'Take 15 mg daily', 45, 30],
  ['patch', '25 mcg/hour', 'Apply 1 patch every 72 hours', 10, 30],
  ['patch', '5 mcg/hour', 'Apply 1 patch once a week', 4, 28],
  ['oral solution', '5 mg/5 mL', 'Take 2.5 mL four times a day', 100, 10],
  ['oral solution', '10 mg/5 mL', 'Take 10 mg daily', 150, 30],
  ['syrup', '10-100 mg/5 mL', 'Take 1 teaspoon every 6 hours', 120, 6],
  ['tablet', '10 mg', 'Take 5 mL daily', 30, null],
  ['gel pump', '20.25 mg/actuation', 'Apply 2 pumps daily', 75, null],
])('days’ supply of %s %s, "%s", quantity %d', (dosage_form, strength, directions, quantity, days) => {
  expect(daysSupplyOf({ dosage_form, strength, directions }, quantity)).toBe(days);
});

test('the quantity for some days lasts those days, with less than a unit over', () => {
  const rates = fc.record({
    dose: fc.constantFrom(0.5, 1, 1.5, 2),
    hours: fc.constantFrom(4, 6, 8, 12, 24, 48, 72),
  });
  fc.assert(
    fc.property(rates, fc.integer({ min: 1, max: 90 }), ({ dose, hours }, days) => {
      const dosing = {
        dosage_form: 'tablet',
        strength: '5 mg',
        directions: `Take ${dose} tablets every ${hours} hours`,
      };
      const quantity = quantityFor({ ...dosing, quantity: 30, days_supply: 30 }, days);
      expect(daysSupplyOf(dosing, quantity)).toBeGreaterThanOrEqual(days);
      expect(quantity - (days * dose * 24) / hours).toBeLessThan(1);
    }),
    { seed: 6 },
  );
});

test('an as-needed drug is bridged at the rate prescribed, not the most allowed', () => {
  const earlier = { dosage_form: 'tablet', strength: '1 mg', quantity: 30, days_supply: 30 };
  expect(quantityFor({ ...earlier, directions: 'Take 1 tablet every 6 hours as needed' }, 5)).toBe(5);
});

test('any text gives a positive daily amount or none', () => {
  const words = fc.constantFrom(
    ...'take 0 1 2 .5 1/2 - to or tablet mL mg every q h hours times daily max per day and at am prn'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.array(words, { maxLength: 14 }), (parts) => {
      const use = readDirections(parts.join(' '));
      return use === null || (use.most > 0 && Number.isFinite(use.most) && use.least <= use.most);
    }),
    { seed: 3, numRuns: 3000 },
  );
});

test('every wording that the form offers can be read back', () => {
  const offered = PRODUCTS.flatMap(({ name, dosage_form }) =>
    commonDirections(identify({ drug_name: name, dosage_form }), dosage_form),
  );
  expect(offered.length).toBeGreaterThan(500);
  expect([...new Set(offered)].filter((directions) => !readDirections(directions))).toEqual([]);
});

test('directions that name their end are a one-off course', () => {
  expect(
    ['1 daily for five days', '1 tab before dental procedure', 'Taper as directed'].map(isOneOffCourse),
  ).not.toContain(false);
  expect(['1 daily for ADHD', 'Take 1 tablet daily for 30 days'].map(isOneOffCourse)).not.toContain(true);
});
