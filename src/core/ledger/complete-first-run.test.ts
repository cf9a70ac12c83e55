import { listMasters } from '@/core/masters/master-records';
import { createEmptyContext, createTestContext, SYSTEM_CATEGORY_NAMES } from '@test/support/test-context';

import { completeFirstRun } from './complete-first-run';

const CASH = { name: 'Cash', kind: 'cash', openingBalance: 0, openingDate: '2026-04-01' };
const INPUT = {
  name: 'Farm',
  accounts: [CASH],
  starterCategories: [],
  systemCategoryNames: SYSTEM_CATEGORY_NAMES,
};

test('requires an account', async () => {
  const result = await completeFirstRun(await createEmptyContext(), { ...INPUT, accounts: [] });

  expect(result).toMatchObject({ errors: [{ code: 'accountRequired' }] });
});

test('names the index of an invalid account', async () => {
  const result = await completeFirstRun(await createEmptyContext(), { ...INPUT, accounts: [CASH, CASH] });

  expect(result).toMatchObject({ errors: [{ code: 'valueTaken', field: 'accounts.1.name' }] });
});

test('stores nothing when one account is invalid', async () => {
  const context = await createEmptyContext();

  await completeFirstRun(context, { ...INPUT, accounts: [CASH, CASH] });

  expect(await listMasters(context, 'accounts')).toEqual([]);
});

test('refuses a second run', async () => {
  expect(await completeFirstRun(await createTestContext(), INPUT)).toMatchObject({
    errors: [{ code: 'alreadySetUp' }],
  });
});
