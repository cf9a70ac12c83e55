export interface BackupTables {
  /**
   * One row for the data that the last restore replaced, whose tables are named `replaced{generation}_{table}`.
   * Migrations leave those tables unchanged: with `header` they are read as a backup of their own version.
   */
  replacedData: {
    generation: number;
    /** The JSON header that a backup of the data would have had. */
    header: string;
  };
}
