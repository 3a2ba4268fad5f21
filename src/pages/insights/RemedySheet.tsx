import type { ReactNode } from 'react';
import { AddressFields } from '../../components/accounts/PremisesFields';
import { FormSheet } from '../../components/kit/FormSheet';
import { toast } from '../../hooks/core/toast';
import { useAppForm } from '../../hooks/core/useAppForm';
import { useSaveAddress } from '../../hooks/insights/useRemedies';
import { premises } from '../../models/accounts/premises';
import type { HoldupOf } from '../../models/insights/holdups';
import { RegistrationSheet } from '../accounts/RegistrationSheet';
import { Whose } from '../chart/EntrySheet';
import { RecordAllergiesSheet } from '../chart/RecordAllergiesSheet';
import { AddAuthenticatorSheet } from '../settings/AddAuthenticatorSheet';

export type Remedy =
  HoldupOf<'address' | 'allergies' | 'registration'> | { kind: 'authenticator'; secret: string };

interface AddressSheetProps {
  patient: HoldupOf<'address'>['patient'];
  onClose: () => void;
}

const wholeAddress = premises.omit({ name: true, phone: true });

function AddressSheet({ patient, onClose }: AddressSheetProps): ReactNode {
  const save = useSaveAddress();
  const form = useAppForm({
    schema: wholeAddress,
    defaultValues: {
      address_line: patient.address_line ?? '',
      city: patient.city ?? '',
      region: patient.region ?? '',
      postal_code: patient.postal_code ?? '',
    },
    save: (address) =>
      save.mutateAsync({ params: { id: patient.id }, body: { ...address, version: patient.version } }),
    onSaved() {
      toast('Address saved');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Add address"
      form={form}
      onClose={onClose}
      pinned={<Whose patient={patient} />}
      action="Save"
    >
      <AddressFields form={form} />
    </FormSheet>
  );
}

export function RemedySheet({ remedy, onClose }: { remedy: Remedy; onClose: () => void }): ReactNode {
  switch (remedy.kind) {
    case 'address':
      return <AddressSheet patient={remedy.patient} onClose={onClose} />;
    case 'allergies':
      return <RecordAllergiesSheet patient={remedy.patient} onClose={onClose} />;
    case 'registration': {
      const { registration, full_name, grant_entered_at } = remedy;
      const credentials = { user_id: registration.user_id, full_name, grant_entered_at };
      return <RegistrationSheet credentials={credentials} registration={registration} onClose={onClose} />;
    }
    case 'authenticator':
      return <AddAuthenticatorSheet offered={remedy.secret} onClose={onClose} />;
  }
}
