import { calculateJwkThumbprint, exportJWK, exportPKCS8, generateKeyPair, importPKCS8, SignJWT } from 'jose';

const ALGORITHM = 'RS384';

export interface ClientKey {
  /** A JWK with a `kid`. */
  public_key: Record<string, string>;
  /** PEM. */
  private_key: string;
}

export async function newClientKey(): Promise<ClientKey> {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM, { extractable: true });
  const jwk = await exportJWK(publicKey);
  const kid = await calculateJwkThumbprint(jwk);
  return {
    public_key: { kty: 'RSA', n: jwk.n ?? '', e: jwk.e ?? '', kid, alg: ALGORITHM, use: 'sig' },
    private_key: await exportPKCS8(privateKey),
  };
}

/** The one-use JWT with which SMART Backend Services signs in. */
export async function clientAssertion(key: ClientKey, client_id: string, tokenUrl: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM, kid: key.public_key.kid, typ: 'JWT' })
    .setIssuer(client_id)
    .setSubject(client_id)
    .setAudience(tokenUrl)
    .setJti(crypto.randomUUID())
    .setExpirationTime('4m')
    .sign(await importPKCS8(key.private_key, ALGORITHM));
}
