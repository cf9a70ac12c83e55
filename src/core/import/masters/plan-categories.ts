import type { CoreContext, WriteContext } from '@/core/common/context';
import { groupBy } from '@/core/common/group-by';
import { validateInput } from '@/core/common/validation';
import { categorySchema, subcategorySchema } from '@/core/masters/categories';
import { insertMasters, listMasters, type MasterValues } from '@/core/masters/master-records';

import { listCategoryNames } from '../category-names';
import { CATEGORY_TYPE_CHOICES, FLAG_CHOICES } from '../choices';
import type { ImportPlan, PlanRequest } from '../import-plan';
import { createLookupKey } from '../name-index';
import type { RowReader } from '../row-reader';
import { planMasters } from './plan-masters';

type CategoryValues = MasterValues<'categories'>;

/** A row with a subcategory adds it to the stored category, or to the one that the file creates. */
interface CategoryRow {
  category: CategoryValues;
  subcategoryName: string | null;
}

const subcategoryNameSchema = subcategorySchema.pick(['name']);

function getCategoryKey({ appliesTo, name }: CategoryValues): string {
  return `${appliesTo} ${createLookupKey(name)}`;
}

/** JSON keeps the category `a b` apart from the subcategory `b` of `a`. */
function getIdentity(category: CategoryValues, subcategoryName: string | null): string {
  return JSON.stringify([getCategoryKey(category), createLookupKey(subcategoryName ?? '')]);
}

function readCategoryRow(reader: RowReader): CategoryRow | null {
  const input = {
    name: reader.readText('name'),
    appliesTo: reader.readChoice('type', CATEGORY_TYPE_CHOICES),
    isOperating: reader.readChoice('operating', FLAG_CHOICES) !== 'no',
    isFarmInput: reader.readChoice('farm_input', FLAG_CHOICES) === 'yes',
  };
  const subcategoryName = reader.readText('subcategory');
  if (subcategoryName !== null) {
    reader.acceptResult(validateInput(subcategoryNameSchema, { name: subcategoryName }), {
      name: 'subcategory',
    });
  }
  const values = reader.acceptResult(validateInput(categorySchema, input), {
    name: 'name',
    appliesTo: 'type',
  });
  return values && { category: { ...values, systemKey: null }, subcategoryName };
}

/** Adds the new categories to `idsByKey`, for the rows of later chunks. */
async function insertCategoryRows(
  context: WriteContext,
  rows: CategoryRow[],
  idsByKey: Map<string, string>,
): Promise<void> {
  const newCategories = new Map<string, CategoryValues>();
  for (const { category } of rows) {
    const key = getCategoryKey(category);
    if (!idsByKey.has(key) && !newCategories.has(key)) newCategories.set(key, category);
  }
  for (const category of await insertMasters(context, 'categories', [...newCategories.values()], 'import')) {
    idsByKey.set(getCategoryKey(category), category.id);
  }
  const subcategories = rows.flatMap(({ category, subcategoryName: name }) => {
    const categoryId = idsByKey.get(getCategoryKey(category));
    return name && categoryId ? { name, categoryId } : [];
  });
  await insertMasters(context, 'subcategories', subcategories, 'import');
}

export async function planCategories(context: CoreContext, request: PlanRequest): Promise<ImportPlan> {
  const storedCategories = await listMasters(context, 'categories');
  // A system category appears once for each of its names.
  const categories = storedCategories.flatMap((category) =>
    listCategoryNames(category, storedCategories).map((name) => ({ ...category, name })),
  );
  const subcategories = groupBy(await listMasters(context, 'subcategories'), ({ categoryId }) => categoryId);
  const idsByKey = new Map(categories.map((category) => [getCategoryKey(category), category.id]));
  return planMasters<CategoryRow>(request, {
    storedIdentities: categories.flatMap((category) => [
      getIdentity(category, null),
      ...(subcategories.get(category.id) ?? []).map(({ name }) => getIdentity(category, name)),
    ]),
    readRow: readCategoryRow,
    listIdentities: ({ category, subcategoryName }) => [
      getIdentity(category, subcategoryName),
      getIdentity(category, null),
    ],
    insertRecords: (writeContext, rows) => insertCategoryRows(writeContext, rows, idsByKey),
  });
}
