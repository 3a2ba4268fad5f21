import { useState } from 'react';
import { printPrescription } from '../../interfaces/contract/prescriptions';
import { printoutHtml } from '../../models/prescriptions/printout';
import type { Printout } from '../../models/prescriptions/views';
import { printDocument } from '../core/deviceActions';
import { explain } from '../core/toast';
import { useApiMutation } from '../core/useApiMutation';
import { useClock } from '../core/useClock';

interface Printing {
  print: (ids: string[]) => Promise<void>;
  busy: boolean;
  /** Why the last printing stopped short. The server may have given out an original that never arrived. */
  failure: string | undefined;
  /** While the originals are still at hand, opens again a print dialog that was closed by mistake. */
  printAgain: (() => void) | null;
}

export function usePrinting(): Printing {
  const { timeZone } = useClock();
  const { mutateAsync, isPending } = useApiMutation(printPrescription);
  const [held, setHeld] = useState<Printout[]>([]);
  const [failure, setFailure] = useState<string>();
  const send = (printouts: Printout[]): void =>
    printDocument('Prescription', printoutHtml(printouts, timeZone));

  async function print(ids: string[]): Promise<void> {
    const printouts: Printout[] = [];
    setFailure(undefined);
    try {
      for (const id of ids) printouts.push(await mutateAsync({ params: { id } }));
    } catch (error) {
      setFailure(`${printouts.length} of ${ids.length} printed. ${explain(error)}`);
    }
    // An original is given out only once, so those that came before a failure are still printed.
    if (printouts.length === 0) return;
    setHeld(printouts);
    send(printouts);
  }

  return {
    print,
    failure,
    busy: isPending,
    printAgain: held.some(({ copy }) => !copy) ? () => send(held) : null,
  };
}
