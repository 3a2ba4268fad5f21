import type { BiometricResult, Biometrics, WebAuthnKey } from '../capabilities';

const library = () => import('@simplewebauthn/browser');

async function outcomeOf<T>(ceremony: Promise<T>): Promise<BiometricResult<T>> {
  try {
    return { outcome: 'passed', value: await ceremony };
  } catch (error) {
    const name = error instanceof Error ? error.name : '';
    // For privacy, browsers report a dismissed prompt and an unrecognised finger as the same error.
    if (name === 'NotAllowedError') return { outcome: 'failed' };
    return { outcome: name === 'AbortError' ? 'cancelled' : 'unavailable' };
  }
}

export const webAuthnKey: WebAuthnKey = {
  kind: 'webauthn',
  create: async (optionsJSON) => outcomeOf((await library()).startRegistration({ optionsJSON })),
  sign: async (optionsJSON) => outcomeOf((await library()).startAuthentication({ optionsJSON })),
};

export const webBiometrics: Biometrics = {
  name: async () => ((await (await library()).platformAuthenticatorIsAvailable()) ? 'biometrics' : null),
  verify: async () => 'unavailable',
};
