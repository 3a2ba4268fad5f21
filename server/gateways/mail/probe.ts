import type { Finding } from '../../../src/models/operations/check';
import type { Platform } from '../../platform';
import { mailTransport } from './sendMail';

/** Connects and signs in, and sends nothing. */
export async function probeMail({ settings }: Pick<Platform, 'settings'>): Promise<Finding> {
  if (!settings.SMTP_URL) {
    return {
      state: 'off',
      detail: 'Administrators hand over invitation and reset links themselves',
      remedy: 'To have them e-mailed, run "practice-platform credential set SMTP_URL" and set MAIL_FROM.',
    };
  }
  const { host } = new URL(settings.SMTP_URL);
  try {
    await (await mailTransport(settings.SMTP_URL)).verify();
    return { state: 'ok', detail: `${host} accepts the connection` };
  } catch (error) {
    const refusedLogin = (error as { code?: string }).code === 'EAUTH';
    return {
      state: 'failed',
      detail: refusedLogin
        ? `${host} refused the user name or password`
        : `${host} cannot be reached securely`,
      remedy: 'Check SMTP_URL: percent-encode its password, and use a port with TLS or STARTTLS.',
    };
  }
}
