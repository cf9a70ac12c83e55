import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { Money } from '@/core/common/money';
import { HISTORY_PAGE_SIZE, type HistoryCursor } from '@/core/ledger/history';
import { type TransactionView, VIEW_COLUMNS, VIEW_TABLES } from '@/core/ledger/transaction-views';
import { requireMaster } from '@/core/masters/master-records';

import { buildEntryConditions, selectEntriesWithClearances } from './account-entries';
import { findDraft } from './drafts';

export interface ReconciliationRow extends TransactionView {
  reference: string | null;
  /** The change to the balance of the account being reconciled. */
  netAmount: Money;
  isCleared: boolean;
}

export interface ReconciliationPage {
  rows: ReconciliationRow[];
  nextCursor: HistoryCursor | null;
}

/** Returns one page of the transactions that the unfinished reconciliation lists, oldest first like a passbook. */
export async function getReconciliationPage(
  context: CoreContext,
  accountId: string,
  cursor: HistoryCursor | null = null,
): Promise<ReconciliationPage> {
  const draft = await findDraft(context, accountId);
  if (!draft) return { rows: [], nextCursor: null };
  const account = await requireMaster(context, 'accounts', accountId);
  const { isListed, isCleared } = buildEntryConditions(account, draft.date);
  const isAfterCursor = cursor
    ? sql`(entries.date, entries.sequence) > (${cursor.date}, ${cursor.sequence})`
    : sql`true`;
  const page = sql<{ sequence: number; netAmount: Money; isCleared: boolean }>`(
    select entries.sequence, entries.netAmount, ${isCleared} as isCleared
    from ${selectEntriesWithClearances(account)} where ${isAfterCursor} and ${isListed}
    order by entries.date, entries.sequence limit ${sql.lit(HISTORY_PAGE_SIZE + 1)}
  )`;
  const { rows } = await sql<ReconciliationRow>`
    select ${VIEW_COLUMNS}, transactions.reference, page.netAmount, page.isCleared
    from ${VIEW_TABLES} join ${page} as page on page.sequence = transactions.sequence
    order by transactions.date, transactions.sequence
  `.execute(context.database);
  const [nextRow] = rows.splice(HISTORY_PAGE_SIZE);
  const lastRow = rows.at(-1);
  return { rows, nextCursor: nextRow && lastRow ? { date: lastRow.date, sequence: lastRow.sequence } : null };
}
