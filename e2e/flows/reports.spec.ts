import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from '../support/app-fixture';
import { exportReport, openReport } from '../support/report-steps';

test("a report's figure is the same on screen, in its CSV file and in History", async ({ app }) => {
  await app.open('/', { sample: 'farm' });
  await app.press('Reports', 'tab');
  await openReport(app, 'incomeExpense');
  const rowText = await app.getControl(/^Fuel/).innerText();
  const [amount = ''] = /[\d,]+\.\d\d/.exec(rowText) ?? [];

  const csvText = await readFile(await (await exportReport(app, 'csv')).path(), 'utf8');
  expect(csvText).toMatch(new RegExp(`^Fuel,.*,${amount.replaceAll(',', '')}\r$`, 'm'));

  await app.press(/^Fuel/);
  await expect(app.getText(`−₹${amount}`)).toBeVisible();
});
