import { readAllergyStatement } from '../../../../src/models/chart/allergies';
import type { AllergyScope } from '../../../../src/models/chart/clinicalItem';
import { all, attribute, first, textOf, type Element } from '../files/xml';
import { NOT_ALLERGIC } from '../../../../src/models/imports/importRun';
import { skipped, type SourceRecord } from '../records/record';
import { joined, quoted } from '../records/text';
import { deniesAnything, isAllergyKind, isName, isPlaceholder, saysOnlyNone } from '../records/wording';
import { codeOf, isNegated, namesOf, related, standingOf, statusCodeOf, wordsOf, type Entry } from './entry';

// SNOMED's kinds of allergy, which say what a negated entry denies.
const DRUG_KINDS = ['416098002', '419511003', '59037007'];
const NARROW_KINDS = ['414285001', '418471000', '235719002', '426232007', '232347008'];

/** SNOMED's "substance", "drug or medicament" and their like, which name nothing in particular. */
const ANY_SUBSTANCE = new Map<string | null, AllergyScope>([
  ['105590001', 'all'],
  ['410942007', 'drug'],
  ['373873005', 'drug'],
  ['255620007', 'other'],
]);
const ENTITY = 'participant/participantRole/playingEntity';

export const NO_INFORMATION =
  /no (\w+ ){0,2}(information|data)\b|\b(not|none|no (\w+ )?allerg\w+)( \w+){0,2}? (available|recorded|documented|entered|asked|assessed|on file)|unable to/i;
export const NONE_KNOWN = /no known|\bnk[dm]?a\b/i;

const isInformative = (text: string): boolean =>
  isName(text) && !isPlaceholder(text) && !/^none\b/i.test(text);

function severityOf(observation: Element, entry: Entry): string | undefined {
  const severity = related(observation).find((inner) => attribute(inner, 'code', 'code') === 'SEV');
  return namesOf(first(severity, 'value'), entry).find(isInformative);
}

function reactionsOf(observation: Element, entry: Entry): string[] {
  return all(observation, 'entryRelationship').flatMap((link) => {
    const reaction = first(link, 'observation');
    const isReaction =
      attribute(link, '', 'typeCode') === 'MFST' ||
      all(reaction, 'templateId').some(
        (id) => attribute(id, '', 'root') === '2.16.840.1.113883.10.20.22.4.9',
      );
    if (!reaction || !isReaction || isNegated(reaction) || attribute(reaction, '', 'nullFlavor')) return [];
    const value = first(reaction, 'value');
    const code = codeOf(value);
    const names = [...namesOf(value, entry), wordsOf(first(reaction, 'text'), entry)];
    const name = names.find(isInformative) ?? (code && `Reaction code ${code}`);
    const severity = severityOf(reaction, entry);
    return name ? [severity ? `${name} (${severity})` : name] : [];
  });
}

function substanceOf(observation: Element, entry: Entry): { names: string[]; code: string | null } {
  const entity = first(observation, ENTITY);
  const code = codeOf(first(entity, 'code'));
  const names = [
    ...namesOf(first(entity, 'code'), entry),
    wordsOf(first(entity, 'name'), entry) || textOf(entity),
  ];
  return {
    names: names.filter((name) => isName(name) && !isAllergyKind(name)),
    code: ANY_SUBSTANCE.has(code) ? null : code,
  };
}

function narrativeNamesOf(observation: Element, entry: Entry): string[] {
  const value = first(observation, 'value');
  const names = [wordsOf(first(value, 'originalText'), entry), wordsOf(first(observation, 'text'), entry)];
  return [...names, ...namesOf(value, entry)].filter((name) => isName(name) && !isAllergyKind(name));
}

function scopeOf(observation: Element): AllergyScope {
  const kind = codeOf(first(observation, 'value')) ?? '';
  return DRUG_KINDS.includes(kind) ? 'drug' : NARROW_KINDS.includes(kind) ? 'other' : 'all';
}

/** The widest statement in a section's text: "No known food allergies" alone says nothing of drugs. */
function scopeIn(narrative: string): AllergyScope | undefined {
  const said = narrative.match(/no known [\w ,/]{0,40}?allerg\w+( to \w+)?|\bnk[dmf]?a\b/gi) ?? [];
  const scopes = said.map(
    (words) => readAllergyStatement(words) ?? (/drug|medic/i.test(words) ? 'drug' : 'other'),
  );
  return (['all', 'drug', 'other'] as const).find((scope) => scopes.includes(scope));
}

