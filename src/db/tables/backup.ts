import type { Generated } from 'kysely';

export interface BackupTables {
  /**
   * The data that the last restore replaced, as consecutive parts of a backup's text. A backup omits this
   * table. Being in the database, it commits or rolls back together with that restore.
   */
  replacedDataChunks: {
    sequence: Generated<number>;
    text: string;
  };
}
