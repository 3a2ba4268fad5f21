import type { ReactNode } from 'react';
import { useComparisons } from '../../hooks/insights/useInsights';
import type { Prescription } from '../../models/prescriptions/prescription';
import { ComparisonLine } from './ComparisonLine';

interface WhatChangedProps {
  prescription: Pick<Prescription, 'id' | 'version' | 'patient_id'>;
  /** On the signing screen, which fetches one patient's comparisons and not the whole queue's. */
  alone?: boolean;
}

/** How a request in the viewer's queue differs from the last prescription of its ingredient. */
export function WhatChanged({ prescription, alone }: WhatChangedProps): ReactNode {
  const { data, isError } = useComparisons(alone ? prescription.patient_id : undefined);
  // "Same as last time" must never be said of a version that has since been edited.
  const comparison = data?.items.find(
    ({ prescription_id, version }) => prescription_id === prescription.id && version === prescription.version,
  );
  const failure = isError ? [{ text: 'Couldn’t compare with the last prescription', notable: true }] : [];
  return <ComparisonLine parts={comparison?.parts ?? failure} />;
}
