import { devices, type Page } from '@playwright/test';
import { listIncidentReports } from '../src/interfaces/contract/audit';
import { createImport } from '../src/interfaces/contract/imports';
import { listThreads } from '../src/interfaces/contract/messages';
import { createPatient } from '../src/interfaces/contract/patients';
import { listPrescriptions } from '../src/interfaces/contract/prescriptions';
import { createAppointment } from '../src/interfaces/contract/schedule';
import type { ScreenRoute } from '../src/models/common/screens';
import { ROUTES } from '../src/pages/shell/routes';
import type { Api } from './support/api';
import type { AccountKey, Demo } from './support/demo';
import { expect, test } from './support/fixtures';
import { capture, screen, settle, sidewaysOverflow, violationsOn } from './support/screens';

const STYLES = { md: devices['Pixel 7'].userAgent, ios: devices['iPhone 15'].userAgent };
// Tall, because axe cannot judge the contrast of what is scrolled out of view.
const NARROW = { width: 320, height: 1400 };

// Opening every screen within a minute is more than a person's allowance of requests.
test.use({ demoOptions: { env: { REQUESTS_PER_MINUTE: '100000' } } });

/** A record for each `:id`, by the part of the address before it. */
async function findRecords(demo: Demo, staff: Api, admin: Api): Promise<Record<string, string | undefined>> {
  const provider_id = demo.accounts.provider.id;
  const [requests, threads, incidents, draft, longNamed] = await Promise.all([
    staff(listPrescriptions, { query: { provider_id } }),
    staff(listThreads, { query: {} }),
    admin(listIncidentReports, { query: {} }),
    admin(createImport, { body: {} }),
    staff(createPatient, {
      body: {
        first_name: 'Maria de los Ángeles Guadalupe',
        last_name: 'Abernathy-Wolfeschlegelsteinhausenbergerdorff',
        date_of_birth: '1961-03-04',
        sex: 'female',
      },
    }),
  ]);
  const visit = await staff(createAppointment, {
    body: {
      patient_id: longNamed.id,
      provider_id,
      starts_at: new Date().toISOString(),
      duration_min: 90,
      type: 'Electroencephalography follow-up',
    },
  });
  const request = requests.items.find(({ status }) => status === 'pending');
  return {
    patient: request?.patient_id,
    request: request?.id,
    thread: threads.items.find(({ patient_id }) => patient_id)?.id,
    appointment: visit.id,
    users: provider_id,
    incidents: incidents.items[0]?.id,
    import: draft.id,
  };
}

function addressOf({ path }: ScreenRoute, records: Record<string, string | undefined>): string {
  const filled = path.replace(/([\w-]+)\/:id/, (_, kind: string) => {
    if (!records[kind]) throw new Error(`findRecords has no record for ${path}`);
    return `${kind}/${records[kind]}`;
  });
  const query = ['prescribe', 'book', 'new-thread'].includes(path) ? `?patient=${records.patient}` : '';
  return (path.startsWith('/') ? filled : `/patients/${filled}`) + query;
}

function accountFor({ path, access }: ScreenRoute): AccountKey {
  if (access === 'admin' || access === 'provider') return access;
  // Its prescriber sees the most of a request.
  return path === 'request/:id' ? 'provider' : 'staff';
}

async function faultsOn(page: Page, name: string): Promise<string[]> {
  const setText = (size: string): Promise<void> =>
    page.evaluate((value) => document.documentElement.style.setProperty('font-size', value), size);
  await settle(page);
  const failed = await screen(page)
    .getByText(/^(Couldn’t load|This screen couldn’t be shown)/)
    .allTextContents();

  // Contrast is judged at the ordinary size, since large text is allowed less of it.
  const light = await violationsOn(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('html')).toContainClass('dark');
  const dark = await violationsOn(page, ['color-contrast', 'link-in-text-block']);
  await setText('200%');
  const large = await violationsOn(page, ['target-size', 'scrollable-region-focusable']);
  const overflow = await sidewaysOverflow(page);
  await capture(page, `every-${name.replace(/\W+/g, '-')}`);
  await page.emulateMedia({ colorScheme: 'light' });

  return Object.entries({ failed, light, dark, large, overflow }).flatMap(([check, faults]) =>
    faults.map((fault) => `${name} (${check}) ${fault}`),
  );
}

test('every screen opens, meets WCAG 2.2 AA and fits 320 px with text at 200%', async ({
  openAs,
  apiAs,
  demo,
}) => {
  test.setTimeout(600_000);
  const records = await findRecords(demo, await apiAs('staff'), await apiAs('admin'));

  const tours = Object.entries(STYLES).flatMap(([style, userAgent]) =>
    [...new Set(ROUTES.map(accountFor))].map(async (account) => {
      const page = await openAs(account, '/schedule', { userAgent, viewport: NARROW });
      await expect(page.locator('html')).toContainClass(style);
      await settle(page);
      const faults: string[] = [];
      for (const route of ROUTES.filter((each) => accountFor(each) === account)) {
        const address = addressOf(route, records);
        await page.goto(address);
        faults.push(...(await faultsOn(page, `${style} ${route.path}`)));
        await expect(page).toHaveURL(address);
      }
      return faults;
    }),
  );
  expect((await Promise.all(tours)).flat()).toEqual([]);
});
