import { conflict, invalid } from '../../../src/models/common/errors';
import { detailsGained } from '../../../src/models/patients/merge';
import type { Patient } from '../../../src/models/patients/patient';
import type { Tx } from '../../db/database';
import { announce } from '../../realtime/announce';
import { audit } from '../audit/record';
import { movePatientThreads } from '../messages/threads';
import { movePendingRequests } from '../prescriptions/queue';
import { movePatientAppointments } from '../schedule/service';
import { lockPatient, writePatient } from './editing';
import { unindexPatients } from './indexing';

// Always in the same order, so that two opposite merges cannot deadlock.
async function lockBoth(tx: Tx, a: string, b: string): Promise<[Patient, Patient]> {
  if (a <= b) return [await lockPatient(tx, a), await lockPatient(tx, b)];
  const [second, first] = await lockBoth(tx, b, a);
  return [first, second];
}

/**
 * Clinical items and signed prescriptions stay where they were filed, and chart_ids() reads the two
 * histories as one. Only what is still open to change moves: visits, pending requests and threads.
 */
export async function mergeCharts(tx: Tx, kept_id: string, duplicate_id: string): Promise<Patient> {
  if (kept_id === duplicate_id) throw invalid({ duplicate_id: 'Choose a different chart' });
  const [kept, duplicate] = await lockBoth(tx, kept_id, duplicate_id);
  if (duplicate.merged_into === kept.id) return kept;
  if (kept.merged_into || duplicate.merged_into) {
    throw conflict('merged', 'One of these charts was already merged into another');
  }

  const gained = detailsGained(kept, duplicate);
  const patient = Object.keys(gained).length > 0 ? await writePatient(tx, kept.id, gained) : kept;
  const detail = { kept_id, duplicate_id, gained: Object.keys(gained) };
  await Promise.all([
    tx.db
      .updateTable('patient')
      .set({ merged_into: kept.id })
      .where((row) => row.or([row('id', '=', duplicate.id), row('merged_into', '=', duplicate.id)]))
      .execute(),
    unindexPatients(tx, [duplicate.id]),
    movePatientAppointments(tx, duplicate.id, kept.id),
    movePendingRequests(tx, duplicate.id, kept.id),
    movePatientThreads(tx, duplicate.id, kept.id),
    ...[kept_id, duplicate_id].map((id) =>
      audit(tx, { entity: 'patient', entity_id: id, patient_id: id, action: 'merge', detail }),
    ),
    announce(tx, 'patients', 'schedule', 'prescriptions', 'messages', 'pharmacies', 'insights'),
  ]);
  return patient;
}
