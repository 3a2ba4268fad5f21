import type { Page } from '@playwright/test';
import { listAuditEvents } from '../src/interfaces/contract/audit';
import { deleteMessage, listMessages } from '../src/interfaces/contract/messages';
import { createAppointment } from '../src/interfaces/contract/schedule';
import { addDays, dateIn, instantAt } from '../src/models/common/calendar';
import { createPatient } from '../src/interfaces/contract/patients';
import type { Api } from './support/api';
import { expect, test } from './support/fixtures';
import { bubbles, composer, send, sendButton, startThread, tapSocket, threadRow } from './support/messages';
import { capture, expectAccessible, openTab, screen } from './support/screens';
import { button, enterPassword } from './support/signin';

const ZONE = 'America/New_York';
const BANNER = /Offline, showing data from \d\d:\d\d/;

async function bookNewPatient(
  api: Api,
  provider_id: string,
  last_name: string,
  inDays: number,
): Promise<string> {
  const { id } = await api(createPatient, {
    body: { first_name: 'Ines', last_name, date_of_birth: '1971-06-02', sex: 'female' },
  });
  const starts_at = instantAt(addDays(dateIn(Date.now(), ZONE), inDays), '06:00', ZONE);
  await api(createAppointment, {
    body: { patient_id: id, provider_id, starts_at, duration_min: 15, type: 'Follow-up' },
  });
  return id;
}

/** Waits until the app has fetched these charts ahead, and has stopped loading its screens' code. */
async function readyForOffline(page: Page, ...patient_ids: string[]): Promise<void> {
  let asked = '';
  let lastTraffic = Date.now();
  page.on('requestfinished', (request) => {
    lastTraffic = Date.now();
    if (request.url().endsWith('/offline/charts')) asked += request.postData();
  });
  await expect
    .poll(() => patient_ids.every((id) => asked.includes(id)) && Date.now() - lastTraffic > 2_000)
    .toBe(true);
}

const bodiesOn = async (api: Api, id: string): Promise<string[]> =>
  (await api(listMessages, { params: { id }, query: {} })).items.map(({ body }) => body);

test('acceptance check 11: in airplane mode the schedule stays under the banner, sending is disabled and the draft is kept', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const api = await apiAs('staff');
  const thread = await startThread(api, [demo.accounts.provider.id]);
  await thread.say('Before the basement');
  const patient_id = await bookNewPatient(api, demo.accounts.provider.id, 'Airplane', 0);
  const b = await openAs('staff', thread.path);
  const a = await openAs('provider');
  await readyForOffline(a, patient_id);
  await a.context().setOffline(true);

  await expect(screen(a)).toContainText(BANNER);
  await expect(screen(a)).toContainText(/Airplane/i);
  await openTab(a, 'Messages');
  await threadRow(a, thread.subject).click();
  await expect(bubbles(a)).toHaveText(['Before the basement']);
  await composer(a).fill('Typed with no signal');
  await expect(sendButton(a)).toBeDisabled();
  await expect(screen(a).locator('.composer')).toContainText('Needs a connection');
  await expect(screen(a)).toContainText(BANNER);
  await expectAccessible(a);
  await capture(a, 'messages-offline');
  await screen(a).getByRole('button', { name: 'Back' }).click();
  await threadRow(a, thread.subject).click();
  await expect(composer(a)).toHaveValue('Typed with no signal');
  const stored = await a.evaluate(async () =>
    JSON.stringify([localStorage, sessionStorage, await indexedDB.databases()]),
  );
  expect(stored).not.toMatch(/Typed|Airplane|basement/i);

  await send(b, 'Sent meanwhile');
  await a.context().setOffline(false);
  await expect(bubbles(a)).toHaveText(['Before the basement', 'Sent meanwhile']);
  await expect(screen(a)).not.toContainText('Offline');
  await expect(composer(a)).toHaveValue('Typed with no signal');
  expect(await bodiesOn(api, thread.id)).not.toContain('Typed with no signal');
  await sendButton(a).click();
  await expect(bubbles(b).last()).toHaveText('Typed with no signal');
});

