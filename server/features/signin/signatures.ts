import { createPublicKey, verify } from 'node:crypto';
import type { BiometricAssertion, BiometricRegistration } from '../../../src/models/signin/factors';
import type { BiometricKeyRow } from './tables';

const webAuthn = () => import('@simplewebauthn/server');
const bytes = (text: string) => Buffer.from(text, 'base64url');

export interface Ceremony {
  challenge: string;
  /** The app's public address. WebAuthn binds each signature to it. */
  origin: string;
}

function expectations({ challenge, origin }: Ceremony) {
  return {
    expectedChallenge: challenge,
    expectedOrigin: new URL(origin).origin,
    expectedRPID: new URL(origin).hostname,
    requireUserVerification: true,
  };
}

function envelope(id: string) {
  return { id, rawId: id, type: 'public-key' as const, clientExtensionResults: {} };
}

function deviceKeySigned(public_key: string, challenge: string, signature: string): boolean {
  const key = createPublicKey({ key: bytes(public_key), format: 'der', type: 'spki' });
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') return false;
  return verify('sha256', Buffer.from(challenge), { key, dsaEncoding: 'ieee-p1363' }, bytes(signature));
}

/** The key to store, or null when the registration does not hold. Both libraries throw on malformed input. */
export async function verifyRegistration(
  registration: BiometricRegistration,
  ceremony: Ceremony,
): Promise<Pick<BiometricKeyRow, 'credential_id' | 'public_key' | 'counter'> | null> {
  const { verifyRegistrationResponse } = await webAuthn();
  try {
    if (registration.kind === 'device_key') {
      const { credential_id, public_key, signature } = registration;
      const held = deviceKeySigned(public_key, ceremony.challenge, signature);
      return held ? { credential_id, public_key, counter: 0 } : null;
    }
    const { registrationInfo } = await verifyRegistrationResponse({
      ...expectations(ceremony),
      response: {
        ...envelope(registration.credential_id),
        response: { clientDataJSON: registration.client_data, attestationObject: registration.attestation },
      },
    });
    if (!registrationInfo) return null;
    const { id, publicKey, counter } = registrationInfo.credential;
    return { credential_id: id, public_key: Buffer.from(publicKey).toString('base64url'), counter };
  } catch {
    return null;
  }
}

/** The key's new signature counter, or null when the assertion does not hold. */
export async function verifyAssertion(
  assertion: BiometricAssertion,
  key: BiometricKeyRow,
  ceremony: Ceremony,
): Promise<number | null> {
  if (assertion.kind !== key.kind) return null;
  if (assertion.kind === 'device_key')
    return deviceKeySigned(key.public_key, ceremony.challenge, assertion.signature) ? 0 : null;

  const { verifyAuthenticationResponse } = await webAuthn();
  const { client_data: clientDataJSON, authenticator_data: authenticatorData, signature } = assertion;
  return verifyAuthenticationResponse({
    ...expectations(ceremony),
    credential: { id: key.credential_id, publicKey: bytes(key.public_key), counter: key.counter },
    response: { ...envelope(key.credential_id), response: { clientDataJSON, authenticatorData, signature } },
  }).then(
    ({ verified, authenticationInfo }) => (verified ? authenticationInfo.newCounter : null),
    () => null,
  );
}
