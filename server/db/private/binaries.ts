import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

export const INSTALL_HINT =
  'Install it with "sudo apt-get install postgresql" (macOS: "brew install postgresql@17"), or set DATABASE_URL.';

// Debian, Red Hat, Homebrew and Postgres.app each keep versions side by side, off the PATH.
const VERSION_FOLDERS = [
  '/usr/lib/postgresql',
  '/usr',
  '/opt/homebrew/opt',
  '/usr/local/opt',
  '/Applications/Postgres.app/Contents/Versions',
];

/** The folders that hold a PostgreSQL server, the PATH's first and then the newest. */
export function postgresBinDirs(setting?: string): string[] {
  const versioned = VERSION_FOLDERS.filter((parent) => existsSync(parent)).flatMap((parent) =>
    readdirSync(parent)
      .filter((name) => /^(pgsql-|postgresql@)?\d+$/.test(name))
      .sort((a, b) => b.localeCompare(a, 'en', { numeric: true }))
      .map((name) => join(parent, name, 'bin')),
  );
  const candidates = setting ? [setting] : [...(process.env.PATH ?? '').split(delimiter), ...versioned];
  const dirs = candidates
    .filter((dir) => existsSync(join(dir, 'postgres')))
    .map((dir) => dirname(realpathSync(join(dir, 'postgres'))));
  return [...new Set(dirs)];
}
