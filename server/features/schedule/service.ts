import { randomUUID } from 'node:crypto';
import { isActiveProvider } from '../../../src/models/accounts/user';
import { found, invalid } from '../../../src/models/common/errors';
import type { Appointment } from '../../../src/models/schedule/appointment';
import {
  differences,
  type AppointmentChange,
  type NewAppointment,
} from '../../../src/models/schedule/appointmentInput';
import { effectOfMove } from '../../../src/models/schedule/day';
import { weeklyStarts } from '../../../src/models/schedule/timing';
import type { Tx } from '../../db/database';
import { practiceTimeZone } from '../../db/practiceClock';
import { idInUse } from '../../db/replay';
import { NOW } from '../../db/values';
import { announce } from '../../realtime/announce';
import { readUser } from '../accounts/service';
import { audit } from '../audit/record';
import { requirePatient } from '../patients/service';
import { APPOINTMENT_COLUMNS } from './queries';

async function requireProvider(tx: Tx, id: string): Promise<void> {
  if (!isActiveProvider(await readUser(tx, id))) throw invalid({ provider_id: 'Choose an active provider' });
}

function lockVisit(tx: Tx, id: string): Promise<Appointment | undefined> {
  return tx.db
    .selectFrom('appointment')
    .select(APPOINTMENT_COLUMNS)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

function record(tx: Tx, { id, patient_id }: Appointment, action: string, detail?: object): Promise<void> {
  return audit(tx, { entity: 'appointment', entity_id: id, patient_id, action, detail });
}

export async function book(
  tx: Tx,
  { id = randomUUID(), weeks = 1, ...input }: NewAppointment,
): Promise<Appointment> {
  const [patient, timeZone] = await Promise.all([
    requirePatient(tx, input.patient_id),
    practiceTimeZone(tx),
    requireProvider(tx, input.provider_id),
  ]);
  const [starts_at = '', ...repeats] = weeklyStarts(input.starts_at, weeks, timeZone);
  const details = { ...input, patient_id: patient.id, starts_at };
  const row = { ...details, practice_id: tx.practice_id, created_by: tx.user_id };
  const insert = tx.db
    .insertInto('appointment')
    .onConflict((key) => key.doNothing())
    .returning(APPOINTMENT_COLUMNS);

  const first = await insert.values({ ...row, id }).executeTakeFirst();
  if (!first) {
    const earlier = await lockVisit(tx, id);
    if (earlier && Object.keys(differences(earlier, details)).length === 0) return earlier;
    throw idInUse();
  }
  const later = repeats.length
    ? await insert.values(repeats.map((start) => ({ ...row, starts_at: start }))).execute()
    : [];
  await Promise.all([
    ...[first, ...later].map((visit) => record(tx, visit, 'create')),
    announce(tx, 'schedule', 'insights'),
  ]);
  return first;
}

export async function change(tx: Tx, id: string, wanted: AppointmentChange): Promise<Appointment> {
  const visit = found(await lockVisit(tx, id), 'Appointment');
  const starts_at = wanted.starts_at && new Date(wanted.starts_at).toISOString();
  const moved = starts_at && starts_at !== visit.starts_at && !wanted.status;
  const effect = moved
    ? effectOfMove(visit.status, starts_at, { now: Date.now(), timeZone: await practiceTimeZone(tx) })
    : {};
  const changes = differences(visit, { ...effect, ...wanted, starts_at });
  const fields = Object.keys(changes);
  if (fields.length === 0) return visit;
  if (changes.provider_id) await requireProvider(tx, changes.provider_id);

  // Undoing "Complete" goes back to the same wait; undoing the check-in forgets it.
  const status = changes.status ?? visit.status;
  const arrival = status === 'checked_in' ? (visit.checked_in_at ?? NOW) : visit.checked_in_at;
  const [changed] = await Promise.all([
    tx.db
      .updateTable('appointment')
      .set({ ...changes, checked_in_at: status === 'scheduled' ? null : arrival, edited_at: NOW })
      .where('id', '=', id)
      .returning(APPOINTMENT_COLUMNS)
      .executeTakeFirstOrThrow(),
    record(tx, visit, 'edit', {
      fields,
      status: changes.status,
      moved_from: changes.starts_at && visit.starts_at,
    }),
    announce(tx, 'schedule', 'insights'),
  ]);
  return changed;
}

/** Files a merged chart's visits under the chart that remains. */
export async function movePatientAppointments(tx: Tx, from: string, to: string): Promise<void> {
  await Promise.all([
    tx.db.updateTable('appointment').set({ patient_id: to }).where('patient_id', '=', from).execute(),
    announce(tx, 'schedule'),
  ]);
}
