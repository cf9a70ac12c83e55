import { screen, waitFor } from '@testing-library/react-native';

import { FileError } from '@/core/common/devices/files';
import { unwrapResult } from '@/core/common/result';
import { MAX_IMPORT_ROW_COUNT } from '@/core/import/limits';
import { readPinRecord } from '@/core/lock/pin-record';
import { setPin } from '@/core/lock/set-pin';
import { StorageError } from '@/db/errors';
import { insertRows } from '@/db/insert-rows';
import { getHistoryHref } from '@/features/history/history-href';
import {
  createBackupText,
  createConfigurationText,
  readDataTables,
  restoreContent,
} from '@test/support/backup-fixtures';
import { createCorruptContext } from '@test/support/corrupt-database';
import { pressControl } from '@test/support/editor-steps';
import { insertExpense, insertIncome, insertZone } from '@test/support/factories';
import { createFakeServices } from '@test/support/fake-services';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import { insertPaidRun } from '@test/support/payroll-factories';
import { navigateTo, renderApp } from '@test/support/render-app';
import { createEmptyContext, createTestContext } from '@test/support/test-context';

async function chooseFile({ user, services }, text) {
  services.documentPicker.setNextFile(text);
  await pressControl(user, 'Choose a file');
}

async function confirmRestore(user, word = 'RESTORE', buttonName = 'Restore this backup') {
  await user.paste(await screen.findByLabelText('Type RESTORE to confirm'), word);
  await pressControl(user, buttonName);
}

/** The phone has one expense more than the backup. */
async function createChangedPhone() {
  const context = await createTestContext();
  await insertExpense(context);
  const backupText = await createBackupText(context);
  context.clock.advanceTime(60_000);
  await insertExpense(context);
  return { context, backupText };
}

describe('backup', () => {
  async function renderOverdueDashboard() {
    const context = await createTestContext();
    const services = createFakeServices(context);
    await services.preferenceStorage.setItem('lastBackupAt', new Date('2026-04-21T10:00').toISOString());
    const app = await renderApp(context, { services });
    await screen.findByText('Last backup was 9 days ago');
    return app;
  }

  test('clears the reminder once the user says that the backup was saved', async () => {
    const { user, services } = await renderOverdueDashboard();

    await pressControl(user, 'Back up');

    await screen.findByText('Your books are backed up');
    await waitFor(() => expect(screen.queryByText(/^Last backup/)).not.toBeOnTheScreen());
    expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'farm-backup-2026-04-30.json' }]);
  });

  test('keeps the reminder when the user says that it was not saved', async () => {
    const { user, services } = await renderOverdueDashboard();
    services.confirm.mockResolvedValueOnce(false);

    await pressControl(user, 'Back up');

    await waitFor(() => expect(services.confirm).toHaveBeenCalled());
    expect(await screen.findByText('Last backup was 9 days ago')).toBeOnTheScreen();
  });

  test('reports full storage and asks nothing', async () => {
    const { user, services } = await renderApp(await createTestContext(), { url: '/backup' });
    jest.spyOn(services.fileCache, 'createFile').mockRejectedValue(new FileError('fileWriteFailed', null));

    await pressControl(user, 'Back up now');

    expect(await screen.findByText(/^Could not create the file/)).toBeOnTheScreen();
    expect(services.confirm).not.toHaveBeenCalled();
  });

  test('offers a backup on a paid run until one is saved', async () => {
    const context = await createTestContext();
    const worker = await insertWorker(context, { zoneId: (await insertZone(context)).id });
    await insertAttendance(context, worker.id, '2026-04-20');
    const { run } = await insertPaidRun(context, { start: '2026-04-20', end: '2026-04-26' });
    const { user } = await renderApp(context, { url: `/payroll/${run.id}` });
    await screen.findByText('Payday is not backed up');

    await pressControl(user, 'Back up');

    await screen.findByText('Your books are backed up');
    await waitFor(() => expect(screen.queryByText('Payday is not backed up')).not.toBeOnTheScreen());
  });

  test('deletes cached files at launch', async () => {
    const context = await createTestContext();
    const services = createFakeServices(context);
    await services.fileCache.createFile('farm-backup.json');

    await renderApp(context, { services, url: '/backup' });

    await screen.findByText('No backup yet');
    expect(services.fileCache.files.size).toBe(0);
  });
});

