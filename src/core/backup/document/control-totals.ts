import { sql } from 'kysely';

import { rejectInput } from '@/core/common/result';
import type { Database } from '@/db/tables';

import type { TableSchema } from './table-schemas';

/** A prime, so that no change of one digit is a multiple of it. */
const MODULUS = 999_999_937;

const DATE_COLUMN_PATTERN = /^(date|.+Date|effectiveFrom|periodStart|periodEnd)$/;

/** One number for each table, by table name. */
export type ControlTotals = Record<string, number>;

function buildTotalExpression({ columns }: TableSchema): string {
  const values = columns.flatMap(({ name, type }) => {
    if (type === 'INTEGER') return `"${name}"`;
    return DATE_COLUMN_PATTERN.test(name) ? `unixepoch("${name}")` : [];
  });
  const sums = values.map((value) => `coalesce(sum(${value} % ${MODULUS}), 0)`);
  return `(${['count(*)', ...sums].join(' + ')}) % ${MODULUS}`;
}

/** Sums the integers and dates of each of `tables`. Unlike a hash of the file, it ignores the file's layout. */
export async function calculateControlTotals(
  database: Database,
  tables: TableSchema[],
): Promise<ControlTotals> {
  // NOT INDEXED, so that a corrupt index does not prevent a backup.
  const totals = tables.map(
    (table) =>
      sql`(select ${sql.raw(buildTotalExpression(table))} from ${sql.id(table.name)} not indexed) as ${sql.id(table.name)}`,
  );
  const { rows } = await sql<ControlTotals>`select ${sql.join(totals)}`.execute(database);
  return { ...rows[0] };
}

/** Rejects the loaded document if an amount, another integer or a date differs from the one that was exported. */
export async function checkControlTotals(
  database: Database,
  tables: TableSchema[],
  expectedTotals: ControlTotals,
): Promise<void> {
  const totals = await calculateControlTotals(database, tables);
  const changedTable = tables.find(({ name }) => totals[name] !== expectedTotals[name]);
  if (changedTable) rejectInput({ code: 'backupValueChanged', params: { table: changedTable.name } });
}
