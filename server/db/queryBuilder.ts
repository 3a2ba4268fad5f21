import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import type { Connection } from './engine';
import type { Tables } from './tables';

const adapter = new PostgresAdapter();
const compiler = new PostgresQueryCompiler();

/** Kysely's own drivers wait for each statement before the next. This one lets them share a round trip. */
class OpenTransactionDriver extends DummyDriver {
  constructor(private readonly query: Connection['query']) {
    super();
  }

  override acquireConnection(): Promise<DatabaseConnection> {
    return Promise.resolve({
      executeQuery: async <R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> => {
        const { rows, rowCount } = await this.query(sql, parameters);
        return { rows: rows as R[], numAffectedRows: BigInt(rowCount) };
      },
      streamQuery() {
        throw new Error('A pipelined connection has no cursors; read by key ranges instead');
      },
    });
  }
}

export function queryBuilder(query: Connection['query']): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => adapter,
      createDriver: () => new OpenTransactionDriver(query),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => compiler,
    },
  });
}
