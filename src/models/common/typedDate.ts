const ISO = /^(\d{4})-(\d{2})-(\d{2})$/;
const TYPED = /^(\d{1,2})\/(\d{1,2})\/(\d{4})$/;

/** `03/07/1985` from `1985-03-07`. Anything else is someone's unfinished typing, and is left alone. */
export function typedFromDate(date: string): string {
  return date.replace(ISO, '$2/$3/$1');
}

/** `1985-03-07` from `3/7/1985`. Unfinished typing is returned as it is, for the schema to refuse. */
export function dateFromTyped(typed: string): string {
  const [, month, day, year] = TYPED.exec(typed) ?? [];
  return month && day ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : typed;
}

/** Puts in the slashes as digits arrive, since a phone's number pad has none. */
export function maskTypedDate(input: string): string {
  if (ISO.test(input.trim())) return typedFromDate(input.trim());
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
