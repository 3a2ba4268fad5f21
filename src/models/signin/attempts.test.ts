import { expect, test } from 'vitest';
import { lockedOut } from './attempts';

test.each([
  ['2027-01-05T14:20:00Z', 'America/New_York', 'at 9:20 AM'],
  ['2027-01-05T14:05:01Z', 'America/New_York', 'at 9:06 AM'],
  ['2027-01-05T14:19:30Z', 'America/Los_Angeles', 'at 6:20 AM'],
  ['2027-01-05T14:08:00Z', undefined, 'in 3 minutes'],
])('a lock-out until %s, seen in %s, never names a time before its end', (until, zone, when) => {
  const { message } = lockedOut(Date.parse(until), Date.parse('2027-01-05T14:05:00Z'), zone);
  expect(message).toBe(`Too many attempts. Try again ${when}.`);
});
