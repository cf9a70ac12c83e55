import { screen } from '@testing-library/react-native';

import { listImportBatches } from '@/core/import/import-batches';
import { getSystemCategory } from '@/core/masters/system-categories';
import { readDataTables } from '@test/support/backup-fixtures';
import { pickMaster, pressControl, typeAmount } from '@test/support/editor-steps';
import {
  insertAccount,
  insertCategory,
  insertExpense,
  insertIncome,
  insertPerson,
} from '@test/support/factories';
import { pickDate } from '@test/support/fake-date-picker';
import { listStoredTransactions } from '@test/support/import-factories';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import { insertAdvance, insertFinalisedRun } from '@test/support/payroll-factories';
import { navigateBack, navigateTo, renderApp } from '@test/support/render-app';
import { createEmptyContext, createTestContext } from '@test/support/test-context';

function findTotalBalance(amount) {
  return screen.findByRole('button', { name: new RegExp(`^Total balance ?${amount}`) });
}

test('check 1: first run with 5,000.00 in cash opens an empty Dashboard', async () => {
  const { user } = await renderApp(await createEmptyContext());

  await pressControl(user, 'Get started');
  await user.paste(await screen.findByLabelText('Farm name'), 'Green Valley Farm');
  await pressControl(user, 'Continue');
  await screen.findByText('Choose categories');
  await pressControl(user, 'Continue');
  await pressControl(user, 'Add Cash');
  await user.paste(await screen.findByLabelText('Opening balance'), '5000');
  await pressControl(user, 'Finish setup');
  await pressControl(user, 'Not now');

  expect(await findTotalBalance('₹5,000.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add first transaction' })).toBeOnTheScreen();
});

test('check 2: an expense lowers the balance and appears in History and in the Fuel report', async () => {
  const context = await createTestContext({ openingBalance: 5_000_00 });
  await insertCategory(context, { name: 'Fuel' });
  const { user } = await renderApp(context);

  await pressControl(user, 'Add');
  await typeAmount(user, '1200');
  await pressControl(user, 'Fuel', 'radio');
  await pressControl(user, 'Save expense');

  expect(await findTotalBalance('₹3,800.00')).toBeOnTheScreen();
  await pressControl(user, 'History', 'tab');
  expect(await screen.findByRole('button', { name: /^Fuel.*−₹1,200.00/ })).toBeOnTheScreen();
  await pressControl(user, 'Reports', 'tab');
  await pressControl(user, /^Income and expense/);
  expect(await screen.findByRole('button', { name: /^Fuel ?₹1,200.00.*1 transaction$/ })).toBeOnTheScreen();
});

test('check 3: a transfer needs two accounts and moves both balances', async () => {
  const context = await createTestContext({ openingBalance: 5_000_00 });
  await insertAccount(context, { name: 'Bank', openingBalance: 1_000_00 });
  const { user } = await renderApp(context);

  await pressControl(user, 'Add');
  await pressControl(user, 'Transfer', 'tab');
  await typeAmount(user, '500');
  await pickMaster(user, 'To', 'Cash');
  await pressControl(user, 'Save transfer');
  expect(await screen.findByText('Choose a different account to move the money to.')).toBeOnTheScreen();

  await pickMaster(user, 'To', 'Bank');
  await pressControl(user, 'Save transfer');
  expect(await screen.findByRole('button', { name: /^Cash ?₹4,500.00/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Bank ?₹1,500.00/ })).toBeOnTheScreen();
});

test('check 4: the same expense one day later is saved as a possible duplicate', async () => {
  const context = await createTestContext();
  const party = await insertPerson(context, { name: 'Party A' });
  const seeds = await insertCategory(context, { name: 'Seeds' });
  await insertExpense(context, {
    date: '2026-03-03',
    amount: 300_00,
    personId: party.id,
    categoryId: seeds.id,
  });
  const { user } = await renderApp(context);

  await pressControl(user, 'Add');
  await typeAmount(user, '300');
  await pressControl(user, 'Seeds', 'radio');
  await pickMaster(user, 'Party', 'Party A');
  await pressControl(user, /^Date:/);
  await pickDate('2026-03-04');
  await pressControl(user, 'Save expense');
  expect(await screen.findByText('3 Mar 2026')).toBeOnTheScreen();

  await pressControl(user, 'Save anyway');
  expect(await screen.findByText('1 possible duplicate')).toBeOnTheScreen();
});

