import { useState, type ReactNode } from 'react';
import { Page } from '../../components/kit/Page';
import { useViewer } from '../../hooks/core/useViewer';
import { RequestsLink } from '../prescriptions/RequestsLink';
import { PatientResults, PatientSearchBox } from './PatientResults';

export function PatientsPage(): ReactNode {
  const [typed, setTyped] = useState('');
  const isStaff = useViewer().me.role === 'staff';
  return (
    <Page
      title="Patients"
      pinned={<PatientSearchBox value={typed} onChange={setTyped} />}
      add={isStaff ? { label: 'Add patient', to: 'new-patient' } : undefined}
    >
      {!typed && <RequestsLink />}
      <PatientResults typed={typed} />
    </Page>
  );
}
