import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import Papa from 'papaparse';

import { type AppDriver, test } from '../support/app-fixture';
import { completeFirstRun } from '../support/april-first-run';
import { typeAmount } from '../support/editor';
import { dragRowLeft } from '../support/history-steps';
import { waitForIdle } from '../support/page-activity';

const START_TIME = '2026-04-30T10:00';
const CASH_BOOK = readFileSync('test/fixtures/april-cash-book.csv', 'utf8');

/** Selects `name` in the open picker, and adds it in place if it does not exist. */
async function pickOrAdd(app: AppDriver, name: string) {
  await app.search(name);
  const option = app.page.getByRole('dialog').last().getByRole('radio', { name });
  await option.or(app.getText('Nothing matches')).first().waitFor();
  if ((await option.count()) > 0) return app.click(option.first());
  await app.press(`Add “${name}”`);
  if (await app.page.getByRole('textbox', { name: 'Code' }).isVisible()) await app.fill('Code', name);
  await app.press('Add and choose');
  await app.getControl('Add and choose').waitFor({ state: 'detached' });
}

async function pickField(app: AppDriver, label: string, name: string) {
  if (!name) return;
  await app.press(new RegExp(`^${label}:`));
  await pickOrAdd(app, name);
}

async function addDieselSubcategory(app: AppDriver) {
  await app.press('Manage');
  await app.press(/^Categories/);
  await app.press(/^Fuel/);
  await app.press('Add subcategory');
  await app.fill('Name', 'Diesel');
  await app.press('Save');
  await app.getControl('Save').waitFor({ state: 'detached' });
}

async function enterTransaction(app: AppDriver, row: Record<string, string>) {
  await app.press('Add');
  await app.press(new RegExp(`^${row.type}$`, 'i'), 'tab');
  await typeAmount(app, row.amount);
  await app.press(/^Date:/);
  await app.pickDate(row.date);
  await pickField(app, row.to_account ? 'From' : 'Account', row.account);
  await pickField(app, 'To', row.to_account);
  if (row.category) {
    await app.press('All categories');
    await pickOrAdd(app, row.subcategory || row.category.replace("'", '’'));
  }
  await pickField(app, 'Party', row.party);
  await app.press(/^More details:/);
  await pickField(app, 'Zone', row.zone);
  await pickField(app, 'Cost centre', row.cost_centre);
  await app.fill('Reference', row.reference);
  await app.fill('Note', row.note);
  await app.press('Done');
  await app.press(`Save ${row.type}`);
  await app.getControl(`Save ${row.type}`).waitFor({ state: 'detached' });
}

test('gives the April figures after the cash book is typed in and the app is reloaded', async ({ app }) => {
  test.slow();
  await app.open('/', { startTime: START_TIME });
  await completeFirstRun(app);
  await addDieselSubcategory(app);
  await app.open('/', { startTime: START_TIME });
  for (const row of Papa.parse(CASH_BOOK, { header: true, skipEmptyLines: true }).data)
    await enterTransaction(app, row);

  await app.open('/', { startTime: START_TIME });

  await expect(app.getControl(/^Total balance/)).toContainText('₹6,19,222.00');
  await expect(app.getControl(/^Cash/)).toContainText('₹68,700.00');
  await expect(app.getControl(/^Bank ₹/)).toContainText('₹5,50,522.00');
  await expect(app.getControl(/^April income/)).toContainText('₹30,640.00');
  await expect(app.getControl(/^April expense/)).toContainText('₹16,418.00');
  await expect(app.getControl(/^Investments/)).toContainText('₹45,000.00');
  await expect(app.getControl(/^Other money in/)).toContainText('₹4,00,000.00');
  await expect(app.getText(/possible duplicate/)).toBeHidden();
});

test('records an expense in three taps plus digits', async ({ app, page }) => {
  await app.open('/', { sample: 'farm' });

  await app.press('Add');
  await typeAmount(app, '987');
  await app.click(page.getByRole('radio').first());
  await app.press('Save expense');

  await app.press('History', 'tab');
  await expect(app.getControl(/−₹987/)).toBeVisible();
});

test('voids a transaction with a swipe', async ({ app, page }) => {
  await app.open('/history', { sample: 'farm' });

  await dragRowLeft(app, /^Milk sales/);
  await page.mouse.up();
  await app.answerConfirmation(true);

  await expect(app.getText('Transaction voided')).toBeVisible();
});

test('ignores a swipe whose row is recycled for another transaction', async ({ app, page }) => {
  await app.open('/history', { sample: 'farm' });
  await dragRowLeft(app, /^Milk sales/);
  await app.search('Patil');
  await expect(app.getControl(/^Milk sales/)).toBeHidden();

  await page.mouse.up();
  await waitForIdle(page);

  await expect(page.getByRole('alertdialog')).toBeHidden();
});
