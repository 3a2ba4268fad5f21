import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { audit } from '../features/audit/record';
import { defineJob } from '../jobs/job';
import { startTestServer } from '../testing/server';
import { SYSTEM } from './actor';

const server = await startTestServer();
afterAll(server.close);
const { database, jobs } = server.platform;

const event = { entity: 'test', entity_id: null, action: 'tried' };
const eventsOf = (practice) =>
  practice.transact((tx) =>
    tx.db.selectFrom('audit_event').selectAll().where('entity', '=', 'test').execute(),
  );

test('every table forces row-level security, and every foreign key carries the practice', async () => {
  const { rows } = await database.withActor(SYSTEM, (tx) =>
    sql`
      select relname as fault from pg_class c
      where relnamespace = 'public'::regnamespace and relkind in ('r', 'p')
        and not (relrowsecurity and relforcerowsecurity
          and exists (select from pg_attribute where attrelid = c.oid and attname = 'practice_id'))
      union all
      select conname from pg_constraint
      where connamespace = 'public'::regnamespace and contype = 'f'
        and pg_get_constraintdef(oid) not like 'FOREIGN KEY (%practice_id%) REFERENCES%'
    `.execute(tx.db),
  );
  expect(rows).toEqual([]);
});

test("a practice neither sees nor writes another's rows", async () => {
  const { staff, other_practice_staff: outsider } = await server.newPractice();
  const seen = await outsider.transact((tx) => tx.db.selectFrom('app_user').select('id').execute());
  expect(seen).toEqual([{ id: outsider.id }]);

  const intrusion = outsider.transact((tx) =>
    tx.db.insertInto('session').values({ practice_id: staff.user.practice_id, user_id: staff.id }).execute(),
  );
  await expect(intrusion).rejects.toThrow(/row-level security/);
});

test.each(["update audit_event set action = 'x'", 'delete from audit_event', 'truncate audit_event cascade'])(
  'the audit trail refuses "%s", even from its owner',
  async (statement) => {
    const { admin } = await server.newPractice();
    await expect(admin.transact((tx) => sql.raw(statement).execute(tx.db))).rejects.toThrow(
      /permission denied/,
    );
    await expect(server.engine.transaction((owner) => owner.script(statement))).rejects.toThrow(
      /cannot be changed/,
    );
  },
);

test.each([
  ['app_user set active = false where id', 423, 'account_disabled'],
  ['session set revoked_at = now() where user_id', 401, 'session_ended'],
  ["app_user set role = 'provider' where id", 401, 'token_outdated'],
])('after "update %s", a transaction is refused with %i', async (change, status, code) => {
  const practice = await server.newPractice();
  await practice.transact((tx) => sql`update ${sql.raw(change)} = ${practice.staff.id}`.execute(tx.db));
  const attempt = practice.staff.transact((tx) => tx.finish(audit(tx, event)));
  await expect(attempt).rejects.toMatchObject({ status, code });
  expect(await eventsOf(practice)).toEqual([]);
});

test('statements sent together with the commit stand or fall together', async () => {
  const practice = await server.newPractice();
  const failing = practice.staff.transact((tx) =>
    tx.finish(Promise.all([audit(tx, event), sql`select 1 / 0`.execute(tx.db)])),
  );
  await expect(failing).rejects.toThrow(/division by zero/);
  expect(await eventsOf(practice)).toEqual([]);

  await practice.staff.transact((tx) => tx.finish(Promise.all([audit(tx, event), audit(tx, event)])));
  expect(await eventsOf(practice)).toHaveLength(2);
});

test('a swallowed error does not pass for a commit', async () => {
  const { staff } = await server.newPractice();
  const swallowing = staff.transact((tx) => sql`select 1 / 0`.execute(tx.db).catch(() => 'fine'));
  await expect(swallowing).rejects.toThrow(/division by zero/);
});

test('a job is queued only if its transaction commits', async () => {
  const { staff } = await server.newPractice();
  const job = defineJob('test-job');
  await jobs.boss.createQueue(job.name);
  await jobs.boss.findJobs(job.name);

  await staff.transact((tx) => jobs.enqueue(tx, job, { kept: true }));
  const abandoned = staff.transact(async (tx) => {
    await jobs.enqueue(tx, job, { kept: false });
    throw new Error('abandoned');
  });
  await expect(abandoned).rejects.toThrow('abandoned');
  expect((await jobs.boss.findJobs(job.name)).map(({ data }) => data)).toEqual([{ kept: true }]);
});

test('dates, times and numbers read as the models expect', async () => {
  const { rows } = await database.withActor(SYSTEM, (tx) =>
    sql`select '1990-01-01'::date as day, '2027-01-05 09:30-05'::timestamptz as at, 2.5::numeric as dose, count(*)`.execute(
      tx.db,
    ),
  );
  expect(rows).toEqual([{ day: '1990-01-01', at: '2027-01-05T14:30:00.000Z', dose: 2.5, count: 1 }]);
});
