import type { Patient } from '../../../src/models/patients/patient';
import type { PlatformActor, UserActor } from '../../db/actor';
import type { Tx } from '../../db/database';
import type { Platform } from '../../platform';
import { PATIENT_COLUMNS } from '../patients/columns';

export type Exporter = UserActor | PlatformActor;

/** Goes through a table a page at a time, each in its own transaction, so that a slow reader holds no connection. */
export async function* pages<Row, Out>(
  { database }: Platform,
  actor: Exporter,
  next: (tx: Tx, last: Row | undefined) => Promise<Row[]>,
  convert: (rows: Row[], tx: Tx) => Out | Promise<Out>,
): AsyncGenerator<Out> {
  let last: Row | undefined;
  do {
    const read = async (tx: Tx): Promise<Out> => {
      const rows = await next(tx, last);
      last = rows.at(-1);
      return convert(rows, tx);
    };
    yield await database.withActor(actor, read, { snapshot: true });
  } while (last);
}

export function patientsAfter(limit: number): (tx: Tx, last: Patient | undefined) => Promise<Patient[]> {
  return ({ db }, last) =>
    db
      .selectFrom('patient')
      .select(PATIENT_COLUMNS)
      .where('merged_into', 'is', null)
      .$if(last !== undefined, (query) => query.where('id', '>', last?.id ?? ''))
      .orderBy('id')
      .limit(limit)
      .execute();
}
