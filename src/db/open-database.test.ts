import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import { openNodeSqliteConnection } from '@test/support/node-sqlite-connection';

import { DatabaseTooNewError, StorageError } from './errors';
import { openDatabase } from './open-database';

let directory;
let databasePath;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'farm-'));
  databasePath = join(directory, 'farm.db');
});

afterEach(() => rmSync(directory, { recursive: true }));

test.each([
  ['page_size', 8192],
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('reopens a database with pragma %s = %s', async (pragma, expected) => {
  await (await openDatabase(openNodeSqliteConnection(databasePath))).destroy();

  const database = await openDatabase(openNodeSqliteConnection(databasePath));

  expect((await sql.raw(`pragma ${pragma}`).execute(database)).rows).toEqual([{ [pragma]: expected }]);
});

test('creates only STRICT tables', async () => {
  const database = await openDatabase(openNodeSqliteConnection());

  const { rows } =
    await sql`select name from pragma_table_list where not strict and name not like 'sqlite%'`.execute(
      database,
    );

  expect(rows).toEqual([]);
});

test('refuses a database from a newer version', async () => {
  const connection = openNodeSqliteConnection();
  await connection.runAsync('pragma user_version = 999', []);

  await expect(openDatabase(connection)).rejects.toThrow(DatabaseTooNewError);
});

test('leaves a damaged file unchanged', async () => {
  const content = 'not a database'.repeat(100);
  writeFileSync(databasePath, content);

  await expect(openDatabase(openNodeSqliteConnection(databasePath))).rejects.toThrow(StorageError);
  expect(readFileSync(databasePath, 'utf8')).toBe(content);
});
