import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import {
  isOwnedByLabour,
  type SaveOutcome,
  type SaveTransactionInput,
  writeCheckedEdit,
} from '@/core/ledger/transaction-commands';
import { validateTransaction } from '@/core/ledger/validate-transaction';
import { requireTransaction } from '@/core/ledger/write-transactions';
import type { RecordStatus, Transaction, TransactionFields } from '@/db/tables/ledger';

import { writeAdvanceStatus } from './advances/advance-lifecycle';
import { getRecoveredAmount } from './advances/outstanding-advances';
import { writeAdvance } from './advances/save-advance';
import { writeSettlement, writeSettlementStatus } from './advances/settlement-commands';
import { requireRecord, updateRecords } from './audited-records';
import { setTransactionStatus } from './owned-transactions';
import { requirePaymentDate } from './payroll/payments';

// The counterparts of the ledger's commands, for a transaction that changes together with its labour record.

type LabourTransaction = Transaction & { sourceRef: string };
type EditInput = SaveTransactionInput & { id: string };

/** Returns the fields that an edit of the labour-owned `transaction` may not change. */
export async function listFixedFields(
  context: CoreContext,
  { source, sourceRef }: Transaction,
): Promise<(keyof TransactionFields)[]> {
  if (source === 'payroll') return ['type', 'categoryId', 'amount', 'personId'];
  const isRecovered = source === 'advance' && (await getRecoveredAmount(context, sourceRef as string)) > 0;
  return isRecovered ? ['type', 'categoryId', 'personId', 'date'] : ['type', 'categoryId'];
}

async function requireLabourTransaction(context: WriteContext, id: string): Promise<LabourTransaction> {
  const transaction = await requireTransaction(context, id);
  if (!isOwnedByLabour(transaction)) {
    throw new RangeError(`id must name a labour-owned transaction, received source ${transaction.source}`);
  }
  return transaction as LabourTransaction;
}

async function editWagePayment(
  context: WriteContext,
  before: LabourTransaction,
  input: EditInput,
): Promise<SaveOutcome> {
  const fields = await validateTransaction(context, { ...before, ...input }, before);
  const line = await requireRecord(context, 'payrollLines', before.sourceRef);
  requirePaymentDate(await requireRecord(context, 'payrollRuns', line.payrollRunId), fields.date);
  return writeCheckedEdit(context, before, fields, input.allowsDuplicate);
}

/** Changes only the fields that `input` names. */
export function updateLabourTransaction(
  context: CoreContext,
  input: EditInput,
): Promise<Result<SaveOutcome>> {
  return runWrite(context, async (writeContext) => {
    const before = await requireLabourTransaction(writeContext, input.id);
    if (before.status === 'void') rejectInput({ code: 'transactionVoid' });
    for (const field of await listFixedFields(writeContext, before)) {
      if (field in input && input[field] !== before[field]) rejectInput({ code: 'fixedByLabour', field });
    }
    if (before.source === 'payroll') return editWagePayment(writeContext, before, input);

    const writeRecord = before.source === 'advance' ? writeAdvance : writeSettlement;
    const outcome = await writeRecord(writeContext, { ...input, id: before.sourceRef });
    return outcome.status === 'saved' ? { status: 'saved', id: before.id } : outcome;
  });
}

/** The line's recoveries stay active: the worker is still owed the same net pay. */
async function writePaymentStatus(
  context: WriteContext,
  payment: LabourTransaction,
  status: RecordStatus,
): Promise<void> {
  const line = await requireRecord(context, 'payrollLines', payment.sourceRef);
  if (status === 'active' && line.transactionId) rejectInput({ code: 'linePaidAgain' });
  await setTransactionStatus(context, payment.id, status);
  await updateRecords(context, 'payrollLines', [line], {
    transactionId: status === 'active' ? payment.id : null,
  });
}

function setLabourTransactionStatus(
  context: CoreContext,
  id: string,
  status: RecordStatus,
): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const transaction = await requireLabourTransaction(writeContext, id);
    const { source, sourceRef } = transaction;
    if (transaction.status === status) return;
    if (source === 'payroll') return writePaymentStatus(writeContext, transaction, status);
    if (source === 'repayment') return writeSettlementStatus(writeContext, sourceRef, status);

    const advance = await requireRecord(writeContext, 'advances', sourceRef);
    if (advance.refundId) rejectInput({ code: 'advanceCancelled' });
    await writeAdvanceStatus(writeContext, sourceRef, status);
  });
}

export function voidLabourTransaction(context: CoreContext, id: string): Promise<Result<void>> {
  return setLabourTransactionStatus(context, id, 'void');
}

export function restoreLabourTransaction(context: CoreContext, id: string): Promise<Result<void>> {
  return setLabourTransactionStatus(context, id, 'active');
}
