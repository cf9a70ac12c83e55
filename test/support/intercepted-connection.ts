import type { SqliteConnection } from '@/db/sqlite-connection';

import { openNodeSqliteConnection } from './node-sqlite-connection';

/** Runs in place of the statement `sql`. It may call `execute`, wait or throw. */
type StatementInterceptor = <Value>(sql: string, execute: () => Promise<Value>) => Promise<Value>;

export interface InterceptedConnection extends SqliteConnection {
  interceptor: StatementInterceptor | null;
}

/** Returns `sqlite` with each execution of a statement passing through `interceptor`. */
export function interceptStatements(
  sqlite: SqliteConnection,
  interceptor: StatementInterceptor,
): SqliteConnection {
  return {
    ...sqlite,
    getAllAsync: (sql, parameters) => interceptor(sql, () => sqlite.getAllAsync(sql, parameters)),
    runAsync: (sql, parameters) => interceptor(sql, () => sqlite.runAsync(sql, parameters)),
    async prepareAsync(sql) {
      const statement = await sqlite.prepareAsync(sql);
      return {
        ...statement,
        executeAsync: (parameters) => interceptor(sql, () => statement.executeAsync(parameters)),
      };
    },
  };
}

/** Holds every statement of `connection` until the returned function is called. */
export function pauseStatements(connection: InterceptedConnection): () => void {
  const { promise, resolve } = Promise.withResolvers<void>();
  connection.interceptor = (_sql, execute) => promise.then(execute);
  return resolve;
}

/** A real SQLite connection that passes each statement through `interceptor` while one is set. */
export function openInterceptedConnection(path?: string): InterceptedConnection {
  const connection: InterceptedConnection = {
    ...interceptStatements(openNodeSqliteConnection(path), (sql, execute) =>
      connection.interceptor ? connection.interceptor(sql, execute) : execute(),
    ),
    interceptor: null,
  };
  return connection;
}
