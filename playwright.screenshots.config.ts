import { defineConfig } from '@playwright/test';
import tests from './playwright.config';
import { findBrowser } from './scripts/findBrowser';

/** `npm run screenshots` redraws the pictures in docs/images from the demo. */
export default defineConfig(tests, {
  testDir: 'e2e/screenshots',
  testMatch: '*.screenshots.ts',
  timeout: 180_000,
  use: { launchOptions: { executablePath: findBrowser() } },
});
