import { type RawBuilder, sql } from 'kysely';

import {
  REFERENCE_FIELDS,
  REFERENCE_TABLES,
  type ReferenceField,
} from '@/core/ledger/transaction-references';
import type { Database } from '@/db/tables';

import { buildVerbatimCell } from './csv-cell-sql';
import type { MasterLabels } from './master-labels';

/** Comparing an id with this many others takes about as long as one lookup in a table. */
export const MAX_COMPARED_LABEL_COUNT = 12;

/** Turns the master ids of `transactions` into finished cells. */
export interface LabelLookup {
  /** The joins that `selectCell` needs. */
  joins: RawBuilder<unknown>;
  /** Returns the label and its comma as arguments of `concat`. */
  selectCell(field: ReferenceField): RawBuilder<unknown>;
}

function getLabelTable(masterTable: string): string {
  return `temp.${masterTable}Labels`;
}

function createLabelLookup(labels: MasterLabels, storedTables: string[]): LabelLookup {
  const joinedFields = REFERENCE_FIELDS.filter((field) => storedTables.includes(REFERENCE_TABLES[field]));
  const joins = joinedFields.map(
    (field) =>
      `left join ${getLabelTable(REFERENCE_TABLES[field])} as ${field}Label on ${field}Label.masterId = ${field}`,
  );
  return {
    joins: sql.raw(joins.join(' ')),
    selectCell(field) {
      if (joinedFields.includes(field)) return sql.raw(buildVerbatimCell(`${field}Label.label`));
      const branches = labels[REFERENCE_TABLES[field]].map(
        ([id, cellText]) => sql`when ${id} then ${`${cellText},`}`,
      );
      if (branches.length === 0) return sql`','`;
      return sql`case ${sql.ref(field)} ${sql.join(branches, sql` `)} else ',' end`;
    },
  };
}

/**
 * Runs `operation` with the longer lists of `labels` in temporary tables. `database` must be a transaction,
 * whose rollback removes the tables if `operation` fails.
 */
export async function runWithLabelLookup(
  database: Database,
  labels: MasterLabels,
  operation: (lookup: LabelLookup) => Promise<void>,
): Promise<void> {
  const longLists = Object.entries(labels).filter(([, rows]) => rows.length > MAX_COMPARED_LABEL_COUNT);
  for (const [masterTable, rows] of longLists) {
    const table = sql.table(getLabelTable(masterTable));
    await sql`create table ${table} (masterId text primary key, label text) without rowid`.execute(database);
    await sql`insert into ${table} select value ->> 0, value ->> 1 from json_each(${JSON.stringify(rows)})`.execute(
      database,
    );
  }
  const storedTables = longLists.map(([masterTable]) => masterTable);
  await operation(createLabelLookup(labels, storedTables));
  for (const masterTable of storedTables)
    await database.schema.dropTable(getLabelTable(masterTable)).execute();
}
