import { createRequest } from '../../src/interfaces/contract/requests';
import { addDays, dateIn, instantAt } from '../../src/models/common/calendar';
import type { Patient } from '../../src/models/patients/patient';
import type { Prescription } from '../../src/models/prescriptions/prescription';
import type { RequestInput } from '../../src/models/requests/requestInput';
import { insertSigned, type SampleDrug } from '../demo/seed/signedHistory';
import { ADDERALL } from './histories';
import { addTestPatient } from './patients';
import type { TestPractice, TestServer } from './server';

/** One patient of a new practice, and short ways to prescribe for them. */
export interface Prescribing extends TestPractice {
  patient: Patient;
  /** A day, counted from the practice's today. */
  day(offset: number): string;
  /** A valid request that has only the specification's fields. */
  body(fields?: Partial<RequestInput>): RequestInput;
  request(fields?: Partial<RequestInput>): Promise<Prescription>;
  signedAgo(
    days: number,
    fields?: Partial<SampleDrug> & { patient?: Patient; listed?: boolean },
  ): Promise<Prescription>;
}

export async function startPrescribing(server: TestServer): Promise<Prescribing> {
  const people = await server.newPractice();
  const { staff, provider, practice } = people;
  const patient = await addTestPatient(staff);
  const usual = { ...ADDERALL, pharmacy_name: 'Any Corner Pharmacy' };
  const day = (offset: number): string => addDays(dateIn(Date.now(), practice.timezone), offset);
  const body: Prescribing['body'] = (fields) => ({
    ...usual,
    schedule: 'II',
    patient_id: patient.id,
    provider_id: provider.id,
    ...fields,
  });
  return {
    ...people,
    patient,
    day,
    body,
    request: (fields) => staff.call(createRequest, { body: body(fields) }),
    async signedAgo(days, fields) {
      const signed_at = instantAt(day(-days), '00:01', practice.timezone);
      const [stored] = await insertSigned(server.platform, practice, [
        { ...usual, patient, provider: provider.user, signed_at, ...fields },
      ]);
      return stored as Prescription;
    },
  };
}
