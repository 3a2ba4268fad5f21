import { createRequest } from '../../src/interfaces/contract/requests';
import type { AuditEvent } from '../../src/models/audit/auditEvent';
import type { Prescription } from '../../src/models/prescriptions/prescription';
import type { Account } from '../demo/seed/context';
import { codeOf } from './codes';
import { addTestPatient } from './patients';
import type { TestPractice } from './server';

export const ZOLPIDEM = {
  drug_name: 'Zolpidem',
  strength: '5 mg',
  dosage_form: 'tablet',
  quantity: 30,
  days_supply: 30,
  directions: 'Take 1 tablet by mouth at bedtime',
  pharmacy_name: 'Derby Square Pharmacy',
};

/** A request for a new patient, waiting for `provider`. */
export async function waitingRequest({ staff, provider }: TestPractice): Promise<Prescription> {
  const { id: patient_id } = await addTestPatient(staff);
  const body = { ...ZOLPIDEM, schedule: 'IV' as const, refills: 0, patient_id, provider_id: provider.id };
  return staff.call(createRequest, { body });
}

export function factorsOf({ password, totp_secret }: Account): { password: string; code: string } {
  return { password, code: codeOf(totp_secret) };
}

/** The audit events about one record, oldest first. */
export function eventsAbout(practice: TestPractice, entity_id: string): Promise<AuditEvent[]> {
  return practice.transact((tx) =>
    tx.db.selectFrom('audit_event').selectAll().where('entity_id', '=', entity_id).orderBy('at').execute(),
  );
}
