import { randomBytes } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import pg from 'pg';
import { inject } from 'vitest';
import type { Engine } from '../db/engine';
import { openPostgres } from '../db/postgresEngine';

/** The address of a new, empty database on the test run's PostgreSQL. */
export async function createTestDatabase(): Promise<string> {
  const server = inject('postgresUrl');
  if (!server) throw new Error('This test needs PostgreSQL; name its file *.pg.test.ts');
  const url = new URL(server);
  const name = `test_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(server);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  url.pathname = name;
  return url.href;
}

/** An empty database on the engine that this test project runs on. */
export async function openTestEngine(): Promise<Engine> {
  const image = inject('pgliteImage');
  if (!image) return openPostgres(await createTestDatabase());
  const { openPglite } = await import('../db/pgliteEngine');
  return openPglite(await openAsBlob(image));
}
