import * as z from 'zod';
import { foldName, type Named } from '../patients/names';

/** What a held patient shares with the chart that they resemble: only a number, some details, or name and birth date. */
export const likeness = z.enum(['number', 'partial', 'namesake']);
export type Likeness = z.infer<typeof likeness>;

type Person = Named & { date_of_birth: string };

/**
 * Which halves of a name, as a list writes it, can be a chart's. Lists shorten first names, add middle
 * names, keep half of a double family name, and put the family name first without a comma.
 */
export function nameFit(written: Named, chart: Named): { first: boolean; last: boolean } {
  if (written.first_name === chart.first_name && written.last_name === chart.last_name)
    return { first: true, last: true };
  const [first, last] = [foldName(written.first_name), foldName(written.last_name)];
  const [ownFirst, ownLast] = [foldName(chart.first_name), foldName(chart.last_name)];
  const whole = first + last;
  if (whole.startsWith(ownLast + ownFirst) || whole === ownFirst + ownLast)
    return { first: true, last: true };
  return {
    first: first.startsWith(ownFirst) || ownFirst.startsWith(first),
    last: last.includes(ownLast) || ownLast.includes(last),
  };
}

export function likenessOf(incoming: Person, chart: Person): Likeness {
  const born = incoming.date_of_birth === chart.date_of_birth;
  const same = (half: keyof Named): boolean => foldName(incoming[half]) === foldName(chart[half]);
  if (born && same('first_name') && same('last_name')) return 'namesake';
  const { first, last } = nameFit(incoming, chart);
  return born || first || last ? 'partial' : 'number';
}
