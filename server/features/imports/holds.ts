import { sql } from 'kysely';
import { conflict, found } from '../../../src/models/common/errors';
import {
  providerChoices,
  type HeldPerson,
  type HoldDecision,
  type ImportHold,
} from '../../../src/models/imports/importRun';
import type { Tx } from '../../db/database';
import { announce } from '../../realtime/announce';
import { audit } from '../audit/record';
import { lockImports } from './load/lanes';

function personOf({
  first_name,
  last_name,
  date_of_birth,
  sex,
  chart_number,
  phone,
  address_line,
}: HeldPerson): HeldPerson {
  return { first_name, last_name, date_of_birth, sex, chart_number, phone, address_line };
}

export async function listHolds(tx: Tx): Promise<{ items: ImportHold[]; total: number }> {
  const waiting = sql`select count(*)::int from held_record where hold_id = hold.id`;
  const rows = await tx.db
    .selectFrom('import_hold as hold')
    .innerJoin('patient', 'patient.id', 'hold.candidate_id')
    .select(['hold.id', 'hold.source', 'reason', 'hold.patient', 'candidate_id'])
    .select(['first_name', 'last_name', 'date_of_birth', 'sex', 'chart_number', 'phone', 'address_line'])
    .select([
      sql<number>`(${waiting})`.as('records'),
      sql<number>`(${waiting} and record #>> '{fields,kind}' = 'allergy' and record #>> '{fields,asserts_none}' is null)`.as(
        'allergies',
      ),
      sql<number>`count(*) over ()::int`.as('total'),
    ])
    .orderBy('hold.created_at')
    .orderBy('hold.id')
    .limit(50)
    .execute();
  const items = rows.map(
    ({ id, source, reason, records, allergies, patient, candidate_id, ...candidate }) => ({
      ...{ id, source, reason, records, allergies },
      incoming: personOf(patient.details),
      candidate: { id: candidate_id, ...personOf(candidate) },
    }),
  );
  return { items, total: rows[0]?.total ?? 0 };
}

/** Loads a held patient into the chart that they resembled or into a new one, or lets them go. */
export async function decideHold(tx: Tx, id: string, decision: HoldDecision): Promise<void> {
  const [{ Loader }, { ProviderMatcher }] = await Promise.all([
    import('./load/loader'),
    import('./load/providers'),
  ]);
  await lockImports(tx);
  const waiting = await tx.db.selectFrom('held_record').select('record').where('hold_id', '=', id).execute();
  const hold = found(
    await tx.db.deleteFrom('import_hold').where('id', '=', id).returningAll().executeTakeFirst(),
    'Held patient',
  );
  const { patient, source, candidate_id } = hold;
  await audit(tx, {
    entity: 'import_hold',
    entity_id: id,
    patient_id: candidate_id,
    action: 'decide',
    detail: { decision },
  });
  await announce(tx, 'imports', 'patients', 'schedule', 'prescriptions');
  if (decision === 'discard') return;

  const loader = new Loader({
    ...{ practice_id: tx.practice_id, actor_id: tx.user_id, run_id: null, source },
    startedAt: new Date().toISOString(),
    providers: await ProviderMatcher.load(tx, providerChoices.parse({})),
    ruling: decision === 'same' ? { patient_id: candidate_id } : 'new',
  });
  await loader.load(tx, [
    patient,
    ...waiting.map(({ record }) => ({ ...record, patient: { record: patient } })),
  ]);
  if (loader.ledger.counts.patient?.held)
    throw conflict(
      'chart_changed',
      'That chart has changed since. Discard this entry and import the patient again',
    );
}
