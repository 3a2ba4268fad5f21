import { type ReactNode, useState } from 'react';
import { AddressFields } from '../../components/accounts/PremisesFields';
import { Button } from '../../components/kit/Button';
import { Form, SubmitButton } from '../../components/kit/Form';
import { Sheet } from '../../components/kit/Sheet';
import { useItemActions } from '../../hooks/chart/useItemActions';
import { toast } from '../../hooks/core/toast';
import { useAppForm } from '../../hooks/core/useAppForm';
import { useSaveAddress } from '../../hooks/insights/useRemedies';
import { premises } from '../../models/accounts/premises';
import { STATEMENT_TITLES } from '../../models/chart/allergies';
import type { HoldupOf } from '../../models/insights/holdups';
import { RegistrationSheet } from '../accounts/RegistrationSheet';
import '../chart/chart.css';
import { EntrySheet, Whose } from '../chart/EntrySheet';
import { AddAuthenticatorSheet } from '../settings/AddAuthenticatorSheet';

export type Remedy =
  HoldupOf<'address' | 'allergies' | 'registration'> | { kind: 'authenticator'; secret: string };

interface PatientSheetProps {
  patient: HoldupOf<'address'>['patient'];
  onClose: () => void;
}

const wholeAddress = premises.omit({ name: true, phone: true });

function AddressSheet({ patient, onClose }: PatientSheetProps): ReactNode {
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
    <Sheet
      title="Add address"
      form={form}
      onClose={onClose}
      pinned={<Whose patient={patient} />}
      footer={<SubmitButton form={form}>Save</SubmitButton>}
    >
      <Form form={form} padded>
        <AddressFields form={form} />
      </Form>
    </Sheet>
  );
}

/** "None known" is chosen here, under the patient's name, since in a list the next patient slides under the finger. */
function AllergiesSheet({ patient, onClose }: PatientSheetProps): ReactNode {
  const { recordNoAllergies } = useItemActions();
  const [adding, setAdding] = useState(false);
  if (adding) return <EntrySheet kind="allergy" patient={patient} onClose={onClose} />;

  function recordNone(scope: keyof typeof STATEMENT_TITLES): void {
    recordNoAllergies(patient.id, scope);
    onClose();
  }

  return (
    <Sheet title="Record allergies" onClose={onClose} pinned={<Whose patient={patient} />}>
      <div className="padded stack">
        <p>Ask the patient, then record the answer.</p>
        <Button needsConnection onClick={() => setAdding(true)}>
          Add an allergy
        </Button>
        {(['all', 'drug'] as const).map((scope) => (
          <Button key={scope} needsConnection onClick={() => recordNone(scope)}>
            {STATEMENT_TITLES[scope]}
          </Button>
        ))}
      </div>
    </Sheet>
  );
}

export function RemedySheet({ remedy, onClose }: { remedy: Remedy; onClose: () => void }): ReactNode {
  switch (remedy.kind) {
    case 'address':
      return <AddressSheet patient={remedy.patient} onClose={onClose} />;
    case 'allergies':
      return <AllergiesSheet patient={remedy.patient} onClose={onClose} />;
    case 'registration': {
      const { registration, full_name, grant_entered_at } = remedy;
      const credentials = { user_id: registration.user_id, full_name, grant_entered_at };
      return <RegistrationSheet credentials={credentials} registration={registration} onClose={onClose} />;
    }
    case 'authenticator':
      return <AddAuthenticatorSheet offered={remedy.secret} onClose={onClose} />;
  }
}
