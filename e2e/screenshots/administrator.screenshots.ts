import { requestDeletion } from '../../src/interfaces/contract/deletion';
import { getChart } from '../../src/interfaces/contract/chart';
import { listPatients } from '../../src/interfaces/contract/patients';
import { expect, test } from '../support/fixtures';
import { picture } from '../support/pictures';
import { screen } from '../support/screens';
import { button } from '../support/signin';

const ROSTER = `Acct #,Patient Name,D.O.B.,M/F,Address,City,ST,Zip,Allergies
000101,"Abara, Nkechi",4/17/1962,F,8 Oak Lane,Salem,MA,01970,Penicillin
000102,"Brandt, Otto",2/30/1980,M,41 Essex Street,Salem,MA,01970,
000103,"Castellano, Rosa",11/23/1975,F,5 Derby Square,Salem,MA,01970,NKDA`;

test('an administrator’s morning', async ({ openAs, apiAs, demo }) => {
  const [staff, provider] = [await apiAs('staff'), await apiAs('provider')];
  await staff(requestDeletion, { body: {} });
  const page = await openAs('admin', '/settings');
  await expect(screen(page).getByText('1 open')).toBeVisible();
  await picture(page, 'administrator-settings');

  await page.goto(`/settings/users/${demo.accounts.unverified_provider.id}`);
  await expect(screen(page)).toContainText('Prescribing credentials incomplete');
  await picture(page, 'administrator-prescriber');

  const id = (await staff(listPatients, { query: {} })).items[0]?.id ?? '';
  for (const colleague of [staff, provider]) await colleague(getChart, { params: { id } });
  await page.goto(`/settings/audit?patient=${id}`);
  await expect(screen(page)).toContainText('Chart viewed');
  await picture(page, 'administrator-audit');

  await page.goto('/settings/import');
  const roster = { name: 'Patient roster.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER) };
  await page.locator('input[type=file]').setInputFiles(roster);
  await button(page, 'Read 1 file').click();
  await button(page, 'Preview').click();
  await expect(screen(page)).toContainText('is not a real date');
  await picture(page, 'administrator-import');
});
