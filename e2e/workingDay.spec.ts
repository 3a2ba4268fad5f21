import type { Page } from '@playwright/test';
import { createClinicalItem } from '../src/interfaces/contract/chart';
import { createPatient } from '../src/interfaces/contract/patients';
import { createRequest } from '../src/interfaces/contract/requests';
import { createAppointment } from '../src/interfaces/contract/schedule';
import { LORAZEPAM } from '../server/testing/mixedLoad';
import { SOMEONE } from '../server/testing/patients';
import { expect, test } from './support/fixtures';
import { bubbles, composer, send } from './support/messages';
import { banner } from './support/patients';
import { openTab } from './support/screens';
import { button, enterPassword } from './support/signin';
import { action, confirmWithPassword, progress, queueRow } from './support/signing';

test.use({ demoOptions: { env: { LOG_LEVEL: 'debug' } }, serviceWorkers: 'allow' });

/** Everything that the page's origin keeps, apart from the HttpOnly cookie. */
function stored(page: Page): Promise<{ text: string; databases: unknown[]; cached: string[] }> {
  return page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return {
      text: JSON.stringify([localStorage, sessionStorage, document.cookie, history.state, document.title]),
      databases: await indexedDB.databases(),
      cached: requests.flat().map(({ url }) => new URL(url).pathname),
    };
  });
}

test("after a working day, neither the browser's storage nor the server's log holds a secret or patient data", async ({
  page,
  apiAs,
  codeFor,
  demo,
  threadWith,
}) => {
  const { provider } = demo.accounts;
  const desk = await apiAs('staff');
  const { id: patient_id } = await desk(createPatient, {
    body: { ...SOMEONE, first_name: 'Philippa', last_name: 'Quillfeather' },
  });
  const visit = {
    starts_at: new Date().toISOString(),
    duration_min: 20,
    type: 'Follow-up',
    reason: 'Palpitations',
  };
  await desk(createAppointment, { body: { ...visit, patient_id, provider_id: provider.id } });
  await desk(createClinicalItem, { body: { patient_id, kind: 'allergy', title: 'Kiwifruit' } });
  await desk(createRequest, { body: { ...LORAZEPAM, patient_id, provider_id: provider.id } });
  const thread = await threadWith('provider', patient_id);

  const tokens = new Set<string>();
  page.on('request', (request) =>
    tokens.add(request.headers().authorization?.slice('Bearer '.length) ?? 'eyJ'),
  );
  await page.goto('/schedule');
  await enterPassword(page, { ...provider, password: 'a mistyped password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await enterPassword(page, provider);
  const codes = [await codeFor('provider')];
  await page.getByLabel('One-time code').fill(codes[0]);

  await button(page, 'Check in Philippa Quillfeather').click();
  await openTab(page, 'Patients');
  await page.getByRole('searchbox').fill('quillfeather 3/4/1961');
  await page.getByRole('link', { name: /Quillfeather/ }).click();
  await expect(banner(page)).toContainText('Kiwifruit');

  await openTab(page, 'Approvals');
  await queueRow(page, 'Quillfeather').click();
  await action(page, 'Approve').click();
  codes.push(await codeFor('provider'));
  await confirmWithPassword(page, provider, codes[1]);
  await expect(progress(page)).toContainText('accepted');

  await page.goto(thread.path);
  await send(page, 'Her potassium is fine');
  await expect(bubbles(page)).toContainText(['Her potassium is fine']);
  await composer(page).fill('An unsent thought about warfarin');

  const cookies = await page.context().cookies();
  expect(cookies).toMatchObject([{ httpOnly: true, expires: -1 }]);
  const { text, databases, cached } = await stored(page);
  expect(databases).toEqual([]);
  expect(cached.filter((path) => path.startsWith('/api'))).toEqual([]);

  expect(demo.log()).toContain('/api/prescriptions/:id/approve');
  const kept = text + demo.log();
  expect(kept).not.toMatch(
    /philippa|quillfeather|1961-03-04|palpitations|kiwifruit|lorazepam|potassium|warfarin|mistyped/i,
  );
  for (const secret of [provider.password, provider.totp_secret, cookies[0].value, ...tokens])
    expect(kept).not.toContain(secret);
  for (const code of codes) expect(kept).not.toMatch(new RegExp(`\\b${code}\\b`));
});
