import { readAllergyStatement } from '../../../../src/models/chart/allergies';
import { foldWords } from '../../../../src/models/patients/names';
import { attribute, first, type Element } from '../files/xml';
import { NOT_ALLERGIC } from '../../../../src/models/imports/importRun';
import { skipped, type SourceRecord } from '../records/record';
import { quoted } from '../records/text';
import { deniesAnything, isName, isPlaceholder } from '../records/wording';
import { NO_INFORMATION, NONE_KNOWN } from './allergies';
import { textAsNote, type Entry } from './entry';
import { listingsIn, type Listing } from './narrative';

/** Words of a remark about the list, such as "Allergies reviewed" or "See attached". */
const REMARK =
  /^(active )?allerg\w+( and \w+( \w+)?)?:?$|\b(section|review\w*|see|empty|blank|information|data|unavailable|omitted|excluded|documented|recorded)\b/i;

const EXCEPTION = /\b(except|but|other than|however|(?<!not )allergic to)\b/i;

function namesSubstance({ name, headed }: Listing, { narrative }: Entry): boolean {
  if (readAllergyStatement(name) || isPlaceholder(name)) return false;
  if (NONE_KNOWN.test(name)) return EXCEPTION.test(name);
  if (headed) return !/^(no|not|none)\b/i.test(name) && !name.endsWith(':');
  // Under "No known allergies", a line such as "Status: Active" is about that statement.
  if (
    name.endsWith(':') ||
    ((NONE_KNOWN.test(narrative) || NO_INFORMATION.test(narrative)) && /[:\d]|^active$/i.test(name))
  )
    return false;
  // What follows the name qualifies it: "Penicillin (rash, no swelling)".
  const [head = ''] = name.split(/[(,:;]| [-–] /);
  const denied = /\b(not allergic|no allerg|no reaction|negative|tolerat)/i.test(name);
  const labelled = /allerg/i.test(head) && deniesAnything(name);
  return isName(head) && !denied && !labelled && !deniesAnything(head) && !REMARK.test(head);
}

function isUnnamed(record: SourceRecord): boolean {
  return record.type === 'item' && record.fields.title.startsWith('Unnamed substance');
}

/** The substance that an entry is about, whether it says allergic or not. */
function substanceIn(record: SourceRecord): string[] {
  if (record.type === 'skipped') return record.reason === NOT_ALLERGIC ? [record.subject] : [];
  return record.type === 'item' && !record.fields.asserts_none && !isUnnamed(record)
    ? [record.fields.title]
    : [];
}

/** A section with no entries, whose text lists no substance. */
function readStatement(section: Element, listings: Listing[], entry: Entry): SourceRecord[] {
  const { narrative, at } = entry;
  if (!isName(narrative)) return [];
  const said = listings.length === 1 ? (listings[0]?.name ?? '') : narrative;
  const statement = readAllergyStatement(said);
  if (statement && NONE_KNOWN.test(said) && !attribute(section, '', 'nullFlavor'))
    return [entry.item({ kind: 'allergy', title: said, active: true })];
  const reason = `The section has no coded entries. Its text says ${quoted(narrative)}`;
  const report = skipped(at, 'allergy', 'Allergies', reason);
  if (statement || NO_INFORMATION.test(narrative)) return [report];
  return [report, textAsNote('Allergies', entry)];
}

/** Adds the allergies that the section's text lists and its coded entries leave out. */
export function withUncodedAllergies(section: Element, coded: SourceRecord[], entry: Entry): SourceRecord[] {
  const listings = listingsIn(first(section, 'text'));
  const named = [...new Set(coded.flatMap(substanceIn))];
  // Beside named entries, loose text is their reactions and remarks. Only a headed column can show a gap.
  const listed = listings.filter(
    (listing) => namesSubstance(listing, entry) && (listing.headed || named.length === 0),
  );
  if (new Set(listed.map(({ name }) => name)).size <= named.length)
    return coded.length > 0 ? coded : readStatement(section, listings, entry);

  const known = new Set(named.map((name) => foldWords(name)[0]));
  const added = listed
    .filter(({ name }) => !foldWords(name).some((word) => known.has(word)))
    .map(({ name, detail, active }) =>
      entry.item({
        kind: 'allergy',
        title: name,
        detail,
        active,
        notices: ['It is only in the document’s text, with no coded entry. Confirm it with the patient'],
      }),
    );
  // Lines that were not taken for allergies may still hold one, so a person gets to read them.
  const unread = listings.some(
    (one) => !one.headed && !listed.includes(one) && !readAllergyStatement(one.name),
  );
  return [...coded, ...added, ...(unread && named.length === 0 ? [textAsNote('Allergies', entry)] : [])];
}