test('check 5: voiding an income removes it from the balance and restoring returns it', async () => {
  const context = await createTestContext({ openingBalance: 5_000_00 });
  const sales = await insertCategory(context, { name: 'Sales', appliesTo: 'income' });
  await insertIncome(context, { amount: 1_000_00, categoryId: sales.id });
  const { user } = await renderApp(context);

  await user.press(await findTotalBalance('₹6,000.00'));
  await pressControl(user, /^Sales/);
  await pressControl(user, 'Void');
  expect(await screen.findByText('Voided')).toBeOnTheScreen();
  await navigateBack();
  await navigateBack();
  expect(await findTotalBalance('₹5,000.00')).toBeOnTheScreen();

  await pressControl(user, 'History', 'tab');
  await pressControl(user, 'Filters');
  await pressControl(user, 'Void', 'checkbox');
  await pressControl(user, 'Show results');
  await pressControl(user, /^Sales/);
  await pressControl(user, 'Restore');
  await screen.findByText('Restored');
  await navigateBack();
  await pressControl(user, 'Home', 'tab');
  expect(await findTotalBalance('₹6,000.00')).toBeOnTheScreen();
});

test('check 6: a used category cannot be deleted, and once archived it stays only on the old record', async () => {
  const context = await createTestContext();
  const fuel = await insertCategory(context, { name: 'Fuel' });
  const expense = await insertExpense(context, { categoryId: fuel.id });
  const { user, services } = await renderApp(context, { url: '/manage' });
  await pressControl(user, 'Categories');
  await pressControl(user, 'Fuel');

  await pressControl(user, 'Delete');

  expect(await screen.findByText(/^Archived: no longer offered as a choice/)).toBeOnTheScreen();
  expect(services.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: '“Fuel” cannot be deleted', confirmLabel: 'Archive' }),
  );

  await navigateTo(`/transactions/${expense.id}`);
  await screen.findByRole('button', { name: 'Repeat' });
  expect(screen.getAllByText('Fuel')[0]).toBeOnTheScreen();

  await navigateTo('/transactions/edit');
  await pressControl(user, 'All categories');
  await screen.findAllByTestId('master-row');
  expect(screen.queryByRole('radio', { name: 'Fuel' })).not.toBeOnTheScreen();
});

test('check 7: pays a net of 3,580.00 from a gross of 4,580.00 as one Wages expense', async () => {
  const context = await createTestContext({ openingBalance: 10_000_00 });
  const { id: personId } = await insertWorker(context, {
    name: 'Ramesh',
    dailyWage: 400_00,
    overtimeRate: 60_00,
  });
  await insertAttendance(context, personId, { start: '2026-04-01', end: '2026-04-09' });
  await insertAttendance(context, personId, '2026-04-10', { overtimeMinutes: 180 });
  await insertAttendance(context, personId, { start: '2026-04-11', end: '2026-04-12' }, { status: 'half' });
  await insertAdvance(context, { personId, date: '2026-04-05', amount: 1_000_00 });
  const { user } = await renderApp(context, { url: '/labour?segment=payroll' });

  await pressControl(user, 'New payroll');
  await pressControl(user, /^Last day:/);
  await pickDate('2026-04-12');
  await pressControl(user, 'Work out pay');

  const line = await screen.findByRole('button', { name: /Ramesh/ });
  expect(line).toHaveTextContent(/11 days · 3 h overtime₹4,580 − ₹1,000 advance₹3,580\.00/);
  expect(screen.getByText('₹4,580.00')).toBeOnTheScreen();

  await pressControl(user, 'Finalise');
  await pressControl(user, 'Pay ₹3,580 from Cash');
  await screen.findByText('Money needed');
  await pressControl(user, 'Pay ₹3,580');

  expect(await screen.findByText('Paid on 30 Apr 2026')).toBeOnTheScreen();
  const wages = await getSystemCategory(context, 'wages');
  const payments = context.database.selectFrom('transactions').selectAll().where('categoryId', '=', wages.id);
  expect(await payments.execute()).toMatchObject([{ type: 'expense', amount: 3_580_00, personId }]);
});

