import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Band, isInSight, isWhollySeen, scrollToUnseen, type Seen, withSeen } from './sight';

const band = (top: number, height: number): Band => ({ top, bottom: top + height });
const VIEW = band(0, 100);

test('a block is seen only when every line of it has been in the view', () => {
  const offsets = fc.array(fc.integer({ min: -10, max: 40 }).map((tens) => tens * 10));
  fc.assert(
    fc.property(offsets, (scrolls) => {
      const seen = scrolls.reduce<Seen | undefined>(
        (so, by) => withSeen(so, band(-by, 300), VIEW),
        undefined,
      );
      const lines = Array.from({ length: 30 }, (_, index) => index * 10 + 5);
      const shown = lines.every((line) => scrolls.some((by) => by < line && line < by + 100));
      return shown || !isWhollySeen(seen);
    }),
    { seed: 140, numRuns: 1000 },
  );
});

test('going on from wherever the view is reaches the end of any block', () => {
  fc.assert(
    fc.property(fc.integer({ min: -900, max: 900 }), fc.integer({ min: 10, max: 900 }), (start, height) => {
      let block = band(start, height);
      let seen = withSeen(undefined, block, VIEW);
      for (let taps = 0; taps < 13 && !isWhollySeen(seen); taps++) {
        block = band(block.top - scrollToUnseen(seen, block, VIEW), height);
        seen = withSeen(seen, block, VIEW);
      }
      return isWhollySeen(seen);
    }),
    { seed: 140 },
  );
});

test('text that wraps differently starts again, unless all of it was seen', () => {
  const half = withSeen(undefined, band(0, 200), VIEW);
  expect(isWhollySeen(withSeen(half, band(-90, 150), VIEW))).toBe(false);
  const whole = withSeen(half, band(-100, 200), VIEW);
  expect(isWhollySeen(withSeen(whole, band(-500, 400), VIEW))).toBe(true);
});

test('a hidden block is neither seen nor in sight, and a tall one is in sight when it fills the view', () => {
  expect(isWhollySeen(withSeen(undefined, band(0, 0), band(0, 0)))).toBe(false);
  expect([band(0, 0), band(60, 50), band(50, 50), band(-20, 300)].map((it) => isInSight(it, VIEW))).toEqual([
    false,
    false,
    true,
    true,
  ]);
});
