import { pick } from 'es-toolkit';
import type { PatientDetails } from '../../../../src/models/patients/patientEntry';
import type { PatientRecord } from '../records/record';

export const DETAIL_COLUMNS = [
  'chart_number',
  'first_name',
  'last_name',
  'date_of_birth',
  'sex',
  'phone',
  'phone_extension',
  'address_line',
  'city',
  'region',
  'postal_code',
  'insurance_payer',
  'insurance_member_id',
  'deceased',
  'deceased_on',
] as const satisfies (keyof PatientDetails)[];

export const REPEATED = 'An earlier record in this import has the same ID and other values';

type Patch = Partial<PatientDetails>;

/**
 * What a record would change on a chart. A blank never erases anything, and a chart keeps its
 * number. A record that does not `prevail` only fills gaps.
 */
export function patchFor(
  stored: PatientDetails,
  given: Patch,
  silent_on: PatientRecord['silent_on'],
  prevails: boolean,
): Patch {
  const differing = DETAIL_COLUMNS.filter((column) => {
    const value = given[column];
    if (column === 'chart_number' || value === null || value === undefined || value === stored[column])
      return false;
    return !silent_on.some((silent) => silent === column) && (prevails || stored[column] === null);
  });
  const patch: Patch = pick(given, differing);
  if (patch.phone) patch.phone_extension = given.phone_extension ?? null;
  else if (given.phone !== stored.phone) delete patch.phone_extension;
  if (patch.deceased_on) patch.deceased = true;
  if (patch.deceased === false) patch.deceased_on = null;
  return patch;
}

/** Whether a version is known to be later than another. Undated ones never are. */
export function isLater(as_of: number | undefined, than: number | undefined): boolean {
  return as_of !== undefined && than !== undefined && as_of > than;
}
