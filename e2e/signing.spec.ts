import type { Locator, Page } from '@playwright/test';
import { listAuditEvents } from '../src/interfaces/contract/audit';
import { createClinicalItem } from '../src/interfaces/contract/chart';
import { updatePatient } from '../src/interfaces/contract/patients';
import * as contract from '../src/interfaces/contract/prescriptions';
import { editRequest } from '../src/interfaces/contract/requests';
import { CONFIRMATION, LEGAL_STATEMENT } from '../src/models/prescriptions/signedContent';
import { DESKTOP, expect, test } from './support/fixtures';
import { addPatient, banner, field } from './support/patients';
import { addRequest } from './support/requests';
import { capture, expectAccessible, openTab, screen } from './support/screens';
import { action, confirmWithPassword, progress, queueRow, turnOnBiometrics } from './support/signing';

const reviewOf = ({ id }: { id: string }): string => `/approvals/request/${id}`;
const approvalsTab = (page: Page): Locator => page.getByRole('tab', { name: /^Approvals/ });

test('acceptance check 5: the badge shows 1 and the detail lists the patient’s allergies', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const page = await openAs('provider2', '/approvals');
  await expect(page.getByText('Nothing to sign.')).toBeVisible();
  const staff = await apiAs('staff');
  const patient = await addPatient(staff, { last_name: 'Badge' });
  await staff(createClinicalItem, {
    body: { patient_id: patient.id, kind: 'allergy', title: 'Penicillin', detail: 'Hives' },
  });
  const request = await addRequest(staff, demo, patient, { provider_id: demo.accounts.provider2.id });

  await expect(approvalsTab(page)).toHaveAccessibleName(/\b1 pending/);
  await queueRow(page, 'Badge').click();
  await expect(screen(page).getByRole('list', { name: 'Allergies' })).toHaveText(/Penicillin.*Hives/);

  await action(page, 'Reject').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Reject' }).click();
  await expect(sheet.getByRole('alert')).toContainText('Reason is required');
  await sheet.getByRole('button', { name: 'Needs a visit first' }).click();
  await capture(page, 'reject');
  await sheet.getByRole('button', { name: 'Reject' }).click();
  await expect(progress(page)).toContainText('Needs a visit first');
  await expect(approvalsTab(page)).not.toHaveAccessibleName(/pending/);
  expect((await staff(contract.getPrescription, { params: request })).status).toBe('rejected');
});

test('acceptance check 6: without a verified NPI, Approve is disabled', async ({ openAs }) => {
  const page = await openAs('unverified_provider', '/approvals');
  await queueRow(page, 'Pham').click();
  await expect(screen(page).getByText('Prescribing credentials incomplete')).toBeVisible();
  await expect(action(page, 'Approve')).toBeDisabled();
  await expect(banner(page)).toContainText('Allergies not recorded');
  await capture(page, 'review-unverified');
});

test('acceptance check 7: a renewal is signed in four taps, the biometric check and the code', async ({
  openAs,
  apiAs,
  codeFor,
  demo,
}) => {
  const page = await openAs('provider');
  await turnOnBiometrics(page, demo.accounts.provider.password);
  await page.goto('/schedule');
  await expect(approvalsTab(page)).toBeVisible();
  const provider = await apiAs('provider');
  const [renewal] = (await provider(contract.listApprovals)).items;
  const params = { id: renewal?.id ?? '' };
  await page.evaluate(() => {
    const counts = Object.assign(window, { taps: 0 });
    addEventListener('pointerdown', () => (counts.taps += 1), true);
  });

  await openTab(page, 'Approvals');
  await expect(queueRow(page, 'Rivera, Ana').first()).toContainText('Same as last time');
  await expectAccessible(page);
  await capture(page, 'queue');
  await queueRow(page, 'Rivera, Ana').first().tap();
  await expect(screen(page).getByText(LEGAL_STATEMENT)).toBeAttached();
  await expectAccessible(page);
  await capture(page, 'review');
  await action(page, 'Approve').tap();
  await expect(page.getByText('Biometric check passed')).toBeVisible();
  await expect(field(page, 'One-time code')).toBeFocused();
  for (const text of [
    'Adderall XR',
    '30 capsules',
    'every morning',
    /DEA F/,
    '40 Harbor Street',
    'Issue date',
    LEGAL_STATEMENT,
  ]) {
    await expect(screen(page).getByText(text)).toBeInViewport({ ratio: 1 });
  }
  await page.keyboard.type(await codeFor('provider'));
  await expectAccessible(page);
  await capture(page, 'sign');
  await action(page, CONFIRMATION).tap();

  await expect(progress(page)).toContainText('Simulated pharmacy accepted');
  expect(await page.evaluate('window.taps')).toBe(4);
  await capture(page, 'signed');
  expect((await provider(contract.trackPrescription, { params })).signed?.factors).toEqual([
    'webauthn',
    'totp',
  ]);
  const { items } = await (await apiAs('admin'))(listAuditEvents, { query: { entity_id: params.id } });
  expect(items).toContainEqual(
    expect.objectContaining({ action: 'approve', actor_id: demo.accounts.provider.id }),
  );
  expect((await provider(contract.listApprovals)).items.map(({ id }) => id)).not.toContain(params.id);

  await action(page, 'Verify').click();
  await expect(page.getByText('Signature verified')).toBeVisible();
  await action(page, /^Next request/).click();
  await expect(banner(page)).toContainText('NÚÑEZ-HALL');
});

