import type { Page } from '@playwright/test';
import { listAuditEvents } from '../src/interfaces/contract/audit';
import { createAppointment } from '../src/interfaces/contract/schedule';
import { addDays, dateIn, instantAt } from '../src/models/common/calendar';
import { createPatient } from '../src/interfaces/contract/patients';
import type { Api } from './support/api';
import { expect, test } from './support/fixtures';
import { BANNER, bubbles, composer, send, sendButton, threadRow } from './support/messages';
import { capture, expectAccessible, openTab, screen } from './support/screens';

const ZONE = 'America/New_York';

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

test('acceptance check 11: in airplane mode the schedule stays under the banner, sending is disabled and the draft is kept', async ({
  openAs,
  apiAs,
  demo,
  threadWith,
}) => {
  const api = await apiAs('staff');
  const thread = await threadWith('provider');
  await thread.say('Before the basement');
  const patient_id = await bookNewPatient(api, demo.accounts.provider.id, 'Airplane', 0);
  const b = await openAs('staff', thread.path, { separateBrowser: true });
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
  expect(await thread.stored()).not.toContain('Typed with no signal');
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

test('a view made offline reaches the record though the page is closed first and a colleague signs in next', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const admin = await apiAs('admin');
  const actor_id = demo.accounts.provider2.id;
  const staff = await apiAs('staff');
  const offline = await bookNewPatient(staff, actor_id, 'Unseen', 0);
  const unanswered = await bookNewPatient(staff, actor_id, 'Unheard', 0);
  const page = await openAs('provider2');
  const browser = page.context();
  await readyForOffline(page, offline, unanswered);

  // The first chart is read with no network, and the second while the server says nothing.
  await browser.route(`**/api/patients/${unanswered}/chart*`, () => undefined);
  await browser.setOffline(true);
  await page.getByRole('link', { name: /Unseen/ }).click();
  await expect(screen(page).getByRole('region', { name: 'Patient' })).toContainText('UNSEEN, Ines');
  await screen(page).getByRole('button', { name: 'Back' }).click();
  await browser.route('**/api/offline/*views', () => undefined);
  await browser.setOffline(false);
  await expect(screen(page)).not.toContainText('Offline');
  await page.getByRole('link', { name: /Unheard/ }).click();
  await expect(screen(page).getByRole('region', { name: 'Patient' })).toContainText('UNHEARD, Ines');
  await page.goto('/api/openapi.json');
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(2);

  const { origins } = await browser.storageState();
  expect(JSON.stringify(origins)).not.toMatch(new RegExp(`${offline}|${unanswered}|Unseen|Unheard`, 'i'));
  const colleague = await openAs('staff', '/schedule', { storageState: { cookies: [], origins } });
  for (const patient_id of [offline, unanswered])
    await expect
      .poll(async () => (await admin(listAuditEvents, { query: { patient_id, actor_id } })).items)
      .toContainEqual(
        expect.objectContaining({ action: 'view', detail: expect.objectContaining({ from_cache: true }) }),
      );
  await expect.poll(() => colleague.evaluate(() => localStorage.length)).toBe(0);
});

test("a colleague's booking appears without a refresh", async ({ openAs, apiAs, demo }) => {
  const api = await apiAs('staff');
  const page = await openAs('staff');
  await page.waitForLoadState('networkidle');
  await bookNewPatient(api, demo.accounts.provider.id, 'Lively', 0);
  await expect(screen(page)).toContainText(/Lively/i);
});
