import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Connection, Engine } from './engine';
import { PARSERS } from './values';

const MAX_PREPARED_STATEMENTS = 2000;
const RELISTEN_DELAY_MS = 250;

export const TYPES = new pg.TypeOverrides();
for (const [type, parse] of Object.entries(PARSERS)) TYPES.setTypeParser(Number(type), parse);

const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  const known = statementNames.get(text);
  if (known || statementNames.size >= MAX_PREPARED_STATEMENTS) return known;
  return statementNames.set(text, `s${statementNames.size}`).get(text);
}

// A broken connection also fails its queries, which is where the fault is reported.
const ignore = (): void => undefined;

/** Holds back the socket until this turn of the event loop ends, so its statements leave as one write. */
function batchWrites({ connection: { stream } }: pg.PoolClient): void {
  if (stream.writableCorked) return;
  stream.cork();
  setImmediate(() => stream.uncork());
}

export function openPostgres(url: string, poolSize = 10): Engine {
  const config = {
    connectionString: url,
    application_name: 'practice-platform',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    options: '-c timezone=UTC -c jit=off',
  };
  const pool = new pg.Pool({
    ...config,
    types: TYPES,
    max: poolSize,
    pipeline: true,
    statement_timeout: 60_000,
    idleTimeoutMillis: 600_000,
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const listeners = new Set<pg.Client>();
  let closed = false;

  const listen: Engine['listen'] = async (channel, onPayload, onResume) => {
    const client = new pg.Client(config).on('error', ignore);
    client.on('notification', ({ payload }) => onPayload(payload ?? ''));
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    if (closed) return client.end();
    listeners.add(client);

    const relisten = async (): Promise<void> => {
      listeners.delete(client);
      while (!closed) {
        try {
          await listen(channel, onPayload, onResume);
          return onResume();
        } catch {
          await sleep(RELISTEN_DELAY_MS);
        }
      }
    };
    client.once('end', () => void relisten());
  };

  return {
    url,
    listen,
    jobOptions: { ...config, max: 3, useListenNotify: true },

    async transaction(work, { snapshot } = {}) {
      const client = await pool.connect();
      const send = (query: string | pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> => {
        batchWrites(client);
        const reply = client.query(query, values);
        reply.catch(ignore);
        return reply;
      };
      let commit: Promise<pg.QueryResult> | undefined;
      const connection: Connection = {
        async query(text, values = []) {
          const { rows, rowCount } = await send({ text, name: statementName(text) }, [...values]);
          return { rows, rowCount: rowCount ?? 0 };
        },
        async script(text) {
          await send(text);
        },
        commitEarly() {
          commit ??= send('commit');
        },
      };

      try {
        void send(snapshot ? 'begin isolation level repeatable read' : 'begin');
        const result = await work(connection);
        connection.commitEarly();
        // COMMIT after a failed statement answers ROLLBACK rather than failing.
        if ((await commit)?.command !== 'COMMIT') throw new Error('The transaction was rolled back');
        client.release();
        return result;
      } catch (error) {
        await (commit ?? send('rollback')).then(
          () => client.release(),
          () => client.release(true),
        );
        throw error;
      }
    },

    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}
