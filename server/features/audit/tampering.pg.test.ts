import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, describe, expect, test } from 'vitest';
import { getIncidentReport, listIncidentReports } from '../../../src/interfaces/contract/audit';
import type { ChainFault } from '../../../src/models/audit/incidentReport';
import { runCommand } from '../../testing/command';
import { startTestServer, type TestPractice } from '../../testing/server';
import { createTestDatabase } from '../../testing/testDatabase';
import { writeIncidentReports } from './dailyReport';
import { formatHead, headsDirectory, readHead, readHeads } from './heads';
import { audit } from './record';
import { sealAuditTrail } from './sealer';
import { verifyChain } from './verify';

const settings = {
  DATABASE_URL: await createTestDatabase(),
  DATA_DIR: mkdtempSync(join(tmpdir(), 'practice-audit-')),
};
const server = await startTestServer({ settings });
const { platform } = server;
const owner = new pg.Client(settings.DATABASE_URL);
await owner.connect();
afterAll(async () => {
  await Promise.all([owner.end(), server.close()]);
  rmSync(settings.DATA_DIR, { recursive: true });
});

/** Runs SQL as the database's owner, who can switch the triggers off. `:practice` stands for the practice. */
async function tamper({ practice }: TestPractice, statements: string): Promise<void> {
  const triggers = (state: string): string =>
    `alter table audit_event ${state} trigger user; alter table audit_seal ${state} trigger user;`;
  await owner.query(
    `${triggers('disable')} ${statements.replaceAll(':practice', `practice_id = '${practice.id}'`)}; ${triggers('enable')}`,
  );
}

async function addSeal(practice: TestPractice, ...actions: string[]): Promise<void> {
  await practice.staff.transact(async (tx) => {
    for (const action of actions)
      await audit(tx, { entity: 'test', entity_id: null, action, detail: { action } });
  });
  await sealAuditTrail(platform);
}

/** A practice whose chain is three seals long, with events a to f. */
async function sealedPractice(): Promise<TestPractice> {
  const practice = await server.newPractice();
  for (const [index, pair] of ['ab', 'cd', 'ef'].entries()) {
    await addSeal(practice, ...pair);
    // The server's own sealer may have got there first, and still be writing the head.
    await expect
      .poll(() => readHead(headsDirectory(platform), practice.practice.id))
      .toMatchObject({ seq: index + 1 });
  }
  return practice;
}

async function faultsOf({ practice }: TestPractice): Promise<ChainFault['kind'][]> {
  const { faults } = await verifyChain(platform, practice.id, await readHeads(headsDirectory(platform)));
  return [...new Set(faults.map(({ kind }) => kind))];
}

const CUT_OFF =
  "delete from audit_event where :practice and action in ('e', 'f'); delete from audit_seal where :practice and seq = 3";

describe('verify-audit, run as a command,', () => {
  test('passes an untouched trail, then names the changed event and exits 1', async () => {
    const practice = await sealedPractice();
    const clean = await runCommand(['verify-audit'], settings);
    expect(clean.output).toContain(`Practice ${practice.practice.id}: intact, 6 sealed events`);
    expect(clean.code).toBe(0);

    await tamper(practice, "update audit_event set action = 'x' where :practice and action = 'c'");
    const { rows } = await owner.query<{ id: string }>("select id from audit_event where action = 'x'");
    const caught = await runCommand(['verify-audit'], settings);
    expect(caught.output).toContain(`Event ${rows[0]?.id} was changed (seal 2)`);
    expect(caught.code).toBe(1);
  });

  test('finds a cut-off end by a head kept elsewhere, once this machine’s own is gone', async () => {
    const practice = await sealedPractice();
    const { head } = await verifyChain(platform, practice.practice.id, []);
    await tamper(practice, CUT_OFF);
    rmSync(headsDirectory(platform), { recursive: true });
    const { output } = await runCommand(['verify-audit', '--head', head ? formatHead(head) : ''], settings);
    expect(output).toContain('The chain once reached seal 3');
  });
});

