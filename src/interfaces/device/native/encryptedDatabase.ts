import { CapacitorSQLite, SQLiteConnection, type SQLiteDBConnection } from '@capacitor-community/sqlite';
import * as base64url from 'jose/base64url';
import type { KeyValueStore } from '../capabilities';

const NAME = 'practice';
const sqlite = new SQLiteConnection(CapacitorSQLite);

/** The database file goes when the app is uninstalled, unlike the Keychain. */
export async function isNewInstall(): Promise<boolean> {
  return (await sqlite.isDatabase(NAME)).result !== true;
}

/** Gives the database a random key, which the plugin keeps in Keychain or Keystore. */
export async function replaceDatabaseKey(): Promise<void> {
  if ((await sqlite.isSecretStored()).result) await sqlite.clearEncryptionSecret();
  await sqlite.setEncryptionSecret(base64url.encode(crypto.getRandomValues(new Uint8Array(32))));
}

async function tableStore(database: SQLiteDBConnection, table: string): Promise<KeyValueStore> {
  const read = async (sql: string, values: string[] = []) =>
    ((await database.query(sql, values)).values ?? []) as { key: string; value: string }[];
  const write = async (sql: string, values: string[] = []) => void (await database.run(sql, values, false));

  await database.execute(`CREATE TABLE IF NOT EXISTS ${table} (key TEXT PRIMARY KEY, value TEXT NOT NULL);`);
  return {
    get: async (key) => (await read(`SELECT value FROM ${table} WHERE key = ?`, [key]))[0]?.value ?? null,
    set: (key, value) => write(`INSERT OR REPLACE INTO ${table} (key, value) VALUES (?, ?)`, [key, value]),
    remove: (key) => write(`DELETE FROM ${table} WHERE key = ?`, [key]),
    keys: async () => (await read(`SELECT key FROM ${table}`)).map(({ key }) => key),
    clear: () => write(`DELETE FROM ${table}`),
  };
}

export async function openEncryptedStores(): Promise<{ cache: KeyValueStore; drafts: KeyValueStore }> {
  // After the web view reloads, the native side still holds the last page's connection; this closes it.
  await sqlite.checkConnectionsConsistency();
  const database = await sqlite.createConnection(NAME, true, 'secret', 1, false);
  await database.open();
  return { cache: await tableStore(database, 'cache'), drafts: await tableStore(database, 'drafts') };
}
