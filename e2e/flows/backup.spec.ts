import { expect } from '@playwright/test';

import { type AppDriver, test } from '../support/app-fixture';
import { confirmRestore, openBackupScreen, readSharedFile } from '../support/backup-steps';
import { pickFile } from '../support/pick-file';

const CASH_BOOK = 'date,type,amount,account,category,note\n2026-04-28,expense,4321,Cash,Fuel,जनरेटर का डीज़ल';
const IMPORTED_ROW = /^Fuel.*−₹4,321/;

function readTotalBalance(app: AppDriver) {
  return app.getControl(/^Total balance/).innerText();
}

test('imports a file, backs up, voids the imported row and restores it', async ({ app }) => {
  await app.open('/', { sample: 'farm' });
  await app.press('Manage');
  await app.press(/^Import/);
  await app.press(app.t('import.targets.transactions.title'));
  await pickFile(app, app.t('import.guide.chooseFile'), 'book.csv', [CASH_BOOK]);
  await app.press('Import 1 transaction');
  await app.press('Done');
  await app.open('/');
  const balanceAtBackup = await readTotalBalance(app);

  await openBackupScreen(app);
  const backupText = await readSharedFile(app, 'Back up now');
  await app.answerConfirmation(true);
  await expect(app.getText('Last backup was today')).toBeVisible();
  await app.goBack(2);

  await app.press('History', 'tab');
  await app.press(IMPORTED_ROW);
  await app.press('Void');
  await app.answerConfirmation(true);
  await expect(app.getText('Voided')).toBeVisible();
  await app.goBack();
  await app.press('Home', 'tab');
  await expect.poll(() => readTotalBalance(app)).not.toBe(balanceAtBackup);

  await openBackupScreen(app);
  await app.press(/^Restore a backup/);
  await pickFile(app, 'Choose a file', 'backup.json', [backupText]);
  await confirmRestore(app);

  await expect.poll(() => readTotalBalance(app)).toBe(balanceAtBackup);
  await app.press('History', 'tab');
  await app.press(IMPORTED_ROW);
  await expect(app.getText('जनरेटर का डीज़ल')).toBeVisible();
});
