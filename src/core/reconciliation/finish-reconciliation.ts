import { sql } from 'kysely';

import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { type Money, sumMoney } from '@/core/common/money';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { validateTransaction } from '@/core/ledger/validate-transaction';
import { buildTransaction, insertTransactions, markTransactionsVoid } from '@/core/ledger/write-transactions';
import { requireMaster } from '@/core/masters/master-records';
import { getSystemCategory } from '@/core/masters/system-categories';
import type { Account } from '@/db/tables/masters';
import type { Reconciliation } from '@/db/tables/reconciliation';

import { insertClearances } from './clearances';
import {
  deleteDraft,
  findLastReconciliation,
  requireDraft,
  validateStatedBalance,
  writeDraft,
} from './drafts';
import { releaseClearances, settleClearances } from './reconciled-clearances';

export interface FinishReconciliationInput {
  accountId: string;
  /** The difference that the user agreed to record. It must equal the current difference. */
  adjustment?: Money;
}

async function insertAdjustment(
  context: WriteContext,
  account: Account,
  { id, date }: Reconciliation,
  difference: Money,
): Promise<void> {
  const category = await getSystemCategory(
    context,
    difference > 0 ? 'adjustmentIncome' : 'adjustmentExpense',
  );
  const fields = await validateTransaction(context, {
    type: category.appliesTo,
    date,
    amount: Math.abs(difference),
    accountId: account.id,
    categoryId: category.id,
  });
  const record = buildTransaction(context, fields, { source: 'reconciliation', sourceRef: id });
  await insertTransactions(context, [record]);
  const isAdjustment = sql`entries.sequence = (select sequence from transactions where id = ${record.id})`;
  await insertClearances(context, account, date, isAdjustment);
}

export function finishReconciliation(
  context: CoreContext,
  { accountId, adjustment = 0 }: FinishReconciliationInput,
): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const { account, draft } = await requireDraft(writeContext, accountId);
    const reconciliation: Reconciliation = {
      ...(await validateStatedBalance(writeContext, draft)),
      id: context.generateId(),
      number: ((await findLastReconciliation(writeContext, accountId))?.number ?? 0) + 1,
      createdAt: context.clock.now().toISOString(),
    };

    const clearedTotal = await settleClearances(writeContext, account, reconciliation);
    const difference = sumMoney([draft.balance, -account.openingBalance, -clearedTotal]);
    if (difference !== adjustment) {
      rejectInput({ code: 'differenceChanged', params: { amount: Math.abs(difference) } });
    }

    if (difference !== 0) await insertAdjustment(writeContext, account, reconciliation, difference);
    await writeContext.database.insertInto('reconciliations').values(reconciliation).execute();
    await deleteDraft(writeContext, accountId);
    await writeAuditEntries(writeContext, [
      { entityType: 'reconciliations', entityId: reconciliation.id, action: 'create', after: reconciliation },
    ]);
  });
}

/** Reopens the last reconciliation of the account with its ticks, and voids its adjustment. */
export function undoLastReconciliation(context: CoreContext, accountId: string): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const { database } = writeContext;
    const account = await requireMaster(writeContext, 'accounts', accountId);
    const last = (await findLastReconciliation(writeContext, accountId)) ?? rejectInput({ code: 'notFound' });

    const adjustments = database.selectFrom('transactions').selectAll().where('sourceRef', '=', last.id);
    await markTransactionsVoid(writeContext, await adjustments.execute());
    await releaseClearances(writeContext, account, last);
    await database.deleteFrom('reconciliations').where('id', '=', last.id).execute();
    await writeDraft(writeContext, {
      accountId,
      date: last.date,
      balance: last.balance,
      importBatchId: null,
    });
    await writeAuditEntries(writeContext, [
      { entityType: 'reconciliations', entityId: last.id, action: 'delete', before: last },
    ]);
  });
}
