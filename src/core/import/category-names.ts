import type { Category, SystemCategoryKey } from '@/db/tables/masters';

import { createLookupKey } from './name-index';

/** The name that first run gives each system category, in each language. */
const BUILT_IN_NAMES: Record<SystemCategoryKey, string[]> = {
  wages: ['Wages', 'मज़दूरी'],
  labourAdvance: ['Labour advance', 'मज़दूर को पेशगी'],
  advanceRepaid: ['Advance repaid', 'पेशगी वापसी'],
  uncategorisedIncome: ['Uncategorised', 'बिना श्रेणी'],
  uncategorisedExpense: ['Uncategorised', 'बिना श्रेणी'],
  adjustmentIncome: ['Reconciliation adjustment', 'मिलान का अंतर'],
  adjustmentExpense: ['Reconciliation adjustment', 'मिलान का अंतर'],
};

/** The stored name of `category`, and each built-in name that none of `categories` of the same type has. */
export function listCategoryNames(
  { name, systemKey, appliesTo }: Category,
  categories: Category[],
): string[] {
  if (!systemKey) return [name];
  const storedKeys = categories
    .filter((category) => category.appliesTo === appliesTo)
    .map((category) => createLookupKey(category.name));
  return [name, ...BUILT_IN_NAMES[systemKey].filter((text) => !storedKeys.includes(createLookupKey(text)))];
}
