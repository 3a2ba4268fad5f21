import { namedIn, wordsOf } from './names';
import { INGREDIENTS } from './table/ingredients';
import { PRODUCTS } from './table/products';
import { LABEL_WORDS, ORDINARY_DRUGS, ORDINARY_STEMS, SUPPLEMENTS_AND_SUPPLIES } from './table/ordinary';

export type NameList = 'medication' | 'allergy';

// Common allergens that no drug in the table contains or is related to.
const UNRELATED_ALLERGEN =
  /\b(ace|iodine|contrast|latex|adhesive|tape|nickel|pollen|dander|mou?ld|dust|mites?|ragweed|grass|bees?|wasps?|venom|cats?|dogs?|seasonal|shellfish|shrimp|fish|eggs?|wheat|strawberr(y|ies)|nuts?)\b/;

const SEPARATOR = /[,;+&\n]|\/(?=\D)|(?<=[a-z])-(?=[a-z])|\b(?:and|with|or|also|plus)\b/i;
const INDICATION = /\bfor\b.*/i;
/** A drug given by its purpose, in words that elsewhere only stand beside a name. */
const DESCRIBED =
  /\b(?:pain|cough) (?:pill|medication|drug|patch|syrup|tablet)|\b(?:pill|medication|drug|patch|syrup)(?:e?s)? for\b/i;
const SHORTEST_NAME = 3;

/** Everything that the table's products are made of, partners such as acetaminophen included. */
const IN_PRODUCTS = new Set(PRODUCTS.flatMap(({ generic }) => generic.split('/')));

function isOrdinary(list: NameList, word: string): boolean {
  return (
    ORDINARY_DRUGS.has(word) ||
    ORDINARY_STEMS.test(word) ||
    (list === 'medication' && SUPPLEMENTS_AND_SUPPLIES.has(word))
  );
}

/** Text with no word long enough to be a name may still mean a drug: `pain pills`, or an allergy to `T3`. */
function isNameless(list: NameList, part: string): boolean {
  const isAbbreviation = list === 'allergy' && /^\W*[a-z]{1,2}\W*\d?\W*$/i.test(part);
  return !isAbbreviation && !DESCRIBED.test(part);
}

/** Whether one drug's worth of text is known, or null when it holds nothing that could be a name. */
function isKnownPart(list: NameList, part: string): boolean | null {
  const { ingredients, classes } = namedIn(part);
  const isControlled = ingredients.some((name) => INGREDIENTS.get(name)?.schedule);
  if (isControlled || (list === 'allergy' && classes.length > 0 && ingredients.length === 0)) return true;
  if (list === 'allergy' && UNRELATED_ALLERGEN.test(wordsOf(part).join(' '))) return true;

  const words = wordsOf(part.replace(INDICATION, '')).filter(
    (word) => word.length >= SHORTEST_NAME && !/\d/.test(word) && !LABEL_WORDS.has(word),
  );
  if (words.length === 0) return isNameless(list, part) ? null : false;
  // A partner may stand beside a misspelt opioid, so there every word must be known.
  const judged = ingredients.some((name) => IN_PRODUCTS.has(name)) ? words : words.slice(0, 1);
  return judged.every((word) => isOrdinary(list, word) || namedIn(word).ingredients.length > 0);
}

/** Whether the checks know what a chart entry names. In a list of several, a known name does not hide another. */
export function isKnownName(list: NameList, text: string): boolean {
  const parts = text.split(SEPARATOR).map((part) => isKnownPart(list, part));
  return parts.includes(true) && !parts.includes(false);
}

/** The ingredients that a misspelt entry is taken for, or null when it needed no guess. */
export function guessedAs(text: string): string | null {
  const { guessed, ingredients, classes } = namedIn(text);
  return guessed ? (ingredients.length > 0 ? ingredients : classes).join(' with ') : null;
}

const MAX_COMPLETIONS = 6;

/** Names that begin as typed, so that fewer are misspelt. */
export function nameCompletions(typed: string): string[] {
  const start = typed.trim().toLowerCase();
  if (start.length < SHORTEST_NAME) return [];
  const names = [...INGREDIENTS.keys(), ...PRODUCTS.map(({ name }) => name), ...ORDINARY_DRUGS];
  const matching = names
    .filter((name) => name.toLowerCase().startsWith(start))
    .map((name) => name.charAt(0).toUpperCase() + name.slice(1));
  return [...new Set(matching)].sort().slice(0, MAX_COMPLETIONS);
}

/** What to tell whoever is typing an entry, while the patient can still be asked. */
export function nameAdvice(list: NameList, typed: string): string | null {
  const isUnfinished = typed.trim().length <= SHORTEST_NAME || nameCompletions(typed).length > 0;
  if (isUnfinished) return null;
  const meant = guessedAs(typed);
  if (meant) return `Read as ${meant}. Check the spelling.`;
  return isKnownName(list, typed) ? null : 'The safety checks do not know this name.';
}
