import * as z from 'zod';
import { AppError } from '../common/errors';
import { oneTimeCode, typedPassword } from './secrets';

export const BIOMETRIC_FAILURES_ALLOWED = 3;
export const BIOMETRICS_BLOCKED =
  'The biometric check failed three times. Sign out and sign in again to approve prescriptions.';

export function biometricsBlocked(): AppError {
  return new AppError(403, 'biometrics_blocked', BIOMETRICS_BLOCKED);
}

const encoded = (max: number): z.ZodString =>
  z
    .string()
    .max(max)
    .regex(/^[\w-]+$/, 'Not base64url');

export const biometricKind = z.enum(['webauthn', 'device_key']);

/** A signature over the server's challenge, by a key that only a biometric check releases. */
export const biometricAssertion = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('webauthn'),
    credential_id: encoded(1400),
    client_data: encoded(2000),
    authenticator_data: encoded(2000),
    signature: encoded(2000),
  }),
  z.object({ kind: z.literal('device_key'), credential_id: encoded(1400), signature: encoded(200) }),
]);
export type BiometricAssertion = z.infer<typeof biometricAssertion>;

/** A new key, with proof that the device holds it. A phone's is ECDSA P-256, as SPKI. */
export const biometricRegistration = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('webauthn'),
    credential_id: encoded(1400),
    client_data: encoded(2000),
    attestation: encoded(16_000),
  }),
  z.object({
    kind: z.literal('device_key'),
    credential_id: encoded(1400),
    public_key: encoded(400),
    signature: encoded(200),
  }),
]);
export type BiometricRegistration = z.infer<typeof biometricRegistration>;

export const biometricChallenge = z.object({ challenge: z.string(), credential_ids: z.array(z.string()) });
export type BiometricChallenge = z.infer<typeof biometricChallenge>;

/** What a signer presents: the code, with the password, a biometric assertion or both. */
export const twoFactors = z.object({
  code: oneTimeCode,
  password: typedPassword.optional(),
  assertion: biometricAssertion.optional(),
});
export type TwoFactors = z.infer<typeof twoFactors>;

export type Factor = 'password' | 'webauthn' | 'device_key' | 'totp';

/** What the server itself verified. */
export interface VerifiedFactors {
  factors: Factor[];
  authenticator_id: string;
  /** Its owner has attested that the authenticator is not the device they sign on. */
  separate_authenticator: boolean;
  biometric_key_id: string | null;
}
