import * as z from 'zod';
import { id, instant, optionalText, requiredText } from '../common/fields';

export const itemKind = z.enum(['problem', 'medication', 'allergy', 'vital', 'note']);
export type ItemKind = z.infer<typeof itemKind>;

/** What a "no known…" statement covers. `other` (food, latex) says nothing about drugs. */
export const allergyScope = z.enum(['all', 'drug', 'other']);
export type AllergyScope = z.infer<typeof allergyScope>;

export const endReason = z.enum(['stopped', 'entered_in_error', 'corrected']);
export type EndReason = z.infer<typeof endReason>;

export const clinicalItem = z.object({
  id,
  patient_id: id,
  kind: itemKind,
  title: z.string(),
  detail: z.string().nullable(),
  code: z.string().nullable(),
  /** For blood pressure, the systolic reading. */
  value: z.number().nullable(),
  diastolic: z.number().nullable(),
  unit: z.string().nullable(),
  /** Set on a statement such as "No known drug allergies", which is not an allergy. */
  asserts_none: allergyScope.nullable(),
  recorded_at: instant,
  /** The source gave no date, so `recorded_at` is only when the item arrived. */
  undated: z.boolean(),
  recorded_by: id.nullable(),
  recorded_by_name: z.string().nullable(),
  active: z.boolean(),
  /** Null on an item that is active, or that arrived inactive without a reason. */
  end_reason: endReason.nullable(),
  ended_at: instant.nullable(),
  ended_by: id.nullable(),
  ended_by_name: z.string().nullable(),
  /** Where an imported item came from; null for one entered here. */
  source: z.string().nullable(),
});
export type ClinicalItem = z.infer<typeof clinicalItem>;

/** An item that was never true of the patient, as opposed to one that no longer is. */
export function isRetracted({ end_reason }: { end_reason?: EndReason | null }): boolean {
  return end_reason === 'entered_in_error' || end_reason === 'corrected';
}

export const MAX_TITLE = 500;
export const MAX_DETAIL = 50_000;

const measure = z.number('Enter a number').min(-1e9).max(1e9).nullish();

/** What an item says, whether typed or imported. */
export const itemContent = z.object({
  kind: itemKind,
  title: requiredText('Name', MAX_TITLE),
  detail: optionalText('Detail', MAX_DETAIL),
  code: optionalText('Code', 100),
  value: measure,
  diastolic: measure,
  unit: optionalText('Unit', 40),
  recorded_at: instant.optional(),
});

export const newClinicalItem = itemContent.extend({
  id: id.optional(),
  patient_id: id,
  /** An item that this one corrects. It is kept, marked as corrected. */
  replaces: id.optional(),
  /** False records an item that has already ended. */
  active: z.boolean().optional(),
  /** The person has confirmed an implausible vital sign. */
  confirmed: z.boolean().optional(),
});
export type NewClinicalItem = z.infer<typeof newClinicalItem>;
