import type { ClinicalItem } from '../../../src/models/chart/clinicalItem';
import type { Table } from '../../db/tables';
import type { ImportMarks } from '../patients/tables';

type ItemRow = Omit<ClinicalItem, 'recorded_by_name' | 'ended_by_name'> &
  ImportMarks & { practice_id: string };

declare module '../../db/tables' {
  interface Tables {
    clinical_item: Table<ItemRow, 'id' | 'recorded_at' | 'undated' | 'active'>;
  }
}
