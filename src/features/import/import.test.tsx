import { screen } from '@testing-library/react-native';

import { countSuspectedDuplicates } from '@/core/ledger/duplicate-review';
import { pressControl } from '@test/support/editor-steps';
import { insertExpense } from '@test/support/factories';
import { importCsv, listStoredTransactions } from '@test/support/import-factories';
import { renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';

const HEADER = 'date,type,amount,account,party';

async function pickFile(context, lines, target = 'transactions') {
  const app = await renderApp(context, { url: `/import/file?target=${target}` });
  app.services.documentPicker.setNextFile(lines.join('\n'), 'book.csv');
  await pressControl(app.user, 'Choose a file');
  return app;
}

test('shares the template of a target', async () => {
  const { user, services } = await renderApp(await createTestContext(), {
    url: '/import/file?target=costCentres',
  });

  await pressControl(user, 'Get a template');

  expect(services.shareSheet.sharedFiles).toEqual([
    { name: 'cost-centres-template-2026-04-30.csv', text: '\uFEFFcode,name\r\n' },
  ]);
});

test('names the cause and the remedy of a refused file', async () => {
  await pickFile(await createTestContext(), ['PK\x03\x04']);

  expect(await screen.findByText(/Excel workbook.*CSV UTF-8/)).toBeOnTheScreen();
});

test('asks for the date order and applies the answer', async () => {
  const { user } = await pickFile(await createTestContext(), [HEADER, '02/04/2026,expense,50,Cash']);

  await user.press(await screen.findByText('“02/04/2026” in row 2 means 4 Feb 2026'));

  expect(await screen.findByText('Uncategorised · 4 Feb 2026 · Cash')).toBeOnTheScreen();
});

test('makes a row with an unknown party valid once parties may be created', async () => {
  const { user } = await pickFile(await createTestContext(), [HEADER, '2026-04-02,expense,50,Cash,Sita']);
  expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await user.press(screen.getByRole('switch', { name: 'Create missing parties' }));

  expect(await screen.findByRole('button', { name: 'Import 1 transaction' })).toBeEnabled();
  expect(screen.getByText('Adds 1 name to People')).toBeOnTheScreen();
});

test('checks the file again after an unknown account is added', async () => {
  const { user } = await pickFile(await createTestContext(), [HEADER, '2026-04-30,expense,50,HDFC']);

  await pressControl(user, 'Add HDFC');
  await pressControl(user, 'Save');

  expect(await screen.findByRole('tab', { name: '1 Valid' })).toBeOnTheScreen();
});

test('saves a duplicate as suspected with "Import anyway"', async () => {
  const context = await createTestContext();
  const lines = [HEADER, '2026-04-02,expense,50,Cash'];
  await importCsv(context, lines);
  const { user } = await pickFile(context, lines);

  await pressControl(user, 'Import anyway', 'switch');
  await pressControl(user, 'Import 1 transaction');

  await screen.findByText('1 row imported');
  expect(await countSuspectedDuplicates(context)).toBe(1);
});

test('shows both amounts of an exported row that was changed and imported anyway', async () => {
  const context = await createTestContext();
  const { id } = await insertExpense(context, { amount: 50_00 });
  await importCsv(context, [`${HEADER},id`, `2026-04-30,expense,65,Cash,,${id}`], {
    includedRowNumbers: [2],
  });

  await renderApp(context, { url: '/duplicates' });

  expect(await screen.findByText(/^The later one was imported from an export/)).toBeOnTheScreen();
  expect(screen.getByText('₹50.00')).toBeOnTheScreen();
  expect(screen.getByText('₹65.00')).toBeOnTheScreen();
});

test('undoes a past import', async () => {
  const context = await createTestContext();
  await importCsv(context, [HEADER, '2026-04-02,expense,50,Cash']);
  const { user } = await renderApp(context, { url: '/import' });

  await pressControl(user, 'Undo import');

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
  expect(await listStoredTransactions(context)).toMatchObject([{ status: 'void' }]);
});

test('clears the flags of one import from Duplicates review', async () => {
  const context = await createTestContext();
  const rows = ['01', '02', '03'].map((day) => `2026-04-${day},income,1800,Cash,Dairy`);
  await importCsv(context, [HEADER, ...rows], { createsMissingParties: true });
  const { user } = await renderApp(context, { url: '/duplicates' });

  await pressControl(user, 'None of them is a duplicate');

  expect(await screen.findByText('2 transactions kept')).toBeOnTheScreen();
  expect(await countSuspectedDuplicates(context)).toBe(0);
});
