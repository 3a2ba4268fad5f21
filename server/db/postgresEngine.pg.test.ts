import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../testing/testDatabase';
import type { Connection } from './engine';
import { openPostgres } from './postgresEngine';

// One connection, so that each test also shows what the one before left behind.
const engine = openPostgres(await createTestDatabase(), 1);
afterAll(() => engine.close());
await engine.transaction((owner) =>
  owner.script('create table ticket (number int unique deferrable initially deferred)'),
);

const add = (connection: Connection, number: number) =>
  connection.query('insert into ticket values ($1)', [number]);
const count = async (number: number) =>
  (await engine.transaction((each) => each.query('select from ticket where number = $1', [number]))).rowCount;

function inOneTrip(start: (connection: Connection) => Promise<unknown>[]) {
  return engine.transaction((connection) => {
    const started = start(connection);
    connection.commitEarly();
    return Promise.all(started);
  });
}

test('each statement of a round trip gets its own rows, when new and when prepared', async () => {
  for (const number of [1, 2]) {
    const results = await inOneTrip((connection) => [
      connection.query('select $1::int as one', [number]),
      add(connection, number),
      connection.query(''),
      connection.query('select generate_series(1, 2) as two, null as nothing'),
      connection.query('select $1::int as one', [-number]),
    ]);
    expect(results).toMatchObject([
      { rows: [{ one: number }] },
      { rows: [], rowCount: 1 },
      { rows: [], rowCount: 0 },
      { rows: [1, 2].map((two) => ({ two, nothing: null })), rowCount: 2 },
      { rows: [{ one: -number }] },
    ]);
  }
});

test('a commit that is refused fails the transaction', async () => {
  await expect(inOneTrip((connection) => [add(connection, 3), add(connection, 3)])).rejects.toThrow(/unique/);
  expect(await count(3)).toBe(0);
});

test('a failure that travels with a later COMMIT takes back the earlier trips', async () => {
  const failing = engine.transaction(async (connection) => {
    await add(connection, 4);
    const last = connection.query('select 1 / 0');
    connection.commitEarly();
    await last;
  });
  await expect(failing).rejects.toThrow(/division by zero/);
  expect(await count(4)).toBe(0);
});

test('work that throws before its statements have left commits none of them', async () => {
  const abandoned = engine.transaction((connection) => {
    void add(connection, 5);
    throw new Error('abandoned');
  });
  await expect(abandoned).rejects.toThrow('abandoned');
  expect(await count(5)).toBe(0);
});

test('a statement that failed on its first run, or was skipped, runs afterwards', async () => {
  const divide = (by: number) =>
    inOneTrip((connection) => [
      connection.query('select 6 / $1 as share', [by]),
      connection.query(`select 'after' as word`),
    ]);
  await expect(divide(0)).rejects.toThrow(/division by zero/);
  expect(await divide(2)).toMatchObject([{ rows: [{ share: 3 }] }, { rows: [{ word: 'after' }] }]);
});

test('a connection that was cut is not used again', async () => {
  const cut = inOneTrip((connection) => [
    add(connection, 6),
    connection.query('select pg_terminate_backend(pg_backend_pid())'),
  ]);
  await expect(cut).rejects.toThrow(/terminat/);
  expect(await count(6)).toBe(0);
});
