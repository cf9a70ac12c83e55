import type { CoreContext } from '@/core/common/context';
import { createIdGenerator } from '@/core/common/id-generator';
import { unwrapResult } from '@/core/common/result';
import { completeFirstRun } from '@/core/ledger/complete-first-run';
import type { AccountInput } from '@/core/masters/accounts';
import { openDatabase } from '@/db/open-database';
import type { Account } from '@/db/tables/masters';
import { firstRun } from '@/i18n/en/first-run';

import { createFakeClock, type FakeClock } from './fake-clock';
import { openNodeSqliteConnection } from './node-sqlite-connection';

export interface TestContext extends CoreContext {
  clock: FakeClock;
}

/** A migrated database before first run. The clock reads 30 April 2026, 10:00 local time. */
export async function createEmptyContext(connection = openNodeSqliteConnection()): Promise<TestContext> {
  return {
    database: await openDatabase(connection),
    clock: createFakeClock(),
    generateId: createIdGenerator(),
  };
}

export const SYSTEM_CATEGORY_NAMES = firstRun.systemCategories;

export interface FarmContext extends TestContext {
  /** The default account. Factories use it unless they are given another. */
  cash: Account;
}

/** A database after first run, with the system categories and one account, Cash, opened on 1 January 2026. */
export async function createTestContext(
  cashOverrides: AccountInput = {},
  connection = openNodeSqliteConnection(),
): Promise<FarmContext> {
  const context = await createEmptyContext(connection);
  const accounts: AccountInput[] = [
    { name: 'Cash', kind: 'cash', openingBalance: 0, openingDate: '2026-01-01', ...cashOverrides },
  ];
  const input = {
    name: 'Green Valley Farm',
    accounts,
    starterCategories: [],
    systemCategoryNames: SYSTEM_CATEGORY_NAMES,
  };
  unwrapResult(await completeFirstRun(context, input));
  return {
    ...context,
    cash: await context.database.selectFrom('accounts').selectAll().executeTakeFirstOrThrow(),
  };
}