test.each<[string, string, ChainFault['kind'][]]>([
  ['nothing', 'select 1', []],
  ...Object.entries({
    actor_id: 'null',
    patient_id: 'gen_random_uuid()',
    entity_id: 'gen_random_uuid()',
    entity: "'other'",
    outcome: "'failure'",
    detail: "'{}'",
  }).map(([column, value]): [string, string, ChainFault['kind'][]] => [
    `a changed ${column}`,
    `update audit_event set ${column} = ${value} where :practice and action = 'c'`,
    ['changed'],
  ]),
  ['a removed event', "delete from audit_event where :practice and action = 'c'", ['removed']],
  [
    'an event moved before the rest',
    "update audit_event set at = at - interval '1 hour' where :practice and action = 'd'",
    ['reordered'],
  ],
  [
    'events reordered within their seal',
    `update audit_seal set event_ids = array[event_ids[2], event_ids[1]],
       digests = substr(digests, 25) || substr(digests, 1, 24) where :practice and seq = 2`,
    ['broken_seal'],
  ],
  [
    'an event removed together with its place in the seal',
    `delete from audit_event where id = (select event_ids[2] from audit_seal where :practice and seq = 2);
     update audit_seal set event_ids = event_ids[1:1], digests = substr(digests, 1, 24) where :practice and seq = 2`,
    ['broken_seal'],
  ],
  [
    'two seals swapped',
    `update audit_seal set seq = -seq where :practice and seq in (1, 2);
     update audit_seal set seq = 3 + seq where :practice and seq < 0`,
    ['broken_seal'],
  ],
  [
    'a seal removed with its events',
    "delete from audit_event where :practice and action in ('c', 'd'); delete from audit_seal where :practice and seq = 2",
    ['removed'],
  ],
  [
    'an event slipped in past the queue',
    "insert into audit_event (practice_id, entity, action) select id, 'test', 'forged' from practice where :practice",
    ['inserted'],
  ],
  ['a cut-off end', CUT_OFF, ['cut_off']],
  [
    'the whole trail removed',
    'delete from audit_event where :practice; delete from audit_seal where :practice',
    ['cut_off'],
  ],
])('verification finds %s', async (_, statements, kinds) => {
  const practice = await sealedPractice();
  await tamper(practice, statements);
  expect(await faultsOf(practice)).toEqual(kinds);
});

test('a cut-off end still shows after the chain has grown past it', async () => {
  const practice = await sealedPractice();
  await tamper(practice, CUT_OFF);
  for (const action of 'ghi') await addSeal(practice, action);
  expect(await faultsOf(practice)).toEqual(['cut_off']);
});

test('the daily report shows tampering', async () => {
  const practice = await sealedPractice();
  await tamper(practice, "delete from audit_event where :practice and action = 'c'");
  await writeIncidentReports(platform, practice.practice.id, Date.now() + 25 * 3600_000);
  const [latest] = (await practice.admin.call(listIncidentReports, { query: {} })).items;
  const report = await practice.admin.call(getIncidentReport, { params: { id: latest?.id ?? '' } });
  expect(report.chain_faults).toMatchObject([{ kind: 'removed', seq: 2 }]);
});

test('writers that commit out of order, and rival sealers, leave each event sealed exactly once', async () => {
  const practice = await server.newPractice();
  const slowWriter = practice.provider.transact(async (tx) => {
    await audit(tx, { entity: 'test', entity_id: null, action: 'first to start, last to commit' });
    await Promise.all(
      Array.from({ length: 4 }, async () => {
        for (let round = 0; round < 25; round += 1) await addSeal(practice, 'one', 'two');
      }),
    );
  });
  await slowWriter;
  await sealAuditTrail(platform);
  expect(
    await verifyChain(platform, practice.practice.id, await readHeads(headsDirectory(platform))),
  ).toMatchObject({ events: 201, faults: [] });
});
