import { getToday } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { type Result, unwrapResult } from '@/core/common/result';
import { type AdvanceInput, saveAdvance } from '@/core/labour/advances/save-advance';
import { saveSettlement, type SettlementInput } from '@/core/labour/advances/settlement-commands';
import { requireSettlement } from '@/core/labour/advances/settlements';
import { requireRecord } from '@/core/labour/audited-records';
import { payPayrollRun, type RunPaymentInput } from '@/core/labour/payroll/payments';
import { finalisePayrollRun, savePayrollRun } from '@/core/labour/payroll/run-commands';
import { getRunDetails } from '@/core/labour/payroll/run-details';
import type { SaveOutcome } from '@/core/ledger/transaction-commands';
import { requireOrganisation } from '@/core/settings/organisation';

function getSavedId(result: Result<SaveOutcome>) {
  const outcome = unwrapResult(result);
  if (outcome.status !== 'saved') throw new Error(`expected status saved, received ${outcome.status}`);
  return outcome.id;
}

async function getEntryDefaults(context: CoreContext) {
  const { defaultAccountId } = await requireOrganisation(context);
  return {
    date: getToday(context.clock),
    amount: 1_000_00,
    accountId: defaultAccountId,
    allowsDuplicate: true,
  };
}

/** Defaults to a cash advance of 1,000.00 from the default account, today. */
export async function insertAdvance(context: CoreContext, input: AdvanceInput) {
  const result = await saveAdvance(context, { kind: 'cash', ...(await getEntryDefaults(context)), ...input });
  return requireRecord(context, 'advances', getSavedId(result));
}

/** Defaults to a repayment of 1,000.00 to the default account, today. */
export async function insertSettlement(context: CoreContext, input: SettlementInput) {
  const defaults = await getEntryDefaults(context);
  const result = await saveSettlement(context, { kind: 'repayment', ...defaults, ...input });
  return requireSettlement(context, getSavedId(result));
}

// The run factories return the run's details: `{ run, lines, totals }`.

export async function insertDraftRun(context: CoreContext, { start, end }: DateRange) {
  const run = unwrapResult(await savePayrollRun(context, { periodStart: start, periodEnd: end }));
  return getRunDetails(context, run.id);
}

export async function insertFinalisedRun(context: CoreContext, period: DateRange) {
  const { run } = await insertDraftRun(context, period);
  unwrapResult(await finalisePayrollRun(context, run.id));
  return getRunDetails(context, run.id);
}

/** Defaults to a payment from the default account on the last day of `period`. */
export async function insertPaidRun(
  context: CoreContext,
  period: DateRange,
  payment: Partial<RunPaymentInput> = {},
) {
  const { run } = await insertFinalisedRun(context, period);
  const { accountId } = await getEntryDefaults(context);
  unwrapResult(
    await payPayrollRun(context, { payrollRunId: run.id, date: period.end, accountId, ...payment }),
  );
  return getRunDetails(context, run.id);
}