test('a chart fetched ahead is no view, and reading it offline is audited on reconnection', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const [api, admin] = [await apiAs('staff'), await apiAs('admin')];
  const actor_id = demo.accounts.provider.id;
  const patient_id = await bookNewPatient(api, actor_id, 'Basement', 0);
  const tomorrows = await bookNewPatient(api, actor_id, 'Morrow', 1);
  const views = async () =>
    (await admin(listAuditEvents, { query: { patient_id, actor_id } })).items.filter(
      ({ entity }) => entity === 'patient',
    );
  const page = await openAs('provider');
  await readyForOffline(page, patient_id, tomorrows);
  expect(await views()).toEqual([]);

  await page.context().setOffline(true);
  await screen(page)
    .getByRole('link', { name: /Basement/i })
    .click();
  await expect(screen(page).getByRole('region', { name: 'Patient' })).toContainText('BASEMENT, Ines');
  await expect(screen(page)).toContainText(BANNER);
  await capture(page, 'offline-chart');
  await screen(page).getByRole('button', { name: 'Back' }).click();
  await page.context().setOffline(false);
  await expect.poll(views).toMatchObject([{ action: 'view', detail: { from_cache: true } }]);

  await screen(page)
    .getByRole('link', { name: /Basement/i })
    .click();
  await expect.poll(async () => (await views()).length).toBeGreaterThan(1);
  await screen(page).getByRole('button', { name: 'Back' }).click();
  await expect(screen(page).getByRole('link', { name: /Basement/i })).toBeVisible();
  expect((await views()).filter(({ detail }) => detail.from_cache)).toHaveLength(1);
});

test('signing out before reconnecting does not keep an offline view off the record', async ({
  openAs,
  apiAs,
  demo,
  codeFor,
}) => {
  const admin = await apiAs('admin');
  const viewer = demo.accounts.provider2;
  const patient_id = await bookNewPatient(await apiAs('staff'), viewer.id, 'Unseen', 0);
  const page = await openAs('provider2');
  await readyForOffline(page, patient_id);
  await page.context().setOffline(true);
  await page.getByRole('link', { name: /Unseen/ }).click();
  await expect(screen(page).getByRole('region', { name: 'Patient' })).toContainText('UNSEEN, Ines');
  await screen(page).getByRole('button', { name: 'Back' }).click();
  await button(screen(page), 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('E-mail')).toBeVisible();

  await page.context().setOffline(false);
  await enterPassword(page, viewer);
  await page.getByLabel('One-time code').fill(await codeFor('provider2'));
  await button(page, 'Verify').click();
  await expect
    .poll(async () => (await admin(listAuditEvents, { query: { patient_id, actor_id: viewer.id } })).items)
    .toMatchObject([{ action: 'view', detail: { from_cache: true } }]);
});

test("a colleague's booking appears without a refresh", async ({ openAs, apiAs, demo }) => {
  const api = await apiAs('staff');
  const page = await openAs('staff');
  await page.waitForLoadState('networkidle');
  await bookNewPatient(api, demo.accounts.provider.id, 'Lively', 0);
  await expect(screen(page)).toContainText(/Lively/i);
});

test('case 26: after a dropped socket and an expired token, three messages appear once and in order', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const thread = await startThread(await apiAs('staff'), [demo.accounts.provider.id]);
  await thread.say('Before');
  const [a, b] = [await openAs('staff', thread.path), await openAs('provider', thread.path)];
  const line = await tapSocket(b);
  await expect(bubbles(b)).toHaveText(['Before']);

  line.open = false;
  await Promise.all([b.waitForResponse(/auth\/refresh/), line.expire()]);
  for (const text of ['One', 'Two', 'Three']) await send(a, text);
  await expect(screen(a).getByRole('log')).not.toContainText('Sending');
  await expect(bubbles(b)).toHaveText(['Before']);

  // The outage outlasts the new token too.
  const renewal = b.waitForResponse(/auth\/refresh/);
  Object.assign(line, { open: true, nextToken: 'no-longer-valid' });
  expect((await renewal).ok()).toBe(true);
  await expect(bubbles(b)).toHaveText(['Before', 'One', 'Two', 'Three']);
  await send(a, 'Four');
  await expect(bubbles(b)).toHaveText(['Before', 'One', 'Two', 'Three', 'Four']);
});

