import * as z from 'zod';
import { foldWords } from '../patients/names';
import { isRetracted, type AllergyScope, type ClinicalItem } from './clinicalItem';
import { shortTitle } from './itemText';

export const allergyState = z.enum(['listed', 'asserts-none', 'not-recorded']);
export type AllergyState = z.infer<typeof allergyState>;

export const ALLERGIES_NOT_RECORDED = 'Allergies not recorded';
export const ALLERGIES_UNAVAILABLE = 'Allergies unavailable';

export const STATEMENT_TITLES = { all: 'No known allergies', drug: 'No known drug allergies' } as const;

/** `no-information` is a placeholder such as "Unknown": neither an allergy nor a statement of none. */
export type AllergyStatement = AllergyScope | 'no-information';

const SNOMED_STATEMENTS = new Map<string, AllergyStatement>([
  ['716186003', 'all'],
  ['160244002', 'all'],
  ['409137002', 'drug'],
  ['429625007', 'other'],
  ['428607008', 'other'],
  ['716184000', 'other'],
  ['1003774007', 'other'],
  ['1631000175102', 'no-information'],
]);

const DENIAL = '(?:(?:patient|pt) )?(?:(?:has )?no|denies(?: any)?)(?: known)?(?: active| history of)?';
const ALLERGY =
  'allerg(?:y|ies)(?: (?:or|and) (?:intolerances|adverse reactions|drug allergies))?(?: known| reported)?(?: situation| finding)?(?: nkd?a)?';
const ON_FILE = '(?:recorded|documented|entered|listed|on (?:file|record))';
const DRUG = '(?:drug|medication|medicine|med)';

// Each matches the whole text, so "NKDA except penicillin" stays an allergy for a person to read.
const WORDINGS = (
  [
    ['all', `nka|n k a|none|none known|nil|nil known|denie[sd]|(?:nka )?${DENIAL} ${ALLERGY}`],
    ['drug', `nk[dm]a|n k d a|(?:nkda )?${DENIAL} ${DRUG} ${ALLERGY}|${DENIAL} allergies to ${DRUG}s?`],
    ['other', `nkfa|${DENIAL} (?:food|environmental|latex|seasonal) ${ALLERGY}`],
    [
      'no-information',
      `unknown|unk|n a|na|tbd|not (?:asked|assessed|reviewed|known|${ON_FILE})|unable to (?:assess|obtain|verify)|` +
        `no (?:allergy )?(?:information|data)(?: available| about allergies| ${ON_FILE})?|` +
        `none (?:noted|reported|${ON_FILE})|no (?:active )?allergies ${ON_FILE}|allergies (?:unknown|not ${ON_FILE})`,
    ],
  ] as const
).map(([statement, wording]) => ({
  statement,
  pattern: new RegExp(`^(?:${wording})(?: per (?:patient|pt))?$`),
}));

/** Recognises `NKDA`, "No known allergies" and their like, by text or SNOMED code. Null for a real allergy. */
export function readAllergyStatement(text: string, code?: string | null): AllergyStatement | null {
  const words = foldWords(text).join(' ');
  const coded = SNOMED_STATEMENTS.get(code ?? '');
  return coded ?? WORDINGS.find(({ pattern }) => pattern.test(words))?.statement ?? null;
}

type AllergyFacts = Pick<ClinicalItem, 'kind' | 'active'> &
  Partial<Pick<ClinicalItem, 'asserts_none' | 'recorded_at' | 'ended_at' | 'end_reason'>>;

export interface AllergyStatus<Item = ClinicalItem> {
  allergy_state: AllergyState;
  /** The active allergies. */
  allergies: Item[];
  /** Who said that there are none, and when. Present exactly when the state is `asserts-none`. */
  allergy_statement: Item | null;
}

function timeOf(at: string | null | undefined): number {
  return at ? Date.parse(at) : 0;
}

/**
 * An empty list never means "none": that takes a statement which covers drugs, and which no
 * allergy has contradicted since, even one that was later stopped.
 */
export function allergyStatusOf<Item extends AllergyFacts>(items: readonly Item[]): AllergyStatus<Item> {
  const entries = items.filter((item) => item.kind === 'allergy' && !isRetracted(item));
  const everListed = entries.filter((item) => !item.asserts_none);
  const allergies = everListed.filter((item) => item.active);
  if (allergies.length > 0) return { allergy_state: 'listed', allergies, allergy_statement: null };

  const contradicted = Math.max(
    0,
    ...everListed.flatMap((item) => [item.recorded_at, item.ended_at].map(timeOf)),
  );
  const [statement = null] = entries
    .filter((item) => item.active && (item.asserts_none === 'all' || item.asserts_none === 'drug'))
    .filter((item) => timeOf(item.recorded_at) >= contradicted)
    .sort((a, b) => timeOf(b.recorded_at) - timeOf(a.recorded_at));
  return {
    allergy_state: statement ? 'asserts-none' : 'not-recorded',
    allergies,
    allergy_statement: statement,
  };
}

/** The allergy state in words. Null stands for a list that failed to load. */
export function describeAllergies(status: AllergyStatus | null): string {
  if (!status) return ALLERGIES_UNAVAILABLE;
  if (status.allergy_state === 'listed') return status.allergies.map(shortTitle).join(', ');
  if (!status.allergy_statement) return ALLERGIES_NOT_RECORDED;
  return STATEMENT_TITLES[status.allergy_statement.asserts_none === 'all' ? 'all' : 'drug'];
}
