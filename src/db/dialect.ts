import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import { StorageError } from './errors';
import type { SqliteConnection, SqliteParameter } from './sqlite-connection';
import { createCachingReader } from './statement-cache';

const WRITE_QUERY_KINDS = new Set(['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode']);

function convertParameter(value: unknown): SqliteParameter {
  return typeof value === 'boolean' ? Number(value) : (value as SqliteParameter);
}

function createConnection(sqlite: SqliteConnection): DatabaseConnection {
  const readRows = createCachingReader(sqlite);
  return {
    async executeQuery<Row>({ sql, parameters, query }: CompiledQuery): Promise<QueryResult<Row>> {
      const values = parameters.map(convertParameter);
      const hasResultRows = !WRITE_QUERY_KINDS.has(query.kind) || ('returning' in query && query.returning);
      try {
        if (hasResultRows) return { rows: await readRows<Row>(sql, values) };
        const { changes } = await sqlite.runAsync(sql, values);
        return { rows: [], numAffectedRows: BigInt(changes) };
      } catch (error) {
        throw new StorageError(sql, error);
      }
    },
    streamQuery(): never {
      throw new Error('streamQuery is unsupported; page by key instead');
    },
  };
}

function createDriver(sqlite: SqliteConnection): Driver {
  const connection = createConnection(sqlite);
  async function runStatement(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }
  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: () => runStatement('begin immediate'),
    commitTransaction: () => runStatement('commit'),
    async rollbackTransaction() {
      // SQLITE_FULL can roll the transaction back before this call.
      if (await sqlite.isInTransactionAsync()) await runStatement('rollback');
    },
    destroy: () => sqlite.closeAsync(),
  };
}

export function createDialect(sqlite: SqliteConnection): Dialect {
  return {
    createDriver: () => createDriver(sqlite),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
