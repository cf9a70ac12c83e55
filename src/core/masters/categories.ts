import { type InferType, object } from 'yup';

import { CATEGORY_COLOURS, CATEGORY_ICONS } from '@/core/common/category-style';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { createNameKey } from '@/core/common/name-key';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import {
  defineChoice,
  defineFlag,
  defineRequiredId,
  defineRequiredText,
  type InputOf,
  requireValidInput,
} from '@/core/common/validation';
import { type Category, CATEGORY_TYPES, type Subcategory } from '@/db/tables/masters';

import { isMasterInUse } from './master-lifecycle';
import { requireMaster, requireUniqueKey, writeMaster } from './master-records';

export const categorySchema = object({
  name: defineRequiredText(),
  appliesTo: defineChoice(CATEGORY_TYPES),
  icon: defineChoice(CATEGORY_ICONS).default('tag'),
  colour: defineChoice(CATEGORY_COLOURS).default('slate'),
  isOperating: defineFlag(true),
  isFarmInput: defineFlag(false),
});

export const subcategorySchema = object({ name: defineRequiredText(), categoryId: defineRequiredId() });

type CategoryValues = InferType<typeof categorySchema>;
export type CategoryInput = InputOf<CategoryValues> & { id?: string };
export type SubcategoryInput = InputOf<InferType<typeof subcategorySchema>> & { id?: string };

async function requireAllowedEdit(
  context: WriteContext,
  before: Category,
  values: CategoryValues,
): Promise<void> {
  if (before.systemKey && values.isOperating !== before.isOperating) {
    rejectInput({ code: 'systemCategory', field: 'isOperating' });
  }
  if (values.appliesTo === before.appliesTo) return;
  if (before.systemKey || (await isMasterInUse(context, { table: 'categories', id: before.id }))) {
    rejectInput({ code: 'categoryTypeFixed', field: 'appliesTo' });
  }
}

export async function writeCategory(context: WriteContext, input: CategoryInput): Promise<Category> {
  const values = requireValidInput(context, categorySchema, input);
  const before = input.id ? await requireMaster(context, 'categories', input.id) : null;
  if (before) await requireAllowedEdit(context, before, values);
  const key = { appliesTo: values.appliesTo, nameKey: createNameKey(values.name) };
  await requireUniqueKey(context, 'categories', key, 'name', input.id);
  return writeMaster(context, 'categories', { ...values, systemKey: before?.systemKey ?? null }, input.id);
}

export function saveCategory(context: CoreContext, input: CategoryInput): Promise<Result<Category>> {
  return runWrite(context, (writeContext) => writeCategory(writeContext, input));
}

async function writeSubcategory(context: WriteContext, input: SubcategoryInput): Promise<Subcategory> {
  const values = requireValidInput(context, subcategorySchema, input);
  await requireMaster(context, 'categories', values.categoryId, 'categoryId');
  if (
    input.id &&
    (await requireMaster(context, 'subcategories', input.id)).categoryId !== values.categoryId
  ) {
    rejectInput({ code: 'invalidValue', field: 'categoryId' });
  }
  const key = { categoryId: values.categoryId, nameKey: createNameKey(values.name) };
  await requireUniqueKey(context, 'subcategories', key, 'name', input.id);
  return writeMaster(context, 'subcategories', values, input.id);
}

export function saveSubcategory(context: CoreContext, input: SubcategoryInput): Promise<Result<Subcategory>> {
  return runWrite(context, (writeContext) => writeSubcategory(writeContext, input));
}
