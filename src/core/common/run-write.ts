import { StorageError } from '@/db/errors';

import type { CoreContext, WriteContext } from './context';
import { UnsafeTotalError } from './money';
import { createFailure, createSuccess, InvalidInputError, type Result } from './result';

/** Runs `operation` in one database transaction. Any error rolls it back; only defects are rethrown. */
export async function runWrite<Value>(
  context: CoreContext,
  operation: (writeContext: WriteContext) => Promise<Value>,
): Promise<Result<Value>> {
  const { clock, generateId } = context;
  try {
    const transaction = context.database.transaction();
    return createSuccess(await transaction.execute((database) => operation({ database, clock, generateId })));
  } catch (error) {
    if (error instanceof InvalidInputError) return createFailure(...error.errors);
    if (error instanceof UnsafeTotalError) return createFailure({ code: 'totalTooLarge' });
    if (error instanceof StorageError) return createFailure({ code: 'saveFailed' });
    throw error;
  }
}
