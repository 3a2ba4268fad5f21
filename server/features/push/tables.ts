import type { PushDevice } from '../../../src/models/push/device';
import type { Table } from '../../db/tables';

interface PushDeviceRow extends PushDevice {
  practice_id: string;
  session_id: string;
  token: string;
}

declare module '../../db/tables' {
  interface Tables {
    push_device: Table<PushDeviceRow, 'id' | 'registered_at'>;
  }
}
