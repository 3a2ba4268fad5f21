import * as z from 'zod';

function parse(address: string): URL | null {
  try {
    return new URL(/^[a-z][a-z\d+.-]*:\/\//i.test(address) ? address : `https://${address}`);
  } catch {
    return null;
  }
}

/** A practice's server, from its name or any link to it. Only HTTPS will do. */
export const serverOrigin = z
  .string()
  .trim()
  .min(1, 'Enter your practice’s address')
  .max(2000, 'That is too long to be an address')
  .transform((address, context) => {
    const url = /\s/.test(address) ? null : parse(address);
    const isAddress = url !== null && !url.username && !url.password;
    if (isAddress && url.protocol === 'https:') return url.origin;
    context.addIssue(
      isAddress ? 'The address must start with https://' : 'Enter an address such as clinic.example.org',
    );
    return z.NEVER;
  });
