import { byId } from '../../models/common/fields';
import { endpoint } from './endpoint';

const shared = { method: 'GET', topic: 'imports', access: 'admin' } as const;

export const exportPatient = endpoint({
  ...shared,
  path: '/exports/patients/:id',
  summary: 'One patient’s chart, visits and prescriptions as a FHIR R4 bundle',
  params: byId,
  download: 'application/fhir+json',
});

export const exportPractice = endpoint({
  ...shared,
  path: '/exports/practice',
  summary: 'The whole practice as FHIR R4 NDJSON, with prescriptions, signatures and the audit trail',
  download: 'application/fhir+ndjson',
});

export const exportPatientList = endpoint({
  ...shared,
  path: '/exports/patient-list',
  summary: 'Every patient’s demographics as a spreadsheet',
  download: 'text/csv',
});
