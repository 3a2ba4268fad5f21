import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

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

/** What axe finds against WCAG 2.2 AA, or against the named rules alone. */
export async function violationsOn(page: Page, rules?: string[]): Promise<string[]> {
  // The app has no frames, and the default mode opens a second page for every run.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (rules ? axe.withRules(rules) : axe.withTags(WCAG_AA)).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function expectAccessible(page: Page): Promise<void> {
  await settle(page);
  expect(await violationsOn(page)).toEqual([]);
}

/** The text and controls that reach past the window's side. A strip made to scroll sideways may hold more. */
export function sidewaysOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function inStrip({ parentElement: holder }: Element): boolean {
      if (!holder || holder.matches('.page, .page-pinned, .page-body, .sheet-body, dialog')) return false;
      return /auto|scroll/.test(getComputedStyle(holder).overflowX) || inStrip(holder);
    }
    const parts = '.page-header *, .page-pinned *, .page-body *, .page-footer *, dialog *';
    return [...document.querySelectorAll(parts)]
      .filter((element) => {
        if (!element.checkVisibility() || element.closest('svg, .visually-hidden')) return false;
        const { left, right } = element.getBoundingClientRect();
        const spills = getComputedStyle(element).overflowX === 'visible';
        const end = spills ? Math.max(right, left + element.scrollWidth) : right;
        return (left < -1 || end > document.documentElement.clientWidth + 1) && !inStrip(element);
      })
      .map(({ outerHTML }) => outerHTML.slice(0, 120));
  });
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
