import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { type AppDriver, test } from '../support/app-fixture';
import { completeFirstRun } from '../support/april-first-run';
import { typeAmount } from '../support/editor';
import { pickFile } from '../support/pick-file';

async function addBankExpense(app: AppDriver, amount: string, date: string) {
  await app.press('Add');
  await typeAmount(app, amount);
  await app.press(/^Date:/);
  await app.pickDate(date);
  await app.press(/^Account:/);
  await app.press(/Bank/, 'radio');
  await app.press('All categories');
  await app.search('Repairs');
  await app.click(app.page.getByRole('dialog').getByRole('radio', { name: 'Repairs' }).first());
  await app.press('Save expense');
  await app.getControl('Save expense').waitFor({ state: 'detached' });
}

async function pickStatement(app: AppDriver, fileName: string) {
  await app.press('Import a bank statement');
  await pickFile(app, 'Choose a file', fileName, [
    readFileSync(`test/fixtures/statements/${fileName}`, 'utf8'),
  ]);
}

test('reconciles Bank from its statement and leaves the uncleared cheque', async ({ app }) => {
  await app.open('/', { startTime: '2026-04-30T10:00' });
  await completeFirstRun(app);
  await addBankExpense(app, '45000', '2026-04-16');
  await addBankExpense(app, '15000', '2026-04-28');

  await app.press('Manage');
  await app.press(/^Reconcile/);
  await app.press(/^Bank/);
  await pickStatement(app, 'sbi-layout.xls');
  await app.click(app.page.getByRole('button', { name: /Uncategorised/ }).first());
  await app.press('Transfer', 'tab');
  await app.press(/^To account/);
  await app.press(/Cash/, 'radio');
  await app.press('Apply');
  await app.press('Tick 1 and add 7');
  await app.press('Reconcile Bank');

  await expect(app.getText('The passbook and your ticks agree.')).toBeVisible();
  await expect(app.getControl(/15,000/, 'checkbox')).not.toBeChecked();
  await app.press('Finish');
  await expect(app.getText('The balance on 30 Apr 2026 is ₹5,63,322.00. 1 unticked')).toBeVisible();

  await app.press('Done');
  await expect(app.getControl(/^Bank/)).toContainText('Reconciled 30 Apr 2026');
  await expect(app.getControl(/^Cash/)).toContainText('₹70,000.00');
  await pickStatement(app, 'hdfc-layout.txt');
  await expect(app.getControl('8 Skipped', 'tab')).toBeVisible();
});
