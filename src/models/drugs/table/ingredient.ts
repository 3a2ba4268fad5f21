import type { DrugClass } from '../drugClass';
import type { DrugSchedule } from '../schedule';

export interface Ingredient {
  name: string;
  /** The federal schedule of the substance on its own; null when it is not controlled. */
  schedule: DrugSchedule | null;
  classes: DrugClass[];
  /** Abbreviations, other spellings, and brands that the picker does not offer. */
  aliases: string[];
}

/** Each entry reads `name` or `name: alias, alias`. */
export function group(
  classes: DrugClass[],
  schedule: DrugSchedule | null,
  ...entries: string[]
): Ingredient[] {
  return entries.map((entry) => {
    const [name = entry, aliases] = entry.split(': ');
    return { name, schedule, classes, aliases: aliases?.split(', ') ?? [] };
  });
}
