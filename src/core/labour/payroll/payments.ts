import { sql } from 'kysely';
import { object } from 'yup';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { defineEntryDate, defineRequiredId, requireValidInput } from '@/core/common/validation';
import { buildTransaction, insertTransactions } from '@/core/ledger/write-transactions';
import { requireMaster } from '@/core/masters/master-records';
import { getSystemCategory } from '@/core/masters/system-categories';
import { selectValues } from '@/db/select-values';
import type { CostAllocation, PayrollLine, PayrollRun } from '@/db/tables/labour';

import { requireRecord, updateRecords } from '../audited-records';
import { listPayrollLines } from './run-commands';

export interface PaymentInput {
  date?: CalendarDate | null;
  accountId?: string | null;
}

export interface RunPaymentInput extends PaymentInput {
  payrollRunId: string;
  /** The account of each worker who is not paid from `accountId`. */
  accountIdsByPersonId?: Record<string, string>;
}

interface Payment {
  date: CalendarDate;
  accountId: string;
}

const paymentSchema = object({ date: defineEntryDate(), accountId: defineRequiredId() });

const UNUSED_FIELDS = {
  toAccountId: null,
  subcategoryId: null,
  assetId: null,
  reference: null,
  note: null,
  quantityThousandths: null,
  unit: null,
};

async function requireActiveAccount(context: WriteContext, accountId: string): Promise<void> {
  const { isArchived, name } = await requireMaster(context, 'accounts', accountId, 'accountId');
  if (isArchived) rejectInput({ code: 'masterArchived', field: 'accountId', params: { name } });
}

export function requirePaymentDate({ periodStart }: PayrollRun, date: CalendarDate): void {
  if (date < periodStart)
    rejectInput({ code: 'paidBeforePeriod', field: 'date', params: { date: periodStart } });
}

async function validatePayment(
  context: WriteContext,
  run: PayrollRun,
  input: PaymentInput,
): Promise<Payment> {
  const payment = requireValidInput(context, paymentSchema, input);
  requirePaymentDate(run, payment.date);
  await requireActiveAccount(context, payment.accountId);
  return payment;
}

/** The default allocation of `resolveCostAllocation`, for many workers in one statement. */
async function loadAllocations(
  context: WriteContext,
  personIds: string[],
): Promise<Map<string, CostAllocation>> {
  const rows = await context.database
    .selectFrom('people')
    .leftJoin('zones', 'zones.id', 'people.zoneId')
    .select(['people.id', 'zoneId', 'currentCostCentreId as costCentreId'])
    .where('people.id', 'in', selectValues(personIds))
    .execute();
  return new Map(rows.map(({ id, ...allocation }) => [id, allocation]));
}

/** Creates one Wages expense for each of `lines` that has a net pay and no active payment. */
async function payLines(
  context: WriteContext,
  lines: PayrollLine[],
  { date, accountId }: Payment,
  accountIdsByPersonId: Record<string, string> = {},
): Promise<void> {
  const unpaidLines = lines.filter(isLineUnpaid);
  const category = await getSystemCategory(context, 'wages');
  const allocations = await loadAllocations(
    context,
    unpaidLines.map(({ personId }) => personId),
  );
  const transactions = unpaidLines.map(({ id, personId, net }) =>
    buildTransaction(
      context,
      {
        ...UNUSED_FIELDS,
        ...(allocations.get(personId) as CostAllocation),
        type: 'expense',
        date,
        amount: net,
        accountId: accountIdsByPersonId[personId] ?? accountId,
        categoryId: category.id,
        personId,
      },
      { source: 'payroll', sourceRef: id },
    ),
  );
  await insertTransactions(context, transactions);
  await context.database
    .updateTable('payrollLines')
    .set({
      transactionId: sql`(select id from transactions where sourceRef = payrollLines.id and +status = 'active')`,
    })
    .where('id', 'in', selectValues(unpaidLines.map(({ id }) => id)))
    .execute();
}

export function isLineUnpaid({ net, transactionId }: Pick<PayrollLine, 'net' | 'transactionId'>): boolean {
  return net > 0 && transactionId === null;
}

/** Pays a finalised run. It does nothing for a paid run, so that a repeated call cannot pay twice. */
export function payPayrollRun(context: CoreContext, input: RunPaymentInput): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const run = await requireRecord(writeContext, 'payrollRuns', input.payrollRunId);
    if (run.status === 'paid') return;
    if (run.status === 'draft') rejectInput({ code: 'runNotFinalised' });
    const payment = await validatePayment(writeContext, run, input);
    for (const accountId of new Set(Object.values(input.accountIdsByPersonId ?? {}))) {
      await requireActiveAccount(writeContext, accountId);
    }
    const lines = await listPayrollLines(writeContext, run.id);
    await payLines(writeContext, lines, payment, input.accountIdsByPersonId);
    const { date: paidDate, accountId } = payment;
    await updateRecords(writeContext, 'payrollRuns', [run], { status: 'paid', paidDate, accountId });
  });
}

/** Pays a line of a paid run whose payment was voided. It does nothing for a line with an active payment. */
export function payLineAgain(
  context: CoreContext,
  input: PaymentInput & { payrollLineId: string },
): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const line = await requireRecord(writeContext, 'payrollLines', input.payrollLineId);
    const run = await requireRecord(writeContext, 'payrollRuns', line.payrollRunId);
    if (run.status !== 'paid') rejectInput({ code: 'runNotPaid' });
    await payLines(writeContext, [line], await validatePayment(writeContext, run, input));
  });
}
