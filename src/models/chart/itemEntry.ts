import { MINUTE_MS } from '../common/durations';
import { conflict, invalid } from '../common/errors';
import { readAllergyStatement } from './allergies';
import type { ClinicalItem, NewClinicalItem } from './clinicalItem';
import { checkVital } from './vitalChecks';
import { vitalNameOf } from './vitals';

const CONTENT = ['kind', 'title', 'detail', 'code', 'value', 'diastolic', 'unit', 'asserts_none'] as const;

export type CheckedContent = Pick<ClinicalItem, (typeof CONTENT)[number]>;

const CLOCK_SLACK_MS = 5 * MINUTE_MS;

/** An item in stored form, or the refusal that a person should see. */
export function checkedContent(item: NewClinicalItem, now: number): CheckedContent {
  if (item.recorded_at && Date.parse(item.recorded_at) > now + CLOCK_SLACK_MS) {
    throw invalid({ recorded_at: 'The time cannot be in the future' });
  }

  const statement = item.kind === 'allergy' ? readAllergyStatement(item.title, item.code) : null;
  if (statement === 'no-information') {
    throw invalid({ title: 'Name what the patient is allergic to, or leave allergies as not recorded' });
  }

  const vital = item.kind === 'vital' ? vitalNameOf(item) : undefined;
  const concern = vital && checkVital(vital, item);
  if (concern?.level === 'impossible') throw invalid({ [concern.field]: concern.message });
  if (concern && !item.confirmed) throw conflict('implausible', `${concern.message}. Confirm it to save.`);

  const { kind, title, detail = null, code = null, value = null, diastolic = null, unit = null } = item;
  return { kind, title, detail, code, value, diastolic, unit, asserts_none: statement };
}

export function sameContent(a: CheckedContent, b: CheckedContent): boolean {
  return CONTENT.every((field) => a[field] === b[field]);
}

export function isOnChart(title: string, items: readonly Pick<ClinicalItem, 'title'>[]): boolean {
  const typed = title.trim().toLowerCase();
  return items.some((item) => item.title.toLowerCase() === typed);
}
