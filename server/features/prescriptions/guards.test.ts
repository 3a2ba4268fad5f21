import { sql, type RawBuilder } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';
import { mayMove, type Mover, prescriptionStatus } from '../../../src/models/prescriptions/status';
import type { Tx } from '../../db/database';
import { addTestRequest, signTestRequest } from '../../testing/prescriptions';
import { startTestServer } from '../../testing/server';

const server = await startTestServer();
afterAll(server.close);
const practice = await server.newPractice();
const { staff, provider, provider2, unverified_provider } = practice;

interface Transactor {
  transact<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
}

const run = (who: Transactor, statement: RawBuilder<unknown>): Promise<unknown> =>
  who.transact((tx) => statement.execute(tx.db));
const update = (id: string, change: string): RawBuilder<unknown> =>
  sql`update prescription_request set ${sql.raw(change)} where id = ${id}`;

const APPROVE = `status = 'approved', approved_at = now(), second_factor_at = now(), issue_date = current_date`;

const forge = (id: string, signer: string): RawBuilder<unknown> => sql`
  insert into prescription_signature (practice_id, prescription_id, version, provider_id, signed_at, content, signature)
  values (${practice.practice.id}, ${id}, 1, ${signer}, now(), '{}', '')`;

describe('the database, under the application’s role,', () => {
  it('acceptance check 8: refuses an approval by staff', async () => {
    const { id } = await addTestRequest(practice);
    expect(await run(staff, sql`select current_user::text as name`)).toMatchObject({
      rows: [{ name: 'practice_app' }],
    });
    await expect(run(staff, update(id, APPROVE))).rejects.toMatchObject({ status: 403 });
    for (const signer of [staff.id, provider.id])
      await expect(run(staff, forge(id, signer))).rejects.toThrow(/row-level security/);
  });

  it('refuses an approval by another provider, who cannot take the request over either', async () => {
    const { id } = await addTestRequest(practice);
    const takeOver = `provider_id = '${provider2.id}'`;
    for (const change of [APPROVE, takeOver, `${APPROVE}, ${takeOver}`]) {
      await expect(run(provider2, update(id, change))).rejects.toMatchObject({ status: 403 });
    }
    await expect(run(provider2, forge(id, provider2.id))).rejects.toThrow(/row-level security/);
  });

  it('refuses an approval by the platform, without a signature, or without credentials', async () => {
    const { id } = await addTestRequest(practice);
    await expect(run(practice, update(id, APPROVE))).rejects.toMatchObject({ status: 403 });
    await expect(run(provider, update(id, APPROVE))).rejects.toThrow('An approval needs a signature');
    const other = await addTestRequest(practice, { provider_id: unverified_provider.id });
    await expect(run(unverified_provider, update(other.id, APPROVE))).rejects.toThrow(
      'Prescribing credentials incomplete',
    );
  });

  it('refuses a request that is born signed', async () => {
    const request = await signTestRequest(provider, await addTestRequest(practice));
    const copy = { ...request, id: crypto.randomUUID(), last_change: null };
    await expect(
      provider.transact((tx) => tx.db.insertInto('prescription_request').values(copy).execute()),
    ).rejects.toThrow(/row-level security/);
  });

  it('refuses an illegal status move', async () => {
    const request = await addTestRequest(practice);
    await expect(run(practice, update(request.id, `status = 'transmitted'`))).rejects.toMatchObject({
      status: 409,
    });
    await signTestRequest(provider, request);
    await expect(run(provider, update(request.id, `status = 'pending'`))).rejects.toMatchObject({
      status: 409,
    });
    await expect(run(staff, update(request.id, `status = 'transmitted'`))).rejects.toMatchObject({
      status: 403,
    });
  });

  it('refuses any change to a signed record or its archive', async () => {
    const { id } = await signTestRequest(provider, await addTestRequest(practice));
    const changes = [
      'quantity = 60',
      `directions = 'Take them all'`,
      `pharmacy_name = 'Other'`,
      `issue_date = '2020-01-01'`,
      'simulated = true',
    ];
    for (const who of [staff, provider, practice]) {
      for (const change of changes)
        await expect(run(who, update(id, change))).rejects.toMatchObject({ status: 409 });
      for (const statement of [
        sql`delete from prescription_request`,
        sql`delete from prescription_signature`,
        sql`update prescription_signature set content = ''`,
        sql`update transmission set body = ''`,
      ]) {
        await expect(run(who, statement)).rejects.toThrow(/permission denied/);
      }
    }
  });

  it('raises the version on every edit, whatever the writer says', async () => {
    const { id } = await addTestRequest(practice);
    const edit = sql`${update(id, 'quantity = 60, version = 1')} returning version, last_change`;
    expect(await run(staff, edit)).toMatchObject({
      rows: [
        { version: 2, last_change: { by: staff.id, changes: [{ field: 'quantity', from: 30, to: 60 }] } },
      ],
    });
  });
});

it('allows the same status moves in SQL as in the model', async () => {
  const statuses = prescriptionStatus.options;
  const movers: Mover[] = ['prescriber', 'staff', 'colleague', 'platform'];
  const { rows } = await practice.transact((tx) =>
    sql<{
      was: (typeof statuses)[number];
      becomes: (typeof statuses)[number];
      mover: Mover;
      allowed: boolean;
    }>`
      select was, becomes, mover, prescription_may_move(was, becomes, mover) as allowed
      from unnest(${statuses}::text[]) was, unnest(${statuses}::text[]) becomes, unnest(${movers}::text[]) mover`.execute(
      tx.db,
    ),
  );
  expect(rows).toHaveLength(256);
  expect(rows.filter(({ was, becomes, mover, allowed }) => allowed !== mayMove(was, becomes, mover))).toEqual(
    [],
  );
});
