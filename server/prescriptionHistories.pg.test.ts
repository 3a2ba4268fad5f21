// Random histories run through the API and the pharmacy simulator, beside a model written from the rules alone.
import fc from 'fast-check';
import { TOTP } from 'otpauth';
import { afterAll, expect, test } from 'vitest';
import * as api from '../src/interfaces/contract/prescriptions';
import { createRequest, editRequest } from '../src/interfaces/contract/requests';
import { addTestPatient } from './testing/patients';
import { LORAZEPAM } from './testing/mixedLoad';
import { startTestServer } from './testing/server';

const server = await startTestServer({
  standIns: ['pharmacy'],
  settings: { REQUESTS_PER_MINUTE: '1000000' },
});
afterAll(server.close);
const practice = await server.newPractice();
const { pharmacy } = server.standIns;

const reason = { reason: 'As discussed' };
const mayManage = (model, who) => who === 'staff' || who === model.prescriber;
const isPending = (model) => model.status === 'pending';

async function sign(person, { id, version }, answer) {
  pharmacy.behave(answer);
  await practice.transact((tx) => tx.db.updateTable('authenticator').set({ used_steps: [] }).execute());
  const factors = { code: new TOTP({ secret: person.totp_secret }).generate(), password: person.password };
  const { body } = await person.attempt(api.stepUp, {
    body: { ...factors, prescriptions: [{ id, version }] },
  });
  return person.attempt(api.approvePrescription, {
    params: { id },
    body: { proof: body.proof ?? 'none', version },
  });
}

const post =
  (endpoint, body) =>
  (person, { id }) =>
    person.attempt(endpoint, { params: { id }, body });
const signing = (answer, status) => ({
  allowed: (model, who) => isPending(model) && who === model.prescriber,
  next: (model) => ({ status, signatures: model.signatures + 1 }),
  run: (person, model) => sign(person, model, answer),
});

const ACTIONS = {
  signAccepted: signing('accept', 'transmitted'),
  signRefused: signing('reject', 'failed'),
  signOldVersion: {
    when: (model) => model.version > 1,
    allowed: () => false,
    run: (person, model) => sign(person, { ...model, version: model.version - 1 }, 'accept'),
  },
  edit: {
    allowed: (model, who) => isPending(model) && mayManage(model, who),
    next: (model) => ({ version: model.version + 1, quantity: model.quantity - 1 }),
    run: (person, { id, version, quantity }) =>
      person.attempt(editRequest, { params: { id }, body: { version, quantity: quantity - 1 } }),
  },
  reject: {
    allowed: (model, who) => isPending(model) && who === model.prescriber,
    next: () => ({ status: 'rejected' }),
    run: post(api.rejectPrescription, reason),
  },
  withdraw: {
    allowed: (model, who) => isPending(model) && mayManage(model, who),
    next: () => ({ status: 'withdrawn' }),
    run: post(api.withdrawPrescription, reason),
  },
  resubmit: {
    allowed: (model, who) => model.status === 'failed' && !model.printed && mayManage(model, who),
    next: (model) => ({ status: 'pending', version: model.version + 1 }),
    run: post(api.resubmitPrescription, {}),
  },
  print: {
    when: (model) => model.status === 'failed' || isPending(model),
    allowed: (model, who) => model.status === 'failed' && mayManage(model, who),
    next: () => ({ printed: true }),
    run: post(api.printPrescription, {}),
  },
  cancel: {
    allowed: (model, who) => ['transmitted', 'failed'].includes(model.status) && mayManage(model, who),
    next: () => ({ status: 'cancelled' }),
    run: (person, model) => (pharmacy.behave('accept'), post(api.cancelPrescription, reason)(person, model)),
  },
};

// Steps that keep a history going are drawn more often than those that end it.
const action = fc.constantFrom(
  ...Object.keys(ACTIONS),
  'edit',
  'signRefused',
  'signRefused',
  'resubmit',
  'resubmit',
);
const history = fc.array(fc.tuple(action, fc.constantFrom('provider', 'provider', 'staff', 'provider2')), {
  minLength: 10,
  maxLength: 20,
});

test('every history ends where the model says, with one message for each signature', async () => {
  const reached = new Set();
  const property = fc.asyncProperty(history, async (steps) => {
    const patient = await addTestPatient(practice.staff);
    const { id, version, quantity } = await practice.staff.call(createRequest, {
      body: { ...LORAZEPAM, patient_id: patient.id, provider_id: practice.provider.id },
    });
    const model = {
      id,
      version,
      quantity,
      status: 'pending',
      prescriber: 'provider',
      signatures: 0,
      printed: false,
    };
    const sentBefore = pharmacy.received.length;

    for (const [name, who] of steps) {
      const { when, allowed, next, run } = ACTIONS[name];
      if (when && !when(model)) continue;
      const { status } = await run(practice[who], model);
      expect(allowed(model, who) ? [200] : [403, 409], `${who}: ${name} when ${model.status}`).toContain(
        status,
      );
      if (status === 200) Object.assign(model, next(model));
      await expect
        .poll(() => practice.staff.call(api.getPrescription, { params: { id } }), { interval: 10 })
        .toMatchObject({ status: model.status, version: model.version, quantity: model.quantity });
      reached.add(model.status);
    }

    const { items } = await practice.staff.call(api.verifySignatures, { params: { id } });
    expect(items.map(({ valid }) => valid)).toEqual(Array(model.signatures).fill(true));
    expect(pharmacy.received.slice(sentBefore).filter(({ kind }) => kind === 'NewRx')).toHaveLength(
      model.signatures,
    );
  });
  await fc.assert(property, { seed: 6, numRuns: 30, endOnFailure: true });
  expect([...reached].sort()).toEqual([
    'cancelled',
    'failed',
    'pending',
    'rejected',
    'transmitted',
    'withdrawn',
  ]);
}, 300_000);
