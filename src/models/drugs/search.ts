import { type DrugText, identify } from './identify';
import { namedIn, RELEASE_WORDS, wordsOf } from './names';
import type { PracticeDrug } from './practiceDrug';
import type { Product } from './table/line';
import { PRODUCTS } from './table/products';

const MAX_RESULTS = 30;

function offeredBy(entry: PracticeDrug): Product[] {
  if (identify({ drug_name: entry.name }).products.length > 0 && entry.strengths.length === 0) return [];
  const { name, schedule, strengths } = entry;
  const generic = entry.ingredients ?? name;
  return [
    { name, generic, is_brand: generic !== name, schedule, dosage_form: entry.dosage_form ?? '', strengths },
  ];
}

function searchWords({ name, generic, dosage_form, strengths }: Product): string[] {
  const words = wordsOf(`${name} ${generic} ${dosage_form} ${strengths.join(' ')}`);
  return words.includes('extended') ? [...words, ...RELEASE_WORDS] : words;
}

// Worked out once, since a search runs on every keystroke.
const TABLE_WORDS = new Map(PRODUCTS.map((product) => [product, searchWords(product)]));

/** Products by brand or generic name, closest first, each under the schedule that this practice applies. */
export function searchDrugs(query: string, practiceList: readonly PracticeDrug[] = []): Product[] {
  const typed = wordsOf(query);
  const [first] = typed;
  if (!first) return [];
  const all = [...practiceList.flatMap(offeredBy), ...PRODUCTS];
  let matches = all.filter((product) => {
    const words = TABLE_WORDS.get(product) ?? searchWords(product);
    return typed.every((part) => words.some((word) => word.startsWith(part)));
  });
  if (matches.length === 0) {
    const { ingredients } = namedIn(query);
    matches = all.filter(
      ({ generic }) =>
        ingredients.length > 0 && ingredients.every((name) => generic.split('/').includes(name)),
    );
  }
  const distance = ({ name }: Product): number => {
    const words = wordsOf(name);
    if (words[0]?.startsWith(first)) return name.includes('/') ? 1 : 0;
    return words.some((word) => word.startsWith(first)) ? 2 : 3;
  };
  return matches
    .map((product) => ({ product, away: distance(product) }))
    .sort((a, b) => a.away - b.away)
    .slice(0, MAX_RESULTS)
    .map(({ product }) => {
      const text = { drug_name: product.name, dosage_form: product.dosage_form };
      return { ...product, schedule: identify(text, practiceList).schedule ?? product.schedule };
    });
}

/** The strengths in which a named drug comes in one form. */
export function strengthsFor(
  { drug_name, dosage_form }: DrugText,
  practiceList: readonly PracticeDrug[],
): string[] {
  const added = practiceList.filter(({ name }) => name.toLowerCase() === drug_name.toLowerCase());
  const { products } = identify({ drug_name, dosage_form }, practiceList);
  const exact = products.filter((product) => product.dosage_form === dosage_form);
  return [
    ...new Set([...(exact.length > 0 ? exact : products), ...added].flatMap(({ strengths }) => strengths)),
  ];
}
