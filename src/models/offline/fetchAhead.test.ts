import { expect, it } from 'vitest';
import { MAX_CHARTS_AHEAD, patientsAhead } from './fetchAhead';

const visit = (
  patient_id: string,
  provider_id: string,
  hour: number,
  status: 'scheduled' | 'cancelled' = 'scheduled',
) => ({
  patient_id,
  provider_id,
  status,
  starts_at: `2027-01-15T${hour}:00:00.000Z`,
});

it("puts one's own patients first, each once, and leaves out cancelled visits", () => {
  const visits = [
    visit('c', 'other', 14),
    visit('b', 'other', 13),
    visit('a', 'me', 18),
    visit('a', 'other', 12),
    visit('x', 'me', 12, 'cancelled'),
  ];
  expect(patientsAhead(visits, 'me')).toEqual(['a', 'b', 'c']);
});

it('stops at the limit', () => {
  const visits = Array.from({ length: MAX_CHARTS_AHEAD + 1 }, (_, n) => visit(`p${n}`, 'other', 13));
  expect(patientsAhead(visits, 'me')).toHaveLength(MAX_CHARTS_AHEAD);
});
