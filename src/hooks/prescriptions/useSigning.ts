import { useRef } from 'react';
import { call } from '../../interfaces/api/client';
import { approvePrescription, stepUp } from '../../interfaces/contract/prescriptions';
import { AppError } from '../../models/common/errors';
import type { Approval } from '../../models/prescriptions/inputs';
import type { ReviewItem } from '../../models/prescriptions/views';
import type { TwoFactors } from '../../models/signin/factors';
import { invalidate } from '../core/queryClient';

export interface ReadyItem extends ReviewItem {
  overrides: Approval['overrides'];
}

/** `factors` is asked for only when no proof is held, so a dropped connection does not cost another code. */
type Sign = (ready: ReadyItem[], factors: () => Promise<TwoFactors>, dea_number?: string) => Promise<void>;

/** Passes two factors once, then approves each ready prescription with the proof. */
export function useSigning(): Sign {
  const held = useRef<string | null>(null);

  return async (ready, factors, dea_number) => {
    const prescriptions = ready.map(({ prescription: { id, version }, digest }) => ({ id, version, digest }));
    try {
      held.current ??= (
        await call(stepUp, { body: { ...(await factors()), prescriptions, dea_number } })
      ).proof;
      for (const { prescription, overrides } of ready) {
        const body = { proof: held.current, version: prescription.version, overrides };
        await call(approvePrescription, { params: { id: prescription.id }, body });
      }
      held.current = null;
    } catch (error) {
      if (!(error instanceof AppError && error.code === 'offline')) held.current = null;
      throw error;
    } finally {
      void invalidate('prescriptions', 'insights');
    }
  };
}
