import type { CoreContext } from '@/core/common/context';
import { createNameKey } from '@/core/common/name-key';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';

import { writeCategory } from './categories';

/**
 * Returns the id of the non-operating income category that has one of `names`, and creates it under the first
 * name if there is none. Returns null if the user has archived that category or made it operating.
 */
export function ensureAssetSaleCategory(
  context: CoreContext,
  names: string[],
): Promise<Result<string | null>> {
  return runWrite(context, async (writeContext) => {
    const category = await writeContext.database
      .selectFrom('categories')
      .select(['id', 'isArchived', 'isOperating'])
      .where('appliesTo', '=', 'income')
      .where('nameKey', 'in', names.map(createNameKey))
      .executeTakeFirst();
    if (category) return category.isArchived || category.isOperating ? null : category.id;

    const input = { name: names[0], appliesTo: 'income', icon: 'tractor', isOperating: false } as const;
    return (await writeCategory(writeContext, input)).id;
  });
}
