/** A stretch of the screen, in pixels from its top. */
export interface Band {
  top: number;
  bottom: number;
}

/** How much of one block of text has been on screen, counted from its first line with no gap. */
export interface Seen {
  height: number;
  upTo: number;
}

// Browsers round scroll positions, and not the boxes that they move.
const ROUNDING = 1.5;

const heightOf = ({ top, bottom }: Band): number => bottom - top;

export function isWhollySeen(seen: Seen | undefined): boolean {
  return seen !== undefined && seen.height > 0 && seen.upTo >= seen.height - ROUNDING;
}

/** Adds what `view` now shows of a block. Lines that were jumped over do not count. */
export function withSeen(before: Seen | undefined, block: Band, view: Band): Seen {
  if (before && isWhollySeen(before)) return before;
  const height = heightOf(block);
  // Once the text has wrapped differently, a distance no longer says which words were shown.
  const upTo = before && Math.abs(before.height - height) < ROUNDING ? before.upTo : 0;
  const adjoins = view.top - block.top <= upTo + ROUNDING;
  return { height, upTo: adjoins ? Math.max(upTo, view.bottom - block.top) : upTo };
}

/** All of the block is in the view, or it is too tall for that and fills it. */
export function isInSight(block: Band, view: Band): boolean {
  const shown = Math.min(block.bottom, view.bottom) - Math.max(block.top, view.top);
  return shown > 0 && shown >= Math.min(heightOf(block), heightOf(view)) - ROUNDING;
}

/** How far to scroll to go on with a block. A tall one overlaps what was shown, so that no line stays cut. */
export function scrollToUnseen(seen: Seen | undefined, block: Band, view: Band): number {
  const fromStart = !seen || isWhollySeen(seen) || heightOf(block) <= heightOf(view);
  return block.top - view.top + (fromStart ? 0 : Math.max(0, seen.upTo - heightOf(view) / 4));
}
