import { DatabaseSync } from 'node:sqlite';

import type { SqliteConnection, SqliteParameter } from '@/db/sqlite-connection';

/** `node:sqlite` behind the expo-sqlite methods. As there, `getAllAsync` and `runAsync` prepare on every call. */
export function openNodeSqliteConnection(path = ':memory:'): SqliteConnection {
  const database = new DatabaseSync(path);
  return {
    getAllAsync: async <Row>(source: string, parameters: SqliteParameter[]) =>
      database.prepare(source).all(...parameters) as Row[],
    runAsync: async (source, parameters) => ({
      changes: Number(database.prepare(source).run(...parameters).changes),
    }),
    async prepareAsync(source) {
      const statement = database.prepare(source);
      return {
        async executeAsync<Row>(parameters: SqliteParameter[]) {
          const rows = statement.all(...parameters) as Row[];
          return { getAllAsync: async () => rows };
        },
        // Node finalises a statement when it is garbage-collected.
        finalizeAsync: async () => {},
      };
    },
    isInTransactionAsync: async () => database.isTransaction,
    closeAsync: async () => database.close(),
  };
}
