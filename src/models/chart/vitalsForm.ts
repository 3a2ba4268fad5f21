import * as z from 'zod';
import type { ClinicalItem, NewClinicalItem } from './clinicalItem';
import { checkVital } from './vitalChecks';
import { displayUnit, VITAL_NAMES, vitalNameOf, VITALS, type VitalName, type VitalType } from './vitals';

const number = z.number('Enter a number').nullable();
const reading = z.object({ value: number, diastolic: number, unit: z.string() });

export type VitalsFormValues = Record<VitalName, z.infer<typeof reading>>;
export type NamedReading = z.infer<typeof reading> & { name: VitalName };

/** A set of vital signs, of which any may be left blank. It yields those that were filled in. */
export const vitalsForm: z.ZodType<NamedReading[], VitalsFormValues> = z
  .record(z.enum(VITAL_NAMES), reading)
  .transform((values, context) => {
    const taken = VITAL_NAMES.map((name) => ({ name, ...values[name] })).filter(
      ({ value, diastolic }) => value !== null || diastolic !== null,
    );
    for (const each of taken) {
      const concern = checkVital(each.name, each);
      if (concern?.level !== 'impossible') continue;
      context.addIssue({ code: 'custom', path: [each.name, concern.field], message: concern.message });
    }
    return taken;
  });

/** The vital sign that an item measures, if the form can show it in its own unit. */
export function correctableVital(item: ClinicalItem): VitalName | undefined {
  const name = item.kind === 'vital' ? vitalNameOf(item) : undefined;
  const type: VitalType | undefined = name && VITALS[name];
  return type?.units.includes(displayUnit(item.unit ?? '')) ? name : undefined;
}

export function vitalsFormValues(correcting?: ClinicalItem): VitalsFormValues {
  const entries = VITAL_NAMES.map((name) => {
    const old = correcting && correctableVital(correcting) === name ? correcting : undefined;
    const unit = displayUnit(old?.unit ?? VITALS[name].units[0]);
    return [name, { value: old?.value ?? null, diastolic: old?.diastolic ?? null, unit }];
  });
  return Object.fromEntries(entries) as VitalsFormValues;
}

/** A reading as an item. A correction keeps the old item's wording, so that an untouched one is no change. */
export function vitalItem(
  { name, value, diastolic, unit }: NamedReading,
  old?: ClinicalItem,
): Omit<NewClinicalItem, 'patient_id'> {
  const measured = { kind: 'vital', value, diastolic, unit } as const;
  if (!old) return { ...measured, title: VITALS[name].title, code: VITALS[name].codes[0] };
  const { id, title, code, detail } = old;
  return {
    ...measured,
    title,
    code,
    detail,
    unit: displayUnit(old.unit ?? '') === unit ? old.unit : unit,
    replaces: id,
  };
}
