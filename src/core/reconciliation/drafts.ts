import { object } from 'yup';

import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import {
  defineEntryDate,
  defineRequiredId,
  defineSignedAmount,
  type InputOf,
  requireValidInput,
} from '@/core/common/validation';
import { requireMaster } from '@/core/masters/master-records';
import type { Account } from '@/db/tables/masters';
import type { Reconciliation, ReconciliationDraft, StatedBalance } from '@/db/tables/reconciliation';

import { isCountedAccount } from './account-entries';

const statedBalanceSchema = object({
  accountId: defineRequiredId(),
  date: defineEntryDate(),
  balance: defineSignedAmount(),
});

export async function findLastReconciliation(
  context: CoreContext,
  accountId: string,
): Promise<Reconciliation | null> {
  const query = context.database
    .selectFrom('reconciliations')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('number', 'desc')
    .limit(1);
  return (await query.executeTakeFirst()) ?? null;
}

export async function findDraft(
  context: CoreContext,
  accountId: string,
): Promise<ReconciliationDraft | null> {
  const query = context.database
    .selectFrom('reconciliationDrafts')
    .selectAll()
    .where('accountId', '=', accountId);
  return (await query.executeTakeFirst()) ?? null;
}

/** Returns the account and its draft, or rejects the input when it has none. */
export async function requireDraft(
  context: CoreContext,
  accountId: string,
): Promise<{ account: Account; draft: ReconciliationDraft }> {
  const draft = (await findDraft(context, accountId)) ?? rejectInput({ code: 'notFound' });
  return { account: await requireMaster(context, 'accounts', accountId), draft };
}

/** Replaces the draft of the account. */
export async function writeDraft(context: WriteContext, draft: ReconciliationDraft): Promise<void> {
  await context.database.replaceInto('reconciliationDrafts').values(draft).execute();
}

export async function deleteDraft(context: WriteContext, accountId: string): Promise<void> {
  await context.database.deleteFrom('reconciliationDrafts').where('accountId', '=', accountId).execute();
}

export async function validateStatedBalance(
  context: CoreContext,
  input: InputOf<StatedBalance>,
): Promise<StatedBalance> {
  const values = requireValidInput(context, statedBalanceSchema, input);
  const account = await requireMaster(context, 'accounts', values.accountId);
  const last = await findLastReconciliation(context, account.id);
  if (isCountedAccount(account) && values.balance < 0)
    rejectInput({ code: 'amountNegative', field: 'balance' });
  if (values.date < account.openingDate) {
    rejectInput({ code: 'dateBeforeOpening', field: 'date', params: { date: account.openingDate } });
  }
  if (last && values.date < last.date) {
    rejectInput({ code: 'dateBeforeReconciliation', field: 'date', params: { date: last.date } });
  }
  return values;
}

/** Starts a reconciliation, or changes the date and balance of the unfinished one. Ticks are kept. */
export function startReconciliation(
  context: CoreContext,
  input: InputOf<StatedBalance>,
): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const values = await validateStatedBalance(writeContext, input);
    await writeDraft(writeContext, { ...values, importBatchId: null });
  });
}

/** Discards the date and balance of the unfinished reconciliation. Ticks are kept. */
export function discardReconciliation(context: CoreContext, accountId: string): Promise<Result<void>> {
  return runWrite(context, (writeContext) => deleteDraft(writeContext, accountId));
}
