import * as z from 'zod';

/** Strictest first. */
export const drugSchedule = z.enum(['II', 'III', 'IV', 'V'], 'Choose a schedule');
export type DrugSchedule = z.infer<typeof drugSchedule>;

export function isStricter(a: DrugSchedule, b: DrugSchedule): boolean {
  return drugSchedule.options.indexOf(a) < drugSchedule.options.indexOf(b);
}

export function strictest(first: DrugSchedule, ...others: DrugSchedule[]): DrugSchedule {
  return others.reduce((kept, next) => (isStricter(next, kept) ? next : kept), first);
}
