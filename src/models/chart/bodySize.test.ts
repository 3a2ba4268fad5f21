import { expect, test } from 'vitest';
import { bodySizeDoubt } from './bodySize';
import type { ClinicalItem } from './clinicalItem';

const [ADULT, CHILD] = ['1960-08-19', '2020-03-01'];

function doubt(date_of_birth: string, typed: string, last?: string): string | undefined {
  const read = (text: string) => {
    const [value, unit = ''] = text.split(' ');
    return { name: ['lb', 'kg'].includes(unit) ? 'weight' : 'height', value: Number(value), unit } as const;
  };
  const item = last && { ...read(last), title: read(last).name, recorded_at: '2025-12-05T15:00:00Z' };
  const vitals = item
    ? [{ ...item, active: true, undated: false } as Partial<ClinicalItem> as ClinicalItem]
    : [];
  return bodySizeDoubt(read(typed), { date_of_birth, today: '2027-01-05', vitals })?.replaceAll(
    '\u00a0',
    ' ',
  );
}

test('an adult’s weight or height is compared with the last, in either unit', () => {
  expect(doubt(ADULT, '15.4 lb', '194 lb')).toBe('Weight of 15.4 lb is far from the last, 194 lb');
  expect(doubt(ADULT, '88 lb', '88 kg')).toBe('Weight of 88 lb is far from the last, 88 kg');
  expect(doubt(ADULT, '76 in', '67 in')).toBe('Height of 76 in is far from the last, 67 in');
  expect(doubt(ADULT, '88 kg', '185 lb')).toBeUndefined();
});

test('with nothing to compare, a child’s size is doubted in an adult, but not once it has been confirmed', () => {
  expect(doubt(ADULT, '15.4 lb')).toBe('Weight of 15.4 lb is unusual for an adult');
  expect(doubt(CHILD, '45 lb')).toBeUndefined();
  expect(doubt(ADULT, '46 in', '46 in')).toBeUndefined();
});

test('a child may grow, but not shrink', () => {
  expect(doubt(CHILD, '52 lb', '38 lb')).toBeUndefined();
  expect(doubt(CHILD, '34 in', '43 in')).toBe('Height of 34 in is far from the last, 43 in');
});
