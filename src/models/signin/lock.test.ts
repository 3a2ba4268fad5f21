import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  arrive,
  BACKGROUND_LOCK_MS,
  HEARTBEAT_MS,
  IDLE_LOCK_MS,
  nextPresence,
  unattendedAllowance,
  wrongUnlock,
  type Presence,
  type PresenceEvent,
} from './lock';

const START = 1_800_000_000_000;
const MINUTE = 60_000;

type Moment = [after: number, event: PresenceEvent | 'input' | 'hidden' | 'shown' | 'tick'];

function live(...moments: Moment[]): Presence | 'lock' {
  return moments.reduce<Presence | 'lock'>(
    (presence, [after, event]) =>
      presence === 'lock'
        ? presence
        : nextPresence(presence, typeof event === 'string' ? { type: event } : event, START + after),
    arrive(START),
  );
}

test('it locks after five minutes in the background, and not before', () => {
  expect(live([0, 'hidden'], [BACKGROUND_LOCK_MS - 1, 'shown'])).not.toBe('lock');
  expect(live([0, 'hidden'], [BACKGROUND_LOCK_MS, 'shown'])).toBe('lock');
  expect(live([0, 'hidden'], [4 * MINUTE, 'hidden'], [5 * MINUTE, 'tick'])).toBe('lock');
  expect(live([0, 'hidden'], [4 * MINUTE, 'shown'], [4 * MINUTE, 'hidden'], [8 * MINUTE, 'shown'])).not.toBe(
    'lock',
  );
});

test('it locks when idle in front, and the touch that wakes the screen comes too late', () => {
  expect(live([9 * MINUTE, 'input'], [18 * MINUTE, 'tick'])).not.toBe('lock');
  expect(live([9 * MINUTE, 'tick'], [IDLE_LOCK_MS, 'tick'])).toBe('lock');
  expect(live([IDLE_LOCK_MS, 'input'])).toBe('lock');
});

test('setting the clock back while away locks it', () => {
  expect(live([0, 'hidden'], [-60 * MINUTE, 'shown'])).toBe('lock');
});

test('a tab in use holds off the lock of a hidden one, for as long as it says', () => {
  const held: Moment = [4 * MINUTE, { type: 'held', until: START + 10 * MINUTE }];
  expect(live([0, 'hidden'], held, [9 * MINUTE, 'tick'])).not.toBe('lock');
  expect(live([0, 'hidden'], held, [10 * MINUTE, 'tick'])).toBe('lock');
});

test('the server is never told to stay open beyond the time at which the app itself would lock', () => {
  const moment = fc.tuple(fc.nat(3 * MINUTE), fc.constantFrom('input', 'hidden', 'shown', 'tick'));
  fc.assert(
    fc.property(fc.array(moment, { maxLength: 12 }), (gaps) => {
      let after = 0;
      const presence = live(...gaps.map(([gap, event]): Moment => [(after += gap), event]));
      fc.pre(presence !== 'lock');
      const allowance = unattendedAllowance(presence, START + after);
      expect(allowance).toBeLessThanOrEqual(BACKGROUND_LOCK_MS + HEARTBEAT_MS);
      expect(nextPresence(presence, { type: 'tick' }, START + after + allowance - 1)).not.toBe('lock');
    }),
    { seed: 1311 },
  );
});

test('the fifth wrong PIN ends the sign-in, after a warning', () => {
  expect(wrongUnlock('pin', 4)).toMatchObject({
    status: 400,
    message: 'Wrong PIN. 1 try left before you are signed out.',
  });
  expect(wrongUnlock('pin', 5)).toMatchObject({ status: 401, code: 'too_many_pins' });
});
