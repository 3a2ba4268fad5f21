import { useEffect, useState } from 'react';
import { device } from '../../interfaces/device/device';

/** What this device calls its biometric check; null when it has none, undefined until that is known. */
export function useBiometricName(): string | null | undefined {
  const [name, setName] = useState<string | null>();
  useEffect(() => {
    device.biometrics.name().then(setName, () => setName(null));
  }, []);
  return name;
}
