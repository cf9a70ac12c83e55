import type { Database } from '@/db/tables';

/** Lets a backup be restored when the database cannot be opened, without ever deleting that database. */
export interface DatabaseRecovery {
  /** Opens an empty database in a separate file. */
  openReplacement(): Promise<Database>;
  /** Renames the unreadable database and gives its name to the replacement. Both must be closed. */
  activateReplacement(): Promise<void>;
}
