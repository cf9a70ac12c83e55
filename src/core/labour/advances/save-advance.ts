import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { defineAmount, defineChoice, type InputOf, requireValidInput } from '@/core/common/validation';
import type { SaveOutcome, SaveTransactionInput } from '@/core/ledger/transaction-commands';
import { type Advance, ADVANCE_KINDS } from '@/db/tables/labour';

import { insertRecords, requireRecord, updateRecords } from '../audited-records';
import { requireWorker } from '../workers';
import { getRecoveredAmount } from './outstanding-advances';
import { resolveEntryAllocation, workerEntrySchema, writeEntryTransaction } from './worker-entry';

const advanceSchema = workerEntrySchema.shape({
  kind: defineChoice(ADVANCE_KINDS),
  instalment: defineAmount().nullable().default(null),
});

/** Kind `cash` needs `accountId`. With `id`, only the named fields change. */
export type AdvanceInput = SaveTransactionInput &
  InputOf<Pick<Advance, 'kind' | 'instalment'>> & { id?: string };

async function requireAllowedEdit(context: WriteContext, before: Advance, after: Advance): Promise<void> {
  if (before.status === 'void') rejectInput({ code: 'recordVoid' });
  if (before.refundId) rejectInput({ code: 'advanceCancelled' });
  if (after.kind !== before.kind) rejectInput({ code: 'invalidValue', field: 'kind' });
  const recoveredAmount = await getRecoveredAmount(context, before.id);
  if (recoveredAmount === 0) return;
  for (const field of ['personId', 'date'] as const) {
    if (after[field] !== before[field]) rejectInput({ code: 'fixedByRecovery', field });
  }
  if (after.amount < recoveredAmount) {
    rejectInput({ code: 'amountBelowRecovered', field: 'amount', params: { amount: recoveredAmount } });
  }
}

/** The outcome's `id` is the advance's. */
export async function writeAdvance(context: WriteContext, input: AdvanceInput): Promise<SaveOutcome> {
  const before = input.id ? await requireRecord(context, 'advances', input.id) : null;
  const values = requireValidInput(context, advanceSchema, { ...before, ...input });
  if (values.personId !== before?.personId) await requireWorker(context, values.personId);
  const advance: Advance = {
    id: context.generateId(),
    transactionId: null,
    refundId: null,
    status: 'active',
    createdAt: context.clock.now().toISOString(),
    ...before,
    ...values,
    ...(await resolveEntryAllocation(context, values.personId, input, before)),
  };
  if (before) await requireAllowedEdit(context, before, advance);

  if (advance.kind === 'cash') {
    const outcome = await writeEntryTransaction(context, { source: 'advance', entry: advance, input });
    if (outcome.status === 'duplicate') return outcome;
    advance.transactionId = outcome.id;
  }
  if (before) await updateRecords(context, 'advances', [before], advance);
  else await insertRecords(context, 'advances', [advance]);
  return { status: 'saved', id: advance.id };
}

/** Adds an advance, or edits the advance `input.id`, together with its transaction. */
export function saveAdvance(context: CoreContext, input: AdvanceInput): Promise<Result<SaveOutcome>> {
  return runWrite(context, (writeContext) => writeAdvance(writeContext, input));
}
