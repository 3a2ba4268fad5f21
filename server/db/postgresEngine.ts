import { noop, retry } from 'es-toolkit';
import pg from 'pg';
import type { Engine } from './engine';
import { PostgresTransaction } from './postgresTransaction';

const RELISTEN_DELAY_MS = 250;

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
    max: poolSize,
    statement_timeout: 60_000,
    idleTimeoutMillis: 600_000,
  });
  // A broken connection also fails its queries, which is where the fault is reported.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));

  const listeners = new Set<pg.Client>();
  const closing = new AbortController();

  const listen: Engine['listen'] = async (channel, onPayload, onResume) => {
    const client = new pg.Client(config).on('error', noop);
    client.on('notification', ({ payload }) => onPayload(payload ?? ''));
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    if (closing.signal.aborted) return client.end();
    listeners.add(client);

    client.once('end', () => {
      listeners.delete(client);
      const again = (): Promise<void> => listen(channel, onPayload, onResume);
      retry(again, { delay: RELISTEN_DELAY_MS, signal: closing.signal }).then(onResume, noop);
    });
  };

  return {
    url,
    listen,
    jobOptions: { ...config, max: 3, useListenNotify: true },

    async transaction(work, options = {}) {
      const client = await pool.connect();
      const transaction = new PostgresTransaction(client, options);
      try {
        const result = await work(transaction);
        await transaction.commit();
        client.release();
        return result;
      } catch (error) {
        await transaction.abandon().then(
          () => client.release(),
          () => client.release(true),
        );
        throw error;
      }
    },

    async close() {
      closing.abort();
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}
