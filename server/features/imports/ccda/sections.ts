import { DIASTOLIC_CODE, SYSTOLIC_CODE, vitalNameOf, VITALS } from '../../../../src/models/chart/vitals';
import { all, attribute, first, type Element } from '../files/xml';
import { skipped, type SourceRecord } from '../records/record';
import { joined, quoted } from '../records/text';
import { isName, isPlaceholder, listsNothing } from '../records/wording';
import {
  codeOf,
  endOf,
  fullTextOf,
  hl7Moment,
  isNegated,
  isPast,
  namesOf,
  standingOf,
  startOf,
  statedActive,
  statusCodeOf,
  textAsNote,
  wordsOf,
  type Entry,
} from './entry';

/** What some systems code in place of the thing itself, which they name in a translation or the text. */
const A_KIND =
  /^(problem|diagnosis|condition|complaint|symptom|(clinical )?finding|disease|drug or medica\w+)( \(\w+\))?$/i;

function bestName(names: string[]): string {
  const telling = names.find((name) => isName(name) && !isPlaceholder(name) && !A_KIND.test(name));
  return telling ?? names.find(isPlaceholder) ?? names.find(isName) ?? '';
}

export function readProblem(concern: Element, observation: Element, entry: Entry): SourceRecord {
  const value = first(observation, 'value');
  const title = bestName([...namesOf(value, entry), wordsOf(first(observation, 'text'), entry)]);
  if (isNegated(observation))
    return skipped(entry.at, 'problem', title, 'The source says that the patient does not have this');
  return entry.item({
    kind: 'problem',
    title,
    code: codeOf(A_KIND.test(attribute(value, '', 'displayName')) ? first(value, 'translation') : value),
    ...standingOf(concern, observation, entry),
  });
}

const NOT_TAKEN = ['aborted', 'cancelled', 'suspended', 'held', 'nullified'];

function directionsOf(administration: Element, entry: Entry): string | null {
  const written = [
    ...all(administration, 'entryRelationship/substanceAdministration'),
    ...all(administration, 'entryRelationship/act').filter((act) => attribute(act, '', 'moodCode') === 'INT'),
  ].map((act) => fullTextOf(first(act, 'text'), entry));
  const [amount, unit] = ['value', 'unit'].map((name) => attribute(administration, 'doseQuantity', name));
  const dose = amount && unit && unit !== '1' ? `${amount} ${unit}` : null;
  const said = joined(written.filter((text) => isName(text) && !isPlaceholder(text)));
  return said ?? joined([dose, attribute(administration, 'routeCode', 'displayName')], ', ');
}

function readMedication(administration: Element, entry: Entry): SourceRecord {
  const product = first(administration, 'consumable/manufacturedProduct');
  const material = first(product, 'manufacturedMaterial') ?? first(product, 'manufacturedLabeledDrug');
  const coded = first(material, 'code');
  const names = [...namesOf(coded, entry), wordsOf(first(material, 'name'), entry)];
  const title = bestName([...names, wordsOf(first(administration, 'text'), entry)]);
  if (isNegated(administration))
    return skipped(entry.at, 'medication', title, 'The source says that the patient does not take this');
  const status = statusCodeOf(administration);
  const end = endOf(administration);
  const ended = isPast(end, entry);
  return entry.item({
    kind: 'medication',
    title,
    code: codeOf(coded),
    detail: directionsOf(administration, entry),
    recorded_at: hl7Moment(startOf(administration), entry.timeZone),
    active: !ended && (statedActive(administration) ?? !NOT_TAKEN.includes(status)),
    ended_at: ended ? hl7Moment(end, entry.timeZone) : null,
    end_reason: status === 'nullified' ? 'entered_in_error' : null,
  });
}

/** Some systems wrap their medications in an act. */
export function readMedications(act: Element, entry: Entry): SourceRecord[] {
  const wrapped = act.name === 'act' ? all(act, 'entryRelationship/substanceAdministration') : [];
  return (wrapped.length > 0 ? wrapped : [act]).map((one) => readMedication(one, entry));
}

/** Problems or medications that are only text for people: reported, and kept as a note. */
export function readUncodedList(of: 'problem' | 'medication', list: string, entry: Entry): SourceRecord[] {
  const { narrative, at, unanswered } = entry;
  if (
    unanswered ||
    !isName(narrative) ||
    listsNothing(narrative) ||
    /^(no|none)\b[^.;,]{0,60}\.?$/i.test(narrative)
  )
    return [];
  const reason = `The section has no coded entries. Its text is kept as a note: ${quoted(narrative)}`;
  return [skipped(at, of, list, reason), textAsNote(list, entry)];
}

function readingOf(observation: Element | undefined): number | null {
  const written = attribute(observation, 'value', 'value');
  return written ? Number(written) : null;
}

/** The readings of one sitting, in which the two halves of a blood pressure become one item. */
export function readVitals(organizer: Element, entry: Entry): SourceRecord[] {
  const observations =
    organizer.name === 'observation' ? [organizer] : all(organizer, 'component/observation');
  const coded = (code: string): Element[] =>
    observations.filter((one) => codeOf(first(one, 'code')) === code);
  const unpaired = coded(DIASTOLIC_CODE);
  const lower = new Map<Element, Element | undefined>();
  for (const systolic of coded(SYSTOLIC_CODE)) {
    const index = unpaired.findIndex((diastolic) => startOf(diastolic) === startOf(systolic));
    if (index >= 0) lower.set(systolic, unpaired.splice(index, 1)[0]);
  }
  const paired = new Set(lower.values());

  return observations
    .filter((observation) => !paired.has(observation))
    .map((observation) => {
      const code = lower.has(observation)
        ? VITALS.blood_pressure.codes[0]
        : codeOf(first(observation, 'code'));
      const known = vitalNameOf({ code, title: '' });
      return entry.item({
        kind: 'vital',
        title: known ? VITALS[known].title : bestName(namesOf(first(observation, 'code'), entry)),
        code,
        value: readingOf(observation),
        diastolic: readingOf(lower.get(observation)),
        unit: attribute(observation, 'value', 'unit') || null,
        recorded_at: hl7Moment(startOf(observation) || startOf(organizer), entry.timeZone),
        active: true,
      });
    });
}

export function readNoteActivity(act: Element, entry: Entry): SourceRecord {
  const title = attribute(act, 'code/translation', 'displayName') || 'Note';
  const text = first(act, 'text');
  const detail = attribute(text, '', 'representation') === 'B64' ? '' : fullTextOf(text, entry);
  if (!detail) return skipped(entry.at, 'note', title, 'Its text is not in the file as plain text');
  return entry.item({
    kind: 'note',
    title,
    detail,
    recorded_at: hl7Moment(startOf(act), entry.timeZone),
    active: true,
  });
}
