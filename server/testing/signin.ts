import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { vi } from 'vitest';
import { enrolBiometricKey, getBiometricChallenge } from '../../src/interfaces/contract/security';
import { answerChallenge, login } from '../../src/interfaces/contract/signin';
import type { ClientKind, SignedIn } from '../../src/models/signin/account';
import type { BiometricAssertion } from '../../src/models/signin/factors';
import type { Account } from '../demo/seed/context';
import { callerFor, type Caller } from './caller';
import { codeOf } from './codes';

/** Moves the process's clock on and holds it there, until `vi.useRealTimers()`. */
export function advanceClock(ms: number): void {
  vi.setSystemTime(Date.now() + ms);
}

export function tokenOf(link: string): string {
  return new URL(link).hash.slice(1);
}

export interface Device extends Caller, SignedIn {
  setCookie: string;
  /** Carries a browser's cookie. */
  headers: Record<string, string>;
}

/** Signs in as a person does, with the password and then a code. */
export async function signInWith(
  url: string,
  { email, password, totp_secret }: Omit<Account, 'id'>,
  { client = 'api', code = codeOf(totp_secret) }: { client?: ClientKind; code?: string } = {},
): Promise<Device> {
  const anonymous = callerFor(url);
  const { challenge } = await anonymous.call(login, { body: { email, password } });
  const { status, body, headers } = await anonymous.attempt(answerChallenge, {
    body: { challenge, code, client },
  });
  if (status !== 200) throw new Error(`Signing in failed: ${body.code}`);
  const setCookie = headers.get('set-cookie') ?? '';
  return {
    ...callerFor(url, body.access_token),
    ...body,
    setCookie,
    headers: { cookie: setCookie.replace(/;.*/, '') },
  };
}

/** Enrols a key as a phone does, and returns what signs the next challenge with it. */
export async function enrolPhoneKey(
  phone: Caller,
  password: string,
): Promise<() => Promise<BiometricAssertion>> {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credential_id = randomUUID();
  async function signChallenge() {
    const { challenge } = await phone.call(getBiometricChallenge);
    const signature = sign('sha256', Buffer.from(challenge), { key: privateKey, dsaEncoding: 'ieee-p1363' });
    return { kind: 'device_key' as const, credential_id, signature: signature.toString('base64url') };
  }
  const public_key = publicKey.export({ format: 'der', type: 'spki' }).toString('base64url');
  await phone.call(enrolBiometricKey, {
    body: { password, registration: { ...(await signChallenge()), public_key } },
  });
  return signChallenge;
}
