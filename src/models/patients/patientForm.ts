import { SEX_LABELS } from './demographics';
import type { Patient, Sex } from './patient';
import { formatPhone } from './phoneDisplay';
import { toTypedDate } from './typedDate';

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
} as const;

export type PatientField = keyof typeof PATIENT_LABELS;

/** What the form's controls hold. Sex is blank until someone chooses. */
export type PatientFormValues = Record<Exclude<PatientField, 'sex' | 'deceased'>, string> & {
  sex: Sex | '';
  deceased: boolean;
};

export function formValuesOf(patient: Partial<Patient>): PatientFormValues {
  return {
    first_name: patient.first_name ?? '',
    last_name: patient.last_name ?? '',
    date_of_birth: toTypedDate(patient.date_of_birth ?? ''),
    sex: patient.sex ?? '',
    phone: formatPhone(patient.phone ?? '', patient.phone_extension),
    address_line: patient.address_line ?? '',
    city: patient.city ?? '',
    region: patient.region ?? '',
    postal_code: patient.postal_code ?? '',
    insurance_payer: patient.insurance_payer ?? '',
    insurance_member_id: patient.insurance_member_id ?? '',
    chart_number: patient.chart_number ?? '',
    deceased: patient.deceased ?? false,
    deceased_on: toTypedDate(patient.deceased_on ?? ''),
  };
}

export interface TheirChange {
  field: PatientField;
  /** The value now stored, in words. */
  shown: string;
  /** The editor typed something else in the same field, and the form still holds that. */
  clashes: boolean;
}

function inWords(values: PatientFormValues, field: PatientField): string {
  if (field === 'deceased') return values.deceased ? 'Yes' : 'No';
  return (field === 'sex' && values.sex ? SEX_LABELS[values.sex] : values[field]) || 'Removed';
}

/** Brings a colleague's changes into an open form without losing anything that was typed. */
export function rebaseForm(
  opened: PatientFormValues,
  typed: PatientFormValues,
  stored: PatientFormValues,
): { values: PatientFormValues; changes: TheirChange[] } {
  const theirs = (Object.keys(PATIENT_LABELS) as PatientField[]).filter(
    (field) => stored[field] !== opened[field],
  );
  const untouched = theirs.filter((field) => typed[field] === opened[field]);
  return {
    values: { ...typed, ...Object.fromEntries(untouched.map((field) => [field, stored[field]])) },
    changes: theirs.map((field) => ({
      field,
      shown: inWords(stored, field),
      clashes: !untouched.includes(field) && typed[field] !== stored[field],
    })),
  };
}
