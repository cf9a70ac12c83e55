import type { SqliteConnection } from '@/db/sqlite-connection';

import { openNodeSqliteConnection } from './node-sqlite-connection';

/** Runs in place of the statement `sql`. It may call `execute`, wait or throw. */
type StatementInterceptor = <Value>(sql: string, execute: () => Promise<Value>) => Promise<Value>;

export interface InterceptedConnection extends SqliteConnection {
  interceptor: StatementInterceptor | null;
}

/** A real SQLite connection that passes each statement through `interceptor` while one is set. */
export function openInterceptedConnection(path?: string): InterceptedConnection {
  const sqlite = openNodeSqliteConnection(path);
  function runStatement<Value>(sql: string, execute: () => Promise<Value>): Promise<Value> {
    return connection.interceptor ? connection.interceptor(sql, execute) : execute();
  }
  const connection: InterceptedConnection = {
    ...sqlite,
    interceptor: null,
    getAllAsync: (sql, parameters) => runStatement(sql, () => sqlite.getAllAsync(sql, parameters)),
    runAsync: (sql, parameters) => runStatement(sql, () => sqlite.runAsync(sql, parameters)),
  };
  return connection;
}
