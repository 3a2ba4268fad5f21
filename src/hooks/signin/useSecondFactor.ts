import { useState } from 'react';
import { call } from '../../interfaces/api/client';
import { getBiometricChallenge, reportBiometricFailure } from '../../interfaces/contract/security';
import { device } from '../../interfaces/device/device';
import { signChallenge } from '../../interfaces/session/biometricKey';
import { updateAccount } from '../../interfaces/session/session';
import { sessionState } from '../../interfaces/session/state';
import { AppError, type FieldErrors } from '../../models/common/errors';
import { formatCount } from '../../models/common/formats';
import {
  BIOMETRIC_FAILURES_ALLOWED,
  type BiometricAssertion,
  type TwoFactors,
} from '../../models/signin/factors';
import { oneTimeCode } from '../../models/signin/secrets';
import { accountOf } from '../../models/signin/session';
import { invalidate } from '../core/queryClient';
import { explain } from '../core/toast';
import { useBiometricName } from './useBiometrics';
import { useSession } from './useSession';

export interface SecondFactor {
  email: string;
  /** Three biometric checks have failed, so this sign-in cannot approve. */
  blocked: boolean;
  /** Null when the password takes its place. */
  biometric: { name: string; state: 'waiting' | 'checking' | 'passed'; check: () => Promise<void> } | null;
  /** Swaps between the biometric check and the password. Null when there is no choice. */
  swap: (() => void) | null;
  /** The name of a biometric check that this device has, but that is not turned on. */
  unusedBiometric: string | null;
  asksPassword: boolean;
  password: string;
  setPassword: (password: string) => void;
  code: string;
  setCode: (code: string) => void;
  errors: FieldErrors;
  /** Everything asked for has been given. */
  ready: boolean;
  /**
   * Sends the factors. A missing or refused one is shown beside its field, and gives null; any other
   * failure is thrown. After success everything is cleared, since nothing can be used twice.
   */
  submit: <T>(send: (factors: TwoFactors) => Promise<T>) => Promise<T | null>;
}

/** Counts on this device at once, so that a lost connection cannot buy a fourth try. */
async function countFailure(): Promise<number> {
  const account = accountOf(sessionState.get());
  if (!account) return 0;
  const biometric_failures = account.biometric_failures + 1;
  await updateAccount({ ...account, biometric_failures });
  await call(reportBiometricFailure);
  return BIOMETRIC_FAILURES_ALLOWED - biometric_failures;
}

/** Collects a signer's two factors. Show it with `<SecondFactorFields>`. */
export function useSecondFactor({
  requirePassword = false,
}: { requirePassword?: boolean } = {}): SecondFactor {
  const { me, credential_ids, biometric_failures } = useSession();
  const name = useBiometricName();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const [assertion, setAssertion] = useState<BiometricAssertion>();
  const [checking, setChecking] = useState(false);
  const [password, setPassword] = useState('');
  const [code, setCode] = useState('');
  const [errors, setErrors] = useState<FieldErrors>({});

  const enrolled = Boolean(name) && credential_ids.length > 0;
  const usesBiometric = enrolled && !prefersPassword;
  const asksPassword = requirePassword || !usesBiometric;
  const blocked = biometric_failures >= BIOMETRIC_FAILURES_ALLOWED;

  const gaps: FieldErrors = {};
  const parsed = oneTimeCode.safeParse(code);
  if (usesBiometric && !assertion) gaps.assertion = 'Pass the biometric check first';
  if (asksPassword && !password) gaps.password = 'Enter your password';
  if (parsed.error) gaps.code = parsed.error.issues[0]?.message ?? '';

  async function check(): Promise<void> {
    setChecking(true);
    setErrors({});
    try {
      const result = await signChallenge(await call(getBiometricChallenge), 'Sign the prescription');
      if (result.outcome === 'passed') setAssertion(result.value);
      else if (result.outcome === 'unavailable')
        setErrors({ assertion: 'The check is not available. Use your password.' });
      else if (result.outcome === 'failed') {
        device.haptics.play('error');
        const left = await countFailure();
        setErrors({
          assertion: `Not recognized. ${formatCount(left, 'try', 'tries')} left for this sign-in.`,
        });
      }
    } catch (error) {
      setErrors({ assertion: explain(error) });
    } finally {
      setChecking(false);
    }
  }

  async function submit<T>(send: (factors: TwoFactors) => Promise<T>): Promise<T | null> {
    setErrors(gaps);
    if (!parsed.success || Object.keys(gaps).length > 0) return null;
    try {
      const result = await send({
        code: parsed.data,
        password: asksPassword ? password : undefined,
        assertion: usesBiometric ? assertion : undefined,
      });
      setCode('');
      setPassword('');
      setAssertion(undefined);
      return result;
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      // The server counts biometric failures too; this fetches its count.
      if (error.code.startsWith('biometric')) void invalidate('accounts');
      const fields = error.code === 'locked_out' ? { code: error.message } : (error.fields ?? {});
      if (!['code', 'password', 'assertion'].some((field) => field in fields)) throw error;
      if ('assertion' in fields) setAssertion(undefined);
      setErrors(fields);
      return null;
    }
  }

  const typing = (field: string, set: (value: string) => void) => (value: string) => {
    set(value);
    setErrors((shown) => ({ ...shown, [field]: '' }));
  };

  return {
    email: me.email,
    blocked,
    biometric:
      usesBiometric && name
        ? { name, state: assertion ? 'passed' : checking ? 'checking' : 'waiting', check }
        : null,
    swap: enrolled ? () => setPrefersPassword(!prefersPassword) : null,
    unusedBiometric: name && !enrolled ? name : null,
    asksPassword,
    password,
    setPassword: typing('password', setPassword),
    code,
    setCode: typing('code', setCode),
    errors,
    ready: !blocked && Object.keys(gaps).length === 0,
    submit,
  };
}
