import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';

import { buildEntryConditions, type ReconciledAccount, selectAccountEntries } from './account-entries';
import { requireDraft } from './drafts';

export interface SetClearedInput {
  accountId: string;
  /** Absent for every transaction that the reconciliation lists. */
  transactionSequence?: number;
  isCleared: boolean;
}

/** Ticks the entries of `account` that meet `condition`, as cleared no later than `date`. Returns their count. */
export async function insertClearances(
  context: WriteContext,
  account: ReconciledAccount,
  date: CalendarDate,
  condition: RawBuilder<unknown>,
): Promise<number> {
  const { numInsertedOrUpdatedRows } = await context.database
    .replaceInto('clearances')
    .columns(['transactionSequence', 'accountId', 'netAmount', 'clearedDate'])
    .expression(
      sql`select entries.sequence, ${account.id}, entries.netAmount, min(entries.date, ${date})
        from ${selectAccountEntries(account)} where ${condition}`,
    )
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

/** Ticks or unticks transactions in the unfinished reconciliation. Reconciled transactions never change. */
export function setCleared(context: CoreContext, input: SetClearedInput): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const { account, draft } = await requireDraft(writeContext, input.accountId);
    const { isListed, isCleared } = buildEntryConditions(account, draft.date);
    const isSelected =
      input.transactionSequence === undefined
        ? isListed
        : sql`entries.sequence = ${input.transactionSequence} and ${isListed}`;
    if (input.isCleared) {
      await insertClearances(writeContext, account, draft.date, sql`${isSelected} and not ${isCleared}`);
      return;
    }
    await sql`
      delete from clearances where accountId = ${account.id} and transactionSequence in (
        select entries.sequence from ${selectAccountEntries(account)} where ${isSelected} and ${isCleared}
      )
    `.execute(writeContext.database);
  });
}

/** Ticks the listed transactions that were entered after the one with the sequence `afterSequence`. */
export function tickLaterEntries(
  context: CoreContext,
  { accountId, afterSequence }: { accountId: string; afterSequence: number },
): Promise<Result<number>> {
  return runWrite(context, async (writeContext) => {
    const { account, draft } = await requireDraft(writeContext, accountId);
    const { isListed, isCleared } = buildEntryConditions(account, draft.date);
    const condition = sql`entries.sequence > ${afterSequence} and ${isListed} and not ${isCleared}`;
    return insertClearances(writeContext, account, draft.date, condition);
  });
}
