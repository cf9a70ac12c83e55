import { archiveMaster, deleteMaster } from '@/core/masters/master-lifecycle';
import { getSystemCategory } from '@/core/masters/system-categories';
import { insertAccount, insertCategory, insertExpense, insertSubcategory } from '@test/support/factories';
import { createTestContext } from '@test/support/test-context';

import { getAuditTrail } from './audit-trail';
import {
  createTransaction,
  restoreTransaction,
  updateTransaction,
  voidTransaction,
} from './transaction-commands';

let context;
let expenseInput;

beforeEach(async () => {
  context = await createTestContext();
  const category = await insertCategory(context, { name: 'Fuel' });
  expenseInput = {
    type: 'expense',
    date: '2026-04-30',
    amount: 100_00,
    accountId: context.cash.id,
    categoryId: category.id,
  };
});

async function getErrors(overrides) {
  return (await createTransaction(context, { ...expenseInput, ...overrides })).errors;
}

describe('validation', () => {
  test.each([
    { amount: 1 },
    { amount: 1e12 },
    { date: '2026-05-01' },
    { quantityThousandths: 600_000, unit: 'kg' },
  ])('accepts %j', async (overrides) => {
    expect(await getErrors(overrides)).toBeUndefined();
  });

  test.each([
    [{ amount: null }, 'amount', 'required'],
    [{ amount: 0 }, 'amount', 'amountNotPositive'],
    [{ amount: 1e12 + 1 }, 'amount', 'amountTooLarge'],
    [{ amount: 1.5 }, 'amount', 'invalidNumber'],
    [{ date: '2026-05-02' }, 'date', 'dateInFuture'],
    [{ date: '2026-02-30' }, 'date', 'invalidDate'],
    [{ categoryId: null }, 'categoryId', 'required'],
    [{ type: 'income' }, 'categoryId', 'categoryTypeMismatch'],
    [{ zoneId: 'unknown' }, 'zoneId', 'notFound'],
    [{ unit: 'kg' }, 'quantityThousandths', 'unitWithoutQuantity'],
    [{ note: 'a'.repeat(1001) }, 'note', 'textTooLong'],
    [{ type: 'transfer', categoryId: null }, 'toAccountId', 'required'],
  ])('rejects invalid input %#', async (overrides, field, code) => {
    expect(await getErrors(overrides)).toMatchObject([{ field, code }]);
  });

  test('reports every invalid field at once', async () => {
    expect(await getErrors({ amount: null, categoryId: null })).toMatchObject([
      { field: 'amount' },
      { field: 'categoryId' },
    ]);
  });

  test('rejects a transfer to the same account', async () => {
    const errors = await getErrors({ type: 'transfer', categoryId: null, toAccountId: context.cash.id });

    expect(errors).toEqual([{ code: 'sameAccount', field: 'toAccountId' }]);
  });

  test('rejects a transfer with a category', async () => {
    const errors = await getErrors({ type: 'transfer', toAccountId: (await insertAccount(context)).id });

    expect(errors).toMatchObject([{ code: 'transferHasCategory' }]);
  });

  test('rejects a subcategory of another category', async () => {
    const subcategory = await insertSubcategory(context, { categoryId: (await insertCategory(context)).id });

    expect(await getErrors({ subcategoryId: subcategory.id })).toMatchObject([
      { code: 'subcategoryMismatch' },
    ]);
  });

  test('rejects an archived master on a new transaction', async () => {
    await archiveMaster(context, { table: 'categories', id: expenseInput.categoryId });

    expect(await getErrors({})).toMatchObject([{ code: 'masterArchived', params: { name: 'Fuel' } }]);
  });

  test('keeps an archived master on an edited transaction', async () => {
    const { id } = await insertExpense(context, expenseInput);
    await archiveMaster(context, { table: 'categories', id: expenseInput.categoryId });

    expect((await updateTransaction(context, { id, amount: 5_00 })).ok).toBe(true);
  });

  test('refuses to edit a void transaction', async () => {
    const { id } = await insertExpense(context);
    await voidTransaction(context, id);

    expect(await updateTransaction(context, { id, amount: 5_00 })).toMatchObject({
      errors: [{ code: 'transactionVoid' }],
    });
  });
});

describe('labour ownership', () => {
  test('rejects a new transaction in Labour advance', async () => {
    const { id: categoryId } = await getSystemCategory(context, 'labourAdvance');

    expect(await getErrors({ categoryId })).toMatchObject([{ code: 'labourCategory' }]);
  });

  test('rejects an edit into Labour advance', async () => {
    const { id } = await insertExpense(context);
    const { id: categoryId } = await getSystemCategory(context, 'labourAdvance');

    expect(await updateTransaction(context, { id, categoryId })).toMatchObject({
      errors: [{ code: 'labourCategory' }],
    });
  });

  test.each(['payroll', 'advance', 'repayment'])(
    'refuses to void a transaction of source %s',
    async (source) => {
      const { id } = await insertExpense(context);
      await context.database.updateTable('transactions').set({ source }).execute();

      expect(await voidTransaction(context, id)).toMatchObject({ errors: [{ code: 'ownedByLabour' }] });
    },
  );
});

describe('audit trail', () => {
  test('lists each action, newest first', async () => {
    const { id } = await insertExpense(context);
    await updateTransaction(context, { id, amount: 5_00 });
    await voidTransaction(context, id);
    await restoreTransaction(context, id);

    const actions = (await getAuditTrail(context, id)).map(({ action }) => action);

    expect(actions).toEqual(['restore', 'void', 'update', 'create']);
  });

  test('adds no entry for an edit that changes nothing', async () => {
    const { id } = await insertExpense(context, expenseInput);

    await updateTransaction(context, { id, ...expenseInput });

    expect(await getAuditTrail(context, id)).toHaveLength(1);
  });

  test('omits the values of a transaction that never changed', async () => {
    const { id } = await insertExpense(context, expenseInput);

    const [entry] = await getAuditTrail(context, id);

    expect(entry.changes).toEqual({});
  });

  test('names a master that has since been deleted', async () => {
    const { id } = await insertExpense(context, expenseInput);
    await updateTransaction(context, {
      id,
      categoryId: (await insertCategory(context, { name: 'Seeds' })).id,
    });
    await deleteMaster(context, { table: 'categories', id: expenseInput.categoryId });

    const [entry] = await getAuditTrail(context, id);

    expect(entry.changes).toEqual({ categoryId: ['Fuel', 'Seeds'] });
  });
});
