import { sql } from 'kysely';
import { found } from '../../../src/models/common/errors';
import { compareWithLast } from '../../../src/models/insights/comparison';
import { timelineOf } from '../../../src/models/insights/timeline';
import type { Comparison, Timeline } from '../../../src/models/insights/views';
import { MAX_QUEUE } from '../../../src/models/prescriptions/views';
import type { UserTx } from '../../db/database';
import { practiceClock } from '../../db/practiceClock';
import { auditView, requirePatient } from '../patients/service';
import { readSituation, readSituations } from './situations';

async function queuedPatients(tx: UserTx): Promise<string[]> {
  const waiting = await tx.db
    .selectFrom('prescription_request')
    .select('patient_id')
    .where('provider_id', '=', tx.user_id)
    .where('status', '=', sql.lit('pending'))
    .orderBy('created_at')
    .limit(MAX_QUEUE)
    .execute();
  return [...new Set(waiting.map(({ patient_id }) => patient_id))];
}

export async function compareQueue(tx: UserTx, patient_id?: string): Promise<Comparison[]> {
  const [clock, patient_ids] = await Promise.all([
    practiceClock(tx),
    patient_id ? requirePatient(tx, patient_id).then(({ id }) => [id]) : queuedPatients(tx),
  ]);
  const situations = await readSituations(tx, patient_ids, clock);
  return [...situations.values()].flatMap(({ courses, last_seen }) =>
    courses
      .filter(({ pending, prescription }) => pending && prescription.provider_id === tx.user_id)
      .map((request) => ({
        prescription_id: request.prescription.id,
        version: request.prescription.version,
        parts: compareWithLast(request, courses, last_seen, clock.today),
      })),
  );
}

export async function viewTimeline(tx: UserTx, patient_id: string): Promise<Timeline> {
  const clock = await practiceClock(tx);
  const [{ courses }] = await Promise.all([
    readSituation(tx, patient_id, clock),
    auditView(tx, patient_id, { part: 'timeline' }),
  ]);
  return timelineOf(courses, clock.today);
}

export async function patientIfWaiting(tx: UserTx, id: string): Promise<string | null> {
  const request = await tx.db
    .selectFrom('prescription_request')
    .select(['patient_id', 'provider_id', 'status'])
    .where('id', '=', id)
    .executeTakeFirst();
  const { patient_id, provider_id, status } = found(request, 'Prescription');
  return status === 'pending' && provider_id === tx.user_id ? patient_id : null;
}
