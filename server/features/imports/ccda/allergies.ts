import { readAllergyStatement } from '../../../../src/models/chart/allergies';
import type { AllergyScope } from '../../../../src/models/chart/clinicalItem';
import { all, attribute, first, textOf, type Element } from '../files/xml';
import { deniesAnything, isName, isPlaceholder, NOT_ALLERGIC } from '../records/acceptItem';
import { skipped, type SourceRecord } from '../records/record';
import { joined, quoted } from '../records/text';
import { codeOf, isNegated, namesOf, related, standingOf, statusCodeOf, wordsOf, type Entry } from './entry';

// SNOMED's kinds of allergy, which say what a negated entry denies.
const DRUG_KINDS = ['416098002', '419511003', '59037007'];
const NARROW_KINDS = ['414285001', '418471000', '235719002', '426232007', '232347008'];

/** SNOMED's "substance", "drug or medicament" and their like, which name nothing in particular. */
const ANY_SUBSTANCE = ['105590001', '410942007', '373873005', '255620007'];
const A_KIND =
  /^(propensity to )?((drug|food|medication|environmental|substance) )?(adverse reactions?|allerg(y|ies)|intolerance|substance|drug or medica\w+)( to (drug|food|substance)s?)?( \(\w+\))?$/i;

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
  const entity = first(observation, 'participant/participantRole/playingEntity');
  const code = codeOf(first(entity, 'code'));
  if (code && ANY_SUBSTANCE.includes(code)) return { names: [], code: null };
  const names = [
    ...namesOf(first(entity, 'code'), entry),
    wordsOf(first(entity, 'name'), entry) || textOf(entity),
  ];
  return { names: names.filter((name) => isName(name) && !A_KIND.test(name)), code };
}

function narrativeNamesOf(observation: Element, entry: Entry): string[] {
  const value = first(observation, 'value');
  const names = [wordsOf(first(value, 'originalText'), entry), wordsOf(first(observation, 'text'), entry)];
  return [...names, ...namesOf(value, entry)].filter((name) => isName(name) && !A_KIND.test(name));
}

function scopeOf(observation: Element): AllergyScope {
  const kind = codeOf(first(observation, 'value')) ?? '';
  return DRUG_KINDS.includes(kind) ? 'drug' : NARROW_KINDS.includes(kind) ? 'other' : 'all';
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
  const scopes = [scopeOf(observation), ...worded];
  return entry.item({
    kind: 'allergy',
    title: '',
    ...standingOf(concern, observation, entry),
    // Where code and text differ, the narrower claim is the safe one.
    asserts_none: (['other', 'drug'] as const).find((scope) => scopes.includes(scope)) ?? 'all',
  });
}

export function readAllergy(concern: Element, observation: Element, entry: Entry): SourceRecord {
  const { names, code } = substanceOf(observation, entry);
  const reactions = reactionsOf(observation, entry);
  const standing = standingOf(concern, observation, entry);
  const notices: string[] = [];
  const candidates = [...names, ...narrativeNamesOf(observation, entry)];
  const title = candidates.find((name) => !isPlaceholder(name)) ?? candidates[0] ?? '';

  if (isNegated(observation)) {
    const named = names.some((name) => !readAllergyStatement(name, code) && !isPlaceholder(name));
    if (!named && (!code || readAllergyStatement('', code))) return readDenial(concern, observation, entry);
    // Some systems set the negation on real allergies. A reaction, or a text that denies nothing, gives them away.
    if (reactions.length === 0 && (deniesAnything(entry.narrative) || !isName(entry.narrative)))
      return skipped(entry.at, 'allergy', title, NOT_ALLERGIC);
    notices.push(
      'The source marks it as negated but also lists it, so it is kept. Confirm it with the patient',
    );
  }
  if (!standing.active && statusCodeOf(concern) === 'active')
    notices.push(
      'The source marks it both active and ended. It is filed as inactive: confirm it with the patient',
    );

  const kindCode = codeOf(first(observation, 'value'));
  return entry.item({
    kind: 'allergy',
    title,
    code: code ?? (readAllergyStatement('', kindCode) ? kindCode : null),
    detail: joined(reactions.length > 0 ? [...reactions, severityOf(observation, entry)] : []),
    notices,
    ...standing,
  });
}
