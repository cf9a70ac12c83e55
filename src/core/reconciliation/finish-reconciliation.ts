import { sql } from 'kysely';

import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext, WriteContext } from '@/core/common/context';
import type { Money } from '@/core/common/money';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { validateTransaction } from '@/core/ledger/validate-transaction';
import { buildTransaction, insertTransactions, markTransactionsVoid } from '@/core/ledger/write-transactions';
import { requireMaster } from '@/core/masters/master-records';
import { getSystemCategory } from '@/core/masters/system-categories';
import type { Account } from '@/db/tables/masters';
import type { Reconciliation } from '@/db/tables/reconciliation';

import { buildEntryConditions, isCountedAccount, selectAccountEntries } from './account-entries';
import { insertClearances } from './clearances';
import {
  deleteDraft,
  findLastReconciliation,
  requireDraft,
  validateStatedBalance,
  writeDraft,
} from './drafts';
import { summariseDraft } from './reconciliation-summary';

export interface FinishReconciliationInput {
  accountId: string;
  /** The difference that the user agreed to record. It must equal the current difference. */
  adjustment?: Money;
}

type NewReconciliation = Omit<Reconciliation, 'sequence'>;

async function insertAdjustment(
  context: WriteContext,
  account: Account,
  { id, date }: NewReconciliation,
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

async function markClearancesReconciled(
  context: WriteContext,
  account: Account,
  { id, date }: NewReconciliation,
): Promise<void> {
  if (isCountedAccount(account)) {
    await insertClearances(context, account, date, buildEntryConditions(account, date).isCleared);
  }
  // This reconciliation balanced without the ticks that no longer apply. Deleting them makes a transaction that
  // is later restored appear as unreconciled, instead of changing the reconciled balance silently.
  await sql`
    delete from clearances where accountId = ${account.id} and transactionSequence not in (
      select entries.sequence from ${selectAccountEntries(account)} where clearances.netAmount is not null
    )
  `.execute(context.database);
  await context.database
    .updateTable('clearances')
    .set({ reconciliationId: id })
    .where('accountId', '=', account.id)
    .where('reconciliationId', 'is', null)
    .where('clearedDate', '<=', date)
    .execute();
}

export function finishReconciliation(
  context: CoreContext,
  { accountId, adjustment = 0 }: FinishReconciliationInput,
): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const { account, draft } = await requireDraft(writeContext, accountId);
    const values = await validateStatedBalance(writeContext, draft);
    const { difference } = await summariseDraft(writeContext, account, draft);
    if (difference !== adjustment) {
      rejectInput({ code: 'differenceChanged', params: { amount: Math.abs(difference) } });
    }

    const reconciliation = {
      ...values,
      id: context.generateId(),
      createdAt: context.clock.now().toISOString(),
    };
    await writeContext.database.insertInto('reconciliations').values(reconciliation).execute();
    if (difference !== 0) await insertAdjustment(writeContext, account, reconciliation, difference);
    await markClearancesReconciled(writeContext, account, reconciliation);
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
    const releaseClearances = isCountedAccount(account)
      ? database.deleteFrom('clearances').where('reconciliationId', '=', last.id)
      : database
          .updateTable('clearances')
          .set({ reconciliationId: null })
          .where('reconciliationId', '=', last.id);
    await releaseClearances.execute();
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
