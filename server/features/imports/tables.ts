import type { ImportLine, ImportRun } from '../../../src/models/imports/importRun';
import type { Table } from '../../db/tables';
import type { DependentRecord, PatientRecord, Practitioner } from './records/record';

interface Owned {
  practice_id: string;
}

export type RunRow = Omit<ImportRun, 'files'> &
  Owned & { attempt: number; created_by: string | null; updated_at: string };

interface HoldRow extends Owned {
  id: string;
  source: string;
  patient: PatientRecord;
  candidate_id: string;
  reason: string;
  created_at: string;
}

declare module '../../db/tables' {
  interface Tables {
    import_run: Table<RunRow, 'id' | 'status' | 'progress' | 'attempt' | 'created_at' | 'updated_at'>;
    import_file: Table<
      Owned & { id: string; run_id: string; name: string; size: number | null; created_at: string },
      'created_at'
    >;
    import_chunk: Table<Owned & { file_id: string; position: number; bytes: Buffer }>;
    import_line: Table<Owned & ImportLine & { run_id: string; content: string | null; cause: number | null }>;
    patient_link: Table<Owned & { key: string; patient_id: string }>;
    import_hold: Table<HoldRow, 'created_at'>;
    held_record: Table<Owned & { hold_id: string; key: string; record: DependentRecord }>;
    source_practitioner: Table<Owned & Practitioner & { provider_id: string | null }>;
  }
}
