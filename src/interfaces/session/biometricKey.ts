import type { Account } from '../../models/signin/account';
import type {
  BiometricAssertion,
  BiometricChallenge,
  BiometricRegistration,
} from '../../models/signin/factors';
import type { BiometricResult } from '../device/capabilities';
import { device } from '../device/device';

const ES256 = -7;
const RS256 = -257;

function mapped<A, B>(result: BiometricResult<A>, change: (value: A) => B): BiometricResult<B> {
  return result.outcome === 'passed' ? { outcome: 'passed', value: change(result.value) } : result;
}

/** Asks for the biometric check, and signs the server's challenge with the key that it releases. */
export async function signChallenge(
  { challenge, credential_ids }: BiometricChallenge,
  reason: string,
): Promise<BiometricResult<BiometricAssertion>> {
  const key = device.signingKey;
  const [credential_id] = credential_ids;
  if (!credential_id) return { outcome: 'unavailable' };
  if (key.kind === 'phone')
    return mapped(await key.sign(challenge, reason), (signature) => ({
      kind: 'device_key',
      credential_id,
      signature,
    }));

  const allowCredentials = credential_ids.map((id) => ({
    id,
    type: 'public-key' as const,
    transports: ['internal' as const],
  }));
  const signed = await key.sign({ challenge, allowCredentials, userVerification: 'required' });
  return mapped(signed, ({ id, response }) => ({
    kind: 'webauthn',
    credential_id: id,
    client_data: response.clientDataJSON,
    authenticator_data: response.authenticatorData,
    signature: response.signature,
  }));
}

/** Makes this device's key, with the proof of holding it that the server asks for. */
export async function createKey(
  { challenge }: BiometricChallenge,
  { me, practice }: Pick<Account, 'me' | 'practice'>,
): Promise<BiometricResult<BiometricRegistration>> {
  const key = device.signingKey;
  if (key.kind === 'phone') {
    const made = await key.create('Turn on biometric signing');
    if (made.outcome !== 'passed') return made;
    return mapped(await key.sign(challenge, 'Confirm biometric signing'), (signature) => ({
      kind: 'device_key',
      credential_id: crypto.randomUUID(),
      public_key: made.value,
      signature,
    }));
  }
  const made = await key.create({
    challenge,
    rp: { name: practice.name },
    // A UUID without its hyphens is valid base64url.
    user: { id: me.id.replaceAll('-', ''), name: me.email, displayName: me.full_name },
    pubKeyCredParams: [ES256, RS256].map((alg) => ({ alg, type: 'public-key' })),
    authenticatorSelection: {
      authenticatorAttachment: 'platform',
      residentKey: 'discouraged',
      userVerification: 'required',
    },
  });
  return mapped(made, ({ id, response }) => ({
    kind: 'webauthn',
    credential_id: id,
    client_data: response.clientDataJSON,
    attestation: response.attestationObject,
  }));
}
