import type { Table } from '../../db/tables';

interface GapDismissalRow {
  practice_id: string;
  prescription_id: string;
  dismissed_by: string;
  dismissed_at: string;
}

declare module '../../db/tables' {
  interface Tables {
    checklist_dismissal: Table<
      { practice_id: string; user_id: string; dismissed_at: string },
      'dismissed_at'
    >;
    gap_dismissal: Table<GapDismissalRow, 'dismissed_at'>;
  }
}
