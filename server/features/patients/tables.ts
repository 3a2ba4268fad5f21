import type { Patient } from '../../../src/models/patients/patient';
import type { Table } from '../../db/tables';

/** What an import keeps on a row, to recognise it next time and to leave people's edits alone. */
export interface ImportMarks {
  source_key: string | null;
  source_digest: string | null;
  edited_at: string | null;
}

type PatientRow = Patient & ImportMarks & { name_key: string; chart_key: string };

declare module '../../db/tables' {
  interface Tables {
    patient: Table<
      PatientRow,
      'id' | 'deceased' | 'version' | 'created_at' | 'updated_at' | 'name_key' | 'chart_key'
    >;
  }
}
