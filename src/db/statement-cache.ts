import type { SqliteConnection, SqliteParameter, SqliteStatement } from './sqlite-connection';

export const MAX_CACHED_STATEMENT_COUNT = 100;

/** A longer statement is a bulk insert, whose program and bound values are too large to keep. */
export const MAX_CACHED_SOURCE_LENGTH = 4000;

const CACHED_STATEMENT_PATTERN = /^\s*(select|with|insert)\b/;

/**
 * Returns `sqlite.getAllAsync`, except that the most recently used queries and inserts stay prepared. That saves
 * compiling each again and, on a phone, two native calls.
 */
export function createCachingReader(sqlite: SqliteConnection): SqliteConnection['getAllAsync'] {
  /** The idle statements by SQL text, least recently used first. */
  const statements = new Map<string, SqliteStatement>();

  async function storeStatement(source: string, statement: SqliteStatement): Promise<void> {
    statements.set(source, statement);
    for (const [oldestSource, oldestStatement] of statements) {
      if (statements.size <= MAX_CACHED_STATEMENT_COUNT) return;
      statements.delete(oldestSource);
      await oldestStatement.finalizeAsync();
    }
  }

  return async <Row>(source: string, parameters: SqliteParameter[]) => {
    const isCached = source.length <= MAX_CACHED_SOURCE_LENGTH && CACHED_STATEMENT_PATTERN.test(source);
    if (!isCached) return sqlite.getAllAsync<Row>(source, parameters);
    const statement = statements.get(source) ?? (await sqlite.prepareAsync(source));
    statements.delete(source);
    let rows: Row[];
    try {
      rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
    await storeStatement(source, statement);
    return rows;
  };
}
