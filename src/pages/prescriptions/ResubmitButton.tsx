import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '../../components/kit/Button';
import { toast, toastError } from '../../hooks/core/toast';
import { useRequestActions } from '../../hooks/prescriptions/useRequestActions';
import type { ListedPrescription } from '../../models/prescriptions/views';
import { PrescriberSheet } from './sheets/PrescriberSheet';

/** One tap, unless the prescriber has left and another must be chosen. */
export function ResubmitButton({
  prescription,
  ...button
}: ButtonProps & { prescription: ListedPrescription }): ReactNode {
  const { resubmit } = useRequestActions();
  const [choosing, setChoosing] = useState(false);
  const send = (provider_id?: string): Promise<void> =>
    resubmit
      .mutateAsync({ params: { id: prescription.id }, body: { provider_id } })
      .then(() => toast('Resubmitted. It can be edited until it is signed.'));
  const refused = (error: { fields?: { provider_id?: string } }): void =>
    error.fields?.provider_id ? setChoosing(true) : toastError(error);

  return (
    <>
      <Button
        {...button}
        needsConnection
        busy={resubmit.isPending}
        onClick={() => void send().catch(refused)}
      >
        Resubmit
      </Button>
      {choosing && (
        <PrescriberSheet
          action="Resubmit"
          prescription={prescription}
          save={send}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
