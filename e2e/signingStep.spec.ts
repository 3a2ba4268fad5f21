import type { Page } from '@playwright/test';
import { addRegistration } from '../src/interfaces/contract/credentials';
import { addPracticeDrug } from '../src/interfaces/contract/drugs';
import { trackPrescription } from '../src/interfaces/contract/prescriptions';
import { LEGAL_STATEMENT } from '../src/models/prescriptions/signedContent';
import { expect, test } from './support/fixtures';
import { addPatient, field } from './support/patients';
import { addRequest } from './support/requests';
import { capture, expectAccessible, screen } from './support/screens';
import { action, confirmWithPassword, progress } from './support/signing';

/** Chromium shows no keyboard, so this leaves the page the room that a phone's would. */
async function approveAllAndOpenKeyboard(page: Page, count: number): Promise<void> {
  const marks = page.getByRole('checkbox', { name: 'Ready to sign' });
  await expect(marks).toHaveCount(count);
  for (const mark of await marks.all()) await mark.check();
  await action(page, `Approve ${count} of ${count}`).click();
  await page.evaluate(() => document.documentElement.classList.add('keyboard-open'));
  await page.setViewportSize({ width: 390, height: 490 });
  await field(page, 'One-time code').evaluate((input) => input.scrollIntoView({ block: 'nearest' }));
  await field(page, 'One-time code').focus();
}

test('a whole series and the legal statement stay in sight above the keyboard', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const staff = await apiAs('staff');
  const patient = await addPatient(staff, { last_name: 'Sight' });
  const first = await addRequest(staff, demo, patient, { series_count: 3 });
  const page = await openAs('provider', `/approvals/request/${first.id}`);
  await approveAllAndOpenKeyboard(page, 3);

  await capture(page, 'sign-keyboard');
  for (const text of ['Adderall', '3 prescriptions, each', /^Take 1/, / · .* · /, /DEA F/, LEGAL_STATEMENT])
    await expect(screen(page).getByText(text)).toBeInViewport({ ratio: 1 });
  await expect(field(page, 'One-time code')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test('several drugs stay named while the code is typed', async ({ openAs, apiAs, demo }) => {
  const staff = await apiAs('staff');
  const patient = await addPatient(staff, { last_name: 'Several' });
  const first = await addRequest(staff, demo, patient);
  await addRequest(staff, demo, patient, { drug_name: 'Lorazepam', strength: '1 mg' });
  const page = await openAs('provider', `/approvals/request/${first.id}`);
  await approveAllAndOpenKeyboard(page, 2);
  for (const text of ['Signing Adderall 20 mg; Lorazepam 1 mg', LEGAL_STATEMENT])
    await expect(screen(page).getByText(text)).toBeInViewport({ ratio: 1 });
});

test('a drug made stricter is changed in one tap, and signed under the chosen DEA number', async ({
  openAs,
  apiAs,
  codeFor,
  demo,
}) => {
  const [staff, admin] = [await apiAs('staff'), await apiAs('admin')];
  const { provider } = demo.accounts;
  const patient = await addPatient(staff, { last_name: 'Stricter' });
  const request = await addRequest(staff, demo, patient, {
    drug_name: 'Zolpidem',
    schedule: 'IV',
    refills: 2,
  });
  await admin(addPracticeDrug, { body: { name: 'Zolpidem', schedule: 'II' } });
  await admin(addRegistration, {
    params: provider,
    body: { dea_number: 'FL1234563', state: 'NH', expires_on: '2099-01-01' },
  });

  const page = await openAs('provider', `/approvals/request/${request.id}`);
  await expect(screen(page).getByText('Zolpidem is now schedule II')).toBeVisible();
  await expect(action(page, 'Approve')).toBeDisabled();
  await action(page, 'Change to schedule II, with no refills').click();
  await action(page, 'Approve').click();

  const code = await codeFor('provider');
  await confirmWithPassword(page, provider, code);
  await expect(page.getByText('Choose the registration to sign under')).toBeInViewport();
  await capture(page, 'sign-choose-dea');
  await page.getByRole('radio', { name: 'FL1234563 (NH)' }).check();
  await expect(screen(page).getByText('DEA FL1234563', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await confirmWithPassword(page, provider, code);
  await expect(progress(page)).toContainText('Signed');
  expect((await staff(trackPrescription, { params: request })).signed).toMatchObject({
    prescriber: { dea_number: 'FL1234563' },
    medication: { schedule: 'II', refills: 0 },
  });
});
