import type { Transporter } from 'nodemailer';
import type { Platform } from '../../platform';
import type { Settings } from '../../settings';
import { bareHost, isLoopback } from '../addresses';

// An administrator waits for the answer, and is shown the link if there is none.
const TIMEOUT_MS = 4000;

/** Plain text, and never about a patient. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function hasMail({ SMTP_URL }: Pick<Settings, 'SMTP_URL'>): boolean {
  return SMTP_URL !== undefined;
}

/** Built from the address's parts, so that no option in its query string can turn TLS off. */
export async function mailTransport(address: string): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const { protocol, hostname, port, username, password } = new URL(address);
  const secure = protocol === 'smtps:';
  return createTransport({
    host: bareHost(hostname),
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLoopback(hostname),
    ignoreTLS: isLoopback(hostname),
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });
}

/** Whether the mail server accepted the message. False, never an error, when there is none or it fails. */
export async function sendMail(
  { settings, publicUrl, log }: Pick<Platform, 'settings' | 'publicUrl' | 'log'>,
  mail: Mail,
): Promise<boolean> {
  if (!settings.SMTP_URL) return false;
  try {
    const from = settings.MAIL_FROM ?? `no-reply@${new URL(publicUrl).hostname}`;
    await (await mailTransport(settings.SMTP_URL)).sendMail({ from, ...mail });
    return true;
  } catch (error) {
    // The message of a refusal quotes the recipient.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    log.warn({ code, responseCode }, 'mail was not sent');
    return false;
  }
}
