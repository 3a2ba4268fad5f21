import * as z from 'zod';

export const INVALID_DATE = 'Enter a real date as MM/DD/YYYY';

export const id = z.guid('Not a valid id').toLowerCase();
export const byId = z.object({ id });

/** The version of a record that its editor or signer saw. */
export const version = z.int('Version is required').min(1).max(1_000_000);

const inRange = (value: string): boolean => value >= '1850' && value < '2200';

/** A moment, as ISO 8601 with an offset. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Not a valid time' })
  .refine(inRange, 'Check the year');

/** A calendar day, `YYYY-MM-DD`. It never passes through a time zone. */
export const plainDate = z.iso.date(INVALID_DATE).refine(inRange, 'Check the year');

// PostgreSQL cannot store NUL, and half a surrogate pair would not come back as it was sent.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text that may be empty. */
export function text(label: string, max: number): z.ZodString {
  return z
    .string(`${label} is required`)
    .trim()
    .max(max, `${label} can be at most ${max.toLocaleString('en-US')} characters`)
    .refine((value) => !UNSTORABLE.test(value), `${label} has a character that cannot be stored`);
}

export function requiredText(label: string, max: number): z.ZodString {
  return text(label, max).min(1, `${label} is required`);
}

/** Text that may be left out. Blank becomes null; absent stays absent, so a PATCH leaves it alone. */
export function optionalText(
  label: string,
  max: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return text(label, max)
    .nullable()
    .transform((value) => value || null)
    .optional();
}

export function listOf<S extends z.ZodType>(item: S): z.ZodObject<{ items: z.ZodArray<S> }> {
  return z.object({ items: z.array(item) });
}