/** What the source adds to a named allergy besides its reactions: criticality and comments. */
function remarksOn(concern: Element, observation: Element, entry: Entry): string[] {
  const critical = related(observation).some((inner) => attribute(inner, 'value', 'code') === 'CRITH');
  const comments = [...new Set([observation, concern])]
    .flatMap((act) => all(act, 'entryRelationship/act'))
    .filter((act) => attribute(act, 'code', 'code') === '48767-8')
    .map((act) => wordsOf(first(act, 'text'), entry));
  return [critical ? 'High risk' : '', ...comments].filter(isInformative);
}

/** A negated entry without a substance says "none known", unless the text for people says otherwise. */
function readDenial(concern: Element, observation: Element, entry: Entry): SourceRecord {
  const { narrative } = entry;
  const noneKnown = NONE_KNOWN.test(narrative);
  if (
    !noneKnown &&
    (entry.unanswered || /^(NI|UNK|ASKU|NASK|NAV)$/.test(attribute(observation, '', 'nullFlavor')))
  )
    return skipped(entry.at, 'allergy', 'Allergies', 'Coded both as none known and as no information');
  if (!noneKnown && (NO_INFORMATION.test(narrative) || (isName(narrative) && !deniesAnything(narrative))))
    return skipped(
      entry.at,
      'allergy',
      'Allergies',
      `Coded as none known, but the text says ${quoted(narrative)}`,
    );
  const worded = narrativeNamesOf(observation, entry).map((name) => readAllergyStatement(name));
  const substance = ANY_SUBSTANCE.get(codeOf(first(observation, `${ENTITY}/code`)));
  const scopes = [scopeOf(observation), substance, scopeIn(narrative), ...worded];
  return entry.item({
    kind: 'allergy',
    title: '',
    ...standingOf(concern, observation, entry),
    notices:
      isName(narrative) && !saysOnlyNone(narrative)
        ? [`Filed as none known. Check that the text lists no allergy: ${quoted(narrative)}`]
        : [],
    // Where code and text differ, the narrower claim is the safe one.
    asserts_none: (['other', 'drug'] as const).find((scope) => scopes.includes(scope)) ?? 'all',
  });
}

function readAllergy(concern: Element, observation: Element, entry: Entry): SourceRecord {
  const { names, code } = substanceOf(observation, entry);
  const reactions = reactionsOf(observation, entry);
  const standing = standingOf(concern, observation, entry);
  const notices: string[] = [];
  const candidates = [...names, ...narrativeNamesOf(observation, entry)];
  const title = candidates.find((name) => !isPlaceholder(name)) ?? candidates[0] ?? '';

  if (isNegated(observation)) {
    const named = names.some(
      (name) => !readAllergyStatement('', code) && !saysOnlyNone(name) && !isPlaceholder(name),
    );
    if (!named && (!code || readAllergyStatement('', code))) return readDenial(concern, observation, entry);
    // Some systems set the negation on real allergies. A reaction, or a text that denies nothing, gives them away.
    const said = entry.narrative.replace(/\bnot (available|recorded|specified|documented)\b/gi, '');
    if (reactions.length === 0 && (deniesAnything(said) || !isName(said)))
      return skipped(entry.at, 'allergy', title, NOT_ALLERGIC);
    notices.push(
      'The source marks it as negated but also lists it, so it is kept. Confirm it with the patient',
    );
  }
  if (!standing.active && statusCodeOf(concern) === 'active')
    notices.push(
      'The source marks it both active and ended. It is filed as inactive: confirm it with the patient',
    );

  // A severity or a comment on an empty entry must not turn it into an allergy.
  const real = reactions.length > 0 || (isInformative(title) && !readAllergyStatement(title, code));
  const kindCode = codeOf(first(observation, 'value'));
  return entry.item({
    kind: 'allergy',
    title,
    code: code ?? (readAllergyStatement('', kindCode) ? kindCode : null),
    detail: real
      ? joined([...reactions, severityOf(observation, entry), ...remarksOn(concern, observation, entry)])
      : null,
    notices,
    ...standing,
  });
}

/** An allergy for each substance that an observation names. */
export function readAllergies(concern: Element, observation: Element, entry: Entry): SourceRecord[] {
  const substances = all(observation, 'participant').filter((one) =>
    first(one, 'participantRole/playingEntity'),
  );
  if (substances.length < 2) return [readAllergy(concern, observation, entry)];
  const rest = observation.content.filter((child) => !substances.includes(child as Element));
  return substances.map((one) => readAllergy(concern, { ...observation, content: [...rest, one] }, entry));
}
