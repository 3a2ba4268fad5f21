import type { DrugClass } from './drugClass';
import { CLASS_NAMES, COMBINATION_NAMES, INGREDIENTS } from './table/ingredients';
import { PRODUCTS } from './table/products';

/** Lower-case words and numbers, without accents or punctuation: `Oxycodone5mg` is `oxycodone 5 mg`. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\p{M}\p{Cf}]/gu, '')
      .toLowerCase()
      .match(/[a-z]+|\d+(?:\.\d+)?/g) ?? []
  );
}

/** Words that mark a slow-release product. */
export const RELEASE_WORDS: ReadonlySet<string> = new Set(
  'er xr cr sr la cd xl extended sustained oros spansule dospan extentabs contin'.split(' '),
);

interface Meaning {
  ingredients: string[];
  classes?: DrugClass[];
  /** A brand's name without its suffix: Adderall XR is `adderall`. */
  brand?: string;
}

const SUFFIXES = new Set([...RELEASE_WORDS, 'odt', 'pm', 'p', 'ac', 'wc', 'cg', 'xg', 'ex', 'cdx']);

export function brandStem(name: string): string {
  const words = wordsOf(name);
  // "MS Contin" would leave "MS", which is also magnesium sulfate and multiple sclerosis.
  const stem = words.filter((word) => !SUFFIXES.has(word)).join(' ');
  return stem.length > 3 ? stem : words.join(' ');
}

const meanings = new Map<string, Meaning>();
function define(names: string[], meaning: Meaning): void {
  for (const name of names) meanings.set(wordsOf(name).join(' '), meaning);
}
for (const { name, aliases } of INGREDIENTS.values()) define([name, ...aliases], { ingredients: [name] });
for (const [generic, names] of Object.entries(COMBINATION_NAMES))
  define(names, { ingredients: generic.split('/') });
for (const [name, names] of Object.entries(CLASS_NAMES))
  define(names, { ingredients: [], classes: [name as DrugClass] });
for (const { name, generic } of PRODUCTS.filter((product) => product.is_brand)) {
  const brand = brandStem(name);
  define([name, brand, name.replace(/\W/g, '')], { ingredients: generic.split('/'), brand });
}

const LONGEST_NAME = 4;
// Shorter names are one slip away from too many other words.
const SHORTEST_GUESS = 7;
const guessable = [...meanings.keys()].filter((name) => name.length >= SHORTEST_GUESS && !name.includes(' '));

/** One letter added, dropped or changed, or two neighbours swapped. */
function isOneSlipFrom(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let same = 0;
  while (same < a.length && a[same] === b[same]) same += 1;
  const [x, y] = [a.slice(same), b.slice(same)];
  const swapped = x[0] === y[1] && x[1] === y[0] && x.slice(2) === y.slice(2);
  return swapped || x.slice(1) === y.slice(1) || x.slice(1) === y || x === y.slice(1);
}

/** A name as it sounds, so that `Zanex` is `Xanax` and `vivance` is `Vyvanse`. */
function soundOf(word: string): string {
  return word
    .replace(/^x/, 'z')
    .replace(/ph/g, 'f')
    .replace(/th/g, 't')
    .replace(/c(?=[eiy])/g, 's')
    .replace(/c/g, 'k')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/(.)\1+/g, '$1');
}

const SHORTEST_SOUND = 6;
// Too short for one slip, but so often written by ear that they are matched by sound.
const SHORT_BUT_COMMON = ['xanax', 'ativan', 'valium', 'ambien', 'norco', 'lyrica', 'ultram'];
const bySound = new Map(
  [...guessable.filter((name) => soundOf(name).length >= SHORTEST_SOUND), ...SHORT_BUT_COMMON].map((name) => [
    soundOf(name),
    name,
  ]),
);

const SHORTEST_START = 8;
const RUN_ON = new Set([...SUFFIXES, 'ir', 'hcl', 'hbr', 'sulfate', 'tab', 'tabs', 'cap', 'caps']);

/** The names meant by a word that is misspelt, run into the next (`oxycodoneAPAP`) or cut short (`hydromorph`). */
function guessNames(word: string): string[] {
  const misspelt = guessable.find((known) => isOneSlipFrom(word, known)) ?? bySound.get(soundOf(word));
  if (misspelt) return [misspelt];
  for (const known of guessable.filter((name) => word.startsWith(name))) {
    const rest = word.slice(known.length);
    if (RUN_ON.has(rest) || meanings.has(rest)) return [known, rest];
  }
  if (word.length < SHORTEST_START) return [];
  const completed = [...INGREDIENTS.keys()].filter((name) => name.startsWith(word));
  return completed.length === 1 ? completed : [];
}

// On its own, as in an allergy list, cod is a fish.
const WITH_COD =
  /(?<=\b(?:apap|acetaminophen|tylenol|asa|caff|caffeine|fioricet|fiorinal|promethazine|phenergan|guaifenesin))(?:[ /-]|with|w\b)+cod\b(?! liver)/gi;

export interface Named {
  ingredients: string[];
  /** The classes of those ingredients, and any class named outright. */
  classes: DrugClass[];
  brand: string | undefined;
  /** A name was recognised only by allowing for a misspelling. */
  guessed: boolean;
}

/** The drugs that free text names. Salts, strengths and other words are passed over. */
export function namedIn(text: string): Named {
  const words = wordsOf(text.replace(WITH_COD, ' codeine'));
  const found: Meaning[] = [];
  let guessed = false;
  for (let at = 0; at < words.length;) {
    let length = Math.min(LONGEST_NAME, words.length - at);
    const phrase = (): string => words.slice(at, at + length).join(' ');
    while (length > 1 && !meanings.has(phrase())) length -= 1;
    const typed = phrase();
    const guesses = meanings.has(typed) ? [] : guessNames(typed);
    found.push(...[typed, ...guesses].flatMap((name) => meanings.get(name) ?? []));
    guessed ||= guesses.length > 0;
    at += length;
  }
  const ingredients = [...new Set(found.flatMap((meaning) => meaning.ingredients))];
  const classes = [
    ...ingredients.flatMap((name) => INGREDIENTS.get(name)?.classes ?? []),
    ...found.flatMap((meaning) => meaning.classes ?? []),
  ];
  return {
    ingredients,
    classes: [...new Set(classes)],
    brand: found.find((meaning) => meaning.brand)?.brand,
    guessed,
  };
}
