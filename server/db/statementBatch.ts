import pg from 'pg';
import type { Result } from './engine';
import { PARSERS } from './values';

const MAX_PREPARED_STATEMENTS = 2000;

export const TYPES = new pg.TypeOverrides();
for (const [type, parse] of Object.entries(PARSERS)) TYPES.setTypeParser(Number(type), parse);

type Parameter = string | Buffer | null;

// pg exports these for Submittables such as pg-cursor, and its type definitions leave them out.
const { prepareValue } = (pg as unknown as { utils: { prepareValue: (value: unknown) => Parameter } }).utils;

export interface BoundStatement {
  text: string;
  parameters: Parameter[];
}

export function statementOf(text: string, values: readonly unknown[] = []): BoundStatement {
  return { text, parameters: values.map((value) => prepareValue(value)) };
}

/** The results of the statements that ran, and the error that stopped the others or the commit. */
export interface Outcome {
  results: (Result & { command: string })[];
  error?: Error;
}

interface Column {
  name: string;
  parse(text: string): unknown;
}

const names = new Map<string, string>();

/** Past the limit, statements go unnamed and are parsed each time. */
function nameOf(text: string): string {
  const known = names.get(text);
  if (known || names.size >= MAX_PREPARED_STATEMENTS) return known ?? '';
  return names.set(text, `s${names.size}`).get(text) as string;
}

/** The statements that each connection has prepared, with the columns that they return. */
const preparedOn = new WeakMap<pg.Client, Map<string, Column[]>>();

/**
 * Statements that leave in one write and are answered in one. pg ends each of its own queries with a Sync,
 * at which PostgreSQL writes to the socket and wakes this process; a batch has one Sync for all.
 * Outside BEGIN, a batch is a transaction by itself. After a failure, the rest of it is skipped.
 */
class StatementBatch implements pg.Submittable {
  private readonly prepared: Map<string, Column[]>;
  private readonly results: Outcome['results'] = [];
  private statementNames: string[] = [];
  private columns: Column[] | undefined;
  private rows: unknown[] = [];

  constructor(
    client: pg.Client,
    private readonly statements: BoundStatement[],
    private readonly settle: (outcome: Outcome) => void,
  ) {
    this.prepared = preparedOn.get(client) ?? new Map<string, Column[]>();
    preparedOn.set(client, this.prepared);
  }

  submit(connection: pg.Connection): void {
    connection.stream.cork();
    this.statementNames = this.statements.map(({ text, parameters }) => {
      const name = nameOf(text);
      const isNew = !this.prepared.has(name);
      if (isNew) {
        // A statement that failed on its first run may have been prepared all the same.
        connection.close({ type: 'S', name }, true);
        connection.parse({ name, text, types: [] }, true);
      }
      connection.bind({ statement: name, values: parameters }, true);
      if (isNew) connection.describe({ type: 'P' }, true);
      connection.execute(null, true);
      return name;
    });
    connection.sync();
    connection.stream.uncork();
  }

  private currentName(): string {
    return this.statementNames[this.results.length] as string;
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.columns = fields.map(({ name, dataTypeID }) => ({
      name,
      parse: TYPES.getTypeParser(dataTypeID) as unknown as Column['parse'],
    }));
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    this.columns ??= this.prepared.get(this.currentName()) as Column[];
    const row: Record<string, unknown> = {};
    let index = 0;
    for (const column of this.columns) {
      const text = fields[index++] as string | null;
      row[column.name] = text === null ? null : column.parse(text);
    }
    this.rows.push(row);
  }

  /** The tag is such as `COMMIT`, `SELECT 30` or `INSERT 0 1`. */
  handleCommandComplete({ text }: { text: string }): void {
    const name = this.currentName();
    if (name && !this.prepared.has(name)) this.prepared.set(name, this.columns ?? []);
    const words = text.split(' ');
    this.results.push({ command: words[0] as string, rowCount: Number(words.at(-1)) || 0, rows: this.rows });
    this.columns = undefined;
    this.rows = [];
  }

  handleEmptyQuery(): void {
    this.handleCommandComplete({ text: '' });
  }

  handleError(error: Error): void {
    this.settle({ results: this.results, error });
  }

  handleReadyForQuery(): void {
    this.settle({ results: this.results });
  }
}

export function sendBatch(client: pg.Client, statements: BoundStatement[]): Promise<Outcome> {
  return new Promise((resolve) => void client.query(new StatementBatch(client, statements, resolve)));
}
