import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { getDemoCode, listDemoAccounts, signInToDemo } from '../../../src/interfaces/contract/demo';
import {
  answerChallenge,
  getAccount,
  getServerStatus,
  login,
  logout,
  refresh,
} from '../../../src/interfaces/contract/signin';
import { changeUser } from '../../../src/interfaces/contract/users';
import { LOCK_OUT_MS } from '../../../src/models/signin/attempts';
import { callerFor } from '../../testing/caller';
import { startTestServer, type Person } from '../../testing/server';
import { codeOf, wrongCodeFor } from '../../testing/codes';
import { advanceClock, signInWith } from '../../testing/signin';
import { tidySignIns } from './tidying';

const server = await startTestServer();
const { anonymous, url } = server;
afterAll(server.close);
afterEach(() => vi.useRealTimers());

const tryPassword = (email: string, password: string) =>
  anonymous.attempt(login, { body: { email, password } });
const tryRefresh = (refresh_token?: string) => anonymous.attempt(refresh, { body: { refresh_token } });

async function tryCode({ email, password }: Person, code: string) {
  const { challenge } = (await tryPassword(email, password)).body;
  return anonymous.attempt(answerChallenge, { body: { challenge, code } });
}

describe('signing in', () => {
  test('a password and a code give an API client both tokens and no cookie, and are audited', async () => {
    const { staff, transact } = await server.newPractice();
    const device = await signInWith(url, { ...staff, email: ` ${staff.email.toUpperCase()}` });
    expect(device.setCookie).toBe('');
    expect((await device.call(getAccount)).me).toEqual(staff.user);
    const events = await transact(({ db }) =>
      db.selectFrom('audit_event').selectAll().where('action', '=', 'sign_in').execute(),
    );
    expect(events).toMatchObject([
      { actor_id: staff.id, outcome: 'success', detail: { factors: ['password', 'totp'] } },
    ]);
    for (const secret of [staff.password, staff.totp_secret, device.access_token, device.refresh_token])
      expect(server.logged.join('')).not.toContain(secret);
  });

  test('the previous, current and next codes each work once, and no others', async () => {
    const { staff } = await server.newPractice();
    advanceClock(0);
    const statuses = [];
    for (const steps of [1, 1, -2, 0, 0, 2, -1, -1])
      statuses.push((await tryCode(staff, codeOf(staff.totp_secret, steps))).status);
    expect(statuses).toEqual([200, 401, 401, 200, 401, 401, 200, 401]);
  });

  test('one code sent four times at once signs in once', async () => {
    const { staff } = await server.newPractice();
    const code = codeOf(staff.totp_secret);
    const replies = await Promise.all(Array.from({ length: 4 }, () => tryCode(staff, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test('a challenge survives a mistyped code, works once and expires', async () => {
    const { staff } = await server.newPractice();
    const answer = async (challenge: string, code: string) =>
      (await anonymous.attempt(answerChallenge, { body: { challenge, code } })).body.code;
    const first = (await tryPassword(staff.email, staff.password)).body.challenge;
    const second = (await tryPassword(staff.email, staff.password)).body.challenge;
    expect(await answer(first, wrongCodeFor(staff.totp_secret))).toBe('wrong_code');
    expect(await answer(first, codeOf(staff.totp_secret))).toBeUndefined();
    expect(await answer(first, codeOf(staff.totp_secret, 1))).toBe('challenge_expired');
    advanceClock(5 * 60_000 + 1);
    expect(await answer(second, codeOf(staff.totp_secret))).toBe('challenge_expired');
  });

  test('an unknown address is refused and locked out exactly as a known one is', async () => {
    const { staff } = await server.newPractice();
    async function sixGuesses(email: string) {
      const replies = [];
      for (let guess = 0; guess < 6; guess++) replies.push(await tryPassword(email, 'not the password'));
      return replies.map(({ status, body }) => ({ status, body }));
    }
    const known = await sixGuesses(staff.email);
    expect(await sixGuesses(`nobody.${staff.email}`)).toEqual(known);
    expect(known.map(({ status }) => status)).toEqual([401, 401, 401, 401, 429, 429]);
  });

  test('a lock-out refuses the right password, says when it ends, and ends then', async () => {
    const { staff } = await server.newPractice();
    advanceClock(0);
    await Promise.all(Array.from({ length: 7 }, () => tryPassword(staff.email, 'not the password')));
    advanceClock(LOCK_OUT_MS - 3 * 60_000);
    expect((await tryPassword(staff.email, staff.password)).body.message).toBe(
      'Too many attempts. Try again in 3 minutes.',
    );
    advanceClock(3 * 60_000);
    expect((await tryPassword(staff.email, staff.password)).status).toBe(200);
  });

  test('giving the password again buys no more guesses at the code', async () => {
    const { staff } = await server.newPractice();
    for (let guess = 0; guess < 5; guess++) await tryCode(staff, wrongCodeFor(staff.totp_secret));
    expect((await tryCode(staff, codeOf(staff.totp_secret))).body.code).toBe('locked_out');
  });

  test('a disabled account gets 423 only after the right password, and on its old tokens', async () => {
    const { staff, admin } = await server.newPractice();
    const device = await signInWith(url, staff);
    await admin.call(changeUser, { params: { id: staff.id }, body: { active: false } });
    expect((await tryPassword(staff.email, 'not the password')).status).toBe(401);
    expect(await tryPassword(staff.email, staff.password)).toMatchObject({
      status: 423,
      body: { message: 'Account disabled, contact your practice' },
    });
    expect((await tryRefresh(device.refresh_token)).status).toBe(423);

    await admin.call(changeUser, { params: { id: staff.id }, body: { active: true } });
    expect((await tryRefresh(device.refresh_token)).status).toBe(401);
  });

  test("a real server has none of the demo's routes", async () => {
    expect((await anonymous.call(getServerStatus)).demo).toBe(false);
    for (const endpoint of [listDemoAccounts, signInToDemo, getDemoCode])
      expect((await anonymous.attempt(endpoint)).status).toBe(404);
  });
});

describe('refreshing', () => {
  test('simultaneous refreshes get the same successor, which carries a changed role', async () => {
    const { staff, admin } = await server.newPractice();
    const device = await signInWith(url, staff);
    await admin.call(changeUser, { params: { id: staff.id }, body: { is_admin: true } });
    const [first, second] = await Promise.all([
      tryRefresh(device.refresh_token),
      tryRefresh(device.refresh_token),
    ]);
    expect(first.body.refresh_token).toBe(second.body.refresh_token);
    expect(first.body.refresh_token).not.toBe(device.refresh_token);
    expect((await callerFor(url, first.body.access_token).call(getAccount)).me.is_admin).toBe(true);
  });

  test.each(['after the grace period', 'after its successor was used'])(
    'reusing a token %s ends the sign-in',
    async (when) => {
      const { staff } = await server.newPractice();
      const device = await signInWith(url, staff);
      let latest = (await tryRefresh(device.refresh_token)).body;
      if (when.includes('grace')) advanceClock(31_000);
      else latest = (await tryRefresh(latest.refresh_token)).body;
      expect((await tryRefresh(device.refresh_token)).status).toBe(401);
      expect((await tryRefresh(latest.refresh_token)).status).toBe(401);
      expect((await callerFor(url, latest.access_token).attempt(getAccount)).status).toBe(401);
    },
  );

  test.each(['refresh', 'access'])('signing out with the %s token ends both', async (which) => {
    const { staff } = await server.newPractice();
    const device = await signInWith(url, staff);
    if (which === 'access') await device.call(logout, { body: {} });
    else await anonymous.call(logout, { body: { refresh_token: device.refresh_token } });
    expect((await device.attempt(getAccount)).status).toBe(401);
    expect((await tryRefresh(device.refresh_token)).status).toBe(401);
  });

  test('a sign-in that is left for 30 days lapses, and tidying ends only that one', async () => {
    const { staff, admin, transact } = await server.newPractice();
    const [left, used] = [await signInWith(url, staff), await signInWith(url, admin)];
    advanceClock(20 * 86_400_000);
    const renewed = (await tryRefresh(used.refresh_token)).body;
    advanceClock(10 * 86_400_000 + 1);
    expect((await tryRefresh(left.refresh_token)).status).toBe(401);
    await tidySignIns(server.platform);
    const live = await transact(({ db }) =>
      db.selectFrom('session').select('id').where('revoked_at', 'is', null).execute(),
    );
    expect(live).toEqual([{ id: used.account.session_id }]);
    expect((await tryRefresh(renewed.refresh_token)).body.code).toBe('sign_in_expired');
  });
});
