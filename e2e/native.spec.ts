import { writeFile } from 'node:fs/promises';
import { createThread } from '../src/interfaces/contract/messages';
import { getPrescription, listPrescriptions } from '../src/interfaces/contract/prescriptions';
import { createRequest } from '../src/interfaces/contract/requests';
import { test } from './native/phone';
import {
  button,
  connect,
  PIN,
  setPin,
  signInAsProvider,
  signInWithCode,
  title,
  webViewStorage,
} from './native/steps';
import { expect } from './support/fixtures';
import { addPatient, field } from './support/patients';
import { capture, expectAccessible, openTab, screen } from './support/screens';

const ADDRESS = { address_line: '12 Elm St', city: 'Albany', region: 'NY', postal_code: '12207' };
const REQUEST = {
  drug_name: 'Lorazepam',
  strength: '0.5 mg',
  dosage_form: 'tablet',
  quantity: 10,
  days_supply: 10,
  directions: 'Take 1 tablet at bedtime as needed',
  refills: 0,
  pharmacy_name: 'Elm Street Pharmacy',
};

for (const [platform, account] of [
  ['ios', 'provider'],
  ['android', 'provider2'],
] as const) {
  test.describe(platform, () => {
    test.use({ platform });

    test('sign in, unlock, sign, restart offline, sign out', async ({ phone, demo, apiAs, codeFor }) => {
      const { page, hardware, bridge } = phone;
      const me = demo.accounts[account];
      const staff = await apiAs('staff');
      const patient = await addPatient(staff, { last_name: `Bridge${platform}`, ...ADDRESS });
      const request = await staff(createRequest, {
        body: { ...REQUEST, patient_id: patient.id, provider_id: me.id },
      });
      const subject = `Lab results on ${platform}`;
      await staff(createThread, { body: { member_ids: [me.id], subject } });

      await test.step('sign in', async () => {
        await connect(phone);
        await signInWithCode(phone, me, await codeFor(account));
        await expect(page.locator('html')).toHaveAttribute('mode', platform === 'ios' ? 'ios' : 'md');
        expect(bridge.callsTo('PrivacyScreen.enable')).toHaveLength(1);
        await button(phone, 'Settings').click();
        await setPin(phone);
        expect([...hardware.keychain.values()].join()).not.toContain(PIN);
      });

      await test.step('unlock by biometrics, then by PIN', async () => {
        const prompts = () => bridge.callsTo('BiometricAuthNative.internalAuthenticate').length;
        await phone.leaveFor(4);
        await expect(title(phone)).toHaveText('Settings');
        expect(prompts()).toBe(0);

        hardware.finger = 'authenticationFailed';
        await phone.leaveFor(6);
        await expect(page.getByText('That did not work')).toBeVisible();
        await expect(title(phone)).toHaveText('Locked');
        await capture(page, `${platform}-locked`);
        hardware.finger = 'recognised';
        await button(phone, /^Unlock with/).click();
        await expect(title(phone)).toHaveText('Settings');

        hardware.finger = 'biometryNotEnrolled';
        await phone.launch();
        await page.getByLabel('Enter your PIN').fill(PIN);
        await expect(title(phone)).toHaveText('Schedule');
        hardware.finger = 'recognised';
        await page.clock.setSystemTime(Date.now());
      });

      await test.step('sign a prescription with the key in secure storage', async () => {
        await phone.launch();
        await button(phone, 'Settings').click();
        await page.getByRole('link', { name: /^Sign-in and security/ }).click();
        await button(phone, 'Turn on for this device').click();
        await page.getByRole('dialog').getByLabel('Password').fill(me.password);
        await button(phone, 'Turn on').click();
        await expect(page.getByRole('list', { name: 'Biometrics' })).toBeVisible();

        await openTab(page, 'Approvals');
        await page.getByRole('link', { name: new RegExp(patient.last_name, 'i') }).click();
        await button(phone, 'Approve').click();
        await expect(page.getByText('Biometric check passed')).toBeVisible();
        await page.getByLabel('One-time code').fill(await codeFor(account));
        await button(phone, 'I have reviewed and am signing this prescription').click();
        await expect
          .poll(async () => (await staff(getPrescription, { params: { id: request.id } })).status)
          .toBe('transmitted');
      });

      await test.step('restart offline, and read the schedule and a draft', async () => {
        await openTab(page, 'Schedule');
        const visits = screen(page).locator('.row-title');
        await expect(visits.first()).toBeVisible();
        const names = await visits.allTextContents();
        await openTab(page, 'Messages');
        await page.getByRole('link', { name: subject }).click();
        await field(page, 'Message').fill('Potassium is back to normal');
        await expect.poll(() => hardware.sqlite.valuesIn('drafts').join()).toContain('Potassium');
        await expect.poll(() => hardware.sqlite.valuesIn('cache').join()).toContain(subject);

        await phone.setConnected(false);
        await phone.launch();
        await expect(screen(page).getByText(/^Offline, showing data from \d\d:\d\d$/)).toBeVisible();
        await expect(visits).toHaveText(names);
        await capture(page, `${platform}-offline`);
        await openTab(page, 'Messages');
        await page.getByRole('link', { name: subject }).click();
        await expect(field(page, 'Message')).toHaveValue('Potassium is back to normal');
        await expect(button(phone, 'Send')).toBeDisabled();
        expect(await webViewStorage(phone)).toEqual(['server']);
        await phone.setConnected(true);
        await expect(button(phone, 'Send')).toBeEnabled();
      });

      await test.step('sign out, and find storage empty', async () => {
        await openTab(page, 'Patients');
        await button(phone, 'Settings').click();
        await button(phone, 'Sign out').click();
        await expect(title(phone)).toHaveText('Sign in');
        const kept = () => [
          ...hardware.keychain,
          ...['cache', 'drafts'].flatMap((t) => hardware.sqlite.valuesIn(t)),
        ];
        await expect.poll(kept).toEqual([]);
        await phone.launch();
        await expect(title(phone)).toHaveText('Sign in');
        expect(kept()).toEqual([]);
        expect(await webViewStorage(phone)).toEqual(['server']);
      });
    });
  });
}

