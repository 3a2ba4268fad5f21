import type { FieldErrors } from '../common/errors';
import { remembered } from '../common/remembered';
import type { DrugClass } from './drugClass';
import { type QuantityUnit, unitOfForm } from './forms';
import { brandStem, namedIn, RELEASE_WORDS, wordsOf } from './names';
import type { PracticeDrug, PracticeDrugInput } from './practiceDrug';
import { type DrugSchedule, isStricter, strictest } from './schedule';
import { strengthKey } from './strength';
import { INGREDIENTS } from './table/ingredients';
import type { Product } from './table/line';
import { PRODUCTS } from './table/products';

export interface DrugText {
  drug_name: string;
  strength?: string;
  dosage_form?: string;
}

export type PracticeList = readonly Pick<PracticeDrug, 'name' | 'schedule' | 'ingredients' | 'drug_class'>[];

export interface Drug {
  /** The controlled ingredient that history is compared by; for an unlisted drug, its name. */
  ingredient: string;
  ingredients: string[];
  classes: DrugClass[];
  /** Null when neither list knows the drug as controlled. */
  schedule: DrugSchedule | null;
  /** The table or the practice's list has it, as spelled. */
  verified: boolean;
  slow_release: boolean;
  /** The table's products that the text could mean. */
  products: Product[];
}

const recipeOf = (ingredients: string[]): string => ingredients.toSorted().join('/');

const isSlow = (text: string): boolean => wordsOf(text).some((word) => RELEASE_WORDS.has(word));

/** A product with what text is compared by, worked out once: a list identifies hundreds of prescriptions. */
interface Candidate {
  product: Product;
  brand: string | undefined;
  unit: QuantityUnit;
  strengths: string[];
  slow: boolean;
}

const byRecipe = new Map<string, Candidate[]>();
for (const product of PRODUCTS) {
  const recipe = recipeOf(product.generic.split('/'));
  const candidate = {
    product,
    brand: product.is_brand ? brandStem(product.name) : undefined,
    unit: unitOfForm(product.dosage_form),
    strengths: product.strengths.map(strengthKey),
    slow: isSlow(product.dosage_form),
  };
  byRecipe.set(recipe, [...(byRecipe.get(recipe) ?? []), candidate]);
}

/** Applies each test in turn, passing over one that would leave nothing. */
function narrowed(candidates: Candidate[], tests: ((candidate: Candidate) => boolean)[]): Candidate[] {
  return tests.reduce((kept, test) => (kept.some(test) ? kept.filter(test) : kept), candidates);
}

function mainIngredient(ingredients: string[]): string | undefined {
  const controlled = ingredients.toSorted().filter((name) => INGREDIENTS.get(name)?.schedule);
  return controlled.find((name) => INGREDIENTS.get(name)?.classes.includes('opioid')) ?? controlled[0];
}

function entriesFor(name: string, ingredients: string[], list: PracticeList): PracticeList {
  const typed = ` ${wordsOf(name).join(' ')} `;
  return list.filter((entry) => {
    if (typed.includes(` ${wordsOf(entry.name).join(' ')} `)) return true;
    // A stricter schedule for an ingredient holds for its brands and combinations too.
    const named = namedIn(entry.name).ingredients;
    return named.length > 0 && named.every((ingredient) => ingredients.includes(ingredient));
  });
}

/** Works out which drug some text means. Where it could mean several, the strictest schedule wins. */
export function identify(
  { drug_name, strength = '', dosage_form = '' }: DrugText,
  practiceList: PracticeList = [],
): Drug {
  return identified(drug_name, strength, dosage_form, practiceList);
}

// A list identifies the same few drugs hundreds of times.
const identified = remembered(workOut);

function workOut(drug_name: string, strength: string, dosage_form: string, practiceList: PracticeList): Drug {
  const written = namedIn(drug_name);
  const entries = entriesFor(drug_name, written.ingredients, practiceList);
  const added = namedIn(entries.map((entry) => entry.ingredients ?? '').join(' '));
  const ingredients = [...new Set([...written.ingredients, ...added.ingredients])];

  const slow = isSlow(`${drug_name} ${dosage_form}`);
  const unit = unitOfForm(dosage_form || drug_name);
  const dose = strengthKey(strength || drug_name);
  const candidates = narrowed(byRecipe.get(recipeOf(ingredients)) ?? [], [
    (candidate) => candidate.brand === written.brand,
    (candidate) => candidate.unit === unit,
    (candidate) => candidate.strengths.includes(dose),
    (candidate) => candidate.slow === slow,
  ]);
  const products = candidates.map(({ product }) => product);

  const federal = products.length > 0 ? products : ingredients.flatMap((name) => INGREDIENTS.get(name) ?? []);
  const [schedule, ...others] = [...federal, ...entries].flatMap((source) => source.schedule ?? []);
  const classes = [
    ...written.classes,
    ...added.classes,
    ...entries.flatMap((entry) => entry.drug_class ?? []),
  ];
  return {
    ingredient:
      mainIngredient(ingredients) ?? ingredients[0] ?? wordsOf(entries[0]?.name ?? drug_name).join(' '),
    ingredients,
    classes: [...new Set(classes)],
    schedule: schedule ? strictest(schedule, ...others) : null,
    verified: (products.length > 0 || entries.length > 0) && !written.guessed,
    slow_release: slow || (candidates.length > 0 && candidates.every((candidate) => candidate.slow)),
    products,
  };
}

/**
 * One treatment, whatever its brand or dose. A slow-release drug and its immediate-release booster
 * are two treatments: neither replaces the other.
 */
export function treatmentKey(drug: Drug): string {
  return `${drug.ingredient}${drug.slow_release ? ' slow' : ''}`;
}

/** Brands and generics of one treatment at one strength share this key. */
export function doseKey(drug: Drug, strength: string): string {
  return `${treatmentKey(drug)} ${strengthKey(strength)}`;
}

/** A class that two drugs share through their controlled ingredients; partners such as aspirin do not count. */
export function sharedClass(a: Drug, b: Drug): DrugClass | undefined {
  const controlled = (drug: Drug): DrugClass[] => INGREDIENTS.get(drug.ingredient)?.classes ?? drug.classes;
  return controlled(a).find((name) => controlled(b).includes(name));
}

/** Whether two prescriptions are for the same ingredient or class. */
export function isSimilar(a: DrugText, b: DrugText): boolean {
  const [first, second] = [identify(a), identify(b)];
  return first.ingredient === second.ingredient || sharedClass(first, second) !== undefined;
}

/** A practice may tighten a federal schedule, never loosen it. */
export function practiceDrugProblems({
  name,
  ingredients,
  schedule,
}: Pick<PracticeDrugInput, 'name' | 'ingredients' | 'schedule'>): FieldErrors {
  const federal = identify({ drug_name: `${name} ${ingredients ?? ''}` }).schedule;
  return federal && isStricter(federal, schedule)
    ? { schedule: `${name} is schedule ${federal} under federal law. A practice can only be stricter.` }
    : {};
}