test('acceptance check 8: staff have no Approvals, and their call to approve is refused', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const staff = await apiAs('staff');
  const request = await addRequest(staff, demo, await addPatient(staff, { last_name: 'Forbidden' }));
  const page = await openAs('staff', `/patients/request/${request.id}`);
  await expect(progress(page)).toContainText('Waiting for Hannah Lee');
  await expect(approvalsTab(page)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Approve' })).toHaveCount(0);
  await expect(
    staff(contract.approvePrescription, { params: request, body: { proof: 'none', version: 1 } }),
  ).rejects.toMatchObject({ status: 403 });
});

test('three failed biometric checks block approval for that sign-in', async ({ openAs, apiAs, demo }) => {
  const staff = await apiAs('staff');
  const request = await addRequest(staff, demo, await addPatient(staff, { last_name: 'Fingers' }));
  const page = await openAs('provider');
  await (
    await turnOnBiometrics(page, demo.accounts.provider.password)
  )(false);
  await page.goto(reviewOf(request));
  await action(page, 'Approve').click();
  for (const left of ['2 tries', '1 try']) {
    await expect(page.getByText(`${left} left`)).toBeVisible();
    await action(page, /^Verify with/).click();
  }
  await expect(page.getByText('Approval is blocked')).toBeVisible();
  await expect(action(page, CONFIRMATION)).toBeDisabled();
});

test('a series is marked ready and signed with one code, by keyboard alone', async ({
  openAs,
  apiAs,
  codeFor,
  demo,
}) => {
  const staff = await apiAs('staff');
  const patient = await addPatient(staff, { last_name: 'Keyboard' });
  await addRequest(staff, demo, patient, { series_count: 3, provider_id: demo.accounts.provider2.id });
  const page = await openAs('provider2', '/approvals', DESKTOP);
  async function press(target: Locator, key: string): Promise<void> {
    await expect(target).toBeVisible();
    for (
      let tabs = 0;
      tabs < 80 && !(await target.evaluate((element) => element === document.activeElement));
      tabs++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await (key.length > 5 ? page.keyboard.type(key) : page.keyboard.press(key));
  }

  await press(queueRow(page, 'Keyboard'), 'Enter');
  await expect(page.getByRole('checkbox', { name: 'Ready to sign' })).toHaveCount(3);
  await press(action(page, 'Approve'), 'Enter');
  await expect(page.getByText('Mark each request that you want to sign')).toBeVisible();
  for (const mark of await page.getByRole('checkbox', { name: 'Ready to sign' }).all())
    await press(mark, 'Space');
  await capture(page, 'review-series-desktop');
  await press(action(page, 'Approve 3 of 3'), 'Enter');
  await press(page.getByLabel('Password', { exact: true }), demo.accounts.provider2.password);
  await press(field(page, 'One-time code'), await codeFor('provider2'));
  await capture(page, 'sign-series-desktop');
  await page.keyboard.press('Enter');

  await expect(screen(page).getByText('Transmitted (simulated)')).toHaveCount(3);
  await expect(page.getByText('Nothing to sign.')).toBeVisible();
  await capture(page, 'signed-series-desktop');
});

test('case 21: a change by staff during signing stops it, and is shown', async ({ openAs, apiAs, demo }) => {
  const staff = await apiAs('staff');
  const request = await addRequest(staff, demo, await addPatient(staff, { last_name: 'Changed' }));
  const page = await openAs('provider', reviewOf(request));
  await action(page, 'Approve').click();
  await expect(action(page, CONFIRMATION)).toBeVisible();
  await staff(editRequest, { params: request, body: { version: 1, quantity: 28 } });

  await expect(page.getByText('This request changed while you were reviewing it')).toBeVisible();
  await expect(page.getByText('Quantity: 30 → 28')).toBeVisible();
  await expect(action(page, CONFIRMATION)).toHaveCount(0);
  await capture(page, 'review-changed');

  await staff(contract.withdrawPrescription, { params: request, body: {} });
  await expect(page.getByText('This request was already handled')).toBeVisible();
  await expect(progress(page)).toContainText('Withdrawn');
});

test('with no live updates, the server’s refusal says that the request was already handled', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const staff = await apiAs('staff');
  const request = await addRequest(staff, demo, await addPatient(staff, { last_name: 'Overtaken' }));
  const page = await openAs('provider');
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.route(/socket\.io/, () => undefined);
  await page.goto(reviewOf(request));
  await action(page, 'Approve').click();
  await staff(contract.withdrawPrescription, { params: request, body: {} });
  await confirmWithPassword(page, demo.accounts.provider, '000000');
  await expect(screen(page).getByText('This request was already handled')).toBeVisible();
  await expect(progress(page)).toContainText('Withdrawn');
});