test('the first launch takes only an HTTPS server that answers, and it can be changed', async ({
  phone,
  demo,
}) => {
  const address = phone.page.getByLabel('Practice address');
  await phone.launch();
  await address.fill(demo.url);
  await button(phone, 'Connect').click();
  await expect(address).toHaveAccessibleDescription(/must start with https/);
  await expectAccessible(phone.page);
  await capture(phone.page, 'connect');

  await phone.setConnected(false);
  await address.fill(`${phone.serverUrl}/invitation#token`);
  await button(phone, 'Connect').click();
  await expect(address).toHaveAccessibleDescription(/No practice answered/);
  await phone.setConnected(true);
  await button(phone, 'Connect').click();
  await button(phone, 'Change server').click();
  await expect(title(phone)).toHaveText('Connect to your practice');
});

test('an app too old for the server says so', async ({ phone }) => {
  await phone.page.route('**/api/**', (route) => {
    const headers = route.request().headers();
    return route.continue({
      headers: 'x-app-version' in headers ? { ...headers, 'x-app-version': '0.1.0' } : headers,
    });
  });
  await connect(phone);
  await expect(title(phone)).toHaveText('Update needed');
  await capture(phone.page, 'update-needed');
});

test('a reinstall clears the secrets that the Keychain kept, and a reload keeps them', async ({ phone }) => {
  const { keychain, sqlite } = phone.hardware;
  await signInAsProvider(phone);
  await phone.page.reload();
  await expect(title(phone)).toHaveText('Schedule');

  const earlierKey = sqlite.secret;
  await phone.page.evaluate(() => localStorage.clear());
  await phone.page.goto('about:blank');
  sqlite.files.clear();
  expect(keychain.size).toBeGreaterThan(0);
  await phone.launch();
  await expect(title(phone)).toHaveText('Connect to your practice');
  expect(keychain.size).toBe(0);
  expect(sqlite.secret).not.toBe(earlierKey);
});

test('with a database that will not open, the app says so and does not run', async ({ phone }) => {
  await connect(phone);
  await expect(title(phone)).toHaveText('Sign in');
  phone.hardware.sqlite.secret = 'another key';
  await phone.launch();
  await expect(phone.page.getByRole('alert')).toContainText('couldn’t open its secure storage');
});

test('the back button closes a sheet, then a screen, and never gets past the lock', async ({ phone }) => {
  const { page, hardware, bridge } = phone;
  await signInAsProvider(phone);
  await button(phone, 'Settings').click();
  await setPin(phone);
  await button(phone, /^Change PIN/).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  hardware.finger = 'userCancel';
  await phone.leaveFor(6);
  await expect(title(phone)).toHaveText('Locked');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.pressBack();
  await expect.poll(() => bridge.callsTo('App.minimizeApp')).toHaveLength(1);
  await expect(title(phone)).toHaveText('Locked');

  await page.getByLabel('Enter your PIN').fill(PIN);
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.pressBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(title(phone)).toHaveText('Settings');
  await phone.pressBack();
  await expect(title(phone)).toHaveText('Schedule');
  await phone.pressBack();
  await expect.poll(() => bridge.callsTo('App.minimizeApp')).toHaveLength(2);
});

test('downloads and printing go through the share sheet, and leave no file behind', async ({
  phone,
  apiAs,
  demo,
  codeFor,
}, info) => {
  const { page, hardware } = phone;
  await connect(phone);
  await signInWithCode(phone, demo.accounts.provider2, await codeFor('provider2'));
  await page.goto('https://localhost/settings/prescription-log');
  await button(phone, 'Export CSV').click();
  await expect.poll(() => hardware.shared[0]?.name).toMatch(/\.csv$/);
  expect(hardware.shared[0]?.content.toString()).toMatch(/patient/i);

  const { items } = await (await apiAs('provider'))(listPrescriptions, { query: {} });
  await page.goto(
    `https://localhost/approvals/request/${items.find(({ status }) => status === 'failed')?.id}`,
  );
  await button(phone, 'Print').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Print' }).click();
  await expect.poll(() => hardware.shared[1]?.name).toBe('Prescription.pdf');
  const pdf = hardware.shared[1]?.content;
  await writeFile(info.outputPath('printout.pdf'), pdf ?? '');
  expect(pdf?.toString('latin1')).toMatch(/^%PDF[^]*\/Count 1\b[^]*\/Subtype \/Image/);

  await phone.launch();
  await expect.poll(() => hardware.files.size).toBe(0);
});

