import type { ReactNode } from 'react';
import { CallLink } from '../../components/patients/CallLink';
import type { Patient, PatientIdentity } from '../../models/patients/patient';

export type Reachable = PatientIdentity & Partial<Pick<Patient, 'phone' | 'phone_extension'>>;

/** A gap in a chart is usually found while the patient is at home. */
export function AskPatient({
  patient: { phone, phone_extension = null },
}: {
  patient: Reachable;
}): ReactNode {
  return (
    <p>
      Ask the patient
      {phone ? (
        <>
          : <CallLink phone={phone} extension={phone_extension} />
        </>
      ) : (
        '.'
      )}
    </p>
  );
}
