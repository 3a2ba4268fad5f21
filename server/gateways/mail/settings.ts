import * as z from 'zod';

export const mailSettings = {
  /** `smtps://user:password@host:465`, or `smtp://…:587`, which must offer STARTTLS unless it is on loopback. */
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// address' })
    .optional(),
  /** `Name <address>` or an address. By default, no-reply at the server's public host. */
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address').optional(),
};
