import { useState } from 'react';
import type { Prescription } from '../../models/prescriptions/prescription';
import { carriesOver, repeatsOf, type SeriesFrame } from '../../models/prescriptions/series';

export interface SeriesEdit {
  /** The later months that could change with what has been typed. */
  offered: (typed: SeriesFrame) => Prescription[];
  wanted: boolean;
  setWanted: (wanted: boolean) => void;
  /** The edit's `also`. */
  also: (typed: SeriesFrame) => Pick<Prescription, 'id' | 'version'>[];
}

/** Which later months an edit takes with it. `others` is live, so one that a colleague changes drops out. */
export function useSeriesEdit(
  request: Prescription | undefined,
  others: readonly Prescription[],
): SeriesEdit {
  const [wanted, setWanted] = useState(true);
  const offered: SeriesEdit['offered'] = (typed) =>
    request && carriesOver(request, typed) ? repeatsOf(request, others) : [];
  return {
    offered,
    wanted,
    setWanted,
    also: (typed) => (wanted ? offered(typed).map(({ id, version }) => ({ id, version })) : []),
  };
}
