import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import {
  type Band,
  isInSight,
  isWhollySeen,
  scrollToUnseen,
  type Seen,
  withSeen,
} from '../../../models/prescriptions/sight';

/** What the signer must still be shown before they can confirm. */
export type Wanting = 'prescriptions' | 'statement';

interface Sight {
  /** There is room to hold the prompt and the statement still while the prescriptions scroll. */
  docked: boolean;
  /** False until the step has been laid out and looked at. */
  measured: boolean;
  wanting: Wanting | undefined;
  /** Scrolls to what is wanting. False when nothing is. */
  showMore: () => boolean;
}

/** Lines of text that a docked prompt must leave to the prescriptions. */
const FEWEST_LINES = 5;

interface Look {
  docked: boolean;
  next?: { wanting: Wanting; distance: number };
}

function look(scroller: HTMLElement, sheet: HTMLElement, seen: WeakMap<Element, Seen>): Look {
  const whole = scroller.getBoundingClientRect();
  const prompt = sheet.querySelector('.sign-prompt')?.getBoundingClientRect() ?? whole;
  const docked = whole.height - prompt.height >= FEWEST_LINES * parseFloat(getComputedStyle(sheet).fontSize);
  const above: Band = { top: whole.top, bottom: Math.min(whole.bottom, docked ? prompt.top : Infinity) };

  let next: Look['next'];
  for (const block of sheet.querySelectorAll('.sign-item, .signing-terms, .legal-statement')) {
    const isStatement = block.matches('.legal-statement');
    const [box, view] = [block.getBoundingClientRect(), isStatement ? whole : above];
    const so = withSeen(seen.get(block), box, view);
    seen.set(block, so);
    if (isWhollySeen(so) && (!isStatement || isInSight(box, view))) continue;
    next ??= {
      wanting: isStatement ? 'statement' : 'prescriptions',
      distance: scrollToUnseen(so, box, view),
    };
  }
  return { docked, next };
}

/** Follows which parts of the signing step have been on screen (21 CFR 1311.140(a)). */
export function useSight(
  content: RefObject<HTMLIonContentElement | null>,
  sheet: RefObject<HTMLElement | null>,
): Sight {
  const [scroller, setScroller] = useState<HTMLElement>();
  const [docked, setDocked] = useState<boolean>();
  const [wanting, setWanting] = useState<Wanting>();
  const seen = useRef(new WeakMap<Element, Seen>());

  const refresh = useCallback((): Look | undefined => {
    if (!scroller || !sheet.current) return undefined;
    const now = look(scroller, sheet.current, seen.current);
    setDocked(now.docked);
    setWanting(now.next?.wanting);
    return now;
  }, [scroller, sheet]);

  useEffect(() => void content.current?.getScrollElement().then(setScroller), [content]);

  // Docking moves the prompt without resizing anything, so it needs a fresh look too.
  useEffect(() => {
    if (!scroller) return;
    const resizes = new ResizeObserver(refresh);
    for (const box of [scroller, ...(sheet.current?.children ?? [])]) resizes.observe(box);
    scroller.addEventListener('scroll', refresh);
    return () => {
      resizes.disconnect();
      scroller.removeEventListener('scroll', refresh);
    };
  }, [scroller, sheet, refresh, docked]);

  function showMore(): boolean {
    const now = refresh();
    if (now?.next) scroller?.scrollBy(0, now.next.distance);
    return !now || now.next !== undefined;
  }

  return { docked: docked ?? true, measured: docked !== undefined, wanting, showMore };
}
