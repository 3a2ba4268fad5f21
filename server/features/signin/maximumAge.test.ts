import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { getAccount, reauthenticate, refresh, resume, unlock } from '../../../src/interfaces/contract/signin';
import { HOUR_MS, MINUTE_MS } from '../../../src/models/common/durations';
import { MAXIMUM_AGE_MS } from '../../../src/models/signin/maximumAge';
import { callerFor } from '../../testing/caller';
import { codeOf, wrongCodeFor } from '../../testing/codes';
import { startTestServer } from '../../testing/server';
import { advanceClock, signInWith } from '../../testing/signin';
import { endSession } from './sessions';

const server = await startTestServer();
const { anonymous, url } = server;
afterAll(server.close);
afterEach(() => vi.useRealTimers());

/** A phone that was renewed a minute ago, and has just reached its maximum age. */
async function agedPhone() {
  const practice = await server.newPractice();
  advanceClock(0);
  const phone = await signInWith(url, practice.staff, { client: 'phone' });
  advanceClock(MAXIMUM_AGE_MS.phone - MINUTE_MS);
  const { refresh_token, access_token } = await anonymous.call(refresh, {
    body: { refresh_token: phone.refresh_token },
  });
  advanceClock(MINUTE_MS);
  const { password, totp_secret } = practice.staff;
  const again = (answer = {}) =>
    anonymous.attempt(reauthenticate, {
      body: { refresh_token, password, code: codeOf(totp_secret), ...answer },
    });
  return { ...practice, phone, refresh_token, access_token, again };
}

test('use does not keep a sign-in past its maximum age; both factors carry the same one on', async () => {
  const { phone, refresh_token, access_token, again } = await agedPhone();
  expect(await anonymous.attempt(refresh, { body: { refresh_token } })).toMatchObject({
    status: 401,
    body: { code: 'sign_in_expired', message: expect.stringContaining('lasts 30 days') },
  });
  expect((await callerFor(url, access_token).attempt(getAccount)).status).toBe(401);

  const { body } = await again();
  expect(body.refresh_token).not.toBe(refresh_token);
  expect((await callerFor(url, body.access_token).call(getAccount)).session_id).toBe(
    phone.account.session_id,
  );
  advanceClock(MAXIMUM_AGE_MS.phone - MINUTE_MS);
  expect((await anonymous.attempt(refresh, { body: { refresh_token: body.refresh_token } })).status).toBe(
    200,
  );
});

test('one factor is not enough, and guesses are locked out', async () => {
  const { staff, again } = await agedPhone();
  expect((await again({ password: 'not the password' })).body.fields).toHaveProperty('password');
  expect((await again({ code: wrongCodeFor(staff.totp_secret) })).body.fields).toHaveProperty('code');
  for (let guess = 0; guess < 4; guess++) await again({ code: wrongCodeFor(staff.totp_secret) });
  expect((await again()).body.code).toBe('locked_out');
});

test('a revoked sign-in cannot be carried on', async () => {
  const { phone, transact, again } = await agedPhone();
  await transact((tx) => endSession(tx, phone.account.session_id));
  expect((await again()).body.code).toBe('session_ended');
});

test('after a day, a browser comes back expired, and its lock no longer opens it', async () => {
  const { staff } = await server.newPractice();
  const { password } = staff;
  advanceClock(0);
  const { headers } = await signInWith(url, staff, { client: 'browser' });
  for (const hours of [11, 11]) {
    advanceClock(hours * HOUR_MS);
    expect(await anonymous.call(resume, { headers })).toMatchObject({ status: 'locked', expired: false });
    await anonymous.call(unlock, { headers, body: { password } });
  }
  advanceClock(2 * HOUR_MS);
  expect(await anonymous.call(resume, { headers })).toMatchObject({ status: 'locked', expired: true });
  expect((await anonymous.attempt(unlock, { headers, body: { password } })).body.code).toBe(
    'sign_in_expired',
  );

  const body = { password, code: codeOf(staff.totp_secret) };
  const renewed = await anonymous.attempt(reauthenticate, { headers, body });
  expect(renewed.body.refresh_token).toBeUndefined();
  const cookie = renewed.headers.get('set-cookie')?.replace(/;.*/, '');
  expect((await anonymous.call(resume, { headers: { cookie } })).status).toBe('open');
});
