import { stripVTControlCharacters } from 'node:util';

const UNTIDY = /[^!-~ ]|^ | $| {2}/;
const UNSEEN = /[^\P{Cc}\n\t]|[\p{Surrogate}\u200b\ufeff]/gu;

/** Text with its lines kept, without what cannot be seen or stored. */
export function tidyLines(text: string): string {
  return stripVTControlCharacters(text.replace(/\r\n?/g, '\n')).replace(UNSEEN, '').normalize('NFC').trim();
}

/** Text on one line. Anything that is not text or a number counts as empty. */
export function tidy(text: unknown): string {
  if (typeof text !== 'string') return typeof text === 'number' ? String(text) : '';
  return UNTIDY.test(text) ? tidyLines(text).replace(/\s+/g, ' ') : text;
}

/** A value as a message quotes it. */
export function quoted(text: string): string {
  const line = tidy(text);
  return `“${tidy(line.slice(0, 80))}${line.length > 80 ? '…' : ''}”`;
}

/** The distinct parts that are there, or null. */
export function joined(parts: readonly (string | null | undefined)[], separator = '; '): string | null {
  return [...new Set(parts.filter(Boolean))].join(separator) || null;
}

const PREFIX = /^(mr|mrs|ms|miss|mx|dr)\.?$/i;
const SUFFIX = /^(jr|sr|ii|iii|iv|md|m\.d|d\.o|np|pa-c|fnp|aprn|dnp|phd|rn)\.?$/i;
const PARTICLE = /^(de|del|della|di|da|dos|du|la|las|le|los|van|von|der|den|st\.?|bin|al|el)$/i;
const INITIAL = /^\p{L}\.?$/u;

// "Do" is a family name as well as a degree.
const isTitle = (word: string, index: number): boolean =>
  PREFIX.test(word) || SUFFIX.test(word) || (word === 'DO' && index > 1);

/** Splits "Last, First M" or "First M Last". A name of one word has no first name. */
export function splitName(name: string): { first_name: string; last_name: string } {
  let position = 0;
  const [words = [], given] = name
    .split(',')
    .map((part) => part.split(' ').filter((word) => word && !isTitle(word, position++)))
    .filter((part) => part.length > 0);
  if (given) {
    const first = given.filter((word, index) => index === 0 || !INITIAL.test(word));
    return { first_name: first.join(' '), last_name: words.join(' ') };
  }
  const particle = words.findIndex((word, index) => index > 0 && PARTICLE.test(word));
  const start = particle > 0 ? particle : Math.max(words.length - 1, 0);
  const first = words.slice(0, start).filter((word, index) => index === 0 || !INITIAL.test(word));
  return { first_name: first.join(' '), last_name: words.slice(start).join(' ') };
}
