import { screen, waitFor } from '@testing-library/react-native';

import { FileError } from '@/core/common/devices/files';
import { runWrite } from '@/core/common/run-write';
import { buildTransaction, insertTransactions } from '@/core/ledger/write-transactions';
import { MAX_PRINT_ROW_COUNT } from '@/core/reports/render/render-report-document';
import { createAprilFarm } from '@test/support/april-farm';
import { createAprilFarmWithLabour } from '@test/support/april-labour';
import { pressControl } from '@test/support/editor-steps';
import { insertExpense } from '@test/support/factories';
import { renderApp } from '@test/support/render-app';
import { createTestContext, type TestContext } from '@test/support/test-context';

import type { ReportLink } from './report-href';

function renderReport(context: TestContext, link: ReportLink) {
  return renderApp(context, { url: `/report?link=${encodeURIComponent(JSON.stringify(link))}` });
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function openExportSheet(user) {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled());
  await pressControl(user, 'Export');
}

test('regroups by zone, and a row opens its transactions', async () => {
  const { user } = await renderReport(await createAprilFarm(), { kind: 'incomeExpense' });

  await pressControl(user, 'Zone', 'tab');
  await pressControl(user, /^No zone ?₹218.00/);

  expect(await findButton(/^Bank charges.*−₹118.00/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Compost/ })).toBeNull();
});

test('the labour cost of a zone opens its workers', async () => {
  const { user } = await renderReport(await createAprilFarmWithLabour(), { kind: 'profit' });

  await pressControl(user, 'River field · Labour cost ₹6,300.00');

  expect(await findButton(/Sita ?₹6,300.00.*15 days · ₹450 overpaid/)).toBeOnTheScreen();
});

test('a filter that matches nothing can be cleared', async () => {
  const { user } = await renderReport(await createAprilFarm(), { kind: 'sales' });

  await pressControl(user, 'Filter by Zone');
  await pressControl(user, /River field/, 'radio');
  await pressControl(user, 'Clear filters');

  expect(await findButton('Total sales ₹30,640.00')).toBeOnTheScreen();
});

test('a period with no records shows the empty state and cannot be exported', async () => {
  const { user } = await renderReport(await createAprilFarm(), { kind: 'incomeExpense' });

  await pressControl(user, 'Previous period');

  expect(await screen.findByText('No income or expense is recorded for these dates.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('the party statement prompts for the party', async () => {
  const { user } = await renderReport(await createAprilFarm(), { kind: 'partyStatement' });

  await pressControl(user, 'Choose a party');
  await pressControl(user, /Pune Market/, 'radio');

  expect(await findButton('Received ₹30,000.00')).toBeOnTheScreen();
});

test('the wage sheet shows an empty state without a payroll run', async () => {
  await renderReport(await createTestContext(), { kind: 'wageSheet' });

  expect(await screen.findByText('No payroll yet')).toBeOnTheScreen();
});

test("a payroll run's wage sheet is shared as a PDF", async () => {
  const farm = await createAprilFarmWithLabour();
  const { user, services } = await renderApp(farm, { url: `/payroll/${farm.firstWeek.run.id}` });

  await pressControl(user, 'Wage sheet');
  await openExportSheet(user);
  await pressControl(user, /^PDF/);

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toEqual([
      {
        name: 'wage-sheet-2026-04-30.pdf',
        text: expect.stringMatching(/6 – 12 April 2026.*Sita.*₹2,550.00/),
      },
    ]),
  );
});

test('a failed print shows an error and shares nothing', async () => {
  const { user, services } = await renderReport(await createAprilFarm(), { kind: 'accountStatement' });
  jest.spyOn(services.pdfPrinter, 'printToFile').mockRejectedValue(new FileError('fileWriteFailed', null));

  await openExportSheet(user);
  await pressControl(user, /^PDF/);

  expect(await screen.findByText(/^Could not/)).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('a report that is too long to print offers CSV', async () => {
  const context = await createTestContext();
  const { sequence: _sequence, id: _id, ...fields } = await insertExpense(context);
  const records = Array.from({ length: MAX_PRINT_ROW_COUNT }, () => buildTransaction(context, fields));
  await runWrite(context, (writeContext) => insertTransactions(writeContext, records));
  const { user, services } = await renderReport(context, { kind: 'accountStatement' });

  await openExportSheet(user);
  expect(await screen.findByText(/^This report has 2,002 rows/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^PDF/ })).toBeNull();
  await pressControl(user, /^CSV/);

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles[0]?.name).toBe('account-statement-2026-04-30.csv'),
  );
});
