import { useRef, useState } from 'react';
import { call } from '../../interfaces/api/client';
import { approvePrescription, stepUp } from '../../interfaces/contract/prescriptions';
import { AppError } from '../../models/common/errors';
import type { ReadyItem } from '../../models/prescriptions/readyMark';
import { invalidate } from '../core/queryClient';
import type { SecondFactor } from '../signin/useSecondFactor';

interface Signing {
  /** Resolves to false when a factor was missing or refused, which `factor` then shows. */
  sign: () => Promise<boolean>;
  /** The factors have passed, but the connection dropped before everything was signed. */
  holdsProof: boolean;
}

/** Passes two factors once, then approves each ready prescription with the proof. */
export function useSigning(
  ready: ReadyItem[],
  factor: SecondFactor,
  dea_number: string | undefined,
): Signing {
  const [held, setHeld] = useState<string>();
  const signed = useRef(new Set<string>());

  async function approveAll(proof: string): Promise<void> {
    for (const { prescription, overrides } of ready) {
      const { id, version } = prescription;
      if (signed.current.has(id)) continue;
      await call(approvePrescription, { params: { id }, body: { proof, version, overrides } });
      signed.current.add(id);
    }
  }

  async function sign(): Promise<boolean> {
    const prescriptions = ready.map(({ prescription: { id, version }, digest }) => ({ id, version, digest }));
    let proof = held;
    try {
      proof ??= (
        await factor.submit((factors) => call(stepUp, { body: { ...factors, prescriptions, dea_number } }))
      )?.proof;
      if (!proof) return false;
      await approveAll(proof);
    } catch (error) {
      setHeld(error instanceof AppError && error.code === 'offline' ? proof : undefined);
      void invalidate('prescriptions');
      throw error;
    }
    void invalidate('prescriptions', 'insights');
    return true;
  }

  return { sign, holdsProof: held !== undefined };
}
