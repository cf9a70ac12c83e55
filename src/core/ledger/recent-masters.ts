import type { CoreContext } from '@/core/common/context';
import type { Category } from '@/db/tables/masters';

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

/** Returns the unarchived categories that the user defined: recently used ones first, then in creation order. */
export async function listSuggestedCategories(context: CoreContext): Promise<Category[]> {
  const recentIds = await listRecentMasterIds(context, 'categoryId');
  const categories = await context.database
    .selectFrom('categories')
    .selectAll()
    .where('isArchived', '=', false)
    .where('systemKey', 'is', null)
    .orderBy('id')
    .execute();
  const getRank = ({ id }: Category): number =>
    recentIds.includes(id) ? recentIds.indexOf(id) : recentIds.length;
  return categories.sort((first, second) => getRank(first) - getRank(second));
}
