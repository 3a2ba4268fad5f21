import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '../../interfaces/api/client';
import { createPatient, getPatient, updatePatient } from '../../interfaces/contract/patients';
import { AppError, conflict } from '../../models/common/errors';
import { parseTypedDate } from '../../models/common/typedDate';
import { mayBeSamePerson } from '../../models/patients/duplicates';
import { detailsFromSearch } from '../../models/patients/fromSearch';
import type { Patient } from '../../models/patients/patient';
import { patientEntry, type PatientDetails, type PatientEntry } from '../../models/patients/patientEntry';
import { formValuesOf, rebaseForm, type TheirChange } from '../../models/patients/patientForm';
import { useApiMutation } from '../core/useApiMutation';
import { useAppForm, type AppForm } from '../core/useAppForm';
import { useClock } from '../core/useClock';
import { fetchDuplicates, useDuplicates } from './useDuplicates';

export type PatientForm = AppForm<PatientEntry, PatientDetails>;

const FIRST_VERSION = 1;

/** Adding the patient who was `searched` for. Nobody saves a likely duplicate without having been shown it. */
export function useNewPatientForm(
  searched: string,
  onSaved: (patient: Patient) => void,
): {
  form: PatientForm;
  duplicates: Patient[];
} {
  const { today } = useClock();
  const create = useApiMutation(createPatient);
  const update = useApiMutation(updatePatient);
  const [savedEarlier, setSavedEarlier] = useState<Patient[]>([]);
  const [attempted, setAttempted] = useState<{ id: string; found: Patient[] }>();
  const [defaultValues] = useState(() => formValuesOf(detailsFromSearch(searched, today)));
  const form = useAppForm({ schema: patientEntry(today), defaultValues, save, onSaved });
  const [first_name, last_name, born] = useWatch({
    control: form.control,
    name: ['first_name', 'last_name', 'date_of_birth'],
  });
  // After a lost reply the patient may exist already, and is no duplicate of itself.
  const duplicates = useDuplicates(
    { first_name, last_name, date_of_birth: parseTypedDate(born, today) ?? undefined },
    attempted?.id,
  );

  async function save(details: PatientDetails, id: string): Promise<Patient> {
    const seen = [...duplicates, ...(attempted?.found ?? [])];
    const found = await fetchDuplicates(details, id);
    setAttempted({ id, found });
    if (found.some((patient) => !seen.some((shown) => shown.id === patient.id))) {
      throw conflict('possible_duplicate', 'Not saved yet. Check the possible duplicate below.');
    }
    try {
      return await create.mutateAsync({ body: { ...details, id } });
    } catch (error) {
      if (!(error instanceof AppError) || error.code !== 'id_in_use') throw error;
      return correct(await call(getPatient, { params: { id } }), details);
    }
  }

  /** The first try was saved though its reply was lost, and the form has been changed since. */
  async function correct(saved: Patient, details: PatientDetails): Promise<Patient> {
    if (saved.version === FIRST_VERSION && mayBeSamePerson(saved, details)) {
      const chart_number = details.chart_number ?? saved.chart_number;
      return update.mutateAsync({
        params: { id: saved.id },
        body: { ...details, chart_number, version: saved.version },
      });
    }
    setSavedEarlier([saved]);
    throw conflict(
      'id_in_use',
      'Your first try was saved as the chart below. Open it, or go back and add another patient.',
    );
  }

  return { form, duplicates: [...savedEarlier, ...duplicates] };
}

/** Editing a patient. When a colleague saved first, their changes join the form and are shown for review. */
export function useEditPatientForm(
  patient: Patient,
  onSaved: () => void,
): { form: PatientForm; theirs: TheirChange[] } {
  const { today } = useClock();
  const update = useApiMutation(updatePatient, { invalidates: ['schedule', 'prescriptions', 'messages'] });
  const [opened, setOpened] = useState(patient);
  const [theirs, setTheirs] = useState<TheirChange[]>([]);
  const form = useAppForm({
    schema: patientEntry(today),
    defaultValues: formValuesOf(patient),
    save,
    onSaved,
  });
  const params = { id: opened.id };

  async function save(details: PatientDetails): Promise<Patient> {
    try {
      return await update.mutateAsync({ params, body: { ...details, version: opened.version } });
    } catch (error) {
      if (!(error instanceof AppError) || error.code !== 'version_conflict') throw error;
      const stored = await call(getPatient, { params });
      const { values, changes } = rebaseForm(formValuesOf(opened), form.getValues(), formValuesOf(stored));
      for (const { field } of changes) form.setValue(field, values[field], { shouldDirty: true });
      setOpened(stored);
      setTheirs(changes);
      throw conflict(error.code, 'Not saved yet. Someone else changed this patient while you were editing.');
    }
  }

  return { form, theirs };
}
