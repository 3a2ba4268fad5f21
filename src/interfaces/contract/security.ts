import * as z from 'zod';
import { byId, id, listOf } from '../../models/common/fields';
import { biometricChallenge, biometricRegistration } from '../../models/signin/factors';
import {
  authenticator,
  biometricKey,
  confirmation,
  newAuthenticator,
  passwordChange,
  passwordOnly,
  recoveryCodes,
  securityOverview,
  signedInDevice,
} from '../../models/signin/security';
import { endpoint } from './endpoint';
import { LOCKED_OUT } from './signin';

const mine = { topic: 'signin', access: 'member' } as const;

export const getSecurity = endpoint({
  ...mine,
  method: 'GET',
  path: '/auth/security',
  summary: 'Your authenticators, biometric keys and remaining recovery codes',
  reply: securityOverview,
});

export const changePassword = endpoint({
  ...mine,
  method: 'PUT',
  path: '/auth/password',
  summary: 'Change your password, and sign out your other devices',
  body: passwordChange,
  errors: LOCKED_OUT,
});

export const offerAuthenticatorKey = endpoint({
  ...mine,
  method: 'POST',
  path: '/auth/authenticator-keys',
  summary: 'Generate a key for a backup authenticator; nothing is stored',
  reply: z.object({ secret: z.string() }),
});

export const addAuthenticator = endpoint({
  ...mine,
  method: 'POST',
  path: '/auth/authenticators',
  summary: 'Add a backup authenticator or a hardware token',
  body: newAuthenticator,
  reply: authenticator,
  status: 201,
  errors: { ...LOCKED_OUT, 409: 'That key is already enrolled, or you have too many authenticators' },
});

export const attestAuthenticator = endpoint({
  ...mine,
  method: 'PATCH',
  path: '/auth/authenticators/:id',
  summary: 'Attest that an authenticator is separate from the device you sign on, or take that back',
  params: byId,
  body: z.object({ separate: z.boolean() }),
  reply: authenticator,
});

export const removeAuthenticator = endpoint({
  ...mine,
  method: 'POST',
  path: '/auth/authenticators/:id/remove',
  summary: 'Remove a lost or retired authenticator, with a code from another',
  params: byId,
  body: confirmation,
  errors: { ...LOCKED_OUT, 409: 'It is your only authenticator' },
});

export const replaceRecoveryCodes = endpoint({
  ...mine,
  method: 'POST',
  path: '/auth/recovery-codes',
  summary: 'Replace your recovery codes',
  body: confirmation,
  reply: recoveryCodes,
  errors: LOCKED_OUT,
});

export const getBiometricChallenge = endpoint({
  ...mine,
  method: 'POST',
  path: '/auth/biometric-challenge',
  summary: 'Get the text that a biometric key signs, to enrol it or to step up',
  reply: biometricChallenge,
});

export const enrolBiometricKey = endpoint({
  ...mine,
  method: 'POST',
  path: '/auth/biometric-keys',
  summary: "Enrol this device's biometric key",
  body: passwordOnly.extend({ registration: biometricRegistration }),
  reply: biometricKey,
  status: 201,
  errors: { ...LOCKED_OUT, 409: 'You have too many keys' },
});

export const removeBiometricKey = endpoint({
  ...mine,
  method: 'DELETE',
  path: '/auth/biometric-keys/:id',
  summary: 'Remove one of your biometric keys',
  params: byId,
});

export const reportBiometricFailure = endpoint({
  ...mine,
  method: 'POST',
  path: '/auth/biometric-failures',
  summary: 'Report a failed biometric check at signing; the third blocks step-up for this sign-in',
  reply: z.object({ biometric_failures: z.int() }),
});

export const listDevices = endpoint({
  ...mine,
  method: 'GET',
  path: '/auth/sessions',
  summary: "Your signed-in devices, or for an administrator a colleague's",
  query: z.object({ user_id: id.optional() }),
  reply: listOf(signedInDevice),
});

export const revokeDevice = endpoint({
  ...mine,
  method: 'DELETE',
  path: '/auth/sessions/:id',
  summary: "Revoke one of your devices, or as an administrator a colleague's, with its biometric key",
  params: byId,
});
