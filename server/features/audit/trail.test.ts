import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import * as api from '../../../src/interfaces/contract/audit';
import { mergePatients } from '../../../src/interfaces/contract/patients';
import { login } from '../../../src/interfaces/contract/signin';
import { changeUser } from '../../../src/interfaces/contract/users';
import type { AuditEntry, AuditFilter } from '../../../src/models/audit/auditEvent';
import { addDays, dateIn, instantAt } from '../../../src/models/common/calendar';
import { addTestPatient, openChart } from '../../testing/patients';
import { startTestServer, type TestPractice } from '../../testing/server';
import { writeIncidentReports } from './dailyReport';
import { audit } from './record';
import { verifyChain } from './verify';

const server = await startTestServer({ standIns: ['mail'] });
afterAll(server.close);
const ZONE = 'America/New_York';

async function search({ admin }: TestPractice, query: AuditFilter): Promise<AuditEntry[]> {
  const events: AuditEntry[] = [];
  for (let after: string | undefined; ;) {
    const { items, next } = await admin.call(api.listAuditEvents, { query: { ...query, after } });
    events.push(...items);
    if (!next) return events;
    after = next;
  }
}

async function addEvents(practice: TestPractice, at: string, count = 1): Promise<void> {
  await practice.transact((tx) =>
    sql`insert into audit_event (practice_id, entity, action, at)
        select ${tx.practice_id}, 'test', ${at}::text, ${at}::timestamptz from generate_series(1, ${count}::int)`.execute(
      tx.db,
    ),
  );
}

test('it answers who opened a chart, and records that the question was asked', async () => {
  const practice = await server.newPractice();
  const { admin, staff, provider } = practice;
  const [ana, other] = [await addTestPatient(staff), await addTestPatient(staff, { first_name: 'Bo' })];
  await openChart(provider, ana);
  await openChart(provider, other);

  const views = (await search(practice, { patient_id: ana.id })).filter(({ action }) => action === 'view');
  expect(views).toMatchObject([
    { actor_name: 'Hannah Lee', patient_name: 'Rivera, Ana', outcome: 'success' },
  ]);
  expect(
    (await search(practice, { actor_id: provider.id })).map(({ patient_id }) => patient_id).sort(),
  ).toEqual([ana.id, other.id].sort());
  expect(await search(practice, { actor_id: admin.id, entity_id: ana.id })).toMatchObject([
    { entity: 'audit_trail', action: 'view' },
  ]);
  expect(await search(await server.newPractice(), { patient_id: ana.id })).toEqual([]);
});

test('a chart’s readers are listed once each, the latest first, and within the dates asked for', async () => {
  const practice = await server.newPractice();
  const { admin, staff, provider, provider2 } = practice;
  const [ana, other] = [await addTestPatient(staff), await addTestPatient(staff, { first_name: 'Bo' })];
  for (const reader of [provider, provider, admin]) await openChart(reader, ana);
  await openChart(provider2, other);

  const readers = async (dates = {}): Promise<unknown[]> => {
    const { items } = await admin.call(api.listChartReaders, { query: { patient_id: ana.id, ...dates } });
    return items.map(({ actor_name }) => actor_name);
  };
  expect(await readers()).toEqual([admin.user.full_name, provider.user.full_name]);
  expect(await readers({ to: '2020-01-01' })).toEqual([]);
  expect(await search(practice, { actor_id: admin.id, entity_id: ana.id })).toContainEqual(
    expect.objectContaining({ entity: 'audit_trail', action: 'view' }),
  );
});

test('a patient’s events include those of a chart merged into theirs', async () => {
  const practice = await server.newPractice();
  const { admin, staff, provider } = practice;
  const [kept, duplicate] = [await addTestPatient(staff), await addTestPatient(staff)];
  await openChart(provider, duplicate);
  await admin.call(mergePatients, { params: { id: kept.id }, body: { duplicate_id: duplicate.id } });
  expect(await search(practice, { patient_id: kept.id, actor_id: provider.id })).toMatchObject([
    { patient_id: duplicate.id },
  ]);
});

test('dates are the practice’s, on the 25-hour day too', async () => {
  const practice = await server.newPractice();
  const inside = ['2025-11-03T04:59:59.999Z', '2025-11-02T04:00:00.000Z'];
  for (const at of [...inside, '2025-11-02T03:59:59.999Z', '2025-11-03T05:00:00.000Z'])
    await addEvents(practice, at);
  expect((await search(practice, { from: '2025-11-02', to: '2025-11-02' })).map(({ at }) => at)).toEqual(
    inside,
  );
});

