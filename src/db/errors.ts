/** A failed SQL statement. The text of `cause` differs by platform and must not be parsed. */
export class StorageError extends Error {
  constructor(statement: string, cause: unknown) {
    super(`SQL statement failed: ${statement.slice(0, 200)}`, { cause });
    this.name = 'StorageError';
  }
}

export class DatabaseTooNewError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(`user_version ${databaseVersion} exceeds the supported version ${supportedVersion}`);
    this.name = 'DatabaseTooNewError';
  }
}
