import { CONFIRMATION } from '../../src/models/prescriptions/signedContent';
import { expect, test } from '../support/fixtures';
import { field } from '../support/patients';
import { picture } from '../support/pictures';
import { screen } from '../support/screens';
import { action, progress, queueRow, turnOnBiometrics } from '../support/signing';

test('a prescriber’s day', async ({ openAs, codeFor, demo }) => {
  const page = await openAs('provider');
  await turnOnBiometrics(page, demo.accounts.provider.password);
  await page.goto('/approvals');
  await expect(queueRow(page, 'Same as last time').first()).toBeVisible();
  await picture(page, 'provider-approvals');

  await queueRow(page, 'Concerta').click();
  await expect(screen(page).getByText('27 → 36 mg')).toBeVisible();
  await picture(page, 'provider-review');

  await action(page, 'Approve').click();
  await expect(page.getByText('Biometric check passed')).toBeVisible();
  await field(page, 'One-time code').fill(await codeFor('provider'));
  await picture(page, 'provider-signing');

  await action(page, CONFIRMATION).click();
  await expect(progress(page)).toContainText('pharmacy accepted');
  await expect(page.getByText('1 prescription signed')).toBeHidden();
  await picture(page, 'provider-signed');
});
