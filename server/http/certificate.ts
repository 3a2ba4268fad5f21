import { readFileSync } from 'node:fs';
import type { Server } from 'node:https';
import { createSecureContext } from 'node:tls';
import { OperatorError } from '../operatorError';
import type { Platform } from '../platform';
import type { Settings } from '../settings';

const RENEWAL_POLL_MS = 2000;

export interface Certificate {
  cert: string;
  key: string;
}

export function readCertificate({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings): Certificate | null {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return null;
  try {
    const certificate = {
      cert: readFileSync(TLS_CERT_FILE, 'utf8'),
      key: readFileSync(TLS_KEY_FILE, 'utf8'),
    };
    createSecureContext(certificate);
    return certificate;
  } catch {
    throw new OperatorError(
      `${TLS_CERT_FILE} and ${TLS_KEY_FILE} are not a readable certificate and its key.`,
    );
  }
}

/** Serves a renewed certificate as soon as both of its files are in place. */
export function followRenewals(server: Server, { settings, log }: Platform, serving: Certificate): void {
  let current = serving.cert;
  const poll = setInterval(() => {
    try {
      if (readFileSync(settings.TLS_CERT_FILE ?? '', 'utf8') === current) return;
      const renewed = readCertificate(settings) ?? serving;
      server.setSecureContext(renewed);
      current = renewed.cert;
      log.info('certificate renewed');
    } catch {
      log.warn('the new certificate does not load; the old one is still served');
    }
  }, RENEWAL_POLL_MS).unref();
  server.once('close', () => clearInterval(poll));
}
