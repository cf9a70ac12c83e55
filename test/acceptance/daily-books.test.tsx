import { screen } from '@testing-library/react-native';

import { pickMaster, pressControl, typeAmount } from '@test/support/editor-steps';
import {
  insertAccount,
  insertCategory,
  insertExpense,
  insertIncome,
  insertPerson,
} from '@test/support/factories';
import { pickDate } from '@test/support/fake-date-picker';
import { navigateBack, renderApp } from '@test/support/render-app';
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
