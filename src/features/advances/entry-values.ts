import { type CalendarDate, getToday, isCalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { Currency } from '@/core/common/currency';
import { formatMoneyInput } from '@/core/common/money';
import { getOutstandingAmount } from '@/core/labour/advances/outstanding-advances';
import type { WorkerEntry } from '@/core/labour/advances/worker-entry';
import { resolveCostAllocation } from '@/core/labour/cost-allocation';
import { findDefaultAccount } from '@/core/ledger/default-account';
import { requireTransaction } from '@/core/ledger/write-transactions';
import { findMaster } from '@/core/masters/master-records';
import type { AdvanceKind, CostAllocation } from '@/db/tables/labour';
import { parseAmountParam } from '@/features/common/amount-param';

import type { EntryEditorParams } from './advance-hrefs';

/** The values of the advance, repayment, write-off and labour transaction forms. */
export type EntryValues = CostAllocation & {
  personId: string | null;
  amount: string;
  date: CalendarDate;
  accountId: string | null;
  /** Stored on the transaction, so only for an entry that moves money. */
  reference: string | null;
  note: string | null;
  /** The advance form only, like `instalment`. */
  kind?: AdvanceKind;
  instalment?: string;
};

/** `EntryEditorParams` as a route delivers them. */
export type EntryRouteParams = Partial<Record<keyof EntryEditorParams, string>>;

/** True when `params` supply a zone or a cost centre, which then replace the worker's. */
export function hasAllocation({ zoneId, costCentreId }: EntryRouteParams): boolean {
  return Boolean(zoneId ?? costCentreId);
}

/** `personId` is dropped unless that person is a worker or still owes an advance. */
export async function loadNewEntryValues(
  context: CoreContext,
  params: EntryRouteParams,
  currency: Currency,
): Promise<EntryValues> {
  const { personId = '', accountId, amount, date = '', zoneId = null, costCentreId = null } = params;
  const person = await findMaster(context, 'people', personId);
  const isEligible = person && (person.isWorker || (await getOutstandingAmount(context, { personId })) > 0);
  const allocation =
    isEligible && !hasAllocation(params)
      ? await resolveCostAllocation(context, personId)
      : { zoneId, costCentreId };
  return {
    personId: isEligible ? personId : null,
    ...allocation,
    amount: formatMoneyInput(parseAmountParam(amount), currency),
    date: isCalendarDate(date) ? date : getToday(context.clock),
    accountId: accountId ?? (await findDefaultAccount(context))?.id ?? null,
    reference: params.reference ?? null,
    note: params.note ?? null,
  };
}

export async function loadSavedEntryValues(
  context: CoreContext,
  entry: WorkerEntry & { transactionId: string | null },
  currency: Currency,
): Promise<EntryValues> {
  const { personId, date, note, zoneId, costCentreId, transactionId } = entry;
  const transaction = transactionId ? await requireTransaction(context, transactionId) : null;
  return {
    personId,
    amount: formatMoneyInput(entry.amount, currency),
    date,
    accountId: transaction?.accountId ?? null,
    reference: transaction?.reference ?? null,
    note,
    zoneId,
    costCentreId,
  };
}
