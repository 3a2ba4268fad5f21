import { pick } from 'es-toolkit';
import { formatDate } from '../common/formats';
import { SEX_LABELS } from './demographics';
import type { DetailField, Patient } from './patient';
import type { PatientEntry } from './patientEntry';
import { formatPhone } from './phoneDisplay';

export const PATIENT_LABELS = {
  first_name: 'First name',
  last_name: 'Last name',
  date_of_birth: 'Date of birth',
  sex: 'Sex',
  phone: 'Phone',
  address_line: 'Street address',
  city: 'City',
  region: 'State',
  postal_code: 'ZIP code',
  insurance_payer: 'Insurance payer',
  insurance_member_id: 'Member ID',
  chart_number: 'Chart number',
  deceased: 'Deceased',
  deceased_on: 'Date of death',
} as const satisfies Record<Exclude<DetailField, 'phone_extension'>, string>;

export type PatientField = keyof typeof PATIENT_LABELS;

export const PATIENT_FIELDS = Object.keys(PATIENT_LABELS) as PatientField[];

/** What the form's controls hold. Sex is missing until someone chooses. */
export type PatientFormValues = Partial<PatientEntry>;

export function formValuesOf(patient: Partial<Patient>): PatientFormValues {
  return {
    ...Object.fromEntries(PATIENT_FIELDS.map((field) => [field, patient[field] ?? ''])),
    sex: patient.sex,
    phone: formatPhone(patient.phone ?? '', patient.phone_extension),
    region: patient.region ?? null,
    deceased: patient.deceased ?? false,
    deceased_on: patient.deceased_on ?? null,
  };
}

export interface TheirChange {
  field: PatientField;
  /** The value now stored, in words. */
  shown: string;
  /** The editor typed something else in the same field, and the form still holds that. */
  clashes: boolean;
}

/** One of a stored patient's details as a person reads it; empty when it is not recorded. */
export function fieldInWords(values: PatientFormValues, field: PatientField): string {
  if (field === 'deceased') return values.deceased ? 'Yes' : 'No';
  if (field === 'sex') return values.sex ? SEX_LABELS[values.sex] : '';
  const value = values[field] ?? '';
  return value && (field === 'date_of_birth' || field === 'deceased_on') ? formatDate(value) : value;
}

/** Brings a colleague's changes into an open form without losing anything that was typed. */
export function rebaseForm(
  opened: PatientFormValues,
  typed: PatientFormValues,
  stored: PatientFormValues,
): { values: PatientFormValues; changes: TheirChange[] } {
  const theirs = PATIENT_FIELDS.filter((field) => stored[field] !== opened[field]);
  const untouched = theirs.filter((field) => typed[field] === opened[field]);
  return {
    values: { ...typed, ...pick(stored, untouched) },
    changes: theirs.map((field) => ({
      field,
      shown: fieldInWords(stored, field) || 'Removed',
      clashes: !untouched.includes(field) && typed[field] !== stored[field],
    })),
  };
}
