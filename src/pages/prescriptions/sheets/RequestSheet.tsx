import type { ReactNode } from 'react';
import { toast } from '../../../hooks/core/toast';
import { useRequestActions } from '../../../hooks/prescriptions/useRequestActions';
import { type Action, mayBeAtPharmacy } from '../../../models/prescriptions/actions';
import type { EndingInput } from '../../../models/prescriptions/inputs';
import type { Prescription } from '../../../models/prescriptions/prescription';
import type { ListedPrescription } from '../../../models/prescriptions/views';
import type { Act } from '../visit';
import { EditSheet } from './EditSheet';
import type { SheetProps } from './RequestFormSheet';
import { OutOfStockSheet } from './OutOfStockSheet';
import { PrescriberSheet } from './PrescriberSheet';
import { ReasonSheet, type ReasonWording } from './ReasonSheet';

type Reasoned = Extract<Action, 'reject' | 'withdraw' | 'cancel' | 'confirm_cancelled'>;
export type SheetAction = Reasoned | Extract<Action, 'edit' | 'reassign' | 'out_of_stock'>;

function cancelHint(request: Prescription): string {
  if (request.printed_at) return 'The paper prescription stays valid until you get it back.';
  return mayBeAtPharmacy(request)
    ? `${request.pharmacy_name} is asked to cancel it. It stays valid until the pharmacy agrees.`
    : 'No pharmacy has it, so it is cancelled at once.';
}

const wordingFor = (request: ListedPrescription): Record<Reasoned, ReasonWording> => ({
  reject: {
    title: 'Reject request',
    action: 'Reject',
    hint: 'Whoever requested it will see this.',
    suggestions: request.patient.deceased
      ? ['The patient has died']
      : ['Needs a visit first', 'Too early', 'Wrong drug or dose'],
    danger: true,
    endsSeries: true,
  },
  withdraw: {
    title: 'Withdraw request',
    action: 'Withdraw',
    hint: 'It leaves the prescriber’s queue unsigned.',
    suggestions: ['Entered in error', 'No longer needed'],
    danger: true,
    endsSeries: true,
  },
  cancel: {
    title: 'Cancel prescription',
    action: 'Cancel prescription',
    hint: cancelHint(request),
    suggestions: ['Therapy changed', 'Entered in error', 'Patient’s request'],
    danger: true,
    endsSeries: true,
  },
  confirm_cancelled: {
    title: 'Pharmacy confirmed by phone',
    action: 'Mark as cancelled',
    label: 'Who confirmed it',
    hint: 'Only if the pharmacy said that it will not fill this prescription.',
  },
});

interface RequestSheetProps extends SheetProps {
  action: SheetAction;
  act?: Act;
  /** The patient’s other requests, among which an edit finds the later months of its series. */
  waiting?: Prescription[];
}

/** The sheet that asks for what an action needs. */
export function RequestSheet({
  action,
  act = (call) => call(),
  waiting = [],
  ...sheet
}: RequestSheetProps): ReactNode {
  const { reject, withdraw, cancel, confirmCancelled, reassign } = useRequestActions();
  const params = { id: sheet.prescription.id };

  if (action === 'edit') return <EditSheet {...sheet} waiting={waiting} />;
  if (action === 'out_of_stock') return <OutOfStockSheet {...sheet} />;
  if (action === 'reassign') {
    const save = (provider_id: string): Promise<void> =>
      act(() => reassign.mutateAsync({ params, body: { provider_id } })).then(() => toast('Reassigned'));
    return <PrescriberSheet {...sheet} action="Reassign" save={save} />;
  }
  const { mutateAsync } = { reject, withdraw, cancel, confirm_cancelled: confirmCancelled }[action];
  const save = (body: EndingInput): Promise<unknown> => act(() => mutateAsync({ params, body }));
  return <ReasonSheet {...sheet} {...wordingFor(sheet.prescription)[action]} save={save} />;
}
