import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { REPORT_OPTIONS, type ReportKind } from '@/core/reports/report-request';

import { type AppDriver, test } from '../support/app-fixture';
import { exportReport, openReport } from '../support/report-steps';

const REPORT_KINDS = Object.keys(REPORT_OPTIONS) as ReportKind[];

async function chooseFirstOption(app: AppDriver) {
  await app.page.getByRole('radio', { checked: false }).filter({ visible: true }).first().click();
}

/** Prints the exported document as the phone would, into `screenshots/PROJECT/name.pdf`. */
async function printReport(app: AppDriver, name: string) {
  const download = await exportReport(app, 'pdf');
  const printPage = await app.page.context().newPage();
  const requestUrls: string[] = [];
  printPage.on('request', (request) => requestUrls.push(request.url()));
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  const pdfPath = path.resolve(__dirname, '../../screenshots', test.info().project.name, `${name}.pdf`);
  await printPage.pdf({ path: pdfPath, preferCSSPageSize: true });
  await printPage.close();
  expect(requestUrls).toEqual([]);
}

for (const sample of ['farm', 'stress'] as const) {
  test(`every report of the ${sample} sample`, async ({ app }) => {
    test.slow();
    await app.open('/', { sample });
    await app.press(app.t('shell.tabs.reports'), 'tab');
    await app.getText(app.t('reports.labels.expenseAndLabour')).waitFor();
    await app.capture(`reports-${sample}`);
    for (const kind of REPORT_KINDS) {
      const name = `report-${sample}-${kind}`;
      await openReport(app, kind);
      if (kind === 'partyStatement') {
        await app.capture(`${name}-no-party`);
        await app.press(app.t('reports.empty.chooseParty'));
        await chooseFirstOption(app);
      }
      await expect(app.getControl(app.t('reports.export.action'))).toBeEnabled();
      await app.capture(name);
      await app.scrollDown(600);
      await app.capture(`${name}-rows`);
      await printReport(app, name);
      await app.goBack();
    }
  });
}

test('report periods, filters and empty states', async ({ app }) => {
  await app.open('/', { sample: 'farm' });
  await app.press(app.t('shell.tabs.reports'), 'tab');
  await openReport(app, 'incomeExpense');
  await app.press(/2026$/);
  await app.press(new RegExp(`^${app.t('common.period.presets.lastYear')}`), 'radio');
  await app.press(app.t('reports.fields.zone'), 'tab');
  await app.capture('report-year-by-zone');

  await expect(app.getControl(app.t('reports.export.action'))).toBeEnabled();
  await app.press(app.t('reports.export.action'));
  await app.capture('report-export');
  await app.press(app.t('common.close'));

  await app.press(app.t('reports.filterBy', { label: app.t('reports.fields.zone') }));
  await chooseFirstOption(app);
  await app.capture('report-filtered');

  for (let step = 0; step < 3; step += 1) await app.press(app.t('common.period.previous'));
  await app.getText(app.t('reports.empty.noMatchTitle')).waitFor();
  await app.capture('report-no-match');
  await app.press(app.t('common.clearFilters'));
  await app.getText(app.t('reports.empty.title')).waitFor();
  await app.capture('report-empty');
});

/** Delays each message to the database's worker, so that a report of the sample farm takes seconds. */
async function delayDatabase(app: AppDriver) {
  await app.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      setTimeout(() => postMessage.call(this, message), 150);
    };
  });
}

test('the progress of a slow report', async ({ app, page }) => {
  await app.open('/', { sample: 'farm' });
  await app.press(app.t('shell.tabs.reports'), 'tab');
  await delayDatabase(app);
  const progressBar = page.getByRole('progressbar', { name: app.t('reports.building') });

  await openReport(app, 'monthlySummary');
  await progressBar.waitFor();
  await app.capture('report-progress');

  await expect(app.getControl(app.t('reports.export.action'))).toBeEnabled();
  await app.press(app.t('labour.previousMonth'));
  await progressBar.waitFor();
  await app.capture('report-progress-next-period');
});
