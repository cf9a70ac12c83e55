import { screen } from '@testing-library/react-native';

import { listImportBatches } from '@/core/import/import-batches';
import { pressControl } from '@test/support/editor-steps';
import { insertCategory, insertExpense } from '@test/support/factories';
import { listStoredTransactions } from '@test/support/import-factories';
import { renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';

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
