import { type ReactNode, useState } from 'react';
import { Button } from '../../components/kit/Button';
import type { PatientIdentity } from '../../models/patients/patient';
import { RecordAllergiesSheet } from './RecordAllergiesSheet';

export function RecordAllergiesButton({ patient }: { patient: PatientIdentity }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button small onClick={() => setOpen(true)}>
        Record allergies
      </Button>
      {open && <RecordAllergiesSheet patient={patient} onClose={() => setOpen(false)} />}
    </>
  );
}
