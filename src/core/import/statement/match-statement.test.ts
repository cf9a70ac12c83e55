import { addDays } from '@/core/common/calendar-date';
import { voidTransaction } from '@/core/ledger/transaction-commands';
import type { TransactionInput } from '@/core/ledger/transaction-schema';
import { insertExpense, insertIncome, insertPerson, insertTransfer } from '@test/support/factories';
import { type BankContext, createBankContext, reconcileAll } from '@test/support/reconciliation-factories';
import {
  createStatementText,
  importStatementText,
  requireReadyStatement,
} from '@test/support/statement-factories';

let context: BankContext;

beforeEach(async () => {
  context = await createBankContext();
});

function insertPayment(date: string, input: TransactionInput = {}) {
  return insertExpense(context, { accountId: context.accountId, amount: 500_00, date, ...input });
}

async function listMatchedIds(...lines: string[]) {
  const { rows } = await requireReadyStatement(context, createStatementText(...lines));
  return rows.map(({ match }) => match?.id ?? null);
}

test('matches the transaction with the closest date', async () => {
  await insertPayment('2026-04-10');
  const closest = await insertPayment('2026-04-14');

  expect(await listMatchedIds('2026-04-15,UPI,-500')).toEqual([closest.id]);
});

test('matches a transaction to the closest row, not to the first', async () => {
  const payment = await insertPayment('2026-04-14');

  expect(await listMatchedIds('2026-04-11,UPI,-500', '2026-04-15,UPI,-500')).toEqual([null, payment.id]);
});

test('matches a transaction to the row that names its party, among rows of one day', async () => {
  const payment = await insertPayment('2026-04-15', {
    personId: (await insertPerson(context, { name: 'Sita' })).id,
  });

  expect(await listMatchedIds('2026-04-15,UPI/GOPAL,-500', '2026-04-15,UPI/SITA,-500')).toEqual([
    null,
    payment.id,
  ]);
});

test('does not match the other direction, another amount, another account or a void transaction', async () => {
  await insertIncome(context, { accountId: context.accountId, amount: 500_00, date: '2026-04-15' });
  await insertPayment('2026-04-15', { amount: 500_01 });
  await insertPayment('2026-04-15', { accountId: context.cash.id });
  await voidTransaction(context, (await insertPayment('2026-04-15')).id);

  expect(await listMatchedIds('2026-04-15,UPI,-500')).toEqual([null]);
});

test('matches a transfer into the account', async () => {
  const transfer = await insertTransfer(context, {
    accountId: context.cash.id,
    toAccountId: context.accountId,
    amount: 500_00,
  });

  expect(await listMatchedIds('2026-04-30,CASH DEPOSIT,+500')).toEqual([transfer.id]);
});

test.each([
  [-8, 'UPI', null, false],
  [-7, 'UPI', null, true],
  [30, 'UPI', null, true],
  [31, 'UPI', null, false],
  [92, 'CHQ PAID', null, true],
  [93, 'CHQ PAID', null, false],
  [60, 'KHAD BHANDAR', 'Cheque', true],
  [60, 'INST 000114', '114', true],
])(
  '%i days after the entry, %s with the reference %s matches: %s',
  async (dayGap, narration, reference, isMatched) => {
    const payment = await insertPayment(addDays('2026-04-15', -dayGap), { reference });

    expect(await listMatchedIds(`2026-04-15,${narration},-500`)).toEqual([isMatched ? payment.id : null]);
  },
);

test('matches a transaction that was reconciled by hand', async () => {
  const payment = await insertPayment('2026-04-14');
  await reconcileAll(context, 9_500_00, '2026-04-15');

  expect(await listMatchedIds('2026-04-15,UPI,-500')).toEqual([payment.id]);
});

test('does not match a transaction that was reconciled before the row', async () => {
  await insertPayment('2026-04-14');
  await reconcileAll(context, 9_500_00, '2026-04-15');

  expect(await listMatchedIds('2026-04-16,UPI,-500')).toEqual([null]);
});

test('does not match a transaction that an earlier statement matched', async () => {
  await insertPayment('2026-04-14');
  await importStatementText(context, createStatementText('2026-04-14,UPI,-500'));

  expect(await listMatchedIds('2026-04-15,UPI,-500')).toEqual([null]);
});