test('an event that is lost on a live socket is fetched when the next one shows the gap', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const thread = await startThread(await apiAs('staff'), [demo.accounts.provider.id]);
  const page = await openAs('provider', thread.path);
  const line = await tapSocket(page);
  await thread.say('One');
  await expect(bubbles(page)).toHaveText(['One']);
  line.passes = (frame) => !frame.includes('Two');
  await thread.say('Two');
  await thread.say('Three');
  await expect(bubbles(page)).toHaveText(['One', 'Two', 'Three']);
});

test('case 28: a double tap and a lost acknowledgement each leave one message', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const api = await apiAs('staff');
  const thread = await startThread(api, [demo.accounts.provider.id]);
  const page = await openAs('staff', thread.path);
  const line = await tapSocket(page);
  await composer(page).fill('Tapped twice');
  await sendButton(page).dblclick();
  await expect(screen(page).getByRole('alert')).toHaveCount(0);
  await expect(screen(page).getByRole('log')).toContainText('Unread');

  line.passes = (_frame, direction) => direction === 'up';
  await send(page, 'Reply lost');
  await expect.poll(() => bodiesOn(api, thread.id)).toContain('Reply lost');
  await page.route('**/api/**', (route) => route.abort());
  await line.cut();
  await expect(screen(page)).toContainText('Not sent');

  line.passes = () => true;
  await page.unrouteAll();
  await expect(screen(page)).not.toContainText('Not sent');
  await expect(bubbles(page)).toHaveText(['Tapped twice', 'Reply lost']);
  expect(await bodiesOn(api, thread.id)).toEqual(['Tapped twice', 'Reply lost']);
});

test('case 29: with Wi-Fi up and the server silent, a send times out, is kept, and goes only when asked', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const api = await apiAs('staff');
  const thread = await startThread(api, [demo.accounts.provider.id]);
  const page = await openAs('staff', thread.path);
  const line = await tapSocket(page);
  await expect(screen(page)).toContainText('No messages yet.');
  line.passes = () => false;
  await send(page, 'Into the void');
  // Only now, or a fetch in the background could find the app offline before the message is sent.
  await page.route('**/api/**', (route) => route.abort());

  await expect(screen(page)).toContainText('Not sent. Needs a connection', { timeout: 30_000 });
  await expect(screen(page)).toContainText(BANNER);
  await capture(page, 'messages-not-sent');

  line.passes = () => true;
  await page.unrouteAll();
  await expect.poll(() => line.handshakes).toBe(2);
  await thread.say('Proof that the line is back');
  await expect(bubbles(page)).toHaveText(['Proof that the line is back', 'Into the void']);
  expect(await bodiesOn(api, thread.id)).toEqual(['Proof that the line is back']);
  await page.getByRole('button', { name: 'Send again' }).click();
  await expect.poll(() => bodiesOn(api, thread.id)).toEqual(['Proof that the line is back', 'Into the void']);
  await expect(bubbles(page)).toHaveCount(2);
});

test('case 29: a form that cannot reach the server says "Needs a connection" and keeps every field', async ({
  openAs,
}) => {
  const page = await openAs('staff', '/messages/new-thread');
  await page.getByRole('checkbox', { name: 'Priya Raman' }).check();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Supplies');
  await page.route('**/api/threads', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Start conversation' }).click();
  await expect(screen(page).getByRole('alert').first()).toContainText('Needs a connection');
  await expect(page.getByRole('checkbox', { name: 'Priya Raman' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('Supplies');

  await page.getByRole('button', { name: 'Start conversation' }).click();
  await expect(composer(page)).toBeVisible();
});

test('text that was deleted while a device was away leaves its copy too, without the thread being opened', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const api = await apiAs('staff');
  const thread = await startThread(api, [demo.accounts.provider.id]);
  const { id } = await thread.say('Sent in error');
  const page = await openAs('provider', '/messages');
  await threadRow(page, thread.subject).click();
  await expect(bubbles(page)).toHaveText(['Sent in error']);
  await screen(page).getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await expect(screen(page)).toContainText(BANNER);
  await api(deleteMessage, { params: { id } });
  await thread.say('The right one');
  await page.context().setOffline(false);
  await expect(threadRow(page, thread.subject)).toContainText('The right one');

  await page.context().setOffline(true);
  await threadRow(page, thread.subject).click();
  await expect(bubbles(page)).toHaveText(['The right one']);
});
