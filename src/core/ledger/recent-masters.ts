import type { CoreContext } from '@/core/common/context';

import type { ReferenceField } from './transaction-references';

const RECENT_TRANSACTION_COUNT = 200;

/** Returns the ids that `field` has in the latest entered or imported transactions, most recent first. */
export async function listRecentMasterIds(context: CoreContext, field: ReferenceField): Promise<string[]> {
  const rows = await context.database
    .selectFrom('transactions')
    .select(field)
    .where('source', 'in', ['manual', 'import'])
    .orderBy('sequence', 'desc')
    .limit(RECENT_TRANSACTION_COUNT)
    .execute();
  return [...new Set(rows.flatMap((row) => row[field] ?? []))];
}
