import { useState } from 'react';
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
  setReason: (key: string, reason: string) => void;
  /** The request where the last try to approve stopped, for want of a mark or a reason. New on each try. */
  stoppedAt: { id: string } | null;
  /** What is ready to sign; null when something is missing. */
  collect: () => ReadyItem[] | null;
}

/** Which of a review's requests the signer has marked ready. Approving a lone request is what marks it. */
export function useReadyMarks(review: Review | undefined): ReadyMarks {
  const [marks, setMarks] = useState<string[]>([]);
  const [reasons, setReasons] = useState<Reasons>({});
  const [stoppedAt, setStoppedAt] = useState<ReadyMarks['stoppedAt']>(null);

  const markOf = (item: ReviewItem): string => (review ? readyMarkOf(item, review) : '');
  const signable = review?.items.filter(({ blockers }) => blockers.length === 0) ?? [];
  const chosen =
    review?.items.length === 1 ? signable : signable.filter((item) => marks.includes(markOf(item)));

  function collect(): ReadyItem[] | null {
    const wanting = chosen.length === 0 ? signable[0] : chosen.find((item) => !overridesFor(item, reasons));
    setStoppedAt(wanting ? { id: wanting.prescription.id } : null);
    if (!wanting)
      return chosen.map((item) => ({
        ...item,
        overrides: overridesFor(item, reasons) ?? [],
        mark: markOf(item),
      }));
    haptic('warning');
    return null;
  }

  return {
    count: chosen.length,
    isReady: (item) => chosen.includes(item),
    setReady: (item, ready) =>
      setMarks([...marks.filter((mark) => mark !== markOf(item)), ...(ready ? [markOf(item)] : [])]),
    reasons,
    setReason: (key, reason) => setReasons({ ...reasons, [key]: reason }),
    stoppedAt,
    collect,
  };
}