test('the signer edits, gives a reason for a serious warning, and signs despite a dropped connection', async ({
  openAs,
  apiAs,
  codeFor,
  demo,
}) => {
  const page = await openAs('provider', '/approvals', { colorScheme: 'dark' });
  await queueRow(page, 'Lindqvist').click();
  await action(page, 'Edit').click();
  await field(page, 'Quantity').fill('4');
  await field(page, 'Days’ supply').fill('2');
  await capture(page, 'edit-dark');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Quantity: 10 → 4')).toBeVisible();

  await action(page, 'Approve').click();
  await expect(field(page, 'Reason to sign despite “Allergy: Alprazolam”')).toBeFocused();
  await expectAccessible(page);
  await capture(page, 'review-allergy-dark');
  await page.keyboard.type('Rechallenged in clinic without reaction');
  await action(page, 'Approve').click();
  for (const part of [
    screen(page).getByText('Xanax', { exact: true }),
    screen(page).getByText(LEGAL_STATEMENT),
    field(page, 'One-time code'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await expectAccessible(page);
  await capture(page, 'sign-dark');
  await page.route('**/approve', (route) => route.abort(), { times: 1 });
  await confirmWithPassword(page, demo.accounts.provider, await codeFor('provider'));
  await expect(page.getByText('Your identity is confirmed')).toBeVisible();
  await action(page, CONFIRMATION).click();

  await expect(progress(page)).toContainText('Simulated pharmacy accepted');
  const params = { id: page.url().split('/').at(-1) ?? '' };
  expect((await (await apiAs('staff'))(contract.trackPrescription, { params })).signed).toMatchObject({
    medication: { quantity: 4, days_supply: 2 },
    overrides: [{ reason: 'Rechallenged in clinic without reaction' }],
  });
});

test('case 13: a pending request for a deceased patient is flagged, and cannot be signed', async ({
  openAs,
  apiAs,
  demo,
}) => {
  const staff = await apiAs('staff');
  const patient = await addPatient(staff, { last_name: 'Late' });
  await addRequest(staff, demo, patient);
  await staff(updatePatient, { params: patient, body: { version: 1, deceased: true } });
  const page = await openAs('provider', '/approvals');
  await expect(queueRow(page, 'Late, Ana')).toContainText('Deceased');
  await queueRow(page, 'Late, Ana').click();
  await expect(page.getByText('This patient is recorded as deceased')).toBeVisible();
  await expect(action(page, 'Approve')).toBeDisabled();
});

test('case 23: signing needs the address, which the signer can add on the spot', async ({ openAs }) => {
  const page = await openAs('provider', '/approvals');
  await queueRow(page, 'Van der Berg').click();
  await expect(page.getByText('Missing: street, city, state, ZIP code')).toBeVisible();
  await expect(action(page, 'Approve')).toBeDisabled();
  await page.getByRole('link', { name: 'Add the address' }).click();
  await page.getByRole('textbox', { name: /^Street/ }).fill('4 Pier Rd');
  await page.getByRole('textbox', { name: /^City/ }).fill('Salem');
  await page.getByRole('combobox', { name: /^State/ }).selectOption('MA');
  await page.getByRole('textbox', { name: /^ZIP/ }).fill('01970');
  await action(page, /^Save/).click();
  await expect(action(page, 'Approve')).toBeEnabled();
});

test('allergies that fail to load block signing', async ({ openAs, apiAs, demo }) => {
  const staff = await apiAs('staff');
  const request = await addRequest(staff, demo, await addPatient(staff, { last_name: 'Unloaded' }));
  const page = await openAs('provider');
  await page.route('**/review', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Try again' } }),
  );
  await page.goto(reviewOf(request));
  await expect(banner(page)).toContainText('Allergies unavailable');
  await expect(action(page, 'Approve')).toBeDisabled();
  await page.unroute('**/review');
  await action(page, 'Retry').click();
  await expect(action(page, 'Approve')).toBeEnabled();
});

test('the review and the signing step fit 320 px at twice the text size', async ({ openAs }) => {
  const page = await openAs('provider', '/approvals', { viewport: { width: 320, height: 640 } });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  const overflow = (): Promise<number> =>
    screen(page)
      .locator('.page-body')
      .evaluate((body) => body.scrollWidth - body.clientWidth);
  await queueRow(page, 'Prescott').click();
  await expect(action(page, 'Edit')).toBeAttached();
  expect(await overflow()).toBe(0);
  await capture(page, 'review-large');
  await action(page, 'Approve').click();
  await field(page, 'One-time code').click();
  await expect(field(page, 'One-time code')).toBeInViewport();
  expect(await overflow()).toBe(0);
  await capture(page, 'sign-large');
});
