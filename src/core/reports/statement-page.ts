import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';

import type { CoreContext } from '@/core/common/context';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';

import { selectTransactionEntries, type TransactionEntry } from './transaction-entries';

export const STATEMENT_PAGE_SIZE = 2500;

/** Every transaction of `accountFilter` moves the balance; only those that match `rowFilter` get a row. */
export interface StatementScope {
  accountId: string;
  accountFilter: TransactionFilter;
  rowFilter: TransactionFilter;
}

export interface StatementEntry extends TransactionEntry {
  sequence: number;
  isInflow: SqlBool;
  /** The other side of a transfer. */
  otherAccountId: string | null;
  /** True when the entry matches `rowFilter`. */
  isMatch: SqlBool;
}

/** Returns the entries after `previous`. One JSON text crosses from SQLite to JavaScript faster than rows do. */
export async function readStatementPage(
  context: CoreContext,
  { accountId, accountFilter, rowFilter }: StatementScope,
  previous?: StatementEntry,
): Promise<StatementEntry[]> {
  const startDate = previous?.date ?? accountFilter.startDate;
  const page = selectTransactionEntries(context, { ...accountFilter, startDate })
    .select([
      'transactions.sequence',
      sql`type = 'income' or toAccountId is ${accountId}`.as('isInflow'),
      sql`iif(toAccountId = ${accountId}, accountId, toAccountId)`.as('otherAccountId'),
      buildFilterCondition(rowFilter).as('isMatch'),
    ])
    .where(sql<boolean>`(date > ${previous?.date ?? ''} or sequence > ${previous?.sequence ?? 0})`)
    .limit(STATEMENT_PAGE_SIZE);
  const { json } = await context.database
    .selectNoFrom(jsonArrayFrom(page).$castTo<string>().as('json'))
    .executeTakeFirstOrThrow();
  return JSON.parse(json) as StatementEntry[];
}
