import { listPharmacies, setPatientPharmacy } from '../../src/interfaces/contract/pharmacies';
import type { Patient } from '../../src/models/patients/patient';
import type { NewPatient } from '../../src/models/patients/patientInput';
import type { Prescription } from '../../src/models/prescriptions/prescription';
import type { RequestInput } from '../../src/models/requests/requestInput';
import type { Api } from './api';
import { test as base } from './fixtures';
import { addPatient } from './patients';
import { addRequest, signAndSend } from './requests';

type Fields = Partial<RequestInput>;

/** The set-up that prescribing tests share, made through the API. */
interface Desk {
  staff: Api;
  patient: (last_name: string, fields?: Partial<NewPatient>) => Promise<Patient>;
  /** A patient whose default pharmacy is set. */
  patientWithPharmacy: (last_name: string) => Promise<Patient>;
  /** A month of Adderall for `provider` to sign, unless `fields` says otherwise. A surname makes a new patient. */
  request: (patient: string | { id: string }, fields?: Fields) => Promise<Prescription>;
  /** Signs one patient's requests as `provider`, and waits until the pharmacy has accepted them. */
  send: (...requests: Prescription[]) => Promise<Prescription[]>;
}

export const test = base.extend<{ desk: Desk }>({
  desk: async ({ apiAs, codeFor, demo }, provide) => {
    const staff = await apiAs('staff');
    const patient: Desk['patient'] = (last_name, fields) => addPatient(staff, { last_name, ...fields });
    await provide({
      staff,
      patient,
      async patientWithPharmacy(last_name) {
        const added = await patient(last_name);
        const [pharmacy] = (await staff(listPharmacies)).items;
        await staff(setPatientPharmacy, {
          params: { id: added.id },
          body: { pharmacy_id: pharmacy?.id ?? null },
        });
        return added;
      },
      request: async (who, fields) =>
        addRequest(staff, demo, typeof who === 'string' ? await patient(who) : who, fields),
      send: async (...requests) =>
        signAndSend(await apiAs('provider'), demo, await codeFor('provider'), requests),
    });
  },
});

export function reviewOf({ id }: { id: string }): string {
  return `/approvals/request/${id}`;
}

export function trackerOf({ id }: { id: string }): string {
  return `/patients/request/${id}`;
}
