import { afterAll, expect, it } from 'vitest';
import { approvePrescription } from '../../../src/interfaces/contract/prescriptions';
import { editRequest } from '../../../src/interfaces/contract/requests';
import { addTestRequest, approvalOf, auditTrailOf, proofFor, settledAs } from '../../testing/prescriptions';
import { startTestServer } from '../../testing/server';

const server = await startTestServer({ standIns: ['pharmacy'], settings: { DATABASE_POOL_SIZE: '24' } });
afterAll(server.close);
const practice = await server.newPractice();
const { provider, staff } = practice;

it('twenty simultaneous approvals give one signature and one transmission', async () => {
  const request = await addTestRequest(practice);
  const proofs: string[] = [];
  for (let count = 0; count < 20; count++) proofs.push(await proofFor(provider, request));

  const replies = await Promise.all(
    proofs.map((proof) => provider.attempt(approvePrescription, approvalOf(request, proof))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array<number>(19).fill(409)]);

  await settledAs(practice, request, { status: 'transmitted' });
  for (const table of ['prescription_signature', 'transmission'] as const) {
    expect(await practice.transact((tx) => tx.db.selectFrom(table).select('id').execute())).toHaveLength(1);
  }
  expect(server.standIns.pharmacy.received).toHaveLength(1);
  expect((await auditTrailOf(practice, request)).filter((event) => event.startsWith('approve'))).toHaveLength(
    1,
  );
});

it('an edit and an approval that race never both succeed', async () => {
  for (let round = 0; round < 10; round++) {
    const request = await addTestRequest(practice);
    const proof = await proofFor(provider, request);
    const replies = await Promise.all([
      provider.attempt(approvePrescription, approvalOf(request, proof)),
      staff.attempt(editRequest, { params: request, body: { version: 1, quantity: 28 } }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});
