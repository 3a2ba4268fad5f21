import { existsSync, readdirSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OperatorError } from '../operatorError';
import type { Platform } from '../platform';
import type { Settings } from '../settings';
import { runTool } from './postgresTool';
import { writeSealed } from './sealedFile';

const NAME = /^practice-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z\.backup$/;

// Unlogged tables hold only files that are on their way into an import.
const DUMP_OPTIONS = ['--format=custom', '--compress=1', '--no-unlogged-table-data'];

export function backupDirOf({ BACKUP_DIR, DATA_DIR }: Settings): string {
  return BACKUP_DIR ?? join(DATA_DIR, 'backups');
}

export function newBackupPath(settings: Settings): string {
  return join(backupDirOf(settings), `practice-${new Date().toISOString().replace(/:|\.\d+/g, '')}.backup`);
}

/** The backups in the backup folder, newest first. */
export function listBackups(settings: Settings): { path: string; madeAt: number }[] {
  const dir = backupDirOf(settings);
  const names = existsSync(dir) ? readdirSync(dir).filter((name) => NAME.test(name)) : [];
  return names
    .sort()
    .reverse()
    .map((name) => ({ path: join(dir, name), madeAt: Date.parse(name.replace(NAME, '$1:$2:$3Z')) }));
}

/** Writes one snapshot of every practice. The file appears under its name only once it is whole. */
export async function backUp({ databaseUrl, keys, settings }: Platform, path: string): Promise<void> {
  if (!databaseUrl) throw new OperatorError('A database in memory cannot be backed up.');
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Choose another name.`);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });

  const draft = `${path}.partial`;
  const dump = runTool('pg_dump', databaseUrl, DUMP_OPTIONS, settings.POSTGRES_BIN);
  try {
    await Promise.all([dump.finished, writeSealed(keys, dump.stdout, draft)]);
    await rename(draft, path);
  } finally {
    dump.stdout.destroy();
    await rm(draft, { force: true });
  }
}
