import { sql } from 'kysely';

import type { CoreContext, WriteContext } from '@/core/common/context';
import { createFailure, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import type { Database } from '@/db/tables';

/** With foreign keys off, tables can be dropped and filled in any order. */
async function enterLoadMode(database: Database): Promise<void> {
  // Finding a page in a write-ahead log takes time in proportion to the log, which makes a large write quadratic.
  await sql`pragma journal_mode = truncate`.execute(database);
  await sql`pragma foreign_keys = off`.execute(database);
}

async function leaveLoadMode(database: Database): Promise<void> {
  await sql`pragma foreign_keys = on`.execute(database);
  // On full storage this can fail. A rollback journal is as safe, and the next launch switches back.
  await sql`pragma journal_mode = wal`.execute(database).catch(() => {});
}

/**
 * `runWrite` for a write that replaces whole tables. Its pragmas have no effect inside a transaction, so it
 * holds the connection, which keeps other statements out while they apply.
 */
export function runLoad<Value>(
  context: CoreContext,
  operation: (writeContext: WriteContext) => Promise<Value>,
): Promise<Result<Value>> {
  return context.database.connection().execute(async (database) => {
    try {
      return await enterLoadMode(database).then(
        () => runWrite({ ...context, database }, operation),
        () => createFailure({ code: 'saveFailed' }),
      );
    } finally {
      // The write may have committed, so a failure here cannot be reported as `saveFailed`. It is retried.
      await leaveLoadMode(database).catch(() => leaveLoadMode(database));
    }
  });
}
