import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { startNppesStandIn } from '../server/demo/standIns/nppes';
import { codeOf } from '../server/testing/codes';
import { startServe } from '../server/testing/command';
import { field } from './support/patients';
import { capture, expectAccessible, openTab, screen } from './support/screens';
import { button, enrolAuthenticator, shownKey } from './support/signin';

const PASSWORD = 'lantern orchard bicycle';
const PREMISES = {
  'Street address': '12 Elm Street',
  City: 'Dayton',
  'ZIP code': '45402',
  Phone: '9375550142',
};

async function fill(page: Page, typed: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
}

/** Starts `serve` on an empty folder and sets a practice up from its link. `secret` is the administrator's key. */
const test = base.extend<{ founder: { page: Page; secret: string } }>({
  founder: async ({ page }, provide) => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'practice-new-'));
    const registry = await startNppesStandIn();
    const server = await startServe({ DATA_DIR, ...registry.settings });
    try {
      const [, link = ''] = await server.prints(/one-time link.*: (http\S+)/);
      await page.goto(link);
      await fill(page, { 'Practice name': 'Elm Street Clinic', ...PREMISES });
      await page.getByLabel('State').selectOption('OH');
      await button(page, 'Continue').click();
      await fill(page, { 'Your name': 'Ada Moreno', 'E-mail': 'ada@elm.example' });
      await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
      await button(page, 'Continue').click();
      const { secret } = await enrolAuthenticator(page, 'Create practice');
      await button(page, 'Not now').click();
      await provide({ page, secret });
    } finally {
      server.child.kill();
      await Promise.all([server.exited, registry.close()]);
      await rm(DATA_DIR, { recursive: true });
    }
  },
});

const steps = (page: Page): Locator => page.getByRole('list', { name: 'Set-up steps' });

test('acceptance check 1: a fresh install’s administrator sees no patients and no appointments', async ({
  founder: { page },
}) => {
  await openTab(page, 'Patients');
  await expect(page.getByText('No patients yet.')).toBeInViewport();
  await openTab(page, 'Schedule');
  await expect(steps(page).getByRole('link')).toHaveCount(5);
  await expect(page.getByText('No appointments this day.')).toBeInViewport();
  await expectAccessible(page);
  await capture(page, 'checklist-new');
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByText('No appointments this day.')).toBeInViewport();

  await button(page, 'Dismiss').click();
  await expect(steps(page)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(steps(page)).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(steps(page)).toBeHidden();
  await page.reload({ waitUntil: 'commit' });
  const asked = await page.waitForRequest('**/api/setup-checklist');
  expect(await (await page.request.fetch(asked)).json()).toMatchObject({ dismissed: true });
  await expect(page.getByText('No appointments this day.')).toBeVisible();
  await expect(steps(page)).toBeHidden();
});

test('each step of the checklist leads to where it is done, and the last one removes it', async ({
  founder: { page, secret },
}) => {
  test.slow();
  const take = (step: string): Promise<void> => steps(page).getByRole('link', { name: step }).click();
  async function expectDone(count: number): Promise<void> {
    await openTab(page, 'Schedule');
    await expect(page.getByRole('heading', { name: `${count} of 5 done` })).toBeVisible();
  }

  await take('Invite colleagues');
  await button(page, 'Invite a user').click();
  await fill(page, { 'Full name': 'Jane Doe', 'E-mail': 'jane@elm.example' });
  await page.getByRole('radio', { name: /^Provider/ }).check();
  await button(page, 'Send invitation').click();
  await button(page, 'Done').click();
  await expect(screen(page)).toContainText('No NPI is recorded');
  await expectDone(1);

  await take('Verify a prescriber');
  await screen(page).getByRole('button', { name: /NPI/ }).click();
  await fill(page, { NPI: '1234567893' });
  await button(page, 'Look up').click();
  await button(page, 'Yes, confirm').click();
  await button(page, 'Add DEA registration').click();
  await fill(page, { 'DEA number': 'FD1234563', 'Expiry date': '01/31/2099' });
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('Can sign');
  await expectDone(2);
  await page.emulateMedia({ colorScheme: 'dark' });
  await capture(page, 'checklist-dark');

  await take('Add a pharmacy');
  await button(page, 'Add a pharmacy').click();
  await button(page, 'Type one in instead').click();
  await fill(page, { Name: 'Village Drug', ...PREMISES });
  await button(page, 'Save pharmacy').click();
  await expect(screen(page)).toContainText('Village Drug');
  await expectDone(3);

  await take('Bring in patients');
  await expect(screen(page).getByRole('heading', { level: 1 })).toHaveText('Import');
  await openTab(page, 'Patients');
  await page.getByRole('link', { name: 'Add patient' }).click();
  await fill(page, { 'First name': 'Ana', 'Last name': 'Rivera', 'Date of birth': '03/04/1961' });
  await page.getByRole('radio', { name: 'Female' }).check();
  await button(page, 'Save patient').click();
  await expect(screen(page)).toContainText('RIVERA, Ana');
  await expectDone(4);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await capture(page, 'checklist-desktop');

  await take('Add a backup authenticator');
  await button(page, 'Add a backup').click();
  await page.getByLabel('Code from the new one').fill(codeOf(await shownKey(page)));
  await fill(page, { Name: 'Home tablet' });
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Code from your present one').fill(codeOf(secret, 1));
  await button(page, 'Add authenticator').click();
  await expect(page.getByText('Authenticator added')).toBeVisible();
  await openTab(page, 'Schedule');
  await expect(page.getByText('No appointments this day.')).toBeVisible();
  await expect(steps(page)).toBeHidden();
});
