import { expect, test } from './support/fixtures';
import { capture, expectAccessible } from './support/screens';

test('a newcomer is in with one tap, and stays in across a reload', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Provider/ })).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  await expectAccessible(page);
  await capture(page, 'sign-in');
  await page.getByRole('button', { name: /^Provider/ }).click();
  await expect(page.getByRole('tab', { name: /^Approvals/ })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: /^Approvals/ })).toBeVisible();
});

test('password, then code, then the address that was asked for', async ({ page, demo, codeFor }) => {
  const { email, password } = demo.accounts.staff;
  await page.goto('/patients');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill('not the password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toHaveText('That e-mail and password do not match');
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  const code = await codeFor('staff');
  await page.getByLabel('One-time code').fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await expectAccessible(page);
  await capture(page, 'sign-in-code');
  await page.getByLabel('One-time code').fill(code);
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page.getByRole('tab', { name: /^Patients/ })).toBeVisible();
  await expect(page).toHaveURL('/patients');
});
