import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Causes } from './causes';

test('reasons that differ only in a record’s values are one cause, and allergies come first', () => {
  const causes = new Causes();
  for (const zip of ['2134', '1002'])
    causes.add('notice', 'patient', `ZIP code “${zip}” was read as 0${zip}`);
  causes.add('skipped', 'allergy', 'No patient has the identifier “7”');
  expect(causes.list().map(({ reason, count }) => [reason, count])).toEqual([
    ['No patient has the identifier “7”', 1],
    ['ZIP code “…” was read as …', 2],
  ]);
});

test('however many reasons there are, the list stays short and its counts add up', () => {
  fc.assert(
    fc.property(fc.array(fc.string(), { minLength: 300, maxLength: 400 }), (reasons) => {
      const causes = new Causes();
      const ids = reasons.map((reason) => causes.add('skipped', 'patient', reason));
      expect(causes.list().length).toBeLessThanOrEqual(201);
      for (const { id, count } of causes.list()) expect(ids.filter((one) => one === id)).toHaveLength(count);
    }),
    { seed: 7, numRuns: 10 },
  );
});
