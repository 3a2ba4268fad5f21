import type * as z from 'zod';
import { createClinicalItem, createClinicalItems } from '../../interfaces/contract/chart';
import { bodySizeDoubt } from '../../models/chart/bodySize';
import { itemContent, type ClinicalItem, type ItemKind } from '../../models/chart/clinicalItem';
import { checkVital } from '../../models/chart/vitalChecks';
import { VITAL_NAMES } from '../../models/chart/vitals';
import {
  vitalItem,
  vitalsForm,
  vitalsFormValues,
  type NamedReading,
  type VitalsFormValues,
} from '../../models/chart/vitalsForm';
import { AppError, invalid } from '../../models/common/errors';
import type { PatientIdentity } from '../../models/patients/patient';
import { confirm } from '../core/confirm';
import { useApiMutation } from '../core/useApiMutation';
import { useAppForm, type AppForm } from '../core/useAppForm';
import { useClock } from '../core/useClock';

interface Entry {
  patient_id: string;
  /** The item being corrected, if this is not a new one. */
  old?: ClinicalItem;
  onSaved: () => void;
}

const itemForm = itemContent.pick({ title: true, detail: true, code: true });

export function useItemForm(
  kind: ItemKind,
  { patient_id, old, onSaved }: Entry,
): AppForm<z.input<typeof itemForm>, z.output<typeof itemForm>> {
  const create = useApiMutation(createClinicalItem);
  return useAppForm({
    schema: itemForm,
    defaultValues: { title: old?.title ?? '', detail: old?.detail ?? '', code: old?.code ?? '' },
    save: (values, id) =>
      create.mutateAsync({ body: { ...values, id, kind, patient_id, replaces: old?.id } }),
    onSaved,
  });
}

async function confirmUnusual(
  readings: NamedReading[],
  doubt: (reading: NamedReading) => string | null,
): Promise<void> {
  const concerns = readings.flatMap((reading) => {
    const message = checkVital(reading.name, reading)?.message ?? doubt(reading);
    return message ? [[`${reading.name}.value`, message] as const] : [];
  });
  if (concerns.length === 0) return;
  const sure = await confirm({
    title: 'Is this right?',
    message: concerns.map(([, message]) => `${message}.`).join(' '),
    action: 'Save anyway',
    cancel: 'Check again',
  });
  if (!sure) throw invalid(Object.fromEntries(concerns));
}

export function useVitalsForm(
  { patient_id, old, onSaved }: Entry,
  { date_of_birth }: PatientIdentity,
  onChart: ClinicalItem[],
): AppForm<VitalsFormValues, NamedReading[]> {
  const { today } = useClock();
  const known = {
    date_of_birth,
    today,
    vitals: onChart.filter(({ recorded_at }) => !old || recorded_at < old.recorded_at),
  };
  const create = useApiMutation(createClinicalItems);
  return useAppForm({
    schema: vitalsForm,
    defaultValues: vitalsFormValues(old),
    async save(readings, formId) {
      if (readings.length === 0) throw new AppError(400, 'invalid', 'Enter at least one reading');
      await confirmUnusual(readings, (reading) => bodySizeDoubt(reading, known));
      const items = readings.map((reading) => ({
        ...vitalItem(reading, old),
        // Each reading needs an id of its own that is the same on a retry.
        id: formId.slice(0, -1) + VITAL_NAMES.indexOf(reading.name).toString(16),
        patient_id,
        confirmed: true,
      }));
      return create.mutateAsync({ body: { items } });
    },
    onSaved,
  });
}
