import { sql } from 'kysely';

import type { Database } from '../../tables';
import { defineTable, INTEGER, TEXT } from '../column-builders';

/** The statement of a trigger that adds its `new` row to the totals, or subtracts its `old` row. */
function buildAdjustment(row: 'new' | 'old'): string {
  const sign = row === 'new' ? 1 : -1;
  return `insert into categoryMonthTotals (categoryId, monthStart, amount, transactionCount)
    select ${row}.categoryId, substr(${row}.date, 1, 8) || '01', ${sign} * ${row}.amount, ${sign}
    where ${row}.status = 'active' and ${row}.categoryId is not null
    on conflict do update
    set amount = amount + excluded.amount, transactionCount = transactionCount + excluded.transactionCount;`;
}

/** There is no delete trigger, because a transaction is never deleted. A restore empties the totals. */
export async function createMonthTotals(database: Database): Promise<void> {
  // No foreign key: a row of zeros must not keep its category in use.
  await defineTable(database.schema, 'categoryMonthTotals', {
    categoryId: TEXT,
    monthStart: TEXT,
    amount: INTEGER,
    transactionCount: INTEGER,
  })
    .addPrimaryKeyConstraint('categoryMonthKey', ['categoryId', 'monthStart'])
    .modifyEnd(sql`, without rowid`)
    .execute();

  const triggers = [
    `create trigger addToMonthTotals after insert on transactions begin ${buildAdjustment('new')} end`,
    `create trigger updateMonthTotals after update of categoryId, date, amount, status on transactions
      begin ${buildAdjustment('old')} ${buildAdjustment('new')} end`,
  ];
  for (const trigger of triggers) await sql.raw(trigger).execute(database);
}
