import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { createFailure, rejectInput, type Result } from '@/core/common/result';
import { StorageError } from '@/db/errors';
import type { Database } from '@/db/tables';

/** Reads every page of the tables `tableNames` and of their indexes, and rejects a corrupt one. */
export async function checkTableIntegrity(database: Database, tableNames: string[]): Promise<void> {
  const { rows } = await sql`
    select 1 from json_each(${JSON.stringify(tableNames)}) as tableNames, pragma_quick_check(tableNames.value)
    where quick_check != 'ok' limit 1`.execute(database);
  if (rows.length > 0) rejectInput({ code: 'databaseCorrupt' });
}

/** It reads every page. SQLite reports some corruption as a row and some by failing the statement. */
function isDatabaseCorrupt({ database }: CoreContext): Promise<boolean> {
  return sql<{ quick_check: string }>`pragma quick_check(1)`.execute(database).then(
    ({ rows }) => rows[0]?.quick_check !== 'ok',
    () => true,
  );
}

/** Runs `operation`. If an SQL statement of it fails and the database is corrupt, the error is `databaseCorrupt`. */
export async function detectCorruption<Value>(
  context: CoreContext,
  operation: () => Promise<Result<Value>>,
): Promise<Result<Value>> {
  const result = await operation().catch((error: unknown) => {
    if (error instanceof StorageError) return createFailure({ code: 'saveFailed' });
    throw error;
  });
  const hasStatementFailed = !result.ok && result.errors[0]?.code === 'saveFailed';
  return hasStatementFailed && (await isDatabaseCorrupt(context))
    ? createFailure({ code: 'databaseCorrupt' })
    : result;
}