describe('export', () => {
  test('exports the current History filter', async () => {
    const context = await createTestContext();
    await insertExpense(context);
    const income = await insertIncome(context);
    const { user, services } = await renderApp(context, { url: '/backup' });
    await screen.findByText('No backup yet');
    await navigateTo(getHistoryHref({ type: 'income' }));

    await pressControl(user, 'Export');

    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
    const [{ name, text }] = services.shareSheet.sharedFiles;
    expect(name).toBe('farm-transactions-2026-04-30.csv');
    expect(text.trim().split('\r\n').slice(1)).toEqual([expect.stringContaining(income.id)]);
  });

  test('shows an error when there is nothing to export', async () => {
    const { user } = await renderApp(await createTestContext(), { url: '/backup' });

    await pressControl(user, /^All transactions/);

    expect(await screen.findByText('There are no transactions to export.')).toBeOnTheScreen();
  });

  test('offers parts over the import limit', async () => {
    const context = await createTestContext();
    const { sequence: _, ...expense } = await insertExpense(context);
    const copies = Array.from({ length: MAX_IMPORT_ROW_COUNT }, (_value, index) => ({
      ...expense,
      id: `${index}`,
    }));
    await insertRows(context.database, 'transactions', copies);
    const { user, services } = await renderApp(context, { url: '/backup' });

    await pressControl(user, /^All transactions/);
    await pressControl(user, /^Part 2 of 2/);

    await screen.findByText('Share again');
    const [{ name, text }] = services.shareSheet.sharedFiles;
    expect(name).toBe('farm-transactions-part-2-of-2-2026-04-30.csv');
    expect(text.trim().split('\r\n')).toHaveLength(2);
  });
});

