import { upperFirst } from 'es-toolkit';
import type { DrugSchedule } from '../schedule';

/** One name in one form, as the picker offers it. */
export interface Product {
  name: string;
  /** The ingredients joined by `/`, in the order in which a strength lists their amounts. */
  generic: string;
  is_brand: boolean;
  schedule: DrugSchedule;
  dosage_form: string;
  strengths: string[];
}

/**
 * A generic product and its brands. Strengths read `5, 10, 20 mg`. A brand that is sold in only
 * some of them, or in its own, lists the amounts after a colon: `Concerta: 18, 27, 36, 54`.
 */
export function line(
  generic: string,
  schedule: DrugSchedule,
  dosage_form: string,
  strengths: string,
  ...brands: string[]
): Product[] {
  const [, amounts = '', unit = ''] = /^(.*?\d)( ?[a-z%].*)$/.exec(strengths) ?? [];
  const product = (name: string, own = amounts): Product => ({
    // A lower-case l reads as a capital I at the start of a name.
    name: upperFirst(name),
    generic,
    is_brand: name !== generic,
    schedule,
    dosage_form,
    strengths: own.split(', ').map((amount) => amount + unit),
  });
  return [
    product(generic),
    ...brands.map((brand) => {
      const [name = brand, own] = brand.split(': ');
      return product(name, own);
    }),
  ];
}

export const TABLET = 'tablet';
export const CAPSULE = 'capsule';
export const ER_TABLET = 'extended-release tablet';
export const ER_CAPSULE = 'extended-release capsule';
export const ODT = 'orally disintegrating tablet';
export const SOLUTION = 'oral solution';
export const ER_SUSPENSION = 'extended-release oral suspension';
export const SUBLINGUAL = 'sublingual tablet';
export const PATCH = 'patch';
export const NASAL = 'nasal spray';
export const INJECTION = 'injection';
