import { act, screen, waitFor } from '@testing-library/react-native';

import { FileError } from '@/core/common/devices/files';
import { MAX_PRINT_ROW_COUNT } from '@/core/reports/render/render-report-document';
import type { Report } from '@/core/reports/report';
import { MAX_REPORT_ROW_COUNT } from '@/core/reports/row-limit';
import { createAprilFarm } from '@test/support/april-farm';
import { createAprilFarmWithLabour } from '@test/support/april-labour';
import { pressControl } from '@test/support/editor-steps';
import { createWritableFile } from '@test/support/fake-files';
import { openInterceptedConnection, pauseStatements } from '@test/support/intercepted-connection';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import { navigateBack, navigateTo, renderApp } from '@test/support/render-app';
import { insertManyExpenses } from '@test/support/report-helpers';
import { createTestContext, type TestContext } from '@test/support/test-context';

import type { ReportLink } from './report-href';
import { createReportItems } from './report-items';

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
  await insertManyExpenses(context, MAX_PRINT_ROW_COUNT + 1);
  const { user, services } = await renderReport(context, { kind: 'accountStatement' });

  await openExportSheet(user);
  expect(await screen.findByText(/^This report has 2,002 rows/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^PDF/ })).toBeNull();
  await pressControl(user, /^CSV/);

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles[0]?.name).toBe('account-statement-2026-04-30.csv'),
  );
});

test('the category report shows a spinner until a new grouping has loaded', async () => {
  const connection = openInterceptedConnection();
  const context = await createTestContext({}, connection);
  await insertManyExpenses(context, 1);
  const { user } = await renderReport(context, { kind: 'incomeExpense' });
  await screen.findByRole('tab', { name: 'Zone' });
  const resumeStatements = pauseStatements(connection);

  await pressControl(user, 'Zone', 'tab');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  resumeStatements();
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
});

describe('progress', () => {
  /** Each call of `waitForRelease` stays pending until `release`, which advances the clock first. */
  function createGate({ clock }: TestContext) {
    const resolvers: (() => void)[] = [];
    return {
      waitForRelease: jest.fn(() => new Promise<void>((resolve) => resolvers.push(resolve))),
      async release(milliseconds: number) {
        await waitFor(() => expect(resolvers).not.toEqual([]));
        clock.advanceTime(milliseconds);
        await act(async () => {
          resolvers.shift()?.();
          // Lets the task pass its yield and reach the next step.
          await new Promise((resolve) => setTimeout(resolve, 5));
        });
      },
    };
  }

  /** Opens a muster roll of four months, whose query for each month waits at the gate. */
  async function renderGatedMusterRoll() {
    const context = await createTestContext();
    const worker = await insertWorker(context);
    for (const month of [1, 2, 3, 4]) await insertAttendance(context, worker.id, `2026-0${month}-05`);
    const gate = createGate(context);
    const database = context.database.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        if (result.rows.some((row) => 'marks' in row)) await gate.waitForRelease();
        return result;
      },
    });
    const range = { start: '2026-01-01', end: '2026-04-30' };
    const { user } = await renderReport({ ...context, database }, { kind: 'musterRoll', range });
    return { gate, user };
  }

  function getPercent(name: string) {
    return screen.queryByRole('progressbar', { name })?.props['aria-valuenow'];
  }

  test('moves while a slow report is built, and disappears with the result', async () => {
    const { gate } = await renderGatedMusterRoll();
    const percents = [];

    for (let step = 0; step < 4; step += 1) {
      await gate.release(400);
      percents.push(getPercent('Preparing the report'));
    }

    expect(percents).toEqual([25, 50, 75, undefined]);
  });

  test('does not appear for a report that is about to finish', async () => {
    const { gate } = await renderGatedMusterRoll();

    for (let step = 0; step < 3; step += 1) await gate.release(100);

    expect(screen.queryByRole('progressbar', { name: 'Preparing the report' })).toBeNull();
  });

  test('stops the build when the period changes', async () => {
    const { gate, user } = await renderGatedMusterRoll();
    await pressControl(user, 'Previous period');

    await gate.release(400);

    expect(await screen.findByText('Nothing in this period')).toBeOnTheScreen();
    expect(gate.waitForRelease).toHaveBeenCalledTimes(1);
  });

  test('stops the build when the screen closes', async () => {
    const { gate } = await renderGatedMusterRoll();
    await waitFor(() => expect(gate.waitForRelease).toHaveBeenCalled());
    await navigateBack();

    await gate.release(400);

    expect(gate.waitForRelease).toHaveBeenCalledTimes(1);
  });

  test('starts the build again after another screen covered it', async () => {
    const { gate } = await renderGatedMusterRoll();
    await gate.release(400);
    await navigateTo('/manage');
    await gate.release(400);

    await navigateBack();

    await gate.release(400);
    expect(getPercent('Preparing the report')).toBe(25);
  });

  test('appears while a slow CSV file is written', async () => {
    const context = await createTestContext();
    await insertManyExpenses(context, 999);
    const { user, services } = await renderReport(context, { kind: 'accountStatement' });
    const gate = createGate(context);
    const file = { ...createWritableFile(), appendText: gate.waitForRelease };
    jest.spyOn(services.fileCache, 'createFile').mockResolvedValue(file);
    await openExportSheet(user);
    await pressControl(user, /^CSV/);

    // The heading, the column labels and the first 250 rows.
    for (let step = 0; step < 3; step += 1) await gate.release(400);

    expect(getPercent('Preparing the file')).toBe(25);
  });
});

test('a report that is too long is refused, and another period opens', async () => {
  const context = await createTestContext();
  await insertManyExpenses(context, MAX_REPORT_ROW_COUNT + 1);
  const { user } = await renderReport(context, { kind: 'accountStatement' });
  expect(await screen.findByText(/^A report can list 1,?00,000 records.*shorter period/)).toBeOnTheScreen();

  await pressControl(user, 'Previous period');

  expect(await findButton(/^Balance brought forward/)).toBeOnTheScreen();
});

test.each([
  [1, 'header list'],
  [2, 'header list list total'],
  [3, 'header list list total header list'],
])('a page of %i rows from two sections has the items %s', (maxRowCount, expectedTypes) => {
  const row = { cells: {} };
  const section = { title: '', layout: 'list', columns: [], rows: [row, row], total: row };

  const items = createReportItems({ sections: [section, section] } as unknown as Report, maxRowCount);

  expect(items.map(({ type }) => type).join(' ')).toBe(expectedTypes);
});
