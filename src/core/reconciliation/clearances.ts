import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';

import {
  buildEntryConditions,
  isCountedAccount,
  type ReconciledAccount,
  selectEntries,
  selectNextNumber,
} from './account-entries';
import { requireDraft } from './drafts';

export interface SetClearedInput {
  accountId: string;
  /** Absent for every transaction that the reconciliation lists. */
  transactionSequence?: number;
  isCleared: boolean;
}

/**
 * Ticks the due entries of `account` that meet `condition`, as cleared no later than `date`. A reconciled entry
 * and one that is already ticked for `date` do not change. Returns the count of the others.
 */
export async function insertClearances(
  context: WriteContext,
  account: ReconciledAccount,
  date: CalendarDate,
  condition: RawBuilder<unknown>,
): Promise<number> {
  const { isDue } = buildEntryConditions(account, date);
  // An upsert, because a SELECT that reads `clearances` would be copied to a temporary table first.
  const { numInsertedOrUpdatedRows } = await context.database
    .insertInto('clearances')
    .columns(['transactionSequence', 'accountId', 'netAmount', 'clearedDate', 'reconciliationNumber'])
    .expression(
      sql`select entries.sequence, ${account.id}, entries.netAmount,
          iif(entries.date < ${date}, entries.date, ${date}), ${selectNextNumber(account.id)}
        from ${selectEntries(account)} where ${condition} and ${isDue}`,
    )
    .onConflict((conflict) =>
      conflict
        .doUpdateSet(({ ref }) => ({
          netAmount: ref('excluded.netAmount'),
          clearedDate: ref('excluded.clearedDate'),
          reconciliationNumber: ref('excluded.reconciliationNumber'),
          importBatchId: null,
        }))
        .where(
          sql<boolean>`netAmount != excluded.netAmount
            or (reconciliationNumber = excluded.reconciliationNumber and clearedDate > ${date})`,
        ),
    )
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

async function tickEntries(
  context: WriteContext,
  accountId: string,
  condition: RawBuilder<boolean>,
): Promise<number> {
  const { account, draft } = await requireDraft(context, accountId);
  // Cash gets its ticks when the count is finished.
  return isCountedAccount(account) ? 0 : insertClearances(context, account, draft.date, condition);
}

async function untickEntries(
  context: WriteContext,
  accountId: string,
  condition: RawBuilder<boolean>,
): Promise<void> {
  const { draft } = await requireDraft(context, accountId);
  await context.database
    .deleteFrom('clearances')
    .where(condition)
    .where('accountId', '=', accountId)
    .where('reconciliationNumber', '=', selectNextNumber(accountId))
    .where('clearedDate', '<=', draft.date)
    .execute();
}

/** Ticks or unticks transactions in the unfinished reconciliation. Reconciled transactions never change. */
export function setCleared(
  context: CoreContext,
  { accountId, transactionSequence, isCleared }: SetClearedInput,
): Promise<Result<void>> {
  const matchSequence = (column: string): RawBuilder<boolean> =>
    transactionSequence === undefined ? sql`true` : sql`${sql.ref(column)} = ${transactionSequence}`;
  return runWrite(context, async (writeContext) => {
    if (isCleared) await tickEntries(writeContext, accountId, matchSequence('entries.sequence'));
    else await untickEntries(writeContext, accountId, matchSequence('clearances.transactionSequence'));
  });
}

/** Ticks the listed transactions that were entered after the one with the sequence `afterSequence`. */
export function tickLaterEntries(
  context: CoreContext,
  { accountId, afterSequence }: { accountId: string; afterSequence: number },
): Promise<Result<number>> {
  return runWrite(context, (writeContext) =>
    tickEntries(writeContext, accountId, sql`entries.sequence > ${afterSequence}`),
  );
}
