import { plainDate } from './fields';

export type DateOrder = 'month-first' | 'day-first';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const MONTH_NAME = '(?<month>[a-z]{3,9})';
const YEAR = String.raw`(?<year>\d{4}|\d{2})`;
const GAP = String.raw`[\s,./-]+`;

// `first` and `second` are the month and the day, in whichever order the writer uses.
const SPELLINGS = [
  String.raw`(?<year>\d{4})${GAP}(?<month>\d{1,2}|[a-z]{3,9})${GAP}${DAY}`,
  String.raw`(?<first>\d{1,2})${GAP}(?<second>\d{1,2})${GAP}${YEAR}`,
  String.raw`(?<first>\d{2})(?<second>\d{2})${YEAR}`,
  String.raw`(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})`,
  `${MONTH_NAME}${GAP}${DAY}${GAP}${YEAR}`,
  `${DAY}(?:${GAP})?${MONTH_NAME}(?:${GAP})?${YEAR}`,
].map((spelling) => new RegExp(`^${spelling}$`));

function monthNumber(month: string): string {
  return /^\d/.test(month) ? month : String(MONTHS.findIndex((name) => name.startsWith(month)) + 1);
}

/**
 * Reads `3/7/1985`, `03071985`, `1985-03-07`, `Mar 7, 1985`, `7-Mar-85` and their like as a plain
 * date; null when the text is no real date. A two-digit year is the latest that is not after `latest`.
 */
export function parseTypedDate(
  text: string,
  latest: string,
  order: DateOrder = 'month-first',
): string | null {
  const typed = text.trim().toLowerCase();
  for (const spelling of SPELLINGS) {
    const parts = spelling.exec(typed)?.groups;
    if (!parts) continue;
    const ordered = order === 'month-first' ? [parts.first, parts.second] : [parts.second, parts.first];
    const { year = '', month = ordered[0] ?? '', day = ordered[1] ?? '' } = parts;
    const rest = `${year}-${monthNumber(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
    const century = Number(latest.slice(0, 2));
    const date = year.length === 4 ? rest : `${`${century}${rest}` > latest ? century - 1 : century}${rest}`;
    if (plainDate.safeParse(date).success) return date;
  }
  return null;
}

const ISO = /^(\d{4})-(\d{2})-(\d{2})$/;
const YEAR_BEGUN = /\/(19|20)$/;
const NOT_MONTH_FIRST = /[a-z]|^\s*(1[3-9]|[2-9]\d)/i;

/** `03/07/1985` from `1985-03-07`. Anything else is someone's unfinished typing, and is left alone. */
export function typedFromDate(date: string): string {
  return date.replace(ISO, '$2/$3/$1');
}

/** The date in a field that is still being typed in. Unfinished typing is returned as it is, for the schema to refuse. */
export function dateFromTyped(typed: string, latest: string): string {
  return (!YEAR_BEGUN.test(typed) && parseTypedDate(typed, latest)) || typed;
}

/** Puts in the slashes as digits arrive, since a phone's number pad has none. */
export function maskTypedDate(input: string): string {
  // Keeping only the digits of "May 2 1980" would make it February 19.
  if (NOT_MONTH_FIRST.test(input)) return input;
  const parts = [''];
  for (const character of input) {
    const part = parts.at(-1) ?? '';
    const inYear = parts.length === 3;
    if (!/\d/.test(character)) {
      if (part && !inYear) parts.push('');
    } else if (part.length < (inYear ? 4 : 2)) parts[parts.length - 1] = part + character;
    else if (!inYear) parts.push(character);
  }
  return parts.join('/');
}