test('pages and the export hold each event once, though thousands share a millisecond', async () => {
  const practice = await server.newPractice();
  await addEvents(practice, '2025-06-01T12:00:00.000Z', 120);
  await addEvents(practice, '2025-07-01T12:00:00.000Z', 4100);
  const paged = await search(practice, { to: '2025-06-30' });
  expect([paged.length, new Set(paged.map(({ id }) => id)).size]).toEqual([120, 120]);

  const { body, headers } = await practice.admin.attempt(api.exportAuditEvents, {
    query: { to: '2025-12-31' },
  });
  const rows = parse<Record<string, string>>(String(body), { columns: true });
  expect([rows.length, new Set(rows.map((row) => row['Event id'])).size]).toEqual([4220, 4220]);
  expect(rows[0]).toMatchObject({ 'Practice time': '2025-07-01 08:00', Person: 'The platform' });
  expect(headers.get('content-disposition')).toMatch(/audit-.*\.csv/);

  // Nothing here asks for sealing: the running server does it.
  await expect
    .poll(async () => (await verifyChain(server.platform, practice.practice.id, [])).events)
    .toBeGreaterThan(4220);
  expect((await verifyChain(server.platform, practice.practice.id, [])).faults).toEqual([]);
});

test('a name that is a formula is disarmed in the export', async () => {
  const { admin, staff } = await server.newPractice();
  const { id } = await addTestPatient(staff, { last_name: '=HYPERLINK("x")' });
  const { body } = await admin.attempt(api.exportAuditEvents, { query: { patient_id: id } });
  expect(parse<Record<string, string>>(String(body), { columns: true })[0]?.Patient).toBe(
    `'=HYPERLINK("x"), Ana`,
  );
});

test.each([
  'delete from audit_queue',
  'delete from audit_seal',
  "update audit_seal set mac = ''",
  "insert into audit_seal select id, 1, '{}', '', now(), '' from practice",
  "update incident_report set counts = '{}'",
])('the application’s role cannot %s', async (statement) => {
  const { admin } = await server.newPractice();
  await expect(admin.transact((tx) => sql.raw(statement).execute(tx.db))).rejects.toThrow(
    'permission denied',
  );
});

describe('the daily incident report', () => {
  const noonIn = (days: number): number =>
    Date.parse(instantAt(addDays(dateIn(Date.now(), ZONE), days), '12:00', ZONE));

  test('lists refusals and permission changes, is mailed once, and is reviewed once', async () => {
    const practice = await server.newPractice();
    const { admin, staff, provider } = practice;
    await server.anonymous.attempt(login, { body: { email: provider.email, password: 'a wrong password' } });
    await staff.attempt(changeUser, { params: { id: staff.id }, body: { is_admin: true } });
    await openChart(provider, await addTestPatient(staff));
    await admin.call(changeUser, { params: { id: provider.id }, body: { is_admin: true } });
    await practice.transact(async (tx) => {
      await audit(tx, { entity: 'prescription', entity_id: null, action: 'approve', outcome: 'failure' });
      await audit(tx, { entity: 'practice', entity_id: null, action: 'export', detail: { via: 'cli' } });
    });

    await Promise.all(
      [1, 1].map((days) => writeIncidentReports(server.platform, practice.practice.id, noonIn(days))),
    );
    const [latest] = (await admin.call(api.listIncidentReports, { query: {} })).items;
    const params = { id: latest?.id ?? '' };
    const report = await admin.call(api.getIncidentReport, { params });
    expect(report).toMatchObject({
      counts: { access: 2, prescription: 1, permission: 1, operator: 1 },
      chain_faults: [],
    });
    expect(report.events.find(({ kind }) => kind === 'permission')).toMatchObject({
      action: 'grant_admin',
      subject_name: 'Hannah Lee',
    });
    expect(report.events).toHaveLength(5);

    const mailed = server.standIns.mail.inbox.filter(({ to }) => to === admin.email);
    expect(mailed.map(({ text }) => text)).toEqual([expect.stringContaining('Permission changes: 1')]);
    expect(mailed[0]?.text).not.toContain('Rivera');

    expect(
      (await admin.call(api.reviewIncidentReport, { params, body: { note: 'A typo' } })).reviewed_by,
    ).toBe(admin.id);
    expect((await admin.attempt(api.reviewIncidentReport, { params, body: {} })).status).toBe(409);
  });

  test('is written for every day that has ended, also those on which the server was off', async () => {
    const { admin, practice } = await server.newPractice();
    const daysAfter = async (days: number): Promise<number> => {
      await writeIncidentReports(server.platform, practice.id, noonIn(days));
      return (await admin.call(api.listIncidentReports, { query: {} })).items.length;
    };
    expect([await daysAfter(0), await daysAfter(1), await daysAfter(9)]).toEqual([0, 1, 9]);
    expect(server.standIns.mail.inbox.filter(({ to }) => to === admin.email)).toEqual([]);
  });
});
