import { MAX_IMPORT_ROW_COUNT } from '@/core/import/limits';
import { createBackupText, createConfigurationText, createFullFarm } from '@test/support/backup-fixtures';

import { type AppDriver, test } from '../support/app-fixture';
import { confirmRestore, openBackupScreen, readSharedFile } from '../support/backup-steps';
import { pickFile } from '../support/pick-file';

/** Returns an older backup with enough transactions to be exported in parts. */
function enlargeBackup(text: string) {
  const backup = JSON.parse(text);
  const [template] = backup.transactions;
  for (let index = 0; index < MAX_IMPORT_ROW_COUNT; index += 1) {
    backup.transactions.push({ ...template, id: `copy-${index}`, sequence: 100_000 + index, amount: 1 });
  }
  backup.rowCounts.transactions = backup.transactions.length;
  return JSON.stringify({ ...backup, controlTotals: undefined, exportedAt: '2026-04-19T12:00:00.000Z' });
}

/** Captures the screen while `action` waits for the picked file to be read. */
async function captureDuringRead(app: AppDriver, name: string, action: () => Promise<void>) {
  const resumeReading = await app.page.evaluateHandle(() => {
    const { arrayBuffer } = Blob.prototype;
    const { promise, resolve } = Promise.withResolvers<void>();
    Blob.prototype.arrayBuffer = function () {
      return promise.then(() => arrayBuffer.call(this));
    };
    return resolve;
  });
  await action();
  await app.page.getByRole('progressbar').last().waitFor();
  await app.capture(name);
  await resumeReading.evaluate((resume) => resume());
}

for (const sample of ['farm', 'stress'] as const) {
  test(`backup and restore (${sample})`, async ({ app }) => {
    const capture = (name: string) => app.capture(`${name}-${sample}`);
    await app.open('/backup', { sample });
    await capture('backup-never');
    const backupText = await readSharedFile(app, app.t('backup.backUpNow'));
    await capture('backup-question');
    await app.answerConfirmation(true);
    await capture('backup-saved');

    await app.press(new RegExp(`^${app.t('restore.backup.title')}`));
    await capture('restore-choose');
    await pickFile(app, app.t('restore.backup.choose'), 'cut.json', [backupText.slice(0, 9000)]);
    await capture('restore-refused');
    await captureDuringRead(app, `restore-checking-${sample}`, () =>
      pickFile(app, app.t('restore.chooseAnother'), 'backup.json', [enlargeBackup(backupText)]),
    );
    await app.getControl(app.t('restore.backup.submit')).waitFor();
    await capture('restore-comparison');
    await app.press(app.t('restore.backup.submit'));
    await capture('restore-word-missing');
    await captureDuringRead(app, `restore-progress-${sample}`, () => confirmRestore(app));
    await app.getControl(app.t('backup.backUp')).waitFor();
    await capture('backup-reminder');

    await openBackupScreen(app);
    await capture('backup-overdue');
    await app.press(new RegExp(`^${app.t('export.transactions.title')}`));
    await readSharedFile(app, new RegExp(`^${app.t('export.parts.part', { number: 2, total: 2 })}`));
    await capture('export-parts');
    await app.press(app.t('common.close'));
    await app.press(new RegExp(`^${app.t('restore.undo.title')}`));
    await capture('undo-restore');
    await app.press(app.t('restore.undo.choose'));
    await app.getControl(app.t('restore.undo.submit')).waitFor();
    await capture('undo-restore-comparison');

    const [{ accountId, date }] = JSON.parse(backupText).transactions;
    const link = { kind: 'accountStatement', filters: { accountId }, range: { start: date, end: date } };
    await app.open(`/report?link=${JSON.stringify(link)}`);
    await app.press(app.t('reports.export.action'));
    await capture('report-too-long');
  });
}

test('first run from a file', async ({ app }) => {
  const farm = await createFullFarm();
  await app.open('/');
  await app.capture('restore-first-run-entries');
  await app.press(app.t('restore.configuration.title'));
  await app.capture('configuration-choose');
  await pickFile(app, app.t('restore.configuration.choose'), 'masters.json', [
    await createConfigurationText(farm),
  ]);
  await app.getControl(app.t('restore.configuration.submit')).waitFor();
  await app.capture('configuration-comparison');
  await app.goBack();
  await app.press(app.t('restore.backup.title'));
  await pickFile(app, app.t('restore.backup.choose'), 'backup.json', [await createBackupText(farm)]);
  await app.getControl(app.t('restore.backup.submit')).waitFor();
  await app.capture('restore-first-run-comparison');
});

test('a restore over a corrupt database', async ({ app, page }) => {
  const backupText = await createBackupText(await createFullFarm());
  await app.open('/backup/restore', { sample: 'farm' });
  await pickFile(app, app.t('restore.backup.choose'), 'backup.json', [backupText]);
  await app.getControl(app.t('restore.backup.submit')).waitFor();
  // The next write fails, and then the integrity check, as they do in a corrupt file.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (request) {
      const source = request.data?.source;
      if (source?.startsWith('pragma quick_check')) Worker.prototype.postMessage = postMessage;
      if (/^(begin|pragma quick_check)/.test(source)) request.data.source = 'invalid statement';
      postMessage.call(this, request);
    };
  });

  await confirmRestore(app);
  await app.getControl(app.t('restore.startRecovery')).waitFor();
  await app.capture('recovery-corrupt');
  await app.press(app.t('restore.startRecovery'));
  await app.getText(app.t('restore.recoveryNotice')).waitFor();
  await app.capture('recovery-choose');
});

test('a database that cannot be opened', async ({ app, page }) => {
  // The browser lets only one tab open the database file.
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await otherTab.getByRole('button').first().waitFor({ timeout: 120_000 });
  await app.open('/');
  await app.getText(app.t('shell.cannotOpen.title')).waitFor();
  await app.capture('recovery-entry');
  await app.press(app.t('restore.backup.title'));
  await app.capture('recovery-replacement-failed');
});
