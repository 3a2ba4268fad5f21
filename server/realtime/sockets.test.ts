import { afterAll, expect, it } from 'vitest';
import { endClinicalItem } from '../../src/interfaces/contract/chart';
import { mergePatients } from '../../src/interfaces/contract/patients';
import { issueAccessToken } from '../http/accessTokens';
import { callerFor } from '../testing/caller';
import { listenAs } from '../testing/listener';
import { addTestItem, addTestPatient } from '../testing/patients';
import { startTestServer } from '../testing/server';
import { announce } from './announce';
import { disconnect } from './disconnect';

const ALLOWANCE = 60;
const server = await startTestServer({ settings: { REQUESTS_PER_MINUTE: String(ALLOWANCE) } });
afterAll(server.close);

it('refuses a bad token with 401 and a disabled account with 423', async () => {
  const { staff, transact } = await server.newPractice();
  await expect(callerFor(server.url, 'nonsense').connect()).rejects.toMatchObject({ data: { status: 401 } });
  await transact((tx) =>
    tx.db.updateTable('app_user').set({ active: false }).where('id', '=', staff.id).execute(),
  );
  await expect(staff.connect()).rejects.toMatchObject({ data: { status: 423 } });
});

it('closes a socket when its token expires or its sign-in ends', async () => {
  const { staff, provider, transact } = await server.newPractice();
  const { user_id: sub, session_id: sid, practice_id, role, is_admin } = staff.actor;
  const shortLived = await issueAccessToken(
    server.platform.keys,
    { sub, sid, practice_id, role, is_admin },
    3,
  );
  const [expiring, revoked] = await Promise.all([
    listenAs(callerFor(server.url, shortLived)),
    listenAs(provider),
  ]);
  await transact((tx) => disconnect(tx, { session_id: provider.actor.session_id }));
  await expect
    .poll(() => [expiring.socket.connected, revoked.socket.connected], { timeout: 20_000 })
    .toEqual([false, false]);
});

it('announces a change to its own practice only', async () => {
  const { staff, provider, other_practice_staff } = await server.newPractice();
  const [colleague, outsider] = await Promise.all([listenAs(provider), listenAs(other_practice_staff)]);
  await staff.transact((tx) => announce(tx, 'schedule'));
  await other_practice_staff.transact((tx) => announce(tx, 'drugs'));
  await expect.poll(() => outsider.heard('changed')).toEqual([{ topics: ['drugs'] }]);
  await expect.poll(() => colleague.heard('changed')).toEqual([{ topics: ['schedule'] }]);
});

it('names the patient of a change to one chart, with the charts merged into it', async () => {
  const { admin, staff, provider } = await server.newPractice();
  const kept = await addTestPatient(staff);
  const duplicate = await addTestPatient(staff, { first_name: 'Other' });
  const item = await addTestItem(staff, duplicate, { kind: 'problem', title: 'Asthma' });
  await admin.call(mergePatients, { params: { id: kept.id }, body: { duplicate_id: duplicate.id } });
  const colleague = await listenAs(provider);
  await staff.call(endClinicalItem, { params: { id: item.id }, body: { reason: 'stopped' } });
  await expect
    .poll(() => colleague.heard('changed'))
    .toContainEqual({ topics: ['patients'], chart_ids: [kept.id, duplicate.id] });
});

it('answers malformed events with 400, and a flood with 429, without troubling anyone else', async () => {
  const { staff, provider } = await server.newPractice();
  const [flooder, other] = [await staff.connect(), await provider.connect()];
  const statusOf = async (socket: typeof other, event: string, ...payload: unknown[]): Promise<number> =>
    ((await socket.emitWithAck(event, ...payload)) as { error: { status: number } }).error.status;

  flooder.emit('message:send', 'no acknowledgement');
  const malformed = [
    statusOf(flooder, 'message:send'),
    statusOf(flooder, 'message:send', null),
    statusOf(flooder, 'unknown', {}),
  ];
  expect(await Promise.all(malformed)).toEqual([400, 400, 400]);

  const flood = await Promise.all(
    Array.from({ length: ALLOWANCE }, () => statusOf(flooder, 'message:send', {})),
  );
  expect(flood.at(-1)).toBe(429);
  await expect(staff.connect()).rejects.toMatchObject({ data: { status: 429 } });
  expect(await statusOf(other, 'message:send', {})).toBe(400);
  flooder.close();
  other.close();
});
