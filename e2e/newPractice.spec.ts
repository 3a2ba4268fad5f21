import { expect, type Locator, type Page } from '@playwright/test';
import { codeOf } from '../server/testing/codes';
import { fill, PASSWORD, PREMISES, test } from './support/founder';
import { capture, expectAccessible, openTab, screen } from './support/screens';
import { button, shownKey } from './support/signin';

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
