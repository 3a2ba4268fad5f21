import type { Locator, Page } from '@playwright/test';
import { getPrescription } from '../src/interfaces/contract/prescriptions';
import { CONFIRMATION, LEGAL_STATEMENT } from '../src/models/prescriptions/signedContent';
import { expect } from './support/fixtures';
import { field } from './support/patients';
import { reviewOf, test } from './support/prescribing';
import { sidewaysOverflow } from './support/looks';
import { capture, expectAccessible, screen } from './support/screens';
import { action, approveAll, progress } from './support/signing';

const LORAZEPAM = {
  drug_name: 'Lorazepam',
  strength: '1 mg',
  directions: 'Take 1 tablet by mouth twice daily as needed for anxiety',
};
const ZOLPIDEM = { drug_name: 'Zolpidem', strength: '5 mg', directions: 'Take 1 tablet by mouth at bedtime' };
const LONG = `Take 1 tablet by mouth every morning. ${'Swallow it whole with water, and call us if you feel unwell. '.repeat(7)}`;

const statement = (page: Page): Locator => screen(page).getByText(LEGAL_STATEMENT);
const password = (page: Page): Locator => page.getByLabel('Password', { exact: true });

/** What fits depends on the typeface, so it is judged in Android's. */
async function setInRoboto(page: Page): Promise<void> {
  const installed = await page.evaluate(() =>
    new FontFace('probe', 'local(Roboto)').load().then(
      () => true,
      () => false,
    ),
  );
  test.skip(!installed, 'The Roboto typeface is not installed');
  await page.addStyleTag({ content: ':root { --font: Roboto !important }' });
}

/** Chromium shows no keyboard, so this leaves the page the room that a phone's would. */
async function openKeyboard(page: Page): Promise<void> {
  await field(page, 'One-time code').focus();
  await page.evaluate(() => document.documentElement.classList.add('keyboard-open'));
  await page.setViewportSize({ width: 390, height: 500 });
}

/** The words being signed that nothing covers or clips now, and how many there are in all. */
function wordsInSight(page: Page): Promise<{ shown: number[]; count: number }> {
  return page.getByRole('region', { name: 'What you are signing' }).evaluate((region) => {
    const walker = document.createTreeWalker(region, NodeFilter.SHOW_TEXT);
    const words: boolean[] = [];
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent?.matchAll(/[^\s-]+/g) ?? []) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const { left, top, bottom } = range.getBoundingClientRect();
        words.push(
          [top + 2, bottom - 2].every((y) => region.contains(document.elementFromPoint(left + 1, y))),
        );
      }
    }
    return { shown: words.flatMap((shown, index) => (shown ? [index] : [])), count: words.length };
  });
}

async function expectEverythingInSight(page: Page): Promise<void> {
  for (const part of [
    statement(page),
    password(page),
    field(page, 'One-time code'),
    action(page, CONFIRMATION),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
  const { shown, count } = await wordsInSight(page);
  expect(shown).toHaveLength(count);
}

/** Waits out two frames: one to report a scroll, and one to draw what follows from it. */
function drawn(page: Page): Promise<void> {
  return page.evaluate(
    () =>
      new Promise<void>((done) => requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(done)))),
  );
}

/** Pages on by keyboard until the confirmation is offered, and returns the words shown on the way. */
async function pageThrough(page: Page, fixed: Locator[] = []): Promise<number[]> {
  const seen: number[] = [];
  for (;;) {
    await drawn(page);
    seen.push(...(await wordsInSight(page)).shown);
    for (const part of fixed) await expect(part).toBeInViewport({ ratio: 1 });
    if (await action(page, CONFIRMATION).isVisible()) return seen;
    await action(page, /^Show the/).press('Enter');
  }
}