test('check 8: the attendance of a date in a finalised payroll is read-only', async () => {
  const context = await createTestContext();
  const worker = await insertWorker(context, { name: 'Ramesh' });
  await insertAttendance(context, worker.id, '2026-04-22');
  await insertFinalisedRun(context, { start: '2026-04-20', end: '2026-04-26' });
  const { user } = await renderApp(context, { url: '/labour' });

  await pressControl(user, 'Today, 30 Apr');
  await pickDate('2026-04-22');

  expect(await screen.findByText(/the payroll for 20 – 26 April is finalised/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(4);
  await user.press(screen.getByRole('radio', { name: 'Ramesh: Absent' }));
  expect(screen.getByRole('radio', { name: 'Ramesh: Present' })).toBeChecked();
  expect(screen.queryByRole('button', { name: /Overtime|Mark all present|Save day/ })).toBeNull();
});

test('check 9: previews 7 valid, 2 invalid and 1 duplicate row, and commits the 7 with a batch record', async () => {
  const context = await createTestContext();
  const fuel = await insertCategory(context, { name: 'Fuel' });
  await insertExpense(context, { date: '2026-04-01', amount: 100_00, categoryId: fuel.id, reference: 'B-1' });
  const lines = Array.from({ length: 10 }, (_, index) => {
    const account = index === 2 || index === 7 ? 'HDFC' : 'Cash';
    return `2026-04-${String(index + 1).padStart(2, '0')},expense,100.00,${account},Fuel,B-${index + 1}`;
  });
  const { user, services } = await renderApp(context, { url: '/import' });
  services.documentPicker.setNextFile(
    ['date,type,amount,account,category,reference', ...lines].join('\n'),
    'april.csv',
  );

  await pressControl(user, 'Import transactions');
  await pressControl(user, 'Choose a file');

  expect(await screen.findByRole('tab', { name: '7 Valid' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: '2 Invalid' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: '1 Duplicate' })).toBeOnTheScreen();
  expect(screen.getAllByText('There is no account named “HDFC”.')).toHaveLength(2);

  await pressControl(user, 'Import 7 transactions');

  expect(await screen.findByText('7 rows imported')).toBeOnTheScreen();
  expect(await listStoredTransactions(context)).toHaveLength(8);
  expect(await listImportBatches(context)).toMatchObject([
    { target: 'transactions', fileName: 'april.csv', rowsTotal: 10, rowsImported: 7 },
  ]);
});

test('check 10: restoring a backup reinstates a voided transaction and every count', async () => {
  const context = await createTestContext({ openingBalance: 5_000_00 });
  const fuel = await insertCategory(context, { name: 'Fuel' });
  const expense = await insertExpense(context, { amount: 1_200_00, categoryId: fuel.id });
  const tablesAtBackup = await readDataTables(context);
  const { user, services } = await renderApp(context);
  await pressControl(user, 'Manage');
  await pressControl(user, /^Export and backup/);
  await pressControl(user, 'Back up now');
  await screen.findByText('Last backup was today');

  await navigateTo(`/transactions/${expense.id}`);
  await pressControl(user, 'Void');
  await screen.findByText('Voided');

  await navigateTo('/backup/restore');
  services.documentPicker.setNextFile(services.shareSheet.sharedFiles[0].text);
  await pressControl(user, 'Choose a file');
  await user.paste(await screen.findByLabelText('Type RESTORE to confirm'), 'RESTORE');
  await pressControl(user, 'Restore this backup');

  expect(await screen.findByRole('button', { name: /^Total balance ?₹3,800.00/ })).toBeOnTheScreen();
  expect(await readDataTables(context)).toEqual(tablesAtBackup);
});
