import { object } from 'yup';

import type { CoreContext, WriteContext } from '@/core/common/context';
import {
  defineAmount,
  defineEntryDate,
  defineOptionalText,
  defineRequiredId,
  MAX_NOTE_LENGTH,
} from '@/core/common/validation';
import type { SaveOutcome, SaveTransactionInput } from '@/core/ledger/transaction-commands';
import { validateTransaction } from '@/core/ledger/validate-transaction';
import { requireTransaction } from '@/core/ledger/write-transactions';
import { getSystemCategory } from '@/core/masters/system-categories';
import type { Advance, CostAllocation } from '@/db/tables/labour';

import { resolveCostAllocation } from '../cost-allocation';
import { writeOwnedTransaction } from '../owned-transactions';

/** The fields that an advance, a repayment and a write-off share with each other and with their transaction. */
export type WorkerEntry = Pick<Advance, 'personId' | 'date' | 'amount' | 'note' | keyof CostAllocation>;

export const workerEntrySchema = object({
  amount: defineAmount(),
  personId: defineRequiredId(),
  date: defineEntryDate(),
  note: defineOptionalText(MAX_NOTE_LENGTH),
});

const CATEGORY_KEYS = { advance: 'labourAdvance', repayment: 'advanceRepaid' } as const;

/** An edit keeps the allocation of `before` where `input` names none, unless the worker changes. */
export function resolveEntryAllocation(
  context: CoreContext,
  personId: string,
  input: Partial<CostAllocation>,
  before: WorkerEntry | null,
): Promise<CostAllocation> {
  const previous = before?.personId === personId ? before : null;
  const { zoneId = previous?.zoneId, costCentreId = previous?.costCentreId } = input;
  return resolveCostAllocation(context, personId, { zoneId, costCentreId });
}

interface EntryTransactionWrite {
  source: keyof typeof CATEGORY_KEYS;
  entry: WorkerEntry & { id: string; transactionId: string | null };
  /** Supplies the fields that only the transaction has, such as the account. */
  input: SaveTransactionInput;
}

/** Makes the transaction of `entry` agree with it. The outcome's `id` is the transaction's. */
export async function writeEntryTransaction(
  context: WriteContext,
  { source, entry, input }: EntryTransactionWrite,
): Promise<SaveOutcome> {
  const before = entry.transactionId ? await requireTransaction(context, entry.transactionId) : null;
  const category = await getSystemCategory(context, CATEGORY_KEYS[source]);
  // A worker who has left can still repay, and their zone may have been archived since.
  const { personId, zoneId, costCentreId } = entry;
  const fields = await validateTransaction(
    context,
    { ...before, ...input, ...entry, type: category.appliesTo, categoryId: category.id },
    { ...before, personId, zoneId, costCentreId },
  );
  const origin = { source, sourceRef: entry.id };
  return writeOwnedTransaction(context, { before, fields, origin, allowsDuplicate: input.allowsDuplicate });
}
