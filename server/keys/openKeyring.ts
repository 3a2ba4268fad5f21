import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Engine } from '../db/engine';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { ensureKeyFile, readKeyFile } from './keyFile';
import { Keyring } from './keyring';

export function keyFileOf({ KEYS_FILE, DATA_DIR }: Settings): string {
  return KEYS_FILE ?? join(DATA_DIR, 'keys.json');
}

/**
 * Opens the key file, creating it only for a database that has never had one. The database keeps the
 * ids of its keys, since other keys would lock everyone out and make every signature look forged.
 */
export function openKeyring(engine: Engine, settings: Settings): Promise<Keyring> {
  const path = keyFileOf(settings);
  return engine.transaction(async (connection) => {
    await connection.script('lock table platform.key');
    const used = (await connection.query('select id from platform.key')).rows as { id: string }[];
    if (used.length === 0) ensureKeyFile(path);

    const keys = existsSync(path) ? new Keyring(() => readKeyFile(path)) : undefined;
    if (!keys || used.some(({ id }) => !keys.has(id))) {
      throw new OperatorError(
        `This database was written with keys that ${path} lacks. Put its key file there.`,
      );
    }
    await connection.query('insert into platform.key values ($1) on conflict do nothing', [keys.currentId]);
    return keys;
  });
}
