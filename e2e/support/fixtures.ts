import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { getDemoCode, signInToDemo } from '../../src/interfaces/contract/demo';
import { addressOf } from '../../src/interfaces/contract/endpoint';
import { apiAs, apiFor, type Api } from './api';
import { startDemo, type AccountKey, type Demo, type DemoOptions } from './demo';
import { startThread, type TestThread } from './messages';

export { expect };

export const DESKTOP: BrowserContextOptions = {
  viewport: { width: 1280, height: 800 },
  isMobile: false,
  hasTouch: false,
};

interface OpenOptions extends BrowserContextOptions {
  /** Starts a second Chromium for it. Otherwise it gets its own cookies and storage in the first. */
  separateBrowser?: boolean;
}

interface Fixtures {
  /** Set with `test.use`. */
  demoOptions: DemoOptions;
  /** This spec file's own practice. Its tests share it, and run in order. */
  demo: Demo;
  /** Opens the app, signed in. It spends no one-time code. */
  openAs: (account: AccountKey, path?: string, options?: OpenOptions) => Promise<Page>;
  apiAs: (account: AccountKey) => Promise<Api>;
  /** A thread of the running test's own, which `staff` starts with one colleague. */
  threadWith: (colleague: AccountKey, patient_id?: string) => Promise<TestThread>;
  /** A code that has not been used. Once the current ones are spent, it waits for the next. */
  codeFor: (account: AccountKey) => Promise<string>;
}

interface RunningDemo {
  key?: string;
  demo?: Demo;
}

export const test = base.extend<Fixtures, { running: RunningDemo }>({
  running: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const running: RunningDemo = {};
      await provide(running);
      await running.demo?.stop();
    },
    { scope: 'worker' },
  ],

  demoOptions: [{}, { option: true }],

  demo: [
    async ({ running, demoOptions }, provide, { file }) => {
      const key = file + JSON.stringify(demoOptions);
      if (!running.demo || running.key !== key) {
        await running.demo?.stop();
        Object.assign(running, { key, demo: undefined });
        running.demo = await startDemo(demoOptions);
      }
      await provide(running.demo);
    },
    { timeout: 180_000 },
  ],

  baseURL: ({ demo }, provide) => provide(demo.url),

  openAs: async ({ browser, launchOptions, demo }, provide) => {
    const opened: (Browser | BrowserContext)[] = [];
    const crashes: Error[] = [];
    await provide(async (account, path = '/schedule', { separateBrowser, ...options } = {}) => {
      const host = separateBrowser ? await browser.browserType().launch(launchOptions) : browser;
      const context = await host.newContext({ baseURL: demo.url, ...options });
      opened.push(separateBrowser ? host : context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await expect(
        await page.request.post(addressOf(signInToDemo), { data: { account, client: 'browser' } }),
      ).toBeOK();
      await page.goto(path);
      return page;
    });
    await Promise.all(opened.map((each) => each.close()));
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },

  apiAs: ({ demo }, provide) => provide((account) => apiAs(demo, account)),

  threadWith: ({ demo }, provide, { line }) =>
    provide(async (colleague, patient_id) =>
      startThread(await apiAs(demo, 'staff'), {
        member_ids: [demo.accounts[colleague].id],
        subject: `Thread ${line}`,
        patient_id,
      }),
    ),

  codeFor: ({ demo }, provide) =>
    provide(async (account) => {
      const body = { email: demo.accounts[account].email };
      for (;;) {
        const { code } = await apiFor(demo)(getDemoCode, { body });
        if (code) return code;
        await new Promise((resume) => setTimeout(resume, 2_000));
      }
    }),
});
