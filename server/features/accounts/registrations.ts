import { MAX_REGISTRATIONS, type DeaRegistration } from '../../../src/models/accounts/credentials';
import { splitDeaNumber } from '../../../src/models/accounts/identifiers';
import { AppError, conflict, found } from '../../../src/models/common/errors';
import type { Tx } from '../../db/database';
import { idInUse, replayOf } from '../../db/replay';
import { NO_GRANT, noteCredentialChange, saveCredential } from './credentialChanges';
import { lockUser } from './queries';
import { readPractice } from './service';

interface Entry extends Pick<DeaRegistration, 'state' | 'expires_on'> {
  /** As written, with any suffix. */
  dea_number: string;
}

function registrationsOf(tx: Tx, user_id: string): Promise<DeaRegistration[]> {
  return tx.db
    .selectFrom('dea_registration')
    .selectAll()
    .where('user_id', '=', user_id)
    .orderBy('created_at')
    .execute();
}

async function lockRegistration(tx: Tx, id: string): Promise<DeaRegistration> {
  const row = await tx.db.selectFrom('dea_registration').selectAll().where('id', '=', id).executeTakeFirst();
  const registration = found(row, 'DEA registration');
  await lockUser(tx, registration.user_id);
  return registration;
}

async function repeatFirstNumber(tx: Tx, user_id: string): Promise<void> {
  const [first] = await registrationsOf(tx, user_id);
  await tx.db
    .updateTable('app_user')
    .set({ dea_number: first?.dea_number ?? null })
    .where('id', '=', user_id)
    .execute();
}

/** A grant covers the numbers that its two people saw, so a new number needs a new one. */
async function admitNumber(
  tx: Tx,
  user_id: string,
  held: DeaRegistration[],
  dea_number: string,
): Promise<void> {
  if (held.some((other) => other.dea_number === dea_number)) {
    const message = 'This DEA number is already recorded';
    throw new AppError(409, 'duplicate_registration', message, { dea_number: message });
  }
  await saveCredential(tx, user_id, NO_GRANT);
}

export async function createRegistration(
  tx: Tx,
  user_id: string,
  { id, ...entry }: Entry & { id?: string },
): Promise<void> {
  await lockUser(tx, user_id);
  const values = { ...entry, ...splitDeaNumber(entry.dea_number) };
  const held = await registrationsOf(tx, user_id);
  const earlier = held.find((registration) => registration.id === id);
  if (earlier) return void replayOf(earlier, values);
  if (held.length >= MAX_REGISTRATIONS) {
    throw conflict(
      'too_many_registrations',
      `A provider can hold at most ${MAX_REGISTRATIONS} registrations`,
    );
  }

  await admitNumber(tx, user_id, held, values.dea_number);
  const created = await tx.db
    .insertInto('dea_registration')
    .values({ ...values, id, user_id, practice_id: tx.practice_id })
    .onConflict((existing) => existing.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw idInUse();
  await repeatFirstNumber(tx, user_id);
  await noteCredentialChange(tx, user_id, 'add_dea_registration', values);
}

/** Returns whose it is. */
export async function updateRegistration(tx: Tx, id: string, entry: Entry): Promise<string> {
  const { user_id, dea_number } = await lockRegistration(tx, id);
  const values = { ...entry, ...splitDeaNumber(entry.dea_number) };
  if (values.dea_number !== dea_number) {
    await admitNumber(tx, user_id, await registrationsOf(tx, user_id), values.dea_number);
  }
  await tx.db.updateTable('dea_registration').set(values).where('id', '=', id).execute();
  await repeatFirstNumber(tx, user_id);
  await noteCredentialChange(tx, user_id, 'change_dea_registration', { ...values, was: dea_number });
  return user_id;
}

/** Returns whose it was. */
export async function deleteRegistration(tx: Tx, id: string): Promise<string> {
  const { user_id, dea_number } = await lockRegistration(tx, id);
  await tx.db.deleteFrom('dea_registration').where('id', '=', id).execute();
  await repeatFirstNumber(tx, user_id);
  await noteCredentialChange(tx, user_id, 'remove_dea_registration', { dea_number });
  return user_id;
}

/** Applies a user's `dea_number` field, which stands for their first registration. */
export async function setFirstNumber(tx: Tx, user_id: string, written: string | null): Promise<void> {
  const [first] = await registrationsOf(tx, user_id);
  if (written === null) {
    if (first) await deleteRegistration(tx, first.id);
  } else if (!first) {
    const { region } = await readPractice(tx);
    await createRegistration(tx, user_id, { dea_number: written, state: region, expires_on: null });
  } else if (written !== first.dea_number) {
    await updateRegistration(tx, first.id, {
      dea_number: written,
      state: first.state,
      expires_on: first.expires_on,
    });
  }
}
