import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/editor-steps';
import { insertCategory, insertExpense } from '@test/support/factories';
import { navigateTo, renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';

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
