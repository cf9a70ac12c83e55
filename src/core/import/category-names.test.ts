import { listMasters } from '@/core/masters/master-records';
import { getSystemCategory } from '@/core/masters/system-categories';
import { SYSTEM_CATEGORY_KEYS } from '@/db/tables/masters';
import { createI18n } from '@/i18n/create-i18n';
import { LANGUAGES } from '@/i18n/language';
import { insertCategory } from '@test/support/factories';
import { importCsv, listStoredTransactions } from '@test/support/import-factories';
import { createTestContext } from '@test/support/test-context';

async function importCategoryId(context, type, categoryName) {
  await importCsv(context, [
    'date,type,amount,account,category',
    `2026-04-20,${type},100,Cash,${categoryName}`,
  ]);
  return (await listStoredTransactions(context))[0].categoryId;
}

describe.each(LANGUAGES)('the built-in name in the language %s', (language) => {
  const { t } = createI18n(language);

  test.each(SYSTEM_CATEGORY_KEYS)('finds the category %s under another stored name', async (systemKey) => {
    const context = await createTestContext();
    const { id, appliesTo } = await getSystemCategory(context, systemKey);
    const renaming = { name: 'Renamed', nameKey: 'renamed' };
    await context.database.updateTable('categories').set(renaming).where('id', '=', id).execute();

    expect(await importCategoryId(context, appliesTo, t(`firstRun.systemCategories.${systemKey}`))).toBe(id);
  });
});

test("prefers the user's own category to a built-in name", async () => {
  const context = await createTestContext();
  const { id } = await insertCategory(context, { name: 'मज़दूरी', appliesTo: 'expense' });

  expect(await importCategoryId(context, 'expense', 'मज़दूरी')).toBe(id);
});

test("finds a built-in name that the user's own category of another type has", async () => {
  const context = await createTestContext();
  await insertCategory(context, { name: 'मज़दूरी', appliesTo: 'income' });
  const { id } = await getSystemCategory(context, 'wages');

  expect(await importCategoryId(context, 'expense', 'मज़दूरी')).toBe(id);
});

test('adds a subcategory to the system category that a built-in name identifies', async () => {
  const context = await createTestContext();
  const { id } = await getSystemCategory(context, 'wages');

  await importCsv(context, ['name,type,subcategory', 'मज़दूरी,expense,Gang'], { target: 'categories' });

  expect(await listMasters(context, 'subcategories')).toMatchObject([{ name: 'Gang', categoryId: id }]);
});
