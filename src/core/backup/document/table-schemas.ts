import { sql } from 'kysely';

import { groupBy } from '@/core/common/group-by';
import type { Database, Tables } from '@/db/tables';

import { CONFIGURATION_FORMAT, type DocumentFormat } from './format';

export const CONFIGURATION_TABLES = [
  'organisation',
  'accounts',
  'categories',
  'subcategories',
  'costCentres',
  'zones',
  'assets',
  'people',
  'wageRates',
] as const satisfies (keyof Tables)[];

export interface Column {
  name: string;
  type: 'INTEGER' | 'TEXT';
  isNullable: boolean;
}

export interface TableSchema {
  /** The name in a document. */
  name: string;
  /** The name in the database. */
  storageName: string;
  /** The columns that a document holds. */
  columns: Column[];
  /** The text columns `x` that have a column `xKey`, which a document omits and a load computes again. */
  keySourceNames: string[];
  /** The columns in whose order SQLite stores the rows. */
  storageKey: string[];
}

interface ColumnInfo extends Column {
  tableName: string;
  hasRowId: boolean;
  /** 1-based; 0 for a column outside the primary key. */
  primaryKeyIndex: number;
}

function createTableSchema(name: string, storageName: string, columnInfos: ColumnInfo[]): TableSchema {
  const columnNames = columnInfos.map((column) => column.name);
  const keySourceNames = columnNames.filter((columnName) => columnNames.includes(`${columnName}Key`));
  const keyNames = keySourceNames.map((sourceName) => `${sourceName}Key`);
  const primaryKey = columnInfos
    .filter((column) => column.primaryKeyIndex > 0)
    .sort((first, second) => first.primaryKeyIndex - second.primaryKeyIndex);
  return {
    name,
    storageName,
    columns: columnInfos.filter((column) => !keyNames.includes(column.name)),
    keySourceNames,
    storageKey: columnInfos[0]?.hasRowId ? ['rowid'] : primaryKey.map((column) => column.name),
  };
}

/**
 * Returns the tables of `format` in creation order. SQLite lists them, so a backup cannot omit a new one.
 * `prefix` selects the tables of replaced data instead of the current ones.
 */
export async function listTableSchemas(
  database: Database,
  format: DocumentFormat,
  prefix = '',
): Promise<TableSchema[]> {
  const { rows } = await sql<ColumnInfo>`
    select substr(tables.name, length(${prefix}) + 1) as tableName, not options.wr as hasRowId,
      columns.name, upper(columns.type) as type, not columns."notnull" as isNullable, columns.pk as primaryKeyIndex
    from sqlite_schema as tables
      join pragma_table_list(tables.name) as options
      join pragma_table_info(tables.name) as columns
    where tables.type = 'table' and tables.name glob ${`${prefix}*`}
      and tableName not glob 'sqlite*' and tableName not glob 'replaced*' and tableName != 'categoryMonthTotals'
    order by tables.rowid, columns.cid`.execute(database);
  const schemas = [...groupBy(rows, (row) => row.tableName)].map(([name, columnInfos]) =>
    createTableSchema(name, `${prefix}${name}`, columnInfos),
  );
  if (format !== CONFIGURATION_FORMAT) return schemas;
  return schemas.filter(({ name }) => CONFIGURATION_TABLES.some((table) => table === name));
}

export async function countTableRows(
  database: Database,
  tables: TableSchema[],
): Promise<Record<string, number>> {
  // NOT INDEXED, so that a corrupt index neither prevents a backup nor gives it a wrong count.
  const counts = tables.map(
    ({ name }) => sql`(select count(*) from ${sql.id(name)} not indexed) as ${sql.id(name)}`,
  );
  const { rows } = await sql<Record<string, number>>`select ${sql.join(counts)}`.execute(database);
  return { ...rows[0] };
}
