import type { SqliteConnection } from '@/db/sqlite-connection';

/** Returns every row of every table as one string. */
export async function serialiseTables(connection: SqliteConnection): Promise<string> {
  const tables = await connection.getAllAsync<{ name: string }>(
    "select name from sqlite_schema where type = 'table' order by name",
    [],
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables)
    rowsByTable[name] = await connection.getAllAsync(`select * from ${name}`, []);
  return JSON.stringify(rowsByTable);
}

/** Returns what `integrity_check` and `foreign_key_check` find. */
export function listIntegrityErrors(connection: SqliteConnection): Promise<unknown[]> {
  return connection.getAllAsync(
    `select integrity_check as error from pragma_integrity_check where integrity_check != 'ok'
    union all
    select "table" || ' has a dangling reference to ' || parent from pragma_foreign_key_check`,
    [],
  );
}
