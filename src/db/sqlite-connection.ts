export type SqliteParameter = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  getAllAsync<Row>(source: string, parameters: SqliteParameter[]): Promise<Row[]>;
  runAsync(source: string, parameters: SqliteParameter[]): Promise<{ changes: number }>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}
