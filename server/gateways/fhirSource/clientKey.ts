import { calculateJwkThumbprint, exportJWK, exportPKCS8, generateKeyPair, importPKCS8, SignJWT } from 'jose';
import type { KeyType } from '../../../src/models/imports/sync';

export interface ClientKey {
  /** A JWK with a `kid` and an `alg`. */
  public_key: Record<string, string>;
  /** PEM. */
  private_key: string;
}

export async function newClientKey(alg: KeyType): Promise<ClientKey> {
  const { publicKey, privateKey } = await generateKeyPair(alg, { extractable: true });
  const jwk = await exportJWK(publicKey);
  const kid = await calculateJwkThumbprint(jwk);
  return {
    public_key: { ...(jwk as Record<string, string>), kid, alg, use: 'sig' },
    private_key: await exportPKCS8(privateKey),
  };
}

/** The one-use JWT with which SMART Backend Services signs in. */
export async function clientAssertion(key: ClientKey, client_id: string, tokenUrl: string): Promise<string> {
  const { alg = '', kid } = key.public_key;
  return new SignJWT()
    .setProtectedHeader({ alg, kid, typ: 'JWT' })
    .setIssuer(client_id)
    .setSubject(client_id)
    .setAudience(tokenUrl)
    .setJti(crypto.randomUUID())
    .setExpirationTime('4m')
    .sign(await importPKCS8(key.private_key, alg));
}
