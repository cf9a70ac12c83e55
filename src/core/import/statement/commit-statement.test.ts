import { getAccountBalance } from '@/core/ledger/balances';
import { getHistoryPage } from '@/core/ledger/history';
import { updateTransaction, voidTransaction } from '@/core/ledger/transaction-commands';
import { archiveMaster } from '@/core/masters/master-lifecycle';
import { requireMaster } from '@/core/masters/master-records';
import { getSystemCategory } from '@/core/masters/system-categories';
import { setCleared } from '@/core/reconciliation/clearances';
import { finishReconciliation } from '@/core/reconciliation/finish-reconciliation';
import { insertCategory, insertExpense, insertPerson } from '@test/support/factories';
import { importCsv } from '@test/support/import-factories';
import {
  type BankContext,
  createBankContext,
  getSummary,
  listDraftRows,
  reconcileAll,
  startDraft,
  tickTransaction,
} from '@test/support/reconciliation-factories';
import {
  createStatementText,
  importStatementText,
  readStatementText,
  requireReadyStatement,
} from '@test/support/statement-factories';

import { listImportBatches, undoImport } from '../import-batches';
import { commitStatement } from './commit-statement';
import type { StatementRow } from './preview-statement';
import type { Classification } from './suggest-classifications';

const PAYMENT = createStatementText('2026-04-15,UPI/4411/PATIL FUELS,-500,9500');

let context: BankContext;

beforeEach(async () => {
  context = await createBankContext();
});

function insertPayment(date = '2026-04-15') {
  return insertExpense(context, { accountId: context.accountId, amount: 500_00, date });
}

function importLines(...lines: string[]) {
  return importStatementText(context, createStatementText(...lines));
}

function classifyAs(changes: Partial<Classification>) {
  return (row: StatementRow) => ({ ...row, classification: { ...row.classification, ...changes } });
}

async function listTransactions() {
  return (await getHistoryPage(context, {})).rows;
}

describe('importing', () => {
  test('ticks a matched transaction and starts the reconciliation from the closing balance', async () => {
    await insertPayment();

    expect(await importStatementText(context, PAYMENT)).toEqual({
      matchedCount: 1,
      newCount: 0,
      hasDraft: true,
    });
    expect((await getSummary(context)).draft).toMatchObject({
      date: '2026-04-15',
      balance: 9_500_00,
      difference: 0,
    });
  });

  test('adds an unmatched row as a ticked, uncategorised transaction', async () => {
    await importStatementText(context, PAYMENT);

    expect(await listDraftRows(context)).toMatchObject([
      {
        type: 'expense',
        amount: 500_00,
        categoryName: 'Uncategorised',
        note: 'UPI/4411/PATIL FUELS',
        isCleared: true,
      },
    ]);
  });

  test('adds a row whose match was undone and leaves the transaction unticked', async () => {
    const payment = await insertPayment();

    await importStatementText(context, PAYMENT, (row) => ({ ...row, status: 'new' }));

    expect(await listDraftRows(context)).toMatchObject([
      { id: payment.id, isCleared: false },
      { source: 'import', isCleared: true },
    ]);
  });

  test.each([
    ['-500', 500_00],
    ['+500', -500_00],
  ])(
    'adds %s marked as a transfer, which changes the other account by %i',
    async (amount, expectedBalance) => {
      await importStatementText(
        context,
        createStatementText(`2026-04-15,ATM,${amount}`),
        classifyAs({ transferAccountId: context.cash.id }),
      );

      expect(await getAccountBalance(context, context.cash.id)).toBe(expectedBalance);
    },
  );

  test('adds a withdrawal in an investment category as an investment', async () => {
    const category = await insertCategory(context, { appliesTo: 'investment' });

    await importStatementText(context, PAYMENT, classifyAs({ categoryId: category.id }));

    expect(await listTransactions()).toMatchObject([{ type: 'investment' }]);
  });

  test('refuses the Labour advance category', async () => {
    const categoryId = (await getSystemCategory(context, 'labourAdvance')).id;

    await expect(importStatementText(context, PAYMENT, classifyAs({ categoryId }))).rejects.toThrow(
      'categoryId',
    );
  });

  test('leaves out a row before the opening date', async () => {
    expect(await importLines('2025-12-31,A,-100,10000', '2026-01-01,B,-50,9950')).toMatchObject({
      newCount: 1,
    });
    expect((await getSummary(context)).draft?.difference).toBe(0);
  });

  test('keeps listing a matched transaction that was entered after the closing date', async () => {
    const payment = await insertPayment('2026-04-17');
    await importStatementText(context, PAYMENT);

    await setCleared(context, { accountId: context.accountId, isCleared: false });

    expect(await listDraftRows(context)).toMatchObject([{ id: payment.id, isCleared: false }]);
  });

  test('does not count a cheque that cleared after the date being reconciled', async () => {
    await insertPayment('2026-03-28');
    await importStatementText(context, PAYMENT);

    await startDraft(context, 10_000_00, '2026-03-31');

    expect((await getSummary(context)).draft).toMatchObject({ difference: 0, unclearedCount: 1 });
  });

  test('starts no reconciliation before the last one', async () => {
    await insertPayment();
    await reconcileAll(context, 9_500_00);

    await importStatementText(context, PAYMENT);

    expect(await getSummary(context)).toMatchObject({ draft: null, changeSinceReconciliation: 0 });
  });

  test('refuses a preview that is outdated by a later write', async () => {
    const file = await readStatementText(context, PAYMENT);
    const statement = await requireReadyStatement(context, PAYMENT);
    await insertPayment();

    const result = await commitStatement(context, { fileName: 'statement.csv', file, statement });

    expect(result).toMatchObject({ errors: [{ code: 'previewOutdated' }] });
  });
});