describe('restore', () => {
  test('compares the file with the phone and warns of newer changes', async () => {
    const { context, backupText } = await createChangedPhone();

    await chooseFile(await renderApp(context, { url: '/backup/restore' }), backupText);

    expect(await screen.findByLabelText('Transactions: Backup 1, This phone 2')).toBeOnTheScreen();
    expect(screen.getByText(/^This phone has newer changes/)).toBeOnTheScreen();
  });

  test('changes nothing without the typed word', async () => {
    const { context, backupText } = await createChangedPhone();
    const app = await renderApp(context, { url: '/backup/restore' });
    await chooseFile(app, backupText);

    await confirmRestore(app.user, 'REST');

    expect(await screen.findByText('Type the word RESTORE to continue.')).toBeOnTheScreen();
    expect((await readDataTables(context)).transactions).toHaveLength(2);
  });

  test('explains a refused file', async () => {
    const context = await createTestContext();

    await chooseFile(
      await renderApp(context, { url: '/backup/restore' }),
      await createConfigurationText(context),
    );

    expect(await screen.findByText(/^This is a configuration file/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  });

  test('undoes a restore after the same comparison and typed word', async () => {
    const { context, backupText } = await createChangedPhone();
    unwrapResult(await restoreContent(context, backupText));
    const { user } = await renderApp(context, { url: '/backup' });
    await pressControl(user, /^Undo restore/);
    await pressControl(user, 'Compare with this phone');
    await screen.findByLabelText('Transactions: Earlier 2, This phone 1');

    await confirmRestore(user, 'RESTORE', 'Bring these books back');

    await screen.findByRole('button', { name: /^Total balance ?−₹200.00/ });
    expect((await readDataTables(context)).transactions).toHaveLength(2);
  });

  test('discards the unsaved attendance marks of the open Labour tab', async () => {
    const context = await createTestContext();
    await insertWorker(context, { name: 'Ramesh' });
    const backupText = await createBackupText(context);
    const app = await renderApp(context, { url: '/labour' });
    await pressControl(app.user, 'Ramesh: Absent', 'radio');
    await navigateTo('/backup/restore');
    await chooseFile(app, backupText);

    await confirmRestore(app.user);
    await pressControl(app.user, 'Labour', 'tab');

    expect(await screen.findByText('0 of 1 marked')).toBeOnTheScreen();
  });

  test('restores on first run', async () => {
    const { backupText } = await createChangedPhone();
    const app = await renderApp(await createEmptyContext());
    await pressControl(app.user, 'Restore a backup');
    await chooseFile(app, backupText);

    await confirmRestore(app.user);
    await pressControl(app.user, 'Not now');

    expect(await screen.findByRole('button', { name: /^Total balance ?−₹100.00/ })).toBeOnTheScreen();
  });

  test('loads a configuration on first run', async () => {
    const configurationText = await createConfigurationText(
      await createTestContext({ openingBalance: 700_00 }),
    );
    const app = await renderApp(await createEmptyContext());
    await pressControl(app.user, 'Load configuration');
    await chooseFile(app, configurationText);

    await pressControl(app.user, 'Set up this phone');
    await pressControl(app.user, 'Not now');

    expect(await screen.findByRole('button', { name: /^Total balance ?₹700.00/ })).toBeOnTheScreen();
  });
});

/** Once the replacement is activated, `openDatabase` resolves to it. */
async function prepareReplacement({ databaseRecovery }, openDatabase) {
  const { database } = await createEmptyContext();
  // Closing an in-memory database would discard it.
  jest.spyOn(database, 'destroy').mockResolvedValue();
  databaseRecovery.openReplacement.mockResolvedValue(database);
  databaseRecovery.activateReplacement.mockImplementation(async () => {
    openDatabase.mockResolvedValue(database);
  });
}

describe('a database that cannot be opened', () => {
  async function startRecovery() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const context = await createEmptyContext();
    const services = createFakeServices(context);
    await setPin(services, '123456');
    const openDatabase = jest.fn().mockRejectedValue(new StorageError('pragma user_version', 'corrupt'));
    await prepareReplacement(services, openDatabase);
    const app = await renderApp(context, { services, openDatabase });
    await pressControl(app.user, 'Restore a backup');
    return app;
  }

  test('is replaced by a restored backup, and the PIN stays', async () => {
    const { backupText } = await createChangedPhone();
    const app = await startRecovery();
    const pinRecord = await readPinRecord(app.services);
    await chooseFile(app, backupText);

    await confirmRestore(app.user);

    expect(await screen.findByRole('button', { name: /^Total balance ?−₹100.00/ })).toBeOnTheScreen();
    expect(await readPinRecord(app.services)).toEqual(pinRecord);
  });

  test('is not replaced when the restore fails', async () => {
    const { backupText } = await createChangedPhone();
    const app = await startRecovery();
    await chooseFile(app, backupText.replace('"INR"', '"XYZ"'));

    await confirmRestore(app.user);

    await screen.findByText('Nothing was changed');
    expect(app.services.databaseRecovery.activateReplacement).not.toHaveBeenCalled();
  });
});

describe('a database with a corrupt page', () => {
  test('is closed and replaced by a restored backup', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { backupText } = await createChangedPhone();
    const context = await createCorruptContext('auditEntries');
    const closeDatabase = jest.spyOn(context.database, 'destroy');
    const services = createFakeServices(context);
    const openDatabase = jest.fn().mockResolvedValue(context.database);
    await prepareReplacement(services, openDatabase);
    const app = await renderApp(context, { services, openDatabase });
    await navigateTo('/backup/restore');
    await chooseFile(app, backupText);

    await pressControl(app.user, 'Set aside and restore');
    await screen.findByText(/^The books that cannot be opened/);
    await chooseFile(app, backupText);
    await confirmRestore(app.user);

    expect(await screen.findByRole('button', { name: /^Total balance ?−₹100.00/ })).toBeOnTheScreen();
    expect(closeDatabase).toHaveBeenCalled();
  });
});
