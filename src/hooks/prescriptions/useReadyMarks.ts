import { useRef, useState } from 'react';
import {
  overridesFor,
  type ReadyItem,
  readyMarkOf,
  type Reasons,
} from '../../models/prescriptions/readyMark';
import type { Review, ReviewItem } from '../../models/prescriptions/views';
import { haptic } from '../core/deviceActions';

export interface ReadyMarks {
  count: number;
  isReady: (item: ReviewItem) => boolean;
  setReady: (item: ReviewItem, ready: boolean) => void;
  reasons: Reasons;
  setReason: (title: string, reason: string) => void;
  /** What was typed against the same warning at an earlier signing. It is offered, never filled in. */
  lastReason: (title: string) => string | undefined;
  /** The first request that could be marked and is not. */
  next: ReviewItem | undefined;
  /** The request's drug has come on screen. */
  setShown: (item: ReviewItem) => void;
  /** Marks `next` and points to the one after it. It stops to show one not yet seen, or for a missing reason. */
  markNext: () => void;
  /** The request to bring on screen. New each time, so that it is brought back after scrolling away. */
  pointer: { id: string; wantsReason: boolean } | null;
  /** What is ready to sign; null when something is missing. */
  collect: () => ReadyItem[] | null;
}

/** Which of a review's requests the signer has marked ready. Approving a lone request is what marks it. */
export function useReadyMarks(review: Review | undefined): ReadyMarks {
  const [marks, setMarks] = useState<string[]>([]);
  const [reasons, setReasons] = useState<Reasons>({});
  const [pointer, setPointer] = useState<ReadyMarks['pointer']>(null);
  const shown = useRef(new Set<string>());

  const markOf = (item: ReviewItem): string => (review ? readyMarkOf(item, review) : '');
  const signable = review?.items.filter(({ blockers }) => blockers.length === 0) ?? [];
  const chosen =
    review?.items.length === 1 ? signable : signable.filter((item) => marks.includes(markOf(item)));
  const [next, afterNext] = signable.filter((item) => !chosen.includes(item));

  function setReady(item: ReviewItem, ready: boolean): void {
    setMarks([...marks.filter((mark) => mark !== markOf(item)), ...(ready ? [markOf(item)] : [])]);
  }

  function stopsForReason(items: ReviewItem[]): boolean {
    const wanting = items.find((item) => !overridesFor(item, reasons));
    setPointer(wanting ? { id: wanting.prescription.id, wantsReason: true } : null);
    if (wanting) haptic('warning');
    return wanting !== undefined;
  }

  const setShown = (item: ReviewItem): void => void shown.current.add(markOf(item));

  function show(item: ReviewItem): void {
    setShown(item);
    setPointer({ id: item.prescription.id, wantsReason: false });
  }

  function markNext(): void {
    if (!next || stopsForReason([next])) return;
    if (!shown.current.has(markOf(next))) return show(next);
    setReady(next, true);
    if (afterNext) show(afterNext);
  }

  function collect(): ReadyItem[] | null {
    if (chosen.length === 0 || stopsForReason(chosen)) return null;
    return chosen.map((item) => ({
      ...item,
      overrides: overridesFor(item, reasons) ?? [],
      mark: markOf(item),
    }));
  }

  return {
    count: chosen.length,
    isReady: (item) => chosen.includes(item),
    setReady,
    reasons,
    setReason: (title, reason) => setReasons({ ...reasons, [title]: reason }),
    lastReason: (title) => review?.last_reasons.find(({ warning }) => warning === title)?.reason,
    next,
    setShown,
    markNext,
    pointer,
    collect,
  };
}
