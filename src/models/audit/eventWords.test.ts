import { expect, test } from 'vitest';
import { describeEvent, detailLines } from './eventWords';

test.each([
  ['patient', 'view', 'success', 'Chart viewed'],
  ['patient', 'create', 'success', 'Patient added'],
  ['monthly_log', 'archive', 'success', 'Monthly log archived'],
  ['credential', 'add_dea_registration', 'success', 'DEA registration added'],
  ['clinical_item', 'stop', 'success', 'Allergy stopped'],
  ['prescription', 'transmit', 'failure', 'Prescription not transmitted'],
  ['prescription', 'cancel_denied', 'failure', 'Prescription: cancel denied'],
  ['user', 'sign_in', 'failure', 'Sign-in'],
  ['user', 'enrol_second_factor', 'success', 'New second factor set up'],
  ['import_hold', 'decide', 'success', 'Held patient decided'],
  ['thread', 'member_added', 'success', 'Thread: member added'],
] as const)('%s %s (%s) reads “%s”', (entity, action, outcome, words) => {
  expect(describeEvent({ entity, action, outcome, detail: { kind: 'allergy' } })).toBe(words);
});

test('details are shown as words, and empty ones are left out', () => {
  expect(detailLines({ detail: { factors: ['password', 'code'], simulated: true, reason: null } })).toEqual([
    { label: 'Factors', value: 'password, code' },
    { label: 'Simulated', value: 'Yes' },
  ]);
});

test('a screen that reads the chart is named, so that it is not taken for another opening', () => {
  const event = {
    entity: 'patient',
    action: 'view',
    outcome: 'success',
    detail: { part: 'prescribing' },
  } as const;
  expect(describeEvent(event)).toBe('Request form viewed');
});
