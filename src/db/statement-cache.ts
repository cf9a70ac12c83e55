import type { SqliteConnection, SqliteParameter, SqliteStatement } from './sqlite-connection';

/** The total length of the cached SQL texts. A statement's memory grows with its text, and a bulk insert's is long. */
export const MAX_CACHED_SOURCE_LENGTH = 100_000;

const CACHED_STATEMENT_PATTERN = /^\s*(select|with|insert)\b/;

/**
 * Returns `sqlite.getAllAsync`, except that the most recently used queries and inserts stay prepared. That saves
 * compiling each again and, on a phone, two native calls.
 */
export function createCachingReader(sqlite: SqliteConnection): SqliteConnection['getAllAsync'] {
  /** The idle statements by SQL text, least recently used first. */
  const statements = new Map<string, SqliteStatement>();
  let cachedLength = 0;

  function takeStatement(source: string): SqliteStatement | undefined {
    const statement = statements.get(source);
    if (statements.delete(source)) cachedLength -= source.length;
    return statement;
  }

  async function storeStatement(source: string, statement: SqliteStatement): Promise<void> {
    statements.set(source, statement);
    cachedLength += source.length;
    for (const oldestSource of statements.keys()) {
      if (cachedLength <= MAX_CACHED_SOURCE_LENGTH) return;
      await takeStatement(oldestSource)?.finalizeAsync();
    }
  }

  return async <Row>(source: string, parameters: SqliteParameter[]) => {
    if (!CACHED_STATEMENT_PATTERN.test(source)) return sqlite.getAllAsync<Row>(source, parameters);
    const statement = takeStatement(source) ?? (await sqlite.prepareAsync(source));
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
