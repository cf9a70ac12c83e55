import { unwrapResult } from '@/core/common/result';
import { insertCategory } from '@test/support/factories';
import { createTestContext } from '@test/support/test-context';

import { ensureAssetSaleCategory } from './asset-sale-category';
import { findMaster } from './master-records';

const NAMES = ['संपत्ति की बिक्री', 'Asset sales'];

test('creates a non-operating income category under the first name', async () => {
  const context = await createTestContext();

  const categoryId = unwrapResult(await ensureAssetSaleCategory(context, NAMES));

  expect(await findMaster(context, 'categories', categoryId)).toMatchObject({
    name: NAMES[0],
    appliesTo: 'income',
    isOperating: false,
  });
});

test('returns an existing category that has any of the names', async () => {
  const context = await createTestContext();
  const category = await insertCategory(context, {
    name: 'asset sales',
    appliesTo: 'income',
    isOperating: false,
  });

  expect(unwrapResult(await ensureAssetSaleCategory(context, NAMES))).toBe(category.id);
});

test('returns null when the category of that name is operating', async () => {
  const context = await createTestContext();
  await insertCategory(context, { name: 'Asset sales', appliesTo: 'income', isOperating: true });

  expect(unwrapResult(await ensureAssetSaleCategory(context, NAMES))).toBeNull();
});
