import { readFile } from 'node:fs/promises';

import type { AppDriver } from './app-fixture';

/** Presses `control` and returns the text of the file that it shares. */
export async function readSharedFile(app: AppDriver, control: string | RegExp) {
  const download = app.page.waitForEvent('download');
  await app.press(control);
  return readFile(await (await download).path(), 'utf8');
}

export async function confirmRestore(app: AppDriver, kind: 'backup' | 'undo' = 'backup') {
  await app.fill(app.t('restore.wordLabel', { word: 'RESTORE' }), 'RESTORE');
  await app.press(app.t(`restore.${kind}.submit`));
}

/** From the Dashboard. */
export async function openBackupScreen(app: AppDriver) {
  await app.press(app.t('manage.title'));
  await app.press(new RegExp(`^${app.t('backup.title')}`));
}
