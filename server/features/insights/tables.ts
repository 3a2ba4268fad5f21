import type { Table } from '../../db/tables';

interface GapDismissalRow {
  practice_id: string;
  prescription_id: string;
  dismissed_by: string;
  dismissed_at: string;
}

declare module '../../db/tables' {
  interface Tables {
    gap_dismissal: Table<GapDismissalRow, 'dismissed_at'>;
  }
}
