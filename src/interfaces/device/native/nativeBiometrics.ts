import {
  AndroidBiometryStrength,
  BiometricAuth,
  BiometryError,
  BiometryErrorType,
  BiometryType,
} from '@aparajita/capacitor-biometric-auth';
import type { BiometricRefusal, Biometrics } from '../capabilities';

const NAMES: Partial<Record<BiometryType, string>> = {
  [BiometryType.faceId]: 'Face ID',
  [BiometryType.touchId]: 'Touch ID',
  [BiometryType.fingerprintAuthentication]: 'fingerprint',
};

const REFUSALS: Partial<Record<BiometryErrorType, BiometricRefusal>> = {
  [BiometryErrorType.authenticationFailed]: 'failed',
  // Android's prompt retries by itself, and reports a stranger's finger only by locking out.
  [BiometryErrorType.biometryLockout]: 'failed',
  [BiometryErrorType.userCancel]: 'cancelled',
  [BiometryErrorType.userFallback]: 'cancelled',
  [BiometryErrorType.appCancel]: 'cancelled',
  [BiometryErrorType.systemCancel]: 'cancelled',
};

export const nativeBiometrics: Biometrics = {
  async name() {
    const { strongBiometryIsAvailable, biometryType } = await BiometricAuth.checkBiometry();
    return strongBiometryIsAvailable ? (NAMES[biometryType] ?? 'biometrics') : null;
  },

  async verify(reason) {
    try {
      await BiometricAuth.authenticate({
        reason,
        androidTitle: 'Confirm it’s you',
        androidBiometryStrength: AndroidBiometryStrength.strong,
        // Whoever knows the phone's passcode is not thereby the prescriber.
        allowDeviceCredential: false,
        iosFallbackTitle: '',
      });
      return 'passed';
    } catch (error) {
      if (!(error instanceof BiometryError)) throw error;
      return REFUSALS[error.code] ?? 'unavailable';
    }
  },
};
