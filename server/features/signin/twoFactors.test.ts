import { afterAll, afterEach, expect, test, vi } from 'vitest';
import * as api from '../../../src/interfaces/contract/security';
import type { AppError } from '../../../src/models/common/errors';
import type { TwoFactors } from '../../../src/models/signin/factors';
import { startTestServer, type SignedIn } from '../../testing/server';
import { codeOf, wrongCodeFor } from '../../testing/codes';
import { advanceClock, enrolPhoneKey, signInWith } from '../../testing/signin';
import { verifyTwoFactors, type FactorRules } from './twoFactors';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

/** The factors that were verified, or the code of the refusal. */
function verify({ actor }: SignedIn, given: TwoFactors, rules?: FactorRules): Promise<string[] | string> {
  return verifyTwoFactors(server.platform, actor, given, rules).then(
    ({ factors }) => factors,
    (error: AppError) => error.code,
  );
}

async function signer() {
  const practice = await server.newPractice();
  const { provider } = practice;
  return { ...practice, password: provider.password, code: codeOf(provider.totp_secret) };
}

test('a code alone is one factor, a wrong password does not spend it, and it works once', async () => {
  const { provider, password, code } = await signer();
  expect(await verify(provider, { code })).toBe('invalid');
  expect(await verify(provider, { code, password: 'not the password' })).toBe('wrong_password');
  expect(await verify(provider, { code, password })).toEqual(['password', 'totp']);
  expect(await verify(provider, { code, password })).toBe('wrong_code');
});

test('the code that signed in cannot also sign', async () => {
  const { provider, password, code } = await signer();
  await signInWith(server.url, provider, { code });
  expect(await verify(provider, { code, password })).toBe('wrong_code');
});

test("a phone's key stands in for the password, survives a mistyped code, and cannot be replayed", async () => {
  const { provider, password, code } = await signer();
  const assertion = await (await enrolPhoneKey(provider, password))();
  expect(await verify(provider, { code: wrongCodeFor(provider.totp_secret), assertion })).toBe('wrong_code');
  expect(await verify(provider, { code, assertion })).toEqual(['device_key', 'totp']);
  expect(await verify(provider, { code: codeOf(provider.totp_secret, 1), assertion })).toBe(
    'biometric_expired',
  );
});

test('a key serves no other person or sign-in, its challenge expires, and enrolling it takes the password', async () => {
  const { provider, provider2, password } = await signer();
  await expect(enrolPhoneKey(provider, 'not the password')).rejects.toThrow('wrong_password');
  const assertion = await (await enrolPhoneKey(provider, password))();
  for (const other of [provider2, { ...provider, ...(await server.signIn(provider.user)) }]) {
    await other.call(api.getBiometricChallenge);
    expect(await verify(other, { code: codeOf(other.totp_secret), assertion })).toBe('biometric_failed');
  }
  advanceClock(5 * 60_000 + 1);
  expect(await verify(provider, { code: codeOf(provider.totp_secret), assertion })).toBe('biometric_expired');
});

test('three biometric failures block step-up, password included, until the next sign-in', async () => {
  const { provider, password, code } = await signer();
  const signChallenge = await enrolPhoneKey(provider, password);
  await provider.call(api.reportBiometricFailure);
  await provider.call(api.reportBiometricFailure);
  const earlier = await signChallenge();
  const assertion = await signChallenge();
  expect(await verify(provider, { code, assertion: earlier })).toBe('biometric_failed');

  expect(await verify(provider, { code, assertion })).toBe('biometrics_blocked');
  expect(await verify(provider, { code, password })).toBe('biometrics_blocked');
  expect(await verify(await server.signIn(provider.user), { code, password })).toEqual(['password', 'totp']);
});

test('for a live pharmacy the password is always asked, and the authenticator must be attested separate', async () => {
  const { provider, password, code } = await signer();
  const live = { requirePassword: true, requireSeparateToken: true };
  const assertion = await (await enrolPhoneKey(provider, password))();
  expect(await verify(provider, { code, assertion }, live)).toBe('invalid');
  expect(await verify(provider, { code, assertion, password }, live)).toBe('token_not_separate');

  for (const { id } of (await provider.call(api.getSecurity)).authenticators)
    await provider.call(api.attestAuthenticator, { params: { id }, body: { separate: true } });
  expect(await verify(provider, { code, assertion, password }, live)).toEqual([
    'password',
    'device_key',
    'totp',
  ]);
});

test('guessing locks step-up on every device, and each guess is audited', async () => {
  const { provider, password, code, transact } = await signer();
  for (let guess = 0; guess < 8; guess++)
    await verify(provider, { code: wrongCodeFor(provider.totp_secret), password });
  expect(await verify(await server.signIn(provider.user), { code, password })).toBe('locked_out');
  const failures = await transact(({ db }) =>
    db
      .selectFrom('audit_event')
      .select('actor_id')
      .where('action', '=', 'step_up')
      .where('outcome', '=', 'failure')
      .execute(),
  );
  expect(failures).toEqual(Array(9).fill({ actor_id: provider.id }));
});

test("the database hides a person's secrets from colleagues", async () => {
  const { staff } = await signer();
  for (const table of ['user_password', 'authenticator'] as const)
    expect(await staff.transact(({ db }) => db.selectFrom(table).select('user_id').execute())).toEqual([
      { user_id: staff.id },
    ]);
});
