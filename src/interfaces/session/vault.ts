import * as base64url from 'jose/base64url';
import type { Account } from '../../models/signin/account';
import { UNLOCK_TRIES, wrongUnlock } from '../../models/signin/lock';
import { device } from '../device/device';

// What a phone keeps in Keychain or Keystore. A browser keeps none of it.
const SIGN_IN = 'sign-in';
const PIN = 'pin';
const PIN_FAILURES = 'pin-failures';
const PBKDF2_ROUNDS = 210_000;

export interface KeptSignIn {
  refresh_token: string;
  /** So that the app can be unlocked and show its cache with no connection. */
  account: Account;
}

async function read<T>(key: string): Promise<T | null> {
  return JSON.parse((await device.secureStorage.get(key)) ?? 'null') as T | null;
}

function write(key: string, value: unknown): Promise<void> {
  return device.secureStorage.set(key, JSON.stringify(value));
}

export const readSignIn = (): Promise<KeptSignIn | null> => read(SIGN_IN);
export const keepSignIn = (signIn: KeptSignIn): Promise<void> => write(SIGN_IN, signIn);

async function hashPin(pin: string, salt: string): Promise<string> {
  const encoder = new TextEncoder();
  const key = await crypto.subtle.importKey('raw', encoder.encode(pin), 'PBKDF2', false, ['deriveBits']);
  const method = { name: 'PBKDF2', hash: 'SHA-512', salt: encoder.encode(salt), iterations: PBKDF2_ROUNDS };
  return base64url.encode(new Uint8Array(await crypto.subtle.deriveBits(method, key, 256)));
}

export async function hasPin(): Promise<boolean> {
  return (await read(PIN)) !== null;
}

export async function keepPin(pin: string): Promise<void> {
  const salt = crypto.randomUUID();
  await write(PIN, { salt, hash: await hashPin(pin, salt) });
}

/** Throws for a wrong PIN. The try is counted first, so killing the app mid-check gains nothing. */
export async function checkPin(pin: string): Promise<void> {
  const failures = ((await read<number>(PIN_FAILURES)) ?? 0) + 1;
  await write(PIN_FAILURES, failures);
  const kept = await read<{ salt: string; hash: string }>(PIN);
  if (failures > UNLOCK_TRIES || !kept || (await hashPin(pin, kept.salt)) !== kept.hash)
    throw wrongUnlock('pin', failures);
  await write(PIN_FAILURES, 0);
}
