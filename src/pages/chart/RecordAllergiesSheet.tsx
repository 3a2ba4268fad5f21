import { type ReactNode, useState } from 'react';
import { Button } from '../../components/kit/Button';
import { Sheet } from '../../components/kit/Sheet';
import { useItemActions } from '../../hooks/chart/useItemActions';
import { STATEMENT_TITLES } from '../../models/chart/allergies';
import type { PatientIdentity } from '../../models/patients/patient';
import './chart.css';
import { EntrySheet, Whose } from './EntrySheet';

interface RecordAllergiesSheetProps {
  patient: PatientIdentity;
  onClose: () => void;
}

/** "None known" is chosen here, under the patient's name, since in a list the next patient slides under the finger. */
export function RecordAllergiesSheet({ patient, onClose }: RecordAllergiesSheetProps): ReactNode {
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
