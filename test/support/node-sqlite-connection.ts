import { DatabaseSync } from 'node:sqlite';

import type { SqliteConnection, SqliteParameter } from '@/db/sqlite-connection';

/** `node:sqlite` behind the expo-sqlite methods. Like expo-sqlite, it prepares a statement on every call. */
export function openNodeSqliteConnection(path = ':memory:'): SqliteConnection {
  const database = new DatabaseSync(path);
  return {
    getAllAsync: async <Row>(source: string, parameters: SqliteParameter[]) =>
      database.prepare(source).all(...parameters) as Row[],
    runAsync: async (source, parameters) => ({
      changes: Number(database.prepare(source).run(...parameters).changes),
    }),
    isInTransactionAsync: async () => database.isTransaction,
    closeAsync: async () => database.close(),
  };
}
