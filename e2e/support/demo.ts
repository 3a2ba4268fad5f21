import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { COMMAND } from '../../server/testing/command';

export type AccountKey =
  'admin' | 'staff' | 'provider' | 'provider2' | 'unverified_provider' | 'other_practice_staff';

export interface Account {
  id: string;
  email: string;
  password: string;
  totp_secret: string;
}

export interface Demo {
  url: string;
  accounts: Record<AccountKey, Account>;
  stop: () => Promise<void>;
}

export interface DemoOptions {
  /** Further arguments of the `demo` command, such as `--import`. */
  args?: string[];
  env?: Record<string, string>;
}

const DATABASE = process.env.E2E_DATABASE === 'pglite' ? [] : ['--postgres'];

/** Runs the real `demo` command on a free port. */
export async function startDemo({ args = [], env }: DemoOptions): Promise<Demo> {
  const folder = await mkdtemp(join(tmpdir(), 'practice-e2e-'));
  const accountsFile = join(folder, 'accounts.json');
  const server = spawn(
    process.execPath,
    [...COMMAND, 'demo', '--port', '0', '--accounts', accountsFile, ...DATABASE, ...args],
    { env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exited = once(server, 'exit');
  await new Promise<void>((resolve, reject) => {
    server.stdout.on('data', (chunk: Buffer) => {
      if (chunk.includes('The demo is ready')) resolve();
      if (process.env.E2E_SERVER_LOG) process.stdout.write(chunk);
    });
    void exited.then(() => reject(new Error('The demo stopped before it was ready')));
  });
  return {
    ...(JSON.parse(await readFile(accountsFile, 'utf8')) as Omit<Demo, 'stop'>),
    async stop() {
      server.kill();
      await exited;
      await rm(folder, { recursive: true });
    },
  };
}
