import type { Favourite } from '../../../src/models/drugs/favourite';
import type { PracticeDrug } from '../../../src/models/drugs/practiceDrug';
import type { Table } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    practice_drug: Table<PracticeDrug, 'id' | 'strengths' | 'created_at'>;
    favourite: Table<Favourite, 'id' | 'created_at'>;
  }
}
