import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseRecovery } from '@/core/common/devices/database-recovery';
import { openDatabase } from '@/db/open-database';

import { DATABASE_FILE_NAME } from './device-database';

const REPLACEMENT_FILE_NAME = 'replacement.db';

/** The suffixes of a database file, its write-ahead log, the index of that log and its rollback journal. */
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

function getDatabaseFile(fileName: string): File {
  return new File(`file://${defaultDatabaseDirectory}`, fileName);
}

function renameDatabase(fileName: string, newFileName: string): void {
  for (const suffix of FILE_SUFFIXES) {
    const file = getDatabaseFile(fileName + suffix);
    if (file.exists) file.rename(newFileName + suffix);
  }
}

export const deviceDatabaseRecovery: DatabaseRecovery = {
  async openReplacement() {
    // An abandoned replacement holds nothing but a copy of a backup file.
    for (const suffix of FILE_SUFFIXES) {
      const file = getDatabaseFile(REPLACEMENT_FILE_NAME + suffix);
      if (file.exists) file.delete();
    }
    return openDatabase(await openDatabaseAsync(REPLACEMENT_FILE_NAME));
  },

  async activateReplacement() {
    renameDatabase(DATABASE_FILE_NAME, `unreadable-${Date.now()}.db`);
    renameDatabase(REPLACEMENT_FILE_NAME, DATABASE_FILE_NAME);
  },
};
