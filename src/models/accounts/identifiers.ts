import * as z from 'zod';

/** The tenth digit of an NPI: Luhn over the card-issuer prefix 80840 and the first nine. */
export function npiCheckDigit(firstNine: string): number {
  const sum = [...`80840${firstNine}`].reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 1 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

/** The seventh digit of a DEA number, from its first six. */
export function deaCheckDigit(firstSix: string): number {
  return [...firstSix].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 1 ? 2 : 1), 0) % 10;
}

export const npi = z
  .string('Enter the NPI')
  .trim()
  .regex(/^\d{10}$/, { error: 'An NPI has 10 digits', abort: true })
  .refine(
    (value) => npiCheckDigit(value.slice(0, 9)) === Number(value[9]),
    'This is not a valid NPI. Check for a mistyped digit.',
  );

/** A DEA number as it is written, with any institutional suffix: `FD1234563` or `FD1234563-A12`. */
export const deaNumber = z
  .string('Enter the DEA number')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z][A-Z9]\d{7}(-[A-Z\d]{1,12})?$/, {
    error: 'A DEA number has 2 letters and 7 digits',
    abort: true,
  })
  .refine(
    (value) => deaCheckDigit(value.slice(2, 8)) === Number(value[8]),
    'This is not a valid DEA number. Check for a mistyped digit.',
  );

export interface DeaParts {
  dea_number: string;
  suffix: string | null;
}

export function splitDeaNumber(written: string): DeaParts {
  return { dea_number: written.slice(0, 9), suffix: written.slice(10) || null };
}

export function formatDeaNumber({ dea_number, suffix }: DeaParts): string {
  return suffix ? `${dea_number}-${suffix}` : dea_number;
}

/** Doubts about a DEA number's letters. They never block: surnames change, and hospitals lend numbers. */
export function deaLetterWarnings(written: string, fullName: string): string[] {
  const { dea_number, suffix } = splitDeaNumber(written);
  const [kind = '', initial = ''] = dea_number;
  const initials = fullName
    .normalize('NFKD')
    .toUpperCase()
    .split(/[\s-]+/)
    .map((word) => word[0]);
  const warnings: string[] = [];
  if (!'ABFGM'.includes(kind)) warnings.push('A prescriber’s number usually starts with A, B, F, G or M.');
  if (!suffix && initial !== '9' && !initials.includes(initial)) {
    warnings.push('The second letter is usually the first letter of the surname.');
  }
  return warnings;
}
