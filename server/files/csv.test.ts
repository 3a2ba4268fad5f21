import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { csvHeader, toCsv } from './csv';

test('text that a spreadsheet would run is disarmed', () => {
  const [row] = parse(toCsv([['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', 'a=b']]));
  expect(row).toEqual(["'=1+1", "'+1", "'-1", "'@SUM(A1)", "'\t=1", 'a=b']);
});

test('other text is read back as it was written', () => {
  const cell = fc
    .string({ unit: fc.constantFrom('a', 'é', ',', '"', '\n', '\r', ' ') })
    .map((rest) => `x${rest}`);
  fc.assert(
    fc.property(fc.array(fc.tuple(cell, cell)), (rows) => {
      expect(parse(csvHeader(['a', 'b']) + toCsv(rows), { bom: true })).toEqual([['a', 'b'], ...rows]);
    }),
    { seed: 1 },
  );
});
