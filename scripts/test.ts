// Runs every suite that this machine can run, and names the others. With --all, those fail the run.
import { spawnSync } from 'node:child_process';
import { postgresBinDirs } from '../server/db/private/binaries';
import { findBrowser } from './findBrowser';

const browser = findBrowser();
const hasPostgres = postgresBinDirs(process.env.POSTGRES_BIN).length > 0;
const noPostgres = !hasPostgres && 'PostgreSQL is not installed';

/** Why each suite cannot run, or false. */
const obstacles = {
  models: false,
  pglite: false,
  postgres: noPostgres,
  samples: noPostgres || (!process.env.SAMPLE_DATA_DIR && 'SAMPLE_DATA_DIR is not set'),
  browser: !browser && 'no Chrome or Chromium was found, and none could be downloaded',
};

function passes(command: string, settings: NodeJS.ProcessEnv = {}): boolean {
  return (
    spawnSync(command, { shell: true, stdio: 'inherit', env: { ...process.env, ...settings } }).status === 0
  );
}

const projects = Object.entries(obstacles).filter(([name, obstacle]) => name !== 'browser' && !obstacle);
const results = [passes(`vitest run ${projects.map(([name]) => `--project ${name}`).join(' ')}`)];
if (browser) {
  const database = hasPostgres ? 'postgres' : 'pglite';
  results.push(passes('playwright test', { CHROMIUM_PATH: browser, E2E_DATABASE: database, CI: '1' }));
}

const skipped = Object.entries(obstacles).filter(([, obstacle]) => obstacle);
for (const [name, obstacle] of skipped) console.log(`The ${name} suite did not run: ${obstacle}.`);
process.exitCode = results.includes(false) || (skipped.length > 0 && process.argv.includes('--all')) ? 1 : 0;
