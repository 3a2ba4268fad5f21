import { remembered } from '../common/remembered';

export interface Strength {
  /** Milligrams of each ingredient, in the order written. */
  amounts: number[];
  /** What those amounts are in: one tablet or the like, one mL, or one hour of wear. */
  per: 'unit' | 'mL' | 'hour';
}

const NUMBER = String.raw`(?:\d+(?:\.\d+)?|\.\d+)`;
const MASS = String.raw`(?:mcg|ug|mg|g)\b`;
const DENOMINATOR = new RegExp(String.raw`(?:/|\bper\b)\s*(${NUMBER})?\s*(ml|h(?:ou)?rs?|h)\b`);
const WITH_UNIT = new RegExp(String.raw`((?:${NUMBER}\s*[-/]\s*)*${NUMBER})\s*(${MASS})`, 'g');
const BARE = new RegExp(String.raw`^(?:${NUMBER}\s*[-/]\s*)*${NUMBER}$`);
const MILLIGRAMS: Record<string, number> = { mcg: 0.001, ug: 0.001, mg: 1, g: 1000 };

const tidy = (value: number): number => Number(value.toPrecision(10));

/** Reads `5-325 mg`, `5 mg/325 mg`, `10 mg/5 mL` or `25 mcg/hour`, also from within a longer name. */
export function readStrength(text: string): Strength | null {
  const plain = text
    .toLowerCase()
    .replace(/[µμ]/g, 'u')
    .replace(/milligrams?|mgs\b/g, 'mg')
    .replace(/micrograms?/g, 'mcg')
    .replace(/(\d),(\d{3})/g, '$1$2')
    .trim();
  const [, count = '1', measure] = DENOMINATOR.exec(plain) ?? [];
  const per = measure === undefined ? 'unit' : measure === 'ml' ? 'mL' : 'hour';
  const groups = BARE.test(plain) ? [['', plain, 'mg']] : [...plain.matchAll(WITH_UNIT)];
  const amounts = groups.flatMap(([, numbers = '', unit = 'mg']) =>
    numbers.split(/[-/]/).map((amount) => tidy((Number(amount) * (MILLIGRAMS[unit] ?? 1)) / Number(count))),
  );
  const readable = amounts.length > 0 && amounts.every((amount) => amount > 0 && Number.isFinite(amount));
  return readable ? { amounts, per } : null;
}

/** Equal for two ways of writing one strength: `5-325 mg` and `325 MG / 5 MG`. */
export const strengthKey = remembered((text: string): string => {
  const strength = readStrength(text);
  if (!strength) return text.toLowerCase().replace(/\s/g, '');
  return `${strength.amounts.toSorted((a, b) => a - b).join('-')}/${strength.per}`;
});

/** A typed strength in its safe form: `.50mg` becomes `0.5 mg`, and `5.0 mg` becomes `5 mg`. */
export function safeStrength(typed: string): string {
  return typed
    .replace(/(?<![\w.])\.(?=\d)/g, '0.')
    .replace(/(\d)\.0{1,2}(?![\d.])|(\d\.\d?[1-9])0(?![\d.])/g, '$1$2')
    .replace(/(\d)(?=(?:mcg|mg|ml|g)\b)/gi, '$1 ');
}
