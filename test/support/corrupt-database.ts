import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import { insertExpense } from './factories';
import { openNodeSqliteConnection } from './node-sqlite-connection';
import { createEmptyContext, createTestContext } from './test-context';

const PAGE_BYTE_COUNT = 8192;

/** Opens a farm whose table or index `name` has an overwritten root page. Closing it deletes its file. */
export async function createCorruptContext(name: string) {
  const directory = mkdtempSync(join(tmpdir(), 'corrupt-'));
  const path = join(directory, 'farm.db');
  const farm = await createTestContext({}, openNodeSqliteConnection(path));
  await insertExpense(farm);
  const { rows } = await sql<{ rootpage: number }>`
    select rootpage from sqlite_schema where name = ${name}`.execute(farm.database);
  await farm.database.destroy();

  const endOffset = rows[0].rootpage * PAGE_BYTE_COUNT;
  writeFileSync(path, readFileSync(path).fill(0xff, endOffset - PAGE_BYTE_COUNT, endOffset));

  const connection = openNodeSqliteConnection(path);
  const closeAsync = () => connection.closeAsync().then(() => rmSync(directory, { recursive: true }));
  return createEmptyContext({ ...connection, closeAsync });
}
