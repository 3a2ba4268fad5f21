import { SYSTEM } from '../db/actor';
import type { Table } from '../db/tables';
import type { Keyring } from '../keys/keyring';
import type { Platform } from '../platform';
import { checkSetting, type Settings } from '../settings';
import type { CredentialName } from './names';

interface CredentialRow {
  name: CredentialName;
  encrypted_value: string;
  stored_at: string;
}

declare module '../db/tables' {
  interface Tables {
    'platform.credential': Table<CredentialRow, never>;
  }
}

export interface StoredCredential {
  name: CredentialName;
  stored_at: string;
  /** Absent when the row no longer opens. */
  value?: string;
}

type Store = Pick<Platform, 'database' | 'keys'>;

// Each name has a key of its own, so no other encrypted value can be copied into its row.
const purposeOf = (name: CredentialName): string => `credential ${name}`;

function opened(keys: Keyring, { name, encrypted_value }: CredentialRow): string | undefined {
  try {
    return keys.decrypt(encrypted_value, purposeOf(name));
  } catch {
    return undefined;
  }
}

export async function readCredentials({ database, keys }: Store): Promise<StoredCredential[]> {
  const rows = await database.withActor(SYSTEM, (tx) =>
    tx.db.selectFrom('platform.credential').selectAll().orderBy('name').execute(),
  );
  return rows.map((row) => ({ name: row.name, stored_at: row.stored_at, value: opened(keys, row) }));
}

/** The environment wins. A row that does not open turns its service off, and stops nothing else. */
export async function withStoredCredentials(store: Store, settings: Settings): Promise<Settings> {
  const complete = { ...settings };
  for (const { name, value } of await readCredentials(store)) complete[name] ??= value;
  return complete;
}

/** Refuses a value that the setting of the same name would refuse. */
export async function storeCredential(
  { database, keys }: Store,
  name: CredentialName,
  value: string,
): Promise<void> {
  checkSetting(name, value);
  const row = { encrypted_value: keys.encrypt(value, purposeOf(name)), stored_at: new Date().toISOString() };
  await database.withActor(SYSTEM, (tx) =>
    tx.db
      .insertInto('platform.credential')
      .values({ name, ...row })
      .onConflict((conflict) => conflict.column('name').doUpdateSet(row))
      .execute(),
  );
}

/** False when none was stored. */
export async function removeCredential({ database }: Store, name: CredentialName): Promise<boolean> {
  const removed = await database.withActor(SYSTEM, (tx) =>
    tx.db.deleteFrom('platform.credential').where('name', '=', name).returning('name').execute(),
  );
  return removed.length > 0;
}

/** Encrypts each credential again with the newest key. */
export function resealCredentials({ database, keys }: Store): Promise<void> {
  return database.withActor(SYSTEM, async ({ db }) => {
    for (const row of await db.selectFrom('platform.credential').selectAll().forUpdate().execute()) {
      const value = opened(keys, row);
      if (value === undefined) continue;
      await db
        .updateTable('platform.credential')
        .set({ encrypted_value: keys.encrypt(value, purposeOf(row.name)) })
        .where('name', '=', row.name)
        .execute();
    }
  });
}
