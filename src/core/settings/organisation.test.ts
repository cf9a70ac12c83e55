import { insertExpense } from '@test/support/factories';
import { startDraft } from '@test/support/reconciliation-factories';
import { createTestContext } from '@test/support/test-context';

import { updateOrganisation } from './organisation';

const DECIMALS_DIFFER = { errors: [{ code: 'currencyDecimalsDiffer', field: 'currencyCode' }] };

test('keeps the fields that an update does not name', async () => {
  const result = await updateOrganisation(await createTestContext(), { fyStartMonth: 1 });

  expect(result).toMatchObject({ value: { name: 'Green Valley Farm', fyStartMonth: 1 } });
});

test('changes to any currency while no amount is stored', async () => {
  expect((await updateOrganisation(await createTestContext(), { currencyCode: 'JPY' })).ok).toBe(true);
});

test('refuses other decimals once an opening balance is stored', async () => {
  const context = await createTestContext({ openingBalance: 1 });

  expect(await updateOrganisation(context, { currencyCode: 'JPY' })).toMatchObject(DECIMALS_DIFFER);
});

test('refuses other decimals once a transaction is stored', async () => {
  const context = await createTestContext();
  await insertExpense(context);

  expect(await updateOrganisation(context, { currencyCode: 'KWD' })).toMatchObject(DECIMALS_DIFFER);
});

test('refuses other decimals once a reconciliation has a balance', async () => {
  const context = await createTestContext();
  await startDraft({ ...context, accountId: context.cash.id }, 5_000_00);

  expect(await updateOrganisation(context, { currencyCode: 'JPY' })).toMatchObject(DECIMALS_DIFFER);
});

test('changes to a currency with the same decimals after an amount is stored', async () => {
  const context = await createTestContext({ openingBalance: 1 });

  expect((await updateOrganisation(context, { currencyCode: 'USD' })).ok).toBe(true);
});
