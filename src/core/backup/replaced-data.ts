import { sql } from 'kysely';

import type { CoreContext, WriteContext } from '@/core/common/context';
import type { ProgressListener } from '@/core/common/progress';
import { selectValues } from '@/db/select-values';
import type { Database } from '@/db/tables';

import { checkTableIntegrity } from './detect-corruption';
import { BACKUP_FORMAT, type DocumentHeader, type DocumentVisitor } from './document/format';
import { createLineParser } from './document/line-parser';
import { listTableSchemas, type TableSchema } from './document/table-schemas';
import { createHeader, writeDocument } from './document/write-document';

/** The data that a restore has replaced. */
export interface ReplacedData {
  generation: number;
  header: DocumentHeader;
}

function getTablePrefix(generation: number): string {
  return `replaced${generation}_`;
}

export async function findReplacedData({ database }: CoreContext): Promise<ReplacedData | null> {
  const row = await database.selectFrom('replacedData').selectAll().executeTakeFirst();
  return row ? { generation: row.generation, header: JSON.parse(row.header) as DocumentHeader } : null;
}

/** Renames `tables` with `prefix` and creates them again, empty. Named indexes and triggers move to the new ones. */
async function rotateTables(database: Database, tables: TableSchema[], prefix: string): Promise<void> {
  const { rows: schemaObjects } = await sql<{ type: string; name: string; definition: string }>`
    select type, name, sql as definition from sqlite_schema
    where tbl_name in ${selectValues(tables.map(({ name }) => name))} and sql is not null
    order by rowid`.execute(database);
  for (const { type, name } of schemaObjects) {
    if (type !== 'table') await sql`drop ${sql.raw(type)} ${sql.id(name)}`.execute(database);
  }
  // SQLite also renames the target of each foreign key, so the renamed tables refer only to each other.
  for (const { name } of tables)
    await database.schema.alterTable(name).renameTo(`${prefix}${name}`).execute();
  for (const { definition } of schemaObjects) await sql.raw(definition).execute(database);
}

/** Keeps the current data as `generation`, without copying it, and leaves the data tables empty. */
export async function keepCurrentData(context: WriteContext, generation: number): Promise<void> {
  const { database } = context;
  const tables = await listTableSchemas(database, BACKUP_FORMAT);
  const header = JSON.stringify(await createHeader(context, BACKUP_FORMAT, tables));
  await database.insertInto('replacedData').values({ generation, header }).execute();
  const prefix = getTablePrefix(generation);
  await rotateTables(database, tables, prefix);
  // Renaming reads no rows, and an undo fails on a corrupt page of these tables or of their unique indexes.
  const replacedTableNames = tables.map(({ name }) => `${prefix}${name}`);
  await checkTableIntegrity(database, replacedTableNames);
  // Derived from `transactions`, whose triggers fill it again.
  await database.deleteFrom('categoryMonthTotals').execute();
}

export async function deleteReplacedData({ database }: WriteContext, generation: number): Promise<void> {
  for (const { storageName } of await listTableSchemas(database, BACKUP_FORMAT, getTablePrefix(generation))) {
    await database.schema.dropTable(storageName).execute();
  }
  await database.deleteFrom('replacedData').where('generation', '=', generation).execute();
}

/** Passes the replaced data to `visitor` as a backup. */
export async function parseReplacedData(
  database: Database,
  { generation, header }: ReplacedData,
  visitor: DocumentVisitor,
  onProgress?: ProgressListener,
): Promise<void> {
  const parser = createLineParser(visitor);
  const tables = await listTableSchemas(database, BACKUP_FORMAT, getTablePrefix(generation));
  await writeDocument(database, { header, tables }, parser.parseLines, onProgress);
  parser.finishParsing();
}

/** Returns the time of the restore that can be undone, or null. */
export async function getLastRestoreTime(context: CoreContext): Promise<string | null> {
  return (await findReplacedData(context))?.header.exportedAt ?? null;
}
