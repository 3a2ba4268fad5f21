import type { Favorite } from '../../../src/models/drugs/favorite';
import type { PracticeDrug } from '../../../src/models/drugs/practiceDrug';
import type { Table } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    practice_drug: Table<PracticeDrug, 'id' | 'strengths' | 'created_at'>;
    favorite: Table<Favorite, 'id' | 'created_at'>;
  }
}
