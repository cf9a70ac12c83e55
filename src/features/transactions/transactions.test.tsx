import { countSuspectedDuplicates } from '@/core/ledger/duplicate-review';
import { importCsv } from '@test/support/import-factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';

import { getHistoryPage } from '@/core/ledger/history';
import { updateTransaction } from '@/core/ledger/transaction-commands';
import { getSystemCategory } from '@/core/masters/system-categories';
import { pickMaster, pressControl, typeAmount } from '@test/support/editor-steps';
import {
  insertCategory,
  insertCostCentre,
  insertExpense,
  insertPerson,
  insertTransaction,
  insertZone,
} from '@test/support/factories';
import { openInterceptedConnection, pauseStatements } from '@test/support/intercepted-connection';
import { navigateBack, navigateTo, renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';

let connection;
let context;
let fuel;

beforeEach(async () => {
  connection = openInterceptedConnection();
  context = await createTestContext({ openingBalance: 5_000_00 }, connection);
  fuel = await insertCategory(context, { name: 'Fuel' });
});

async function listRows(filter = {}) {
  return (await getHistoryPage(context, filter)).rows;
}

function openFilledEditor(extraParameters = '') {
  return renderApp(context, {
    url: `/transactions/edit?amount=120000&categoryId=${fuel.id}${extraParameters}`,
  });
}

describe('editor', () => {
  test('shows each missing value at its field', async () => {
    const { user } = await renderApp(context, { url: '/transactions/edit' });

    await pressControl(user, 'Save expense');

    expect(await screen.findByText('Enter the amount.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  });

  test('reports a failed write and keeps the amount', async () => {
    const { user } = await openFilledEditor();
    await sql`pragma query_only = on`.execute(context.database);

    await pressControl(user, 'Save expense');

    expect(await screen.findByText(/Could not save; nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount: ₹1,200')).toBeOnTheScreen();
  });

  test('saves although the suggested categories cannot be read', async () => {
    // Shown first, because transforming the Dashboard's modules after the save can outlast the toast.
    const { user } = await renderApp(context);
    await screen.findByText('Total balance');
    connection.interceptor = (source, execute) =>
      source.includes('select "categoryId"')
        ? Promise.reject(new Error('simulated read failure'))
        : execute();
    await navigateTo(`/transactions/edit?amount=120000&categoryId=${fuel.id}`);

    await pressControl(user, 'Save expense');

    await screen.findByText('Transaction saved');
    expect(await listRows()).toHaveLength(1);
  });

  test('keeps the date and clears the amount for the next entry', async () => {
    const { user } = await openFilledEditor('&date=2026-04-02');

    await pressControl(user, 'Save and add another');

    expect(await screen.findByLabelText('Amount: ₹0')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Date: Thu, 2 Apr' })).toBeOnTheScreen();
  });

  test('saves nothing when the opening date warning is declined', async () => {
    const { user, services } = await openFilledEditor('&date=2025-12-31');
    services.confirm.mockResolvedValueOnce(false);

    await pressControl(user, 'Save expense');

    await waitFor(() => expect(services.confirm).toHaveBeenCalled());
    expect(await listRows()).toEqual([]);
  });

  test('stays open when the user keeps an edited form', async () => {
    const { user, services } = await renderApp(context, { url: '/history' });
    await pressControl(user, 'Add');
    await typeAmount(user, '7');
    services.confirm.mockResolvedValueOnce(false);

    await navigateBack();

    expect(screen.getByLabelText('Amount: ₹7')).toBeOnTheScreen();
  });

  test('previews the balance without the stored amount of an edited record', async () => {
    const { id } = await insertExpense(context, { amount: 100_00 });
    const { user } = await renderApp(context, { url: `/transactions/edit?id=${id}` });

    await typeAmount(user, '0');

    expect(await screen.findByText('Cash after this: ₹4,000.00')).toBeOnTheScreen();
  });

  test('prefills the current cost centre of the chosen zone', async () => {
    const turmeric = await insertCostCentre(context, { name: 'Turmeric' });
    await insertZone(context, { name: 'River field', currentCostCentreId: turmeric.id });
    const { user } = await openFilledEditor();

    await pressControl(user, /^More details:/);
    await pickMaster(user, 'Zone', 'River field');

    expect(await screen.findByRole('button', { name: 'Cost centre: Turmeric' })).toBeOnTheScreen();
  });

  test('opens the details sheet at an invalid hidden field', async () => {
    const { user } = await openFilledEditor();
    await pressControl(user, /^More details:/);
    await user.paste(await screen.findByLabelText('Unit'), 'kg');
    await pressControl(user, 'Done');

    await pressControl(user, 'Save expense');

    expect(await screen.findByLabelText('Unit')).toHaveDisplayValue('kg');
  });

  test('warns about Wages paid to a worker', async () => {
    const worker = await insertPerson(context, { name: 'Sita', isWorker: true });
    const wages = await getSystemCategory(context, 'wages');

    await renderApp(context, { url: `/transactions/edit?categoryId=${wages.id}&personId=${worker.id}` });

    expect(await screen.findByText(/^Sita is a worker/)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('shows an edit with its old and new name', async () => {
    const { id } = await insertExpense(context, { categoryId: fuel.id });
    await updateTransaction(context, {
      id,
      categoryId: (await insertCategory(context, { name: 'Seeds' })).id,
    });

    await renderApp(context, { url: `/transactions/${id}` });

    expect(await screen.findByText('Category: Fuel → Seeds')).toBeOnTheScreen();
  });

  test('repeats a transaction with the date of today', async () => {
    const { id } = await insertExpense(context, { date: '2026-04-02', amount: 75_00 });
    const { user } = await renderApp(context, { url: `/transactions/${id}` });

    await pressControl(user, 'Repeat');
    await pressControl(user, 'Save expense');

    await screen.findByText('Transaction saved');
    expect(await listRows()).toMatchObject([{ date: '2026-04-30', amount: 75_00 }, { id }]);
  });
});

describe('History', () => {
  test('voids a row through its swipe action', async () => {
    await insertExpense(context, { categoryId: fuel.id });
    await renderApp(context, { url: '/history' });

    await fireEvent(await screen.findByRole('button', { name: /^Fuel/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'swipe' },
    });

    await screen.findByText('Transaction voided');
    expect(await listRows({ status: 'void' })).toHaveLength(1);
  });

  test('clears a search that matches nothing', async () => {
    await insertExpense(context, { categoryId: fuel.id });
    const { user } = await renderApp(context, { url: '/history' });
    await user.paste(await screen.findByRole('searchbox'), 'gearbox');

    await pressControl(user, 'Clear filters');

    expect(await screen.findByRole('button', { name: /^Fuel/ })).toBeOnTheScreen();
  });

  test('does not report empty books while a cleared search reloads', async () => {
    await insertExpense(context, { categoryId: fuel.id });
    const { user } = await renderApp(context, { url: '/history' });
    await user.paste(await screen.findByRole('searchbox'), 'gearbox');
    await screen.findByText('Nothing matches');
    const resumeStatements = pauseStatements(connection);

    await pressControl(user, 'Clear filters');
    await waitFor(() => expect(screen.queryByText('Nothing matches')).not.toBeOnTheScreen());

    expect(screen.queryByText('No transactions yet')).not.toBeOnTheScreen();
    resumeStatements();
    await screen.findByRole('button', { name: /^Fuel/ });
  });

  test('shows progress until a search has finished', async () => {
    await insertExpense(context, { categoryId: fuel.id });
    const { user } = await renderApp(context, { url: '/history' });
    await user.paste(await screen.findByRole('searchbox'), 'gearbox');
    await screen.findByText('Nothing matches');
    const { promise: databaseReady, resolve: resumeDatabase } = Promise.withResolvers();
    connection.interceptor = jest.fn((_sql, execute) => databaseReady.then(execute));

    await user.paste(screen.getByRole('searchbox'), 'gear');
    await waitFor(() => expect(connection.interceptor).toHaveBeenCalled());

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    resumeDatabase();
    await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  });

  test('shows no figure of the previous filter while the totals of a search load', async () => {
    await insertExpense(context, { amount: 300_00, note: 'Diesel' });
    await insertExpense(context, { amount: 50_00, note: 'Rope' });
    const { user } = await renderApp(context, { url: '/history' });
    await screen.findByText('Out ₹350.00');
    const { promise: totalsReady, resolve: resumeTotals } = Promise.withResolvers();
    connection.interceptor = (source, execute) =>
      source.includes('transactionCount') ? totalsReady.then(execute) : execute();

    await user.paste(screen.getByRole('searchbox'), 'diesel');
    await waitFor(() => expect(screen.queryByRole('button', { name: /Rope/ })).not.toBeOnTheScreen());

    expect(screen.queryByText('2 transactions')).not.toBeOnTheScreen();
    expect(screen.queryByText('Out ₹350.00')).not.toBeOnTheScreen();
    resumeTotals();
    await screen.findByText('Out ₹300.00');
  });

  test('totals the same as the Dashboard tile that opened it', async () => {
    await insertExpense(context, { amount: 300_00 });
    await insertExpense(context, { amount: 1_00, date: '2026-03-31' });
    await insertExpense(context, {
      amount: 2_00,
      categoryId: (await insertCategory(context, { isOperating: false })).id,
    });
    const { user } = await renderApp(context);

    await pressControl(user, /^April expense ?₹300.00/);

    expect(await screen.findByTestId('history-total')).toHaveTextContent(/−₹300.00$/);
  });
});

describe.each([
  ['Not a duplicate', 2],
  ['Void this one: Recorded first', 1],
])('duplicates review', (buttonName, activeCount) => {
  test(`"${buttonName}" resolves the pair and leaves ${activeCount} active`, async () => {
    await insertExpense(context, { reference: 'B-1' });
    await insertExpense(context, { reference: 'B-1' });
    const { user } = await renderApp(context, { url: '/duplicates' });

    await pressControl(user, buttonName);

    expect(await screen.findByText('No possible duplicates')).toBeOnTheScreen();
    expect(await listRows()).toHaveLength(activeCount);
  });
});

test('a second tap on "Not a duplicate" leaves the next pair flagged', async () => {
  for (const reference of ['B-1', 'B-1', 'B-2', 'B-2']) await insertExpense(context, { reference });
  const { user } = await renderApp(context, { url: '/duplicates' });
  await pressControl(user, 'Not a duplicate');
  await screen.findByText('1 of 1');

  await pressControl(user, 'Not a duplicate');

  expect(await countSuspectedDuplicates(context)).toBe(1);
});

test('a month of the Dashboard chart opens a History without investments', async () => {
  await insertExpense(context, { amount: 300_00 });
  const { id: categoryId } = await insertCategory(context, { appliesTo: 'investment' });
  await insertTransaction(context, { type: 'investment', amount: 900_00, categoryId });
  const { user } = await renderApp(context);

  await pressControl(user, /^Apr: Income/);

  expect(await screen.findByTestId('history-total')).toHaveTextContent(/−₹300.00$/);
});

test('does not describe an imported exact copy as having the same reference', async () => {
  const lines = ['date,type,amount,account', '2026-04-10,expense,50,Cash'];
  await importCsv(context, lines);
  await importCsv(context, lines, { includedRowNumbers: [2] });

  await renderApp(context, { url: '/duplicates' });

  expect(await screen.findByText(/^Same account, amount, category and note/)).toBeOnTheScreen();
});
