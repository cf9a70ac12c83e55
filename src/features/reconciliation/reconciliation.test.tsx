import { screen } from '@testing-library/react-native';

import { getAccountBalance } from '@/core/ledger/balances';
import { voidTransaction } from '@/core/ledger/transaction-commands';
import { pressControl } from '@test/support/editor-steps';
import { insertCategory, insertExpense } from '@test/support/factories';
import {
  type BankContext,
  createBankContext,
  getSummary,
  reconcileAll,
  startDraft,
} from '@test/support/reconciliation-factories';
import { renderApp } from '@test/support/render-app';
import { createStatementText } from '@test/support/statement-factories';

let context: BankContext;

beforeEach(async () => {
  context = await createBankContext();
});

async function insertFuelPayment() {
  const categoryId = (await insertCategory(context, { name: 'Fuel' })).id;
  return insertExpense(context, {
    accountId: context.accountId,
    categoryId,
    amount: 500_00,
    date: '2026-04-15',
  });
}

async function renderRoute(url: string) {
  const app = await renderApp(context, { url });
  const pressByName = (name: string | RegExp, role?: string) => pressControl(app.user, name, role);
  return { ...app, pressByName };
}

function renderAccount(accountId = context.accountId) {
  return renderRoute(`/reconcile/account?accountId=${accountId}`);
}

async function renderStatement(text: string) {
  const app = await renderRoute('/reconcile/statement');
  app.services.documentPicker.setNextFile(text, 'april.csv');
  await app.pressByName('Choose a file');
  return app;
}

test('reconciles an account by ticking until the difference is zero', async () => {
  await insertFuelPayment();
  const { user, pressByName } = await renderAccount();

  await user.type(await screen.findByLabelText('Passbook balance'), '9500');
  await pressByName('Start ticking');
  await screen.findByText('The passbook shows ₹500.00 less than your ticks.');
  await pressByName(/Fuel/, 'checkbox');
  await pressByName('Finish');

  expect(await screen.findByText('Bank is reconciled')).toBeOnTheScreen();
});

test('records a cash difference only after it is confirmed', async () => {
  await startDraft({ ...context, accountId: context.cash.id }, 40_00);
  const { pressByName, services } = await renderAccount(context.cash.id);
  services.confirm.mockResolvedValueOnce(false);

  await pressByName('Finish with an adjustment');
  expect(await getAccountBalance(context, context.cash.id)).toBe(0);

  await pressByName('Finish with an adjustment');
  await screen.findByText('Cash is reconciled');
  expect(await getAccountBalance(context, context.cash.id)).toBe(40_00);
});

test('ticks a missing entry that is added in place', async () => {
  await insertCategory(context, { name: 'Bank charges' });
  await startDraft(context, 9_882_00);
  const { user, pressByName } = await renderAccount();

  await user.press((await screen.findAllByRole('button', { name: 'Add a missing transaction' }))[0]);
  await pressByName('Bank charges', 'radio');
  await pressByName('Save expense');

  expect(await screen.findByText('The passbook and your ticks agree.')).toBeOnTheScreen();
});

test('warns of a change since the last reconciliation', async () => {
  const payment = await insertFuelPayment();
  await reconcileAll(context, 9_500_00);
  await voidTransaction(context, payment.id);

  await renderAccount();

  expect(await screen.findByText(/now adds up to ₹500.00 more/)).toBeOnTheScreen();
});

test('reopens the last reconciliation', async () => {
  await reconcileAll(context, 10_000_00);
  const { pressByName } = await renderAccount();

  await pressByName('Undo this reconciliation');

  expect(await screen.findByText('Passbook on 30 Apr 2026')).toBeOnTheScreen();
});

test.each(['Edit', 'Void'])('asks before %s of a reconciled transaction', async (action) => {
  const payment = await insertFuelPayment();
  await reconcileAll(context, 9_500_00);
  const { pressByName, services } = await renderRoute(`/transactions/${payment.id}`);
  services.confirm.mockResolvedValueOnce(false);

  await pressByName(action);

  expect(services.confirm.mock.lastCall[0].message).toContain('reconciled in Bank up to 30 Apr 2026');
  expect(await screen.findByText('Reconciled')).toBeOnTheScreen();
});

test('adds a statement row as a transfer, with its similar rows', async () => {
  const { user, pressByName } = await renderStatement(
    createStatementText('2026-04-15,ATM WDL 11,-500', '2026-04-16,ATM WDL 12,-200'),
  );
  const [firstRow] = await screen.findAllByRole('button', { name: /Uncategorised/ });

  await user.press(firstRow);
  await pressByName('Transfer', 'tab');
  await pressByName(/^To account/);
  await pressByName(/Cash/, 'radio');
  await pressByName('Apply');
  await pressByName('Add 2 transactions');

  await screen.findByText('Statement imported');
  expect(await getAccountBalance(context, context.cash.id)).toBe(700_00);
});

test('adds a statement row after its match is undone', async () => {
  await insertFuelPayment();
  const { pressByName } = await renderStatement(createStatementText('2026-04-15,UPI,-500,9500'));

  await pressByName('Not the same');
  await pressByName('Add 1 transaction');

  await screen.findByText('Statement imported');
  expect((await getSummary(context)).draft).toMatchObject({ clearedCount: 1, unclearedCount: 1 });
});

test('names the row at which the running balance differs', async () => {
  await renderStatement(createStatementText('2026-04-15,A,-500,9500', '2026-04-16,B,-100,9300'));

  expect(await screen.findByText(/^Row 3: The balance after this row should be ₹9,400.00/)).toBeOnTheScreen();
});

test('reads a statement after the user selects a column', async () => {
  const { pressByName } = await renderStatement('Din,Narration,Debit,Credit\n15/04/2026,FEE,5,');

  await pressByName('Choose the columns');
  await pressByName(/^Date/);
  await pressByName(/Din/, 'radio');
  await pressByName('Apply');

  expect(await screen.findByRole('button', { name: 'Add 1 transaction' })).toBeOnTheScreen();
});
