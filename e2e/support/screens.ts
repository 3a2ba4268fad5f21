import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

/** The screen on top. Covered screens stay in the document, where a search by text would find them too. */
export function screen(page: Page): Locator {
  return page.locator('.page:visible').last();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function settle(page: Page): Promise<void> {
  await expect(page.locator('h1:visible').first()).toBeVisible();
  await expect(page.locator('.skeleton:visible, .ion-page-invisible')).toHaveCount(0);
}

/** Fails on any WCAG 2.2 AA violation that axe can find. */
export async function expectAccessible(page: Page): Promise<void> {
  await settle(page);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

/** Saves a picture in the folder that `SCREENSHOT_DIR` names, if it names one. */
export async function capture(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOT_DIR) return;
  await settle(page);
  await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${name}.png`, animations: 'disabled' });
}

/** Gives the browser a built-in authenticator. The returned function decides whether it knows the finger. */
export async function addBiometrics(page: Page): Promise<(recognised: boolean) => Promise<void>> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return async (isUserVerified) => {
    await devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
  };
}
