import { sql } from 'kysely';
import { patient } from '../../../src/models/patients/patient';

/** The columns that make a Patient. The table has others, which stay on the server. */
export const PATIENT_COLUMNS = patient.keyof().options;

/** The select list of a ListedPatient, for a query from `patient`. */
export const LISTED_PATIENT = sql.raw(`${PATIENT_COLUMNS.map((column) => `patient.${column}`).join(', ')},
  coalesce((
    select true from patient twin
    where twin.name_key = patient.name_key and twin.id <> patient.id and twin.merged_into is null limit 1
  ), false) as namesake`);
