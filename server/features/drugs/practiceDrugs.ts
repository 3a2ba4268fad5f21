import { sql } from 'kysely';
import { conflict, found, invalid } from '../../../src/models/common/errors';
import { practiceDrugProblems } from '../../../src/models/drugs/identify';
import {
  MAX_PRACTICE_DRUGS,
  type PracticeDrug,
  type PracticeDrugInput,
} from '../../../src/models/drugs/practiceDrug';
import type { Tx } from '../../db/database';
import { replayOf } from '../../db/replay';
import { announce } from '../../realtime/announce';
import { audit } from '../audit/record';

export function readPracticeDrugs(tx: Tx): Promise<PracticeDrug[]> {
  return tx.db
    .selectFrom('practice_drug')
    .selectAll()
    .orderBy(sql`lower(name)`)
    .execute();
}

async function changed(tx: Tx, { id, name, schedule }: PracticeDrug, action: string): Promise<void> {
  await Promise.all([
    audit(tx, { entity: 'practice_drug', entity_id: id, action, detail: { name, schedule } }),
    announce(tx, 'drugs', 'prescriptions'),
  ]);
}

export async function createPracticeDrug(tx: Tx, input: PracticeDrugInput): Promise<PracticeDrug> {
  const problems = practiceDrugProblems(input);
  if (Object.keys(problems).length > 0) throw invalid(problems);
  const listed = await readPracticeDrugs(tx);
  const earlier = listed.find(({ id }) => id === input.id);
  if (earlier) return replayOf(earlier, { name: input.name, schedule: input.schedule });
  if (listed.length >= MAX_PRACTICE_DRUGS) throw conflict('list_full', 'The drug list is full');

  const created = await tx.db
    .insertInto('practice_drug')
    .values({ ...input, practice_id: tx.practice_id })
    .onConflict((taken) => taken.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!created) throw conflict('already_listed', 'This drug is already on the practice’s list');
  await changed(tx, created, 'create');
  return created;
}

export async function deletePracticeDrug(tx: Tx, id: string): Promise<void> {
  const removed = await tx.db
    .deleteFrom('practice_drug')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  await changed(tx, found(removed, 'Drug'), 'delete');
}
