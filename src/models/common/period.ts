import * as z from 'zod';
import { addDays, addMonths } from './calendar';
import { plainDate } from './fields';
import { formatDate } from './formats';

/** A run of calendar days, both ends included. */
export const period = z
  .object({ from: plainDate, to: plainDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The period ends before it starts' });
export type Period = z.infer<typeof period>;

/** The calendar month that holds a date. */
export function monthOf(date: string): Period {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** `Jan 5, 2027`, `January 2027` or `Jan 5, 2027 – Feb 4, 2027`. */
export function formatPeriod({ from, to }: Period): string {
  if (from === to) return formatDate(from);
  const month = monthOf(from);
  if (from === month.from && to === month.to) return formatDate(from, 'MMMM YYYY');
  return `${formatDate(from)} – ${formatDate(to)}`;
}

export function commonPeriods(today: string): Record<string, Period> {
  return {
    Today: { from: today, to: today },
    'Last 7 days': { from: addDays(today, -6), to: today },
    'This month': monthOf(today),
    'Last month': monthOf(addMonths(today, -1)),
    'Last 12 months': { from: addDays(addMonths(today, -12), 1), to: today },
  };
}
