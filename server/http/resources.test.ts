import { afterAll, expect, it } from 'vitest';
import { getAuditEvent, listAuditEvents } from '../../src/interfaces/contract/audit';
import { getClinicalItem } from '../../src/interfaces/contract/chart';
import { getDeletionRequest, requestDeletion } from '../../src/interfaces/contract/deletion';
import { createThread, getMember, getMessage, sendMessage } from '../../src/interfaces/contract/messages';
import { eventsAbout } from '../testing/accounts';
import { addTestItem, addTestPatient } from '../testing/patients';
import { startTestServer } from '../testing/server';

const server = await startTestServer();
afterAll(server.close);
const practice = await server.newPractice();
const { staff, provider, admin, other_practice_staff: outsider } = practice;

async function viewsOf(entity_id: string): Promise<object[]> {
  const events = await eventsAbout(practice, entity_id);
  return events
    .filter(({ action }) => action === 'view')
    .map(({ entity, actor_id }) => ({ entity, actor_id }));
}

it('reads a clinical item by its id, as a view of the chart', async () => {
  const patient = await addTestPatient(staff);
  const item = await addTestItem(staff, patient, { kind: 'problem', title: 'Asthma' });
  const params = { id: item.id };
  expect(await provider.call(getClinicalItem, { params })).toEqual(item);
  expect((await outsider.attempt(getClinicalItem, { params })).status).toBe(404);
  expect(await viewsOf(patient.id)).toEqual([{ entity: 'patient', actor_id: provider.id }]);
});

it('reads a message and a member by id for members alone, and audits a message about a patient', async () => {
  const patient_id = (await addTestPatient(staff)).id;
  const { id, members } = await staff.call(createThread, { body: { member_ids: [provider.id], patient_id } });
  const message = await staff.call(sendMessage, { params: { id }, body: { body: 'Room 2' } });
  const [ofMessage, ofMember] = [{ params: { id: message.id } }, { params: { id, user_id: provider.id } }];

  expect(await provider.call(getMessage, ofMessage)).toEqual(message);
  expect(members).toContainEqual(await staff.call(getMember, ofMember));
  for (const other of [admin, outsider]) {
    expect((await other.attempt(getMessage, ofMessage)).status).toBe(404);
    expect((await other.attempt(getMember, ofMember)).status).toBe(404);
  }
  expect(await viewsOf(id)).toEqual([{ entity: 'thread', actor_id: provider.id }]);
});

it('reads a deletion request by its id for its maker and administrators alone', async () => {
  const request = await staff.call(requestDeletion, { body: {} });
  const params = { id: request.id };
  for (const reader of [staff, admin])
    expect(await reader.call(getDeletionRequest, { params })).toEqual(request);
  for (const other of [provider, outsider])
    expect((await other.attempt(getDeletionRequest, { params })).status).toBe(404);
});

it('reads an audit event by its id, and audits that as it does the list', async () => {
  const patient_id = (await addTestPatient(staff)).id;
  const [event] = (await admin.call(listAuditEvents, { query: { patient_id } })).items;
  expect(await admin.call(getAuditEvent, { params: { id: event?.id ?? '' } })).toEqual(event);
  const reading = { entity: 'audit_trail', actor_id: admin.id };
  expect(await viewsOf(patient_id)).toEqual([reading, reading]);
});
