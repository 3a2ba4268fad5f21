import { createClinicalItem, getChart } from '../../src/interfaces/contract/chart';
import { createPatient } from '../../src/interfaces/contract/patients';
import type { Chart } from '../../src/models/chart/chart';
import type { ClinicalItem, NewClinicalItem } from '../../src/models/chart/clinicalItem';
import type { Patient } from '../../src/models/patients/patient';
import type { NewPatient } from '../../src/models/patients/patientInput';
import type { Caller } from './caller';

export const SOMEONE: NewPatient = {
  first_name: 'Ana',
  last_name: 'Rivera',
  date_of_birth: '1961-03-04',
  sex: 'female',
  address_line: '12 Elm St',
  city: 'Salem',
  region: 'MA',
  postal_code: '01970',
};

export function addTestPatient(staff: Caller, fields: Partial<NewPatient> = {}): Promise<Patient> {
  return staff.call(createPatient, { body: { ...SOMEONE, ...fields } });
}

export function addTestItem(
  caller: Caller,
  patient: { id: string },
  item: Omit<NewClinicalItem, 'patient_id'>,
): Promise<ClinicalItem> {
  return caller.call(createClinicalItem, { body: { ...item, patient_id: patient.id } });
}

export function openChart(caller: Caller, { id }: { id: string }): Promise<Chart> {
  return caller.call(getChart, { params: { id } });
}
