import type { Database, SqlJsStatic } from 'sql.js';
import { Rejection, type NativePlugin } from './nativeSide';
import type { Platform } from './pluginSources';

interface Statement {
  database: string;
  statement: string;
  values: string[];
}

/** @capacitor-community/sqlite over real SQLite. A file opens only with the secret that it was made under. */
export class SqlitePlugin {
  /** In the Keychain, where it survives an uninstall. */
  secret = '';
  readonly files = new Map<string, { secret: string; sql: Database }>();
  /** Whether each connection is open. They belong to the process, and outlast a reload of the page. */
  readonly connections = new Map<string, boolean>();

  constructor(
    private readonly engine: SqlJsStatic,
    private readonly platform: Platform,
  ) {}

  /** Every value in a table of the app's database. */
  valuesIn(table: string): string[] {
    const rows = this.files.get('practice')?.sql.exec(`SELECT value FROM ${table}`)[0]?.values ?? [];
    return rows.map(([value]) => String(value));
  }

  private opened(database: string): Database {
    const file = this.files.get(database);
    if (!this.connections.has(database))
      throw new Rejection(`No available connection for database ${database}`);
    if (!file || !this.connections.get(database)) throw new Rejection(`database ${database} not opened`);
    return file.sql;
  }

  readonly methods: NativePlugin = {
    isDatabase: ({ database }: Statement) => ({ result: this.files.has(database) }),
    isSecretStored: () => ({ result: this.secret !== '' }),
    clearEncryptionSecret: () => void (this.secret = ''),
    setEncryptionSecret: ({ passphrase }: { passphrase: string }) => {
      if (!passphrase) throw new Rejection('SetEncryptionSecret: passphrase must not be empty');
      if (this.secret) throw new Rejection('SetEncryptionSecret: a passphrase has already been set ');
      this.connections.clear();
      this.secret = passphrase;
    },
    checkConnectionsConsistency: ({ dbNames }: { dbNames: string[] }) => {
      const result = dbNames.length > 0 && dbNames.every((name) => this.connections.has(name));
      if (!result) this.connections.clear();
      return { result };
    },
    createConnection: ({
      database,
      encrypted,
      mode,
    }: {
      database: string;
      encrypted: boolean;
      mode: string;
    }) => {
      if (!encrypted || mode !== 'secret') throw new Error('The app asked for an unencrypted database');
      if (this.connections.has(database))
        throw new Rejection(`CreateConnection: Connection ${database} already exists`);
      this.connections.set(database, false);
    },
    open: ({ database }: Statement) => {
      if (!this.connections.has(database))
        throw new Rejection(`Open: No available connection for database ${database}`);
      if (!this.secret) throw new Rejection('Open: No Passphrase stored');
      const file = this.files.get(database) ?? { secret: this.secret, sql: new this.engine.Database() };
      if (file.secret !== this.secret) throw new Rejection('Open: file is not a database');
      this.files.set(database, file);
      this.connections.set(database, true);
    },
    execute: ({ database, statements }: { database: string; statements: string }) => ({
      changes: { changes: this.opened(database).run(statements).getRowsModified() },
    }),
    run: ({ database, statement, values }: Statement) => ({
      changes: { changes: this.opened(database).run(statement, values).getRowsModified() },
    }),
    query: ({ database, statement, values }: Statement) => {
      const [{ columns, values: cells } = { columns: [], values: [] }] = this.opened(database).exec(
        statement,
        values,
      );
      const rows = cells.map((row) =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]])),
      );
      // Swift dictionaries have no order, so iOS sends the column names as a first row.
      return {
        values: this.platform === 'ios' && rows.length > 0 ? [{ ios_columns: columns }, ...rows] : rows,
      };
    },
  };
}