describe('importing again', () => {
  test('keeps two equal payments of one day as two, and then adds nothing', async () => {
    const lines = ['2026-04-15,TEA,-50', '2026-04-15,TEA,-50'];
    await importLines(...lines);

    await importLines(...lines);

    expect(await listTransactions()).toHaveLength(2);
    expect(await listImportBatches(context)).toHaveLength(1);
  });

  test('adds only the new rows of an overlapping statement', async () => {
    await importLines('2026-04-14,A,-10', '2026-04-15,SITA,-50');

    await importLines('2026-04-15,GOPAL,-50', '2026-04-15,SITA,-50', '2026-04-16,B,-10');

    expect((await listTransactions()).map(({ note }) => note)).toEqual(['B', 'GOPAL', 'SITA', 'A']);
  });

  test('adds an equal payment when the balance shows that it follows the imported one', async () => {
    await importLines('2026-04-15,ATM,-50,9950');

    expect(await importLines('2026-04-15,ATM,-50,9900')).toMatchObject({ newCount: 1 });
  });

  test('does not re-create a transaction that the user voided', async () => {
    await importStatementText(context, PAYMENT);
    await voidTransaction(context, (await listTransactions())[0]!.id);

    expect(await importStatementText(context, PAYMENT)).toMatchObject({ newCount: 0 });
  });
});

describe('suggestions', () => {
  async function getSuggestion(line: string) {
    return (await requireReadyStatement(context, createStatementText(line))).rows[0]!.classification;
  }

  async function importClassifiedPayment(text = PAYMENT) {
    const categoryId = (await insertCategory(context)).id;
    const personId = (await insertPerson(context)).id;
    await importStatementText(context, text, classifyAs({ categoryId, personId }));
    return { categoryId, personId };
  }

  test('repeat the party and category of a similar narration', async () => {
    const expected = await importClassifiedPayment();

    expect(await getSuggestion('2026-04-20,IMPS-9907-Patil Fuels,-70')).toMatchObject(expected);
  });

  test('follow a category that was corrected after the import', async () => {
    await importStatementText(context, PAYMENT);
    const categoryId = (await insertCategory(context)).id;
    await updateTransaction(context, { id: (await listTransactions())[0]!.id, categoryId });

    expect(await getSuggestion('2026-04-20,UPI/9907/PATIL FUELS,-70')).toMatchObject({ categoryId });
  });

  test('take the latest of several precedents', async () => {
    await importClassifiedPayment(createStatementText('2026-04-10,PATIL FUELS,-20'));
    const expected = await importClassifiedPayment();

    expect(await getSuggestion('2026-04-20,PATIL FUELS,-70')).toMatchObject(expected);
  });

  test('repeat a transfer', async () => {
    const transferAccountId = context.cash.id;
    await importStatementText(
      context,
      createStatementText('2026-04-15,ATM WDL 0412,-500'),
      classifyAs({ transferAccountId }),
    );

    expect(await getSuggestion('2026-04-20,ATM WDL 0977,-70')).toMatchObject({ transferAccountId });
  });

  test('do not carry over between narrations that name no party', async () => {
    await importClassifiedPayment(createStatementText('2026-04-15,CHQ PAID 000114,-500'));

    expect(await getSuggestion('2026-04-20,CHQ PAID 000115,-70')).toMatchObject({ personId: null });
  });

  test('do not give a refund the category of a payment', async () => {
    await importClassifiedPayment();

    const categoryId = (await getSystemCategory(context, 'uncategorisedIncome')).id;
    expect(await getSuggestion('2026-04-20,PATIL FUELS,+70')).toMatchObject({ categoryId });
  });

  test('skip an archived category', async () => {
    await archiveMaster(context, { table: 'categories', id: (await importClassifiedPayment()).categoryId });

    const categoryId = (await getSystemCategory(context, 'uncategorisedExpense')).id;
    expect(await getSuggestion('2026-04-20,PATIL FUELS,-70')).toMatchObject({ categoryId });
  });
});

describe('Undo import', () => {
  async function undoLastImport() {
    await undoImport(context, (await listImportBatches(context))[0]!.id);
  }

  test('voids the added transactions, so that the file can be imported again', async () => {
    await importStatementText(context, PAYMENT);

    await undoLastImport();

    expect(await listTransactions()).toEqual([]);
    expect(await importStatementText(context, PAYMENT)).toMatchObject({ newCount: 1 });
  });

  test('allows re-importing a statement row whose match came from the undone import', async () => {
    const { name } = await requireMaster(context, 'accounts', context.accountId);
    const batch = await importCsv(context, ['date,type,amount,account', `2026-04-15,expense,500,${name}`]);
    await importStatementText(context, PAYMENT);

    await undoImport(context, batch.id);

    expect(await importStatementText(context, PAYMENT)).toMatchObject({ newCount: 1 });
  });

  test('discards the reconciliation that the import started', async () => {
    await importStatementText(context, PAYMENT);

    await undoLastImport();

    expect((await getSummary(context)).draft).toBeNull();
  });

  test('removes the ticks of the import, also from a finished reconciliation', async () => {
    await insertPayment();
    await importStatementText(context, PAYMENT);
    await finishReconciliation(context, { accountId: context.accountId });

    await undoLastImport();

    await startDraft(context, 9_500_00);
    expect((await getSummary(context)).draft).toMatchObject({ difference: -500_00, unclearedCount: 1 });
  });

  test('keeps a tick that the user set before the import', async () => {
    const payment = await insertPayment();
    await startDraft(context, 9_500_00);
    await tickTransaction(context, payment);
    await importStatementText(context, PAYMENT);

    await undoLastImport();

    await startDraft(context, 9_500_00);
    expect(await listDraftRows(context)).toMatchObject([{ isCleared: true }]);
  });
});