test('a usual group fits whole with the statement and the prompt, also above the keyboard', async ({
  openAs,
  desk,
}) => {
  const patient = await desk.patient('Sight');
  const first = await desk.request(patient, { series_count: 3 });
  await desk.request(patient, LORAZEPAM);
  const page = await openAs('provider', reviewOf(first));
  await setInRoboto(page);
  await approveAll(page, 4);
  await expect(password(page)).toBeFocused();
  await openKeyboard(page);
  await capture(page, 'sign-keyboard');
  await expectEverythingInSight(page);
  await expect(screen(page).getByText(/ · .* · /)).toBeVisible();
  await expectAccessible(page);

  await page.setViewportSize({ width: 390, height: 844 });
  await desk.request(patient, ZOLPIDEM);
  await page.reload();
  await setInRoboto(page);
  await approveAll(page, 5);
  await capture(page, 'sign-three');
  await expectEverythingInSight(page);
});

test('a long group scrolls under a fixed statement, and is not signed until all of it was shown', async ({
  openAs,
  codeFor,
  demo,
  desk,
}) => {
  const patient = await desk.patient('Many');
  const first = await desk.request(patient, { directions: LONG });
  for (const drug of [LORAZEPAM, ZOLPIDEM, { drug_name: 'Modafinil', strength: '100 mg' }])
    await desk.request(patient, { ...drug, directions: LONG });
  const page = await openAs('provider', reviewOf(first), { colorScheme: 'dark' });
  await approveAll(page, 4);
  await expect(action(page, 'Show the rest')).toBeVisible();
  await capture(page, 'sign-many-dark');
  await expectAccessible(page);

  // Jumping to the end skips the middle, and Enter in the code then pages instead of signing.
  await openKeyboard(page);
  await screen(page)
    .locator('ion-content')
    .evaluate((content: HTMLIonContentElement) => content.scrollToBottom(0));
  await password(page).fill(demo.accounts.provider.password);
  await field(page, 'One-time code').fill(await codeFor('provider'));
  // Held down, it pages only once.
  for (let repeat = 0; repeat < 30; repeat++) await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  await expect(action(page, 'Show the rest')).toBeFocused();
  await capture(page, 'sign-many-keyboard-dark');
  expect((await desk.staff(getPrescription, { params: first })).status).toBe('pending');

  await pageThrough(page, [statement(page), field(page, 'One-time code')]);
  await page.keyboard.press('Enter');
  await expect(progress(page)).toContainText('Signed');
});

test('at 320 px and twice the text size, every word is shown and the statement is whole at confirming', async ({
  openAs,
  codeFor,
  demo,
  desk,
}) => {
  const patient = await desk.patient('Large');
  const first = await desk.request(patient, { directions: LONG });
  await desk.request(patient, LORAZEPAM);
  const page = await openAs('provider', reviewOf(first), { viewport: { width: 320, height: 640 } });
  await setInRoboto(page);
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(action(page, 'Edit').first()).toBeAttached();
  expect(await sidewaysOverflow(page)).toEqual([]);
  await approveAll(page, 2);
  await expect(action(page, 'Show the rest')).toBeVisible();
  await capture(page, 'sign-large');
  expect(await sidewaysOverflow(page)).toEqual([]);
  expect(new Set(await pageThrough(page)).size).toBe((await wordsInSight(page)).count);

  // Confirming with no factors leads back to them, which takes the statement off the screen.
  await action(page, CONFIRMATION).click();
  await expect(password(page)).toBeFocused();
  await page.keyboard.type(demo.accounts.provider.password);
  await field(page, 'One-time code').fill(await codeFor('provider'));
  await expect(action(page, 'Show the legal statement')).toBeVisible();
  await capture(page, 'sign-large-factors');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(action(page, CONFIRMATION)).toBeFocused();
  await capture(page, 'sign-large-confirm');
  await expect(statement(page)).toBeInViewport({ ratio: 0.99 });
  await page.keyboard.press('Enter');
  await expect(progress(page)).toContainText('Signed');
});
