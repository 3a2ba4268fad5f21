import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const INVALID_PHONE = 'Enter a phone number with its area code';

export interface Phone {
  phone: string;
  phone_extension: string | null;
}

/** Reads a number as people write it, American unless it starts with `+`. Null when it cannot be dialled. */
export function parsePhone(text: string): Phone | null {
  const parsed = parsePhoneNumberFromString(text, 'US');
  return parsed?.isValid() ? { phone: parsed.number, phone_extension: parsed.ext ?? null } : null;
}
