import * as z from 'zod';
import type { FieldErrors } from '../common/errors';
import { id, optionalText, plainDate, requiredText, text } from '../common/fields';
import { quantityUnit } from '../drugs/forms';
import { type DrugSchedule, drugSchedule } from '../drugs/schedule';

export const MAX_DAYS_SUPPLY = 90;
export const MAX_SERIES = 6;
export const NO_REFILLS_FOR_II = 'Schedule II allows no refills';
export const SERIES_TOO_LONG = `Schedule II prescriptions can total at most ${MAX_DAYS_SUPPLY} days`;

const QUANTITY = 'Quantity must be more than 0 and at most 9,999';
const DAYS = `Days' supply must be a whole number from 1 to ${MAX_DAYS_SUPPLY}`;
const REFILLS = 'Refills must be a whole number from 0 to 5';
const DIRECTIONS = 'Directions must be between 5 and 500 characters';

/** What a person chooses about one prescription. Only the specification's fields are required. */
export const requestFields = z.object({
  provider_id: z.guid('Choose a prescriber').toLowerCase(),
  drug_name: requiredText('Drug', 100),
  strength: requiredText('Strength', 70),
  dosage_form: requiredText('Form', 70),
  schedule: drugSchedule,
  quantity: z
    .number(QUANTITY)
    .gt(0, QUANTITY)
    .max(9999, QUANTITY)
    .multipleOf(0.001, 'Use at most 3 decimals'),
  quantity_unit: quantityUnit.optional(),
  days_supply: z.int(DAYS).min(1, DAYS).max(MAX_DAYS_SUPPLY, DAYS),
  directions: z
    .string(DIRECTIONS)
    .trim()
    .min(5, DIRECTIONS)
    .max(500, DIRECTIONS)
    .pipe(text('Directions', 500)),
  refills: z.int(REFILLS).min(0, REFILLS),
  pharmacy_name: requiredText('Pharmacy', 200),
  pharmacy_id: id.nullable().optional(),
  substitution_allowed: z.boolean().optional(),
  earliest_fill_date: plainDate.nullable().optional(),
  needed_by: plainDate.nullable().optional(),
  /** For the prescriber. It is not sent to the pharmacy. */
  note: optionalText('Note', 500),
});
export type RequestFields = z.output<typeof requestFields>;

export const requestInput = requestFields.extend({
  id: id.optional(),
  patient_id: z.guid('Choose a patient').toLowerCase(),
  /** How many consecutive schedule II prescriptions to write, each for `days_supply` days. */
  series_count: z.int().min(1).max(MAX_SERIES).optional(),
  renewal_of: id.nullable().optional(),
  is_bridge: z.boolean().optional(),
});
export type RequestInput = z.output<typeof requestInput>;

/** `version` is the one that the editor saw; a stale one is refused. */
export const requestEdit = requestFields.partial().extend({ version: z.int().min(1).max(1_000_000) });
export type RequestEdit = z.output<typeof requestEdit>;

interface ScheduledRequest {
  schedule?: DrugSchedule;
  refills?: number;
  days_supply?: number;
  series_count?: number;
}

/** The limits that depend on the schedule. Fields not yet filled in are passed over. */
export function scheduleProblems(request: ScheduledRequest): FieldErrors {
  const { schedule, refills = 0, days_supply = 0, series_count = 1 } = request;
  const problems: FieldErrors = {};
  if (schedule === 'II' && refills > 0) problems.refills = NO_REFILLS_FOR_II;
  else if (refills > 5) problems.refills = REFILLS;
  if (series_count > 1 && schedule !== 'II') {
    problems.series_count = 'Only schedule II is written as a series; use refills';
  } else if (series_count > 1 && series_count * days_supply > MAX_DAYS_SUPPLY) {
    problems.series_count = SERIES_TOO_LONG;
  }
  return problems;
}
