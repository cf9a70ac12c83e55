import { sql } from 'kysely';

import type { WriteContext } from '@/core/common/context';
import type { Money } from '@/core/common/money';
import type { Account } from '@/db/tables/masters';
import type { Reconciliation } from '@/db/tables/reconciliation';

import { isCountedAccount, selectEntries } from './account-entries';
import { insertClearances } from './clearances';

/**
 * A reconciliation balances without the ticks that no longer apply. Deleting them makes a transaction that is
 * later restored appear as unreconciled, instead of changing the reconciled balance silently.
 */
export async function deleteStaleClearances(context: WriteContext, account: Account): Promise<void> {
  // ORDER BY makes EXCEPT a merge, which is faster than a lookup for each row.
  await sql`
    delete from clearances where accountId = ${account.id} and transactionSequence in (
      select transactionSequence from (
        select transactionSequence, netAmount from clearances where accountId = ${account.id}
        except select sequence, netAmount from ${selectEntries(account)}
        order by 1 limit -1
      )
    )
  `.execute(context.database);
}

async function deleteClearances(context: WriteContext, { accountId, number }: Reconciliation): Promise<void> {
  await context.database
    .deleteFrom('clearances')
    .where('reconciliationNumber', '=', number)
    .where('accountId', '=', accountId)
    .execute();
}

/**
 * A count covers exactly the entries up to its date, whatever was ticked while the account had another kind.
 * The account must have no stale tick.
 */
export async function tickCountedEntries(
  context: WriteContext,
  account: Account,
  reconciliation: Reconciliation,
): Promise<void> {
  await deleteClearances(context, reconciliation);
  // After the first count most entries are reconciled, and skipping one is faster than a conflict.
  const isUnticked = sql`not exists (select 1 from clearances
    where transactionSequence = entries.sequence and accountId = ${account.id})`;
  await insertClearances(
    context,
    account,
    reconciliation.date,
    reconciliation.number > 1 ? isUnticked : sql`true`,
  );
}

/** The total of the ticks that `reconciliation` and those before it count. The account must have no stale tick. */
export async function getClearedTotal(
  context: WriteContext,
  { accountId, number, date }: Reconciliation,
): Promise<Money> {
  const { total } = await context.database
    .selectFrom('clearances')
    .select(sql<Money>`total(netAmount)`.as('total'))
    .where('accountId', '=', accountId)
    .where(sql<boolean>`(reconciliationNumber < ${number} or clearedDate <= ${date})`)
    .executeTakeFirstOrThrow();
  return total;
}

/** Moves the ticks that cleared after the date of `reconciliation` to the next one. */
export async function deferLaterClearances(
  context: WriteContext,
  { accountId, number, date }: Reconciliation,
): Promise<void> {
  await context.database
    .updateTable('clearances')
    .set({ reconciliationNumber: number + 1 })
    .where('reconciliationNumber', '=', number)
    .where('clearedDate', '>', date)
    .where('accountId', '=', accountId)
    .execute();
}

/** Makes the ticks of `reconciliation`, and those set since, the ticks of one unfinished reconciliation. */
export async function releaseClearances(
  context: WriteContext,
  account: Account,
  reconciliation: Reconciliation,
): Promise<void> {
  if (isCountedAccount(account)) await deleteClearances(context, reconciliation);
  await context.database
    .updateTable('clearances')
    .set({ reconciliationNumber: reconciliation.number })
    .where('reconciliationNumber', '>', reconciliation.number)
    .where('accountId', '=', account.id)
    .execute();
}
