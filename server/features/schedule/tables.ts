import type { Appointment } from '../../../src/models/schedule/appointment';
import type { Table } from '../../db/tables';

type AppointmentRow = Appointment &
  Record<'source' | 'source_key' | 'source_digest' | 'edited_at', string | null>;

declare module '../../db/tables' {
  interface Tables {
    appointment: Table<AppointmentRow, 'id' | 'status'>;
  }
}
