export type SqliteParameter = string | number | null;

/** The subset of expo-sqlite's `SQLiteStatement` that the app uses. */
export interface SqliteStatement {
  executeAsync<Row>(parameters: SqliteParameter[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
  /** It repeats the error of a failed execution, and releases the statement even then. */
  finalizeAsync(): Promise<void>;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  getAllAsync<Row>(source: string, parameters: SqliteParameter[]): Promise<Row[]>;
  runAsync(source: string, parameters: SqliteParameter[]): Promise<{ changes: number }>;
  prepareAsync(source: string): Promise<SqliteStatement>;
  isInTransactionAsync(): Promise<boolean>;
  /** It finalises every prepared statement. */
  closeAsync(): Promise<void>;
}
