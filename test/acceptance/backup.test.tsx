import { screen } from '@testing-library/react-native';

import { readDataTables } from '@test/support/backup-fixtures';
import { pressControl } from '@test/support/editor-steps';
import { insertCategory, insertExpense } from '@test/support/factories';
import { navigateTo, renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';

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
