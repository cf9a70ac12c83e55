import type { CategoryColour, CategoryIcon } from '@/core/common/category-style';
import type { CoreContext, WriteContext } from '@/core/common/context';
import {
  type Category,
  type CategoryType,
  SYSTEM_CATEGORY_KEYS,
  type SystemCategoryKey,
} from '@/db/tables/masters';

import { insertMasters } from './master-records';

interface SystemCategoryDefinition {
  appliesTo: CategoryType;
  icon: CategoryIcon;
  colour: CategoryColour;
  isOperating: boolean;
}

const DEFINITIONS: Record<SystemCategoryKey, SystemCategoryDefinition> = {
  wages: { appliesTo: 'expense', icon: 'users', colour: 'violet', isOperating: true },
  labourAdvance: { appliesTo: 'expense', icon: 'hand-coins', colour: 'violet', isOperating: true },
  advanceRepaid: { appliesTo: 'income', icon: 'hand-coins', colour: 'violet', isOperating: false },
  uncategorisedIncome: { appliesTo: 'income', icon: 'tag', colour: 'slate', isOperating: true },
  uncategorisedExpense: { appliesTo: 'expense', icon: 'tag', colour: 'slate', isOperating: true },
  adjustmentIncome: { appliesTo: 'income', icon: 'scale', colour: 'slate', isOperating: true },
  adjustmentExpense: { appliesTo: 'expense', icon: 'scale', colour: 'slate', isOperating: true },
};

/** `names` are in the user's language; code identifies these categories by `systemKey`. */
export async function insertSystemCategories(
  context: WriteContext,
  names: Record<SystemCategoryKey, string>,
): Promise<void> {
  const valuesList = SYSTEM_CATEGORY_KEYS.map((systemKey) => ({
    ...DEFINITIONS[systemKey],
    name: names[systemKey],
    isFarmInput: false,
    systemKey,
  }));
  await insertMasters(context, 'categories', valuesList);
}

export function getSystemCategory(context: CoreContext, systemKey: SystemCategoryKey): Promise<Category> {
  return context.database
    .selectFrom('categories')
    .selectAll()
    .where('systemKey', '=', systemKey)
    .executeTakeFirstOrThrow();
}

/** True for the categories whose new entries are made through the labour forms. */
export function isAdvanceCategory({ systemKey }: Pick<Category, 'systemKey'>): boolean {
  return systemKey === 'labourAdvance' || systemKey === 'advanceRepaid';
}
