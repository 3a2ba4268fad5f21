import { expect } from '@playwright/test';
import { ROUTES } from '../src/pages/shell/routes';
import { test } from './support/founder';
import { faultsOn } from './support/screens';

test.use({ role: 'Provider' });

test('every screen of a new practice opens, meets WCAG 2.2 AA and fits 320 px', async ({
  founder: { page },
}) => {
  test.setTimeout(1_200_000);
  const faults: string[] = [];
  for (const { path } of ROUTES.filter((route) => !route.path.includes(':') && route.access !== 'staff')) {
    await page.goto(new URL(path.startsWith('/') ? path : `/patients/${path}`, page.url()).href);
    faults.push(...(await faultsOn(page, `empty ${path}`)));
  }
  expect(faults).toEqual([]);
});
