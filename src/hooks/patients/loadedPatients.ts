import { getChart } from '../../interfaces/contract/chart';
import { listPatients } from '../../interfaces/contract/patients';
import type { Chart } from '../../models/chart/chart';
import { byName } from '../../models/patients/names';
import type { ListedPatient, PatientList } from '../../models/patients/patient';
import { queryClient } from '../core/queryClient';

/** Everyone whom the device knows, by name: from lists, earlier searches, and charts opened or fetched ahead. */
export function loadedPatients(): ListedPatient[] {
  const replies = [listPatients, getChart]
    .flatMap(({ topic, path }) => queryClient.getQueryCache().findAll({ queryKey: [topic, path] }))
    .map(({ state }) => state)
    .sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt)
    .flatMap(({ data }) => {
      const reply = data as Chart | PatientList | { pages: PatientList[] } | undefined;
      return reply && 'pages' in reply ? reply.pages : (reply ?? []);
    });
  const patients = replies.flatMap((reply) => ('patient' in reply ? reply.patient : reply.items));
  // A later reply's copy replaces an earlier one's.
  return [...new Map(patients.map((patient) => [patient.id, patient])).values()].sort(byName);
}
