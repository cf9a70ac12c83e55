import { sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type AccountWithBalance, listAccountBalances } from '@/core/ledger/balances';
import { IS_ACTIVE } from '@/core/ledger/transaction-sql';

import { RECONCILIATION_JOIN } from './account-entries';

export type ReconciliationStatus = 'uncleared' | 'cleared' | 'reconciled';

/** One side of a transaction. A transfer has two. */
export interface TransactionSideStatus {
  accountId: string;
  accountName: string;
  reconciliationStatus: ReconciliationStatus;
  reconciledDate: CalendarDate | null;
}

export interface AccountReconciliationState extends AccountWithBalance {
  lastReconciledDate: CalendarDate | null;
  hasDraft: boolean;
}

/** Returns the status of each side of the transaction that counts in a balance, the paying account first. */
export async function listReconciliationStatuses(
  context: CoreContext,
  transactionId: string,
): Promise<TransactionSideStatus[]> {
  const { rows } = await sql<TransactionSideStatus>`
    select accounts.id as accountId, accounts.name as accountName, reconciliations.date as reconciledDate,
      case
        when reconciliations.id is not null then 'reconciled'
        when clearances.accountId is not null then 'cleared'
        else 'uncleared'
      end as reconciliationStatus
    from transactions
    cross join accounts on accounts.id in (transactions.accountId, transactions.toAccountId)
    left join clearances on clearances.transactionSequence = transactions.sequence
      and clearances.accountId = accounts.id
      and clearances.netAmount = iif(type = 'income' or toAccountId = accounts.id, amount, -amount)
    ${RECONCILIATION_JOIN}
    where transactions.id = ${transactionId}
      and ${IS_ACTIVE} and transactions.date >= accounts.openingDate
    order by accounts.id = toAccountId
  `.execute(context.database);
  return rows;
}

/** Returns the unarchived accounts in creation order. */
export async function listAccountReconciliationStates(
  context: CoreContext,
): Promise<AccountReconciliationState[]> {
  const accounts = await listAccountBalances(context);
  const drafts = await context.database.selectFrom('reconciliationDrafts').select('accountId').execute();
  const lastDates = await context.database
    .selectFrom('reconciliations')
    .select(({ fn }) => ['accountId', fn.max('date').as('date')])
    .groupBy('accountId')
    .execute();
  return accounts
    .filter(({ isArchived }) => !isArchived)
    .map((account) => ({
      ...account,
      lastReconciledDate: lastDates.find(({ accountId }) => accountId === account.id)?.date ?? null,
      hasDraft: drafts.some(({ accountId }) => accountId === account.id),
    }));
}
