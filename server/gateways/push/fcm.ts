import { importPKCS8, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { ALERT_TEXT, type Alert } from '../../../src/models/push/alert';
import { retryAfterMs } from '../retryAfter';
import {
  ALERT_LIFETIME_SECONDS,
  backOff,
  PUSH_TIMEOUT_MS,
  type PushOutcome,
  type PushSender,
} from './outcome';
import type { ServiceAccount } from './settings';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const FCM_ERROR = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

const grant = z.object({ access_token: z.string(), expires_in: z.number() });
const refusal = z.object({
  error: z.object({
    details: z.array(z.object({ '@type': z.string(), errorCode: z.string().max(60).optional() })),
  }),
});

class CredentialsRefused extends Error {}

export interface FcmOptions {
  account: ServiceAccount;
  url: string;
  tokenUrl: string;
}

// Google's own library fixes the token address, so a test could not keep the exchange on loopback.
async function exchangeKey({ account, tokenUrl }: FcmOptions): Promise<z.infer<typeof grant>> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT', kid: account.private_key_id })
    .setIssuer(account.client_email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(await importPKCS8(account.private_key, 'RS256'));
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    redirect: 'error',
    signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
  });
  const reply: unknown = await response.json();
  if ([400, 401, 403].includes(response.status)) throw new CredentialsRefused();
  return grant.parse(reply);
}

function messageOf(token: string, alert: Alert): object {
  return {
    token,
    notification: { body: ALERT_TEXT[alert.kind] },
    data: { kind: alert.kind, target_id: alert.target_id },
    android: { priority: 'HIGH', ttl: `${ALERT_LIFETIME_SECONDS}s`, notification: { tag: alert.target_id } },
  };
}

async function outcomeOf(response: Response, attempt: number): Promise<PushOutcome> {
  const reply: unknown = await response.json().catch(() => null);
  if (response.ok) return { result: 'accepted' };
  const code = refusal
    .safeParse(reply)
    .data?.error.details.find((each) => each['@type'] === FCM_ERROR)?.errorCode;
  const reason = code ?? `HTTP ${response.status}`;
  // The payload never varies, so an invalid argument can only be the token. The code decides,
  // not the status: a wrong project id also answers 404, and must not cost every token.
  if (code === 'UNREGISTERED' || code === 'INVALID_ARGUMENT') return { result: 'dead', reason };
  if (response.status !== 429 && response.status < 500) return { result: 'misconfigured', reason };
  const wait = backOff(response.status === 429 ? 60 : 10, attempt);
  const asked = Math.ceil((retryAfterMs(response.headers.get('retry-after')) ?? 0) / 1000);
  return { result: 'retry', reason, afterSeconds: Math.max(wait, Math.min(asked, ALERT_LIFETIME_SECONDS)) };
}

/** Sends through the FCM HTTP v1 API. */
export function createFcmSender(options: FcmOptions): PushSender {
  const address = new URL(`/v1/projects/${options.account.project_id}/messages:send`, options.url);
  const bearers = new LRUCache<'bearer', string>({
    max: 1,
    ttl: 1,
    async fetchMethod(_key, _stale, entry) {
      const { access_token, expires_in } = await exchangeKey(options);
      entry.options.ttl = Math.max(1, expires_in - 300) * 1000;
      return access_token;
    },
  });

  async function post(message: object, forceRefresh: boolean): Promise<Response> {
    const bearer = await bearers.forceFetch('bearer', { forceRefresh });
    return fetch(address, {
      method: 'POST',
      headers: { authorization: `Bearer ${bearer}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message }),
      redirect: 'error',
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
  }

  return {
    async send({ token }, alert, attempt) {
      const message = messageOf(token, alert);
      try {
        const response = await post(message, false);
        const outcome = await outcomeOf(response, attempt);
        const bearerLapsed = outcome.result === 'misconfigured' && outcome.reason === 'HTTP 401';
        return bearerLapsed ? await outcomeOf(await post(message, true), attempt) : outcome;
      } catch (error) {
        if (error instanceof CredentialsRefused)
          return { result: 'misconfigured', reason: 'service account refused' };
        return { result: 'retry', reason: 'no answer', afterSeconds: backOff(10, attempt) };
      }
    },
    close: async () => bearers.clear(),
  };
}
