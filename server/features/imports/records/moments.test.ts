import { expect, test } from 'vitest';
import { addDays, instantAt } from '../../../../src/models/common/calendar';
import { momentOf } from './moments';

test.each([
  ['America/New_York', '2024-03-02'],
  ['America/New_York', '2024-10-26'],
  ['America/Anchorage', '1975-02-15'],
  ['America/Phoenix', '2024-03-02'],
])('every hour in %s from %s, around a change of the clocks, is the calendar’s', (zone, from) => {
  for (let day = 0; day < 16; day++)
    for (let hour = 0; hour < 24; hour++) {
      const date = addDays(from, day);
      expect(momentOf(date, { hour, minute: 30, second: 0, offset: null }, zone)).toBe(
        instantAt(date, `${String(hour).padStart(2, '0')}:30`, zone),
      );
    }
});
