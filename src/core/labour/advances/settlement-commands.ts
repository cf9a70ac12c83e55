import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { defineChoice, requireValidInput } from '@/core/common/validation';
import type { SaveOutcome, SaveTransactionInput } from '@/core/ledger/transaction-commands';
import { insertRows } from '@/db/insert-rows';
import type { RecordStatus } from '@/db/tables/ledger';

import { getStatusAction } from '../audited-records';
import { setTransactionStatus } from '../owned-transactions';
import { allocateRecoveries, type Allocation } from './allocate-recoveries';
import { listOutstandingAdvances, sumOutstanding } from './outstanding-advances';
import { requireSettlement, type Settlement, SETTLEMENT_KINDS, type SettlementKind } from './settlements';
import { resolveEntryAllocation, workerEntrySchema, writeEntryTransaction } from './worker-entry';

const settlementSchema = workerEntrySchema.shape({ kind: defineChoice(SETTLEMENT_KINDS) });

/** A repayment needs `accountId`. With `id`, only the named fields change. */
export interface SettlementInput extends SaveTransactionInput {
  id?: string;
  kind?: SettlementKind;
  /** The advance to reduce first. The rest is taken from the others, oldest first. */
  advanceId?: string;
}

type SettlementFields = Omit<Settlement, 'advanceIds'>;

/** Splits `settlement` over the advances dated on or before it, starting with `preferredIds`. */
async function allocateSettlement(
  context: WriteContext,
  { id, personId, date, amount }: SettlementFields,
  preferredIds: (string | undefined)[],
): Promise<Allocation[]> {
  const filter = { personId, latestDate: date, excludedSettlementId: id };
  const advances = await listOutstandingAdvances(context, filter);
  const outstandingAmount = sumOutstanding(advances);
  if (amount > outstandingAmount) {
    rejectInput({ code: 'exceedsOutstanding', field: 'amount', params: { amount: outstandingAmount, date } });
  }
  const orderedAdvances = [
    ...advances.filter((advance) => preferredIds.includes(advance.id)),
    ...advances.filter((advance) => !preferredIds.includes(advance.id)),
  ];
  // An instalment limits payroll only.
  return allocateRecoveries(
    amount,
    orderedAdvances.map((advance) => ({ ...advance, instalment: null })),
  );
}

async function replaceRecoveries(
  context: WriteContext,
  { id: settlementId, ...fields }: SettlementFields,
  allocations: Allocation[],
): Promise<void> {
  await context.database.deleteFrom('advanceRecoveries').where('settlementId', '=', settlementId).execute();
  const rows = allocations.map((allocation) => ({
    ...fields,
    ...allocation,
    id: context.generateId(),
    settlementId,
    payrollLineId: null,
  }));
  await insertRows(context.database, 'advanceRecoveries', rows);
}

/** The outcome's `id` is the settlement's. */
export async function writeSettlement(context: WriteContext, input: SettlementInput): Promise<SaveOutcome> {
  const existing = input.id ? await requireSettlement(context, input.id) : null;
  if (existing?.status === 'void') rejectInput({ code: 'recordVoid' });
  const values = requireValidInput(context, settlementSchema, { ...existing, ...input });
  if (existing && values.kind !== existing.kind) rejectInput({ code: 'invalidValue', field: 'kind' });
  const settlement: SettlementFields = {
    id: existing?.id ?? context.generateId(),
    transactionId: existing?.transactionId ?? null,
    status: 'active',
    createdAt: existing?.createdAt ?? context.clock.now().toISOString(),
    ...values,
    ...(await resolveEntryAllocation(context, values.personId, input, existing)),
  };
  const allocations = await allocateSettlement(
    context,
    settlement,
    existing?.advanceIds ?? [input.advanceId],
  );

  if (settlement.kind === 'repayment') {
    const outcome = await writeEntryTransaction(context, { source: 'repayment', entry: settlement, input });
    if (outcome.status === 'duplicate') return outcome;
    settlement.transactionId = outcome.id;
  }
  await replaceRecoveries(context, settlement, allocations);
  await writeAuditEntries(context, [
    {
      entityType: 'advanceRecoveries',
      entityId: settlement.id,
      action: existing ? 'update' : 'create',
      before: existing ?? undefined,
      after: settlement,
    },
  ]);
  return { status: 'saved', id: settlement.id };
}

/** Adds a repayment or a write-off, or edits the one with `input.id`. */
export function saveSettlement(context: CoreContext, input: SettlementInput): Promise<Result<SaveOutcome>> {
  return runWrite(context, (writeContext) => writeSettlement(writeContext, input));
}

export async function writeSettlementStatus(
  context: WriteContext,
  id: string,
  status: RecordStatus,
): Promise<void> {
  const { advanceIds, ...before } = await requireSettlement(context, id);
  if (before.status === status) return;
  if (status === 'void') {
    const query = context.database.updateTable('advanceRecoveries').set({ status });
    await query.where('settlementId', '=', id).execute();
  } else {
    // Its advances may have been recovered, voided or edited since.
    const allocations = await allocateSettlement(context, before, advanceIds);
    await replaceRecoveries(context, { ...before, status }, allocations);
  }
  await setTransactionStatus(context, before.transactionId, status);
  await writeAuditEntries(context, [
    {
      entityType: 'advanceRecoveries',
      entityId: id,
      action: getStatusAction(status),
      before,
      after: { status },
    },
  ]);
}

export function voidSettlement(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, (writeContext) => writeSettlementStatus(writeContext, id, 'void'));
}

export function restoreSettlement(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, (writeContext) => writeSettlementStatus(writeContext, id, 'active'));
}
