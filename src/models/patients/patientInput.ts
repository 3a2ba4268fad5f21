import * as z from 'zod';
import { id, optionalText, plainDate, requiredText, version } from '../common/fields';
import { type DetailField, sex } from './patient';
import { stateCode } from './usStates';

function zipPlusFour(code: string): string {
  return code.replace(/^(\d{5})\s?(\d{4})$/, '$1-$2');
}

// Digits alone must be a ZIP code. A code with letters is a foreign one, and is kept as written.
const POSTAL_CODE = /^\d{5}(-\d{4})?$|^(?=.*[a-z])(?=.*\d)[a-z\d -]+$/i;

/** A patient's fields as the API takes them. `patientEntry` adds the rules that need a clock or a phone book. */
export const patientInput = z.object({
  /** Generated when left out. */
  chart_number: optionalText('Chart number', 64),
  first_name: requiredText('First name', 100),
  last_name: requiredText('Last name', 100),
  date_of_birth: plainDate,
  sex,
  /** As people write it, with any extension: `(212) 555-0123 x45`. */
  phone: optionalText('Phone', 40),
  /** For a caller that holds the extension apart, as a patient record does. */
  phone_extension: z
    .string()
    .regex(/^\d{1,20}$/, 'An extension is digits only')
    .nullish(),
  address_line: optionalText('Street address', 200),
  city: optionalText('City', 100),
  region: optionalText('State', 50)
    .transform((region) => region && (stateCode(region) ?? region))
    .optional(),
  postal_code: optionalText('ZIP code', 12)
    .transform((code) => code && zipPlusFour(code))
    .refine((code) => !code || POSTAL_CODE.test(code), 'Enter a ZIP code of 5 or 9 digits')
    .optional(),
  insurance_payer: optionalText('Insurance payer', 200),
  insurance_member_id: optionalText('Member ID', 64),
  deceased: z.boolean().optional(),
  deceased_on: plainDate.nullish(),
} satisfies Record<DetailField, z.ZodType>);

export const newPatient = patientInput.extend({ id: id.optional() });
export type NewPatient = z.input<typeof newPatient>;

export const patientChange = patientInput.partial().extend({ version });
export type PatientChange = z.input<typeof patientChange>;
