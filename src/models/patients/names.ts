export interface Named {
  first_name: string;
  last_name: string;
}

/** `RIVERA, Ana`: the banner's form, in which the family name cannot be mistaken. */
export function bannerName({ first_name, last_name }: Named): string {
  return `${last_name.toUpperCase()}, ${first_name}`;
}

/** `Rivera, Ana`, as entered, for lists. */
export function listName({ first_name, last_name }: Named): string {
  return `${last_name}, ${first_name}`;
}

/** `Ana Rivera`, for sentences. */
export function fullName({ first_name, last_name }: Named): string {
  return `${first_name} ${last_name}`;
}

/** Alphabetical, with Garcia before Garcia-Lopez. */
export function byName(a: Named, b: Named): number {
  return a.last_name.localeCompare(b.last_name, 'en') || a.first_name.localeCompare(b.first_name, 'en');
}

// Unicode does not decompose these into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** The words of a name in lower case, without accents or apostrophes: `O’Grady-Bél` is `ogrady`, `bel`. */
export function foldWords(text: string): string[] {
  if (/^[a-z]+$/i.test(text)) return [text.toLowerCase()];
  const folded = text
    .replace(/['’‘ʼʻ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[øłđðıßæœþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return folded.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** A name as one folded word: `De La Cruz` is `delacruz`. */
export function foldName(text: string): string {
  return foldWords(text).join('');
}
