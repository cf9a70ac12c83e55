import { act, fireEvent, screen } from '@testing-library/react-native';

import { DatabaseTooNewError, StorageError } from '@/db/errors';
import { POLL_INTERVAL_MILLISECONDS } from '@/services/today';
import { pushScreen } from '@/ui/navigation';
import { backgroundApp } from '@test/support/app-state';
import { pressControl } from '@test/support/editor-steps';
import { insertCategory, insertExpense } from '@test/support/factories';
import { createFakeServices } from '@test/support/fake-services';
import { openInterceptedConnection } from '@test/support/intercepted-connection';
import { takeNetworkCalls } from '@test/support/network-guard';
import { navigateBack, navigateTo, renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';

afterEach(() => jest.restoreAllMocks());

test('opens the Home tab', async () => {
  await renderApp(await createTestContext());

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('opens one screen for a double tap', async () => {
  await renderApp(await createTestContext());
  const manageButton = await screen.findByRole('button', { name: 'Manage' });

  await fireEvent.press(manageButton);
  await fireEvent.press(manageButton);
  await navigateBack();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('pushes one screen of the current route for a double tap', async () => {
  await renderApp(await createTestContext(), { url: '/transactions?title=First' });
  await screen.findByRole('heading', { name: 'First' });

  await act(async () => pushScreen('/transactions?title=Second'));
  await act(async () => pushScreen('/transactions?title=Second'));
  await navigateBack();

  expect(await screen.findByRole('heading', { name: 'First' })).toBeOnTheScreen();
});

test('uses Hindi on a phone whose language is Hindi', async () => {
  const context = await createTestContext();

  await renderApp(context, { services: { ...createFakeServices(context), deviceLanguageCode: 'hi' } });

  expect(await screen.findByRole('tab', { name: 'होम' })).toBeOnTheScreen();
});

test('shows the new month on the Dashboard after a return to the app past midnight', async () => {
  const context = await createTestContext();
  context.clock.setTime('2026-04-30T23:59');
  await renderApp(context);
  await screen.findByText('April income');

  await backgroundApp(context.clock, 2);

  expect(await screen.findByText('May income')).toBeOnTheScreen();
});

test('shows the new month on a Dashboard that stays open past midnight', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const context = await createTestContext();
  context.clock.setTime('2026-04-30T23:59');
  await renderApp(context);
  await screen.findByText('April income');
  const [pollDate] = setIntervalSpy.mock.calls.findLast(([, delay]) => delay === POLL_INTERVAL_MILLISECONDS);

  context.clock.setTime('2026-05-01T00:00');
  await act(async () => pollDate());

  expect(await screen.findByText('May income')).toBeOnTheScreen();
});

describe('a save', () => {
  // Of the screens in these tests, only the editor reads the subcategories and only the Dashboard counts duplicates.
  const EDITOR_STATEMENT = /^select \* from "subcategories"/;
  const DASHBOARD_STATEMENT = /^select count\(\*\) .* = 'suspected'/;

  /** Saves an expense of ₹1,200 in an editor above History above the Dashboard. Returns the statements after its commit. */
  async function saveAboveHistory() {
    const connection = openInterceptedConnection();
    const context = await createTestContext({ openingBalance: 5_000_00 }, connection);
    const category = await insertCategory(context, { name: 'Fuel' });
    let statements = [];
    connection.interceptor = (sql, execute) => {
      statements = sql === 'commit' ? [] : [...statements, sql];
      return execute();
    };
    const { user } = await renderApp(context);
    await screen.findByText('Add first transaction');
    await navigateTo('/transactions');
    await navigateTo(`/transactions/edit?amount=120000&categoryId=${category.id}`);
    await screen.findByRole('radio', { name: 'Fuel' });
    expect(statements).toEqual(
      expect.arrayContaining([EDITOR_STATEMENT, DASHBOARD_STATEMENT].map(expect.stringMatching)),
    );

    await pressControl(user, 'Save expense');
    await screen.findByText('1 transaction');
    return statements;
  }

  test('does not refetch a covered screen', async () => {
    expect(await saveAboveHistory()).not.toContainEqual(expect.stringMatching(DASHBOARD_STATEMENT));
  });

  test('does not refetch the form that it closes', async () => {
    expect(await saveAboveHistory()).not.toContainEqual(expect.stringMatching(EDITOR_STATEMENT));
  });

  test('reaches a covered screen when that regains the focus', async () => {
    await saveAboveHistory();

    await navigateBack();

    expect(await screen.findByRole('button', { name: /^Total balance.*3,800/ })).toBeOnTheScreen();
  });
});

test('hides the toast of the previous command while the next one runs', async () => {
  const connection = openInterceptedConnection();
  const context = await createTestContext({}, connection);
  const { id } = await insertExpense(context);
  const { user } = await renderApp(context, { url: `/transactions/${id}` });
  await pressControl(user, 'Void');
  await screen.findByText('Transaction voided');
  const restoreButton = await screen.findByRole('button', { name: 'Restore' });
  const { promise: databaseReady, resolve: resumeDatabase } = Promise.withResolvers();
  connection.interceptor = (_sql, execute) => databaseReady.then(execute);

  await user.press(restoreButton);

  expect(screen.queryByText('Transaction voided')).not.toBeOnTheScreen();
  resumeDatabase();
  await screen.findByText('Transaction restored');
});

test('refetches every failed query of a screen on one retry', async () => {
  const connection = openInterceptedConnection();
  const context = await createTestContext({}, connection);
  await insertExpense(context);
  const { user } = await renderApp(context, { url: '/manage' });
  await screen.findByRole('heading', { name: 'Manage' });
  connection.interceptor = () => Promise.reject(new Error('disk I/O error'));
  await navigateTo('/transactions');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  connection.interceptor = null;

  await user.press(retryButton);

  // The rows and their summary are separate queries, and the summary is shown only with the rows.
  expect(await screen.findByText('1 transaction')).toBeOnTheScreen();
});

test('explains a database that cannot be opened, and opens it on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const context = await createTestContext();
  const openDatabase = jest.fn(async () => context.database);
  openDatabase.mockRejectedValueOnce(new StorageError('pragma journal_mode = wal', 'disk I/O error'));
  const { user } = await renderApp(context, { openDatabase });
  await screen.findByText('Could not open your books');

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Green Valley Farm')).toBeOnTheScreen();
});

test('asks for an update when the database is newer than the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const openDatabase = () => Promise.reject(new DatabaseTooNewError(2, 1));

  await renderApp(await createTestContext(), { openDatabase });

  expect(await screen.findByText('Update the app to open your books')).toBeOnTheScreen();
});

test.each(['fetch', 'XMLHttpRequest', 'WebSocket'])('the network guard records a call of %s', (name) => {
  expect(() => new globalThis[name]()).toThrow('must not use the network');
  expect(takeNetworkCalls()).toEqual([name]);
});
