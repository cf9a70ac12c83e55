import { v7 as createUuid } from 'uuid';

import type { CoreContext } from '@/core/common/context';
import { openDatabase } from '@/db/open-database';

import { createFakeClock, type FakeClock } from './fake-clock';
import { openNodeSqliteConnection } from './node-sqlite-connection';

export interface TestContext extends CoreContext {
  clock: FakeClock;
}

/** A migrated database before first run. The clock reads 30 April 2026, 10:00 local time. */
export async function createEmptyContext(connection = openNodeSqliteConnection()): Promise<TestContext> {
  return { database: await openDatabase(connection), clock: createFakeClock(), generateId: createUuid };
}
