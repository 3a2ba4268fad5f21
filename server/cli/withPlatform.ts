import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { SYSTEM } from '../db/actor';
import { openPlatform } from '../openPlatform';
import { OperatorError } from '../operatorError';
import type { Platform } from '../platform';
import { readSettings } from '../settings';

/** Runs a command against the installation's database, whether or not its server is running. */
export async function withPlatform<T>(work: (platform: Platform) => Promise<T>): Promise<T> {
  const { platform, close } = await openPlatform(readSettings(process.env), { logTo: process.stderr });
  try {
    return await work(platform);
  } finally {
    await close();
  }
}

/** The same, but it creates none: with the wrong settings, a backup of nothing would look like success. */
export function withInstallation<T>(work: (platform: Platform) => Promise<T>): Promise<T> {
  const { DATABASE_URL, DATA_DIR } = readSettings(process.env);
  if (!DATABASE_URL && !existsSync(join(DATA_DIR, 'postgres'))) {
    throw new OperatorError(
      `No database was found in ${DATA_DIR}. Start the server once, then run this as its user and with its settings.`,
    );
  }
  return withPlatform(work);
}

/** With the wrong settings a command finds an empty database, where all would seem well. */
export const IF_NO_PRACTICE =
  "Start the server and open its set-up link, or else run this as the server's user and with its settings.";

/** The practice that `--practice` names by id or name, or the only one. */
export async function choosePractice({ database }: Platform, choice?: string): Promise<string> {
  const all = await database.withActor(SYSTEM, (tx) =>
    tx.db.selectFrom('practice').select(['id', 'name']).execute(),
  );
  const [match, another] = all.filter(({ id, name }) => !choice || choice === id || choice === name);
  if (match && !another) return match.id;
  if (!all.length) throw new OperatorError(`There is no practice here. ${IF_NO_PRACTICE}`);
  throw new OperatorError(
    `Choose one with --practice: ${all.map(({ id, name }) => `${id} (${name})`).join(', ')}.`,
  );
}
