import { test } from './native/phone';
import { button, connect, setPin, signInAsProvider, title } from './native/steps';
import { expect } from './support/fixtures';
import { capture, expectAccessible } from './support/screens';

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
