import * as base64url from 'jose/base64url';
import type { BiometricResult, Biometrics, KeyValueStore, PhoneKey } from '../capabilities';

const ITEM = 'signing-key';
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

export function createPhoneKey(keychain: KeyValueStore, biometrics: Biometrics): PhoneKey {
  async function afterPrompt(
    reason: string,
    act: () => Promise<string | null>,
  ): Promise<BiometricResult<string>> {
    const outcome = await biometrics.verify(reason);
    if (outcome !== 'passed') return { outcome };
    const value = await act();
    return value === null ? { outcome: 'unavailable' } : { outcome, value };
  }

  return {
    kind: 'phone',
    create: (reason) =>
      afterPrompt(reason, async () => {
        const { privateKey, publicKey } = await crypto.subtle.generateKey(ALGORITHM, true, [
          'sign',
          'verify',
        ]);
        await keychain.set(ITEM, JSON.stringify(await crypto.subtle.exportKey('jwk', privateKey)));
        return base64url.encode(new Uint8Array(await crypto.subtle.exportKey('spki', publicKey)));
      }),
    sign: (text, reason) =>
      afterPrompt(reason, async () => {
        const stored = await keychain.get(ITEM);
        if (stored === null) return null;
        const key = await crypto.subtle.importKey('jwk', JSON.parse(stored) as JsonWebKey, ALGORITHM, false, [
          'sign',
        ]);
        const signature = await crypto.subtle.sign(ALGORITHM, key, new TextEncoder().encode(text));
        return base64url.encode(new Uint8Array(signature));
      }),
  };
}
