import { readAllergyStatement } from '../../../../src/models/chart/allergies';
import type { ItemKind } from '../../../../src/models/chart/clinicalItem';
import { displayUnit, VITALS } from '../../../../src/models/chart/vitals';
import { VITAL_FIELDS } from '../../../../src/models/imports/tableKinds';
import { foldName } from '../../../../src/models/patients/names';
import type { ItemDraft } from '../records/acceptItem';
import { Unreadable } from '../records/record';
import { joined, quoted, tidy } from '../records/text';
import { isPlaceholder, listsNothing } from '../records/wording';
import type { Row } from './row';

export type RowItem = Omit<ItemDraft, 'where' | 'key' | 'patient'>;

const ACTIVE =
  /^(active|current|y|yes|true|1|chronic|ongoing|open|confirmed|taking|recurrence|relapse|final)$/;
const ENDED =
  /^(inactive|resolved|stopped|discontinued|dc|dcd|n|no|false|0|historical|history|past|ended|expired|cancell?ed|onhold|held|remission|nottaking|nolongeractive)$/;
const UNTRUE = /^(enteredinerror|error|refuted|deleted|ruledout)$/;

/** What a status cell says. For an allergy only a clear word ends it, and "completed" is not one. */
function statusIn(row: Row, kind: ItemKind): 'active' | 'ended' | 'untrue' | null {
  const written = row.text('status');
  const word = foldName(written);
  if (!word) return null;
  if (UNTRUE.test(word)) return 'untrue';
  if (ENDED.test(word) || (kind === 'medication' && /^completed?$/.test(word))) return 'ended';
  if (ACTIVE.test(word)) return 'active';
  row.notices.push(`The status ${quoted(written)} was not understood, so it does not end the ${kind}`);
  return null;
}

const READING =
  /^(-?(?:\d{1,3}(?:,\d{3})+|\d*)(?:\.\d+)?(?:e[+-]?\d+)?)(?: ?\/ ?(\d{1,3}(?:\.\d+)?))? ?([^\d,. ].*)?$/i;

/** Reads `154`, `154 lb`, `128/82`, `36,6` or `5'10"`. */
function measure(written: string, unit: string): Pick<RowItem, 'value' | 'diastolic' | 'unit'> {
  const text = written.normalize('NFKC').replace(/^(\d+),(\d{1,2})(?!\d)/, '$1.$2');
  const [, feet, inches = 0] =
    /^(\d) ?(?:'|’|ft\.?) ?(\d{1,2}(?:\.\d+)?)? ?(?:"|”|''|in\.?)?$/.exec(text) ?? [];
  if (feet) return { value: Number(feet) * 12 + Number(inches), unit: 'in' };
  const [, value, diastolic, own] = READING.exec(text) ?? [];
  if (!value || /\d/.test(own?.replace(/m\^?2$|^\/10$/, '') ?? ''))
    throw new Unreadable(`The reading ${quoted(written)} is not a number`);
  return {
    value: Number(value.replaceAll(',', '')),
    diastolic: diastolic ? Number(diastolic) : null,
    unit: own ?? (unit || null),
  };
}

/** A row that is one problem, medication, allergy, vital or note. */
export function itemIn(row: Row, kind: ItemKind): RowItem {
  // An allergy with a bad date is still an allergy.
  const dated = <T>(read: () => T): T | null => (kind === 'allergy' ? row.optional(read) : read());
  const start = dated(() => row.start(kind === 'medication'));
  const end = dated(() => row.date('end', true));
  const status = statusIn(row, kind);
  const over = end !== null && end.date <= row.layout.context.today;
  const [name, strength] = [row.text('title'), row.text('strength')];
  return {
    kind,
    title:
      (name && !name.includes(strength) ? `${name} ${strength}` : name) || (kind === 'note' ? 'Note' : ''),
    // A reaction given only as a code tells a reader nothing.
    detail: row
      .texts('detail')
      .filter((text) => !/^\d{6,}$/.test(text) && (kind !== 'allergy' || !listsNothing(text)))
      .join(kind === 'note' ? '\n' : '; '),
    code: row.text('code'),
    ...(kind === 'vital' && row.text('value') ? measure(row.text('value'), row.text('unit')) : {}),
    recorded_at: row.moment(start),
    active: status === 'active' ? !over || kind !== 'medication' : !status && !over,
    end_reason: status === 'untrue' ? 'entered_in_error' : null,
    ended_at: over ? row.moment(end) : null,
  };
}

/** Readers for a row that has a column for each vital sign. Each may fail without costing the others. */
export function vitalsIn(row: Row): (() => RowItem)[] {
  return VITAL_FIELDS.flatMap((name) => {
    const halves = name === 'blood_pressure' ? [row.text('systolic'), row.text('diastolic')] : [];
    const written = row.text(name) || halves.filter(Boolean).join('/');
    if (!written || isPlaceholder(written)) return [];
    const { title, codes, units } = VITALS[name];
    const remark = displayUnit(/[([](.*)[)\]]/.exec(row.heading(name).normalize('NFKC'))?.[1] ?? '');
    const unit = units.find((known) => known === remark) ?? '';
    const read = (): RowItem => ({
      kind: 'vital',
      title,
      code: codes[0],
      ...measure(written, unit),
      recorded_at: row.moment(row.start(false)),
      active: true,
    });
    return [read];
  });
}

const LISTS = [
  // A comma parts allergies, but belongs inside "Diabetes, type 2" and "Metformin 500 mg, twice daily".
  ['allergies', 'allergy', /(?:\([^()]*\)|\d,\d|[^;|\n,])+/g],
  ['problems', 'problem', /(?:\([^()]*\)|[^;|\n])+/g],
  ['medications', 'medication', /(?:\([^()]*\)|[^;|\n])+/g],
] as const;

function allergiesIn(row: Row, titles: string[]): RowItem[] {
  const reactions = row
    .texts('reactions')
    .filter((text) => !listsNothing(text))
    .join('; ');
  return titles.map((title) => {
    const item: RowItem = { kind: 'allergy', title, active: true };
    if (/^(n|no|false)$/i.test(title)) return { ...item, title: 'None' };
    if (/^(y|yes|true|x)$/i.test(title))
      return {
        ...item,
        title: '',
        detail: joined(['The source says only that there is an allergy', reactions]),
      };
    if (!reactions || readAllergyStatement(title)) return item;
    return {
      ...item,
      detail: titles.length > 1 ? `Reactions to any of the listed allergies: ${reactions}` : reactions,
    };
  });
}

/** The items in a patient's row that lists them in a cell. */
export function listedIn(row: Row): RowItem[] {
  return LISTS.flatMap(([field, kind, entry]) => {
    const titles = row
      .texts(field)
      // "No known drug, food or latex allergies" is one statement.
      .flatMap((cell) => (readAllergyStatement(cell) ? cell : (cell.match(entry) ?? [])))
      .map(tidy)
      // "Unknown" and "N/A" say what an empty cell says.
      .filter((title) => title && readAllergyStatement(title) !== 'no-information');
    if (kind === 'allergy') return allergiesIn(row, titles);
    return titles.filter((title) => !listsNothing(title)).map((title) => ({ kind, title, active: true }));
  });
}
