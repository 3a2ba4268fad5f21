// Apart from phone.ts so that showing a number does not load the world's numbering plans.

/** `(212) 555-0123 ext. 45`; a number outside North America stays in international form. */
export function formatPhone(phone: string, extension?: string | null): string {
  const number = phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
  return extension ? `${number} ext. ${extension}` : number;
}

/** A link that dials the number, pauses, then dials the extension. */
export function phoneLink(phone: string, extension?: string | null): string {
  return extension ? `tel:${phone},${extension}` : `tel:${phone}`;
}
