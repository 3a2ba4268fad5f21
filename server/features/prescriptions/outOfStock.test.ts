import { afterAll, expect, it } from 'vitest';
import * as contract from '../../../src/interfaces/contract/prescriptions';
import { changeUser } from '../../../src/interfaces/contract/users';
import {
  addTestRequest,
  approvalOf,
  proofFor,
  settledAs,
  signTestRequest,
} from '../../testing/prescriptions';
import { startTestServer } from '../../testing/server';

const server = await startTestServer({ standIns: ['pharmacy'] });
afterAll(server.close);

it('cancels this and later months, drafts them for the new pharmacy, and leaves earlier months alone', async () => {
  const practice = await server.newPractice();
  const { staff, provider } = practice;
  await addTestRequest(practice, { series_count: 4, days_supply: 20, quantity: 20 });
  const months = (await provider.call(contract.listApprovals)).items;
  const signed = months.slice(0, 3);
  const proof = await proofFor(provider, ...signed);
  for (const month of signed) await provider.call(contract.approvePrescription, approvalOf(month, proof));
  for (const month of signed) await settledAs(practice, month, { status: 'transmitted' });
  const [first, second, third, fourth] = months.map(({ id }) => ({ id })) as [
    { id: string },
    { id: string },
    { id: string },
    { id: string },
  ];

  const body = { id: crypto.randomUUID(), pharmacy_name: 'Bridge Street Drugs' };
  expect(
    (
      await staff.attempt(contract.reportOutOfStock, {
        params: second,
        body: { pharmacy_name: 'corner pharmacy' },
      })
    ).status,
  ).toBe(400);
  const { items } = await staff.call(contract.reportOutOfStock, { params: second, body });
  expect(items).toMatchObject(
    months.slice(1, 3).map(({ id, earliest_fill_date }) => ({
      replaces_id: id,
      earliest_fill_date,
      status: 'pending',
      quantity: 20,
      pharmacy_name: body.pharmacy_name,
    })),
  );
  expect(await staff.call(contract.reportOutOfStock, { params: second, body })).toEqual({ items });

  await settledAs(practice, second, {
    status: 'cancelled',
    cancel_reason: 'Out of stock at Corner Pharmacy',
  });
  await settledAs(practice, third, { status: 'cancelled' });
  await settledAs(practice, first, { status: 'transmitted' });
  await settledAs(practice, fourth, { status: 'pending', pharmacy_name: body.pharmacy_name });
  expect((await staff.call(contract.listStockReports)).items).toMatchObject([
    { pharmacy_name: 'Corner Pharmacy', drug_name: 'Adderall' },
  ]);
  expect((await provider.call(contract.listApprovals)).items.map(({ two_copies }) => two_copies)).toEqual([
    false,
    false,
    false,
  ]);
});

it('warns on both copies while the first pharmacy has not cancelled, and drafts no second replacement', async () => {
  const practice = await server.newPractice();
  server.standIns.pharmacy.behave('deny_cancel', 'Stubborn Drugs');
  const params = await signTestRequest(
    practice.provider,
    await addTestRequest(practice, { pharmacy_name: 'Stubborn Drugs' }),
  );
  await settledAs(practice, params, { status: 'transmitted' });
  const body = { pharmacy_name: 'Bridge Street Drugs' };
  await practice.staff.call(contract.reportOutOfStock, { params, body });
  await settledAs(practice, params, { status: 'transmitted', needs_attention: true });

  const { items } = await practice.staff.call(contract.listPrescriptions, { query: {} });
  expect(items.map(({ two_copies }) => two_copies)).toEqual([true, true]);
  expect(items.map(({ status, cancel_refusal }) => [status, cancel_refusal])).toEqual([
    ['transmitted', null],
    ['pending', 'The pharmacy did not cancel it. It has already been dispensed.'],
  ]);
  expect((await practice.staff.attempt(contract.reportOutOfStock, { params, body })).status).toBe(409);
});

it('does not draft for a prescriber who has left', async () => {
  const practice = await server.newPractice();
  const params = await signTestRequest(practice.provider, await addTestRequest(practice));
  await settledAs(practice, params, { status: 'transmitted' });
  await practice.admin.call(changeUser, { params: practice.provider, body: { active: false } });

  const body = { pharmacy_name: 'Bridge Street Drugs' };
  expect(
    (await practice.staff.attempt(contract.reportOutOfStock, { params, body })).body.fields,
  ).toHaveProperty('provider_id');
  const provider_id = practice.provider2.id;
  expect(
    (await practice.staff.call(contract.reportOutOfStock, { params, body: { ...body, provider_id } })).items,
  ).toMatchObject([{ provider_id }]);
});

it('resubmits a failed prescription to another pharmacy in one call, as one new version that says what changed', async () => {
  const practice = await server.newPractice();
  const { staff, provider } = practice;
  server.standIns.pharmacy.behave('reject', 'Closed Drugs');
  const request = await addTestRequest(practice, { pharmacy_name: 'Closed Drugs' });
  const params = await settledAs(practice, await signTestRequest(provider, request), { status: 'failed' });
  const resubmit = (body: object) => staff.attempt(contract.resubmitPrescription, { params, body });
  expect((await resubmit({ pharmacy_id: crypto.randomUUID() })).status).toBe(404);
  await settledAs(practice, params, { status: 'failed', version: 1 });

  const to = 'Open All Hours';
  const again = await staff.call(contract.resubmitPrescription, { params, body: { pharmacy_name: to } });
  expect(again).toMatchObject({
    status: 'pending',
    version: 2,
    last_change: { changes: [{ field: 'pharmacy_name', from: params.pharmacy_name, to }] },
  });
  await settledAs(practice, await signTestRequest(provider, again), {
    status: 'transmitted',
    pharmacy_name: to,
  });
});