test('content clears the notch and the home bar, and a field stays above the keyboard', async ({ phone }) => {
  const { page, bridge } = phone;
  await signInAsProvider(phone);
  await page.addStyleTag({
    content: ':root { --safe-area-inset-top: 47px; --safe-area-inset-bottom: 34px }',
  });
  expect((await button(phone, 'Settings').boundingBox())?.y).toBeGreaterThanOrEqual(47);
  const tab = await page.getByRole('tab', { name: 'Patients' }).boundingBox();
  expect((tab?.y ?? NaN) + (tab?.height ?? NaN)).toBeLessThanOrEqual(844 - 34);

  await openTab(page, 'Patients');
  expect(bridge.callsTo('Haptics.impact')).toHaveLength(1);
  await page.locator('a[href^="/patients/patient/"]:visible').first().click();
  await page.getByRole('link', { name: 'Edit patient' }).click();
  await page.getByLabel('Member ID').focus();
  await bridge.emit('Keyboard', 'keyboardWillShow', { keyboardHeight: 340 });
  await page.setViewportSize({ width: 390, height: 844 - 340 });
  await expect(page.getByLabel('Member ID')).toBeInViewport({ ratio: 1 });
  await expect(button(phone, /^Save/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('tab', { name: 'Patients' })).toBeHidden();
  await capture(page, 'keyboard');
});

test.describe('with Firebase', () => {
  test.use({ firebase: true });

  test('push registers on its channel, and a tapped alert opens its thread', async ({
    phone,
    demo,
    apiAs,
  }) => {
    const { page, bridge, hardware } = phone;
    const body = { member_ids: [demo.accounts.provider.id], subject: 'Refill question' };
    const thread = await (await apiAs('staff'))(createThread, { body });
    await signInAsProvider(phone);
    await openTab(page, 'Messages');
    const registration = page.waitForResponse(
      (response) => /\/api\/devices$/.test(response.url()) && response.request().method() === 'POST',
    );
    await button(phone, 'Turn on notifications').click();
    expect((await registration).request().postData()).toContain(hardware.pushToken);
    expect((await registration).ok()).toBe(true);
    expect(bridge.callsTo('PushNotifications.createChannel')[0]).toMatchObject({ id: 'alerts' });

    await openTab(page, 'Schedule');
    const notification = { data: { kind: 'message', target_id: thread.id } };
    await bridge.emit('PushNotifications', 'pushNotificationActionPerformed', {
      actionId: 'tap',
      notification,
    });
    await expect(screen(page).getByText(body.subject).first()).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`/messages/thread/${thread.id}$`));
    await phone.pressBack();
    await expect(title(phone)).toHaveText('Messages');
  });

  test('Crashlytics gets the user id and never an error’s text', async ({ phone, demo }) => {
    const { page, bridge } = phone;
    await signInAsProvider(phone);
    await page.evaluate(() =>
      dispatchEvent(new ErrorEvent('error', { error: new TypeError('No dose for Ana Rivera') })),
    );
    await expect
      .poll(() => bridge.callsTo('FirebaseCrashlytics.recordException'))
      .toMatchObject([{ message: 'TypeError' }]);
    expect(bridge.callsTo('FirebaseCrashlytics.setUserId').at(-1)).toEqual({
      userId: demo.accounts.provider.id,
    });
    expect(
      JSON.stringify(bridge.calls.filter(({ pluginId }) => pluginId === 'FirebaseCrashlytics')),
    ).not.toContain('Rivera');
  });
});

test('five wrong PINs, with a restart among them, wipe the phone and ask for sign-in', async ({ phone }) => {
  const { page, hardware } = phone;
  await signInAsProvider(phone);
  await button(phone, 'Settings').click();
  await setPin(phone);
  await expect.poll(() => hardware.sqlite.valuesIn('cache')).not.toEqual([]);

  hardware.finger = 'biometryNotEnrolled';
  await phone.launch();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await page.getByLabel('Enter your PIN').fill('900001');
    await expect(page.getByRole('alert')).toContainText(`Wrong PIN. ${left} left`);
    if (left === '3 tries') await phone.launch();
  }
  await page.getByLabel('Enter your PIN').fill('900001');
  await expect(title(phone)).toHaveText('Sign in');
  await expect.poll(() => [...hardware.keychain, ...hardware.sqlite.valuesIn('cache')]).toEqual([]);
});
