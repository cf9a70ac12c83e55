import { object } from 'yup';

import { countDaysBetween, getLatestEntryDate } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { MAX_AMOUNT } from '@/core/common/money';
import { type AppError, rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { defineDate, type InputOf, requireValidInput } from '@/core/common/validation';
import { selectValues } from '@/db/select-values';
import type { AdvanceRecovery, PayrollLine, PayrollRun } from '@/db/tables/labour';

import { deleteRecords, insertRecords, requireRecord, updateRecords } from '../audited-records';
import { calculateDraftLines, type DraftLine } from './draft-lines';

const MAX_PERIOD_DAY_COUNT = 366;

type Period = Pick<PayrollRun, 'periodStart' | 'periodEnd'>;
export type PayrollRunInput = InputOf<Period> & { id?: string };

const periodSchema = object({ periodStart: defineDate(), periodEnd: defineDate() });

export function getRunPeriod({ periodStart, periodEnd }: Period): DateRange {
  return { start: periodStart, end: periodEnd };
}

async function requireDraft(context: WriteContext, id: string): Promise<PayrollRun> {
  const run = await requireRecord(context, 'payrollRuns', id);
  return run.status === 'draft' ? run : rejectInput({ code: 'runNotDraft' });
}

async function validatePeriod(context: WriteContext, input: PayrollRunInput): Promise<Period> {
  const period = requireValidInput(context, periodSchema, input);
  const dayCount = countDaysBetween(period.periodStart, period.periodEnd) + 1;
  if (dayCount < 1) rejectInput({ code: 'periodReversed', field: 'periodEnd' });
  if (dayCount > MAX_PERIOD_DAY_COUNT) {
    rejectInput({ code: 'periodTooLong', field: 'periodEnd', params: { maximum: MAX_PERIOD_DAY_COUNT } });
  }
  const overlappingRun = await context.database
    .selectFrom('payrollRuns')
    .select(['periodStart as start', 'periodEnd as end'])
    .where('id', '!=', input.id ?? '')
    .where('periodStart', '<=', period.periodEnd)
    .where('periodEnd', '>=', period.periodStart)
    .executeTakeFirst();
  if (!overlappingRun) return period;
  const field = overlappingRun.start <= period.periodStart ? 'periodStart' : 'periodEnd';
  return rejectInput({ code: 'periodOverlaps', field, params: { ...overlappingRun } });
}

/** Creates a draft, or changes the period of the draft `input.id`. */
export function savePayrollRun(context: CoreContext, input: PayrollRunInput): Promise<Result<PayrollRun>> {
  return runWrite(context, async (writeContext) => {
    const before = input.id ? await requireDraft(writeContext, input.id) : null;
    const period = await validatePeriod(writeContext, input);
    if (before) {
      await updateRecords(writeContext, 'payrollRuns', [before], period);
      return { ...before, ...period };
    }
    const run: PayrollRun = {
      id: writeContext.generateId(),
      ...period,
      status: 'draft',
      finalisationIndex: null,
      paidDate: null,
      accountId: null,
      createdAt: writeContext.clock.now().toISOString(),
    };
    await insertRecords(writeContext, 'payrollRuns', [run]);
    return run;
  });
}

export function deletePayrollRun(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    await deleteRecords(writeContext, 'payrollRuns', [await requireDraft(writeContext, id)]);
  });
}

/** Returns 0 when no run is finalised. */
export async function getLastFinalisationIndex(context: CoreContext): Promise<number> {
  const { lastIndex } = await context.database
    .selectFrom('payrollRuns')
    .select((builder) => builder.fn.max('finalisationIndex').as('lastIndex'))
    .executeTakeFirstOrThrow();
  return lastIndex ?? 0;
}

export function findFinalisationError(
  context: CoreContext,
  { periodEnd }: Period,
  lines: Pick<DraftLine, 'hasWage' | 'personName'>[],
): AppError | null {
  if (periodEnd > getLatestEntryDate(context.clock)) return { code: 'periodNotOver' };
  if (lines.length === 0) return { code: 'runEmpty' };
  const lineWithoutWage = lines.find(({ hasWage }) => !hasWage);
  return lineWithoutWage ? { code: 'wageMissing', params: { name: lineWithoutWage.personName } } : null;
}

async function insertLines(context: WriteContext, run: PayrollRun, draftLines: DraftLine[]): Promise<void> {
  const recoveryFields = {
    kind: 'payroll',
    date: run.periodEnd,
    settlementId: null,
    transactionId: null,
    zoneId: null,
    costCentreId: null,
    note: null,
    status: 'active',
    createdAt: context.clock.now().toISOString(),
  } as const;
  const lines: PayrollLine[] = [];
  const recoveryRows: AdvanceRecovery[] = [];
  for (const { personId, figures, recoveries } of draftLines) {
    if (figures.gross > MAX_AMOUNT) rejectInput({ code: 'amountTooLarge', params: { amount: MAX_AMOUNT } });
    const payrollLineId = context.generateId();
    lines.push({ id: payrollLineId, payrollRunId: run.id, personId, ...figures, transactionId: null });
    for (const recovery of recoveries) {
      recoveryRows.push({
        id: context.generateId(),
        personId,
        payrollLineId,
        ...recovery,
        ...recoveryFields,
      });
    }
  }
  await insertRecords(context, 'payrollLines', lines);
  await insertRecords(context, 'advanceRecoveries', recoveryRows);
}

/** Stores the lines of a draft and recovers advances from them, oldest advance first. */
export function finalisePayrollRun(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const run = await requireDraft(writeContext, id);
    const lines = await calculateDraftLines(writeContext, getRunPeriod(run));
    const error = findFinalisationError(writeContext, run, lines);
    if (error) rejectInput(error);
    await insertLines(writeContext, run, lines);
    const finalisationIndex = (await getLastFinalisationIndex(writeContext)) + 1;
    await updateRecords(writeContext, 'payrollRuns', [run], { status: 'finalised', finalisationIndex });
  });
}

export function listPayrollLines(context: CoreContext, payrollRunId: string): Promise<PayrollLine[]> {
  const query = context.database.selectFrom('payrollLines').selectAll();
  return query.where('payrollRunId', '=', payrollRunId).execute();
}

/** Returns an unpaid run to draft. A run finalised after it was calculated from its recoveries, and blocks this. */
export function reopenPayrollRun(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const run = await requireRecord(writeContext, 'payrollRuns', id);
    if (run.status === 'draft') return;
    if (run.status === 'paid') rejectInput({ code: 'runPaid' });
    if (run.finalisationIndex !== (await getLastFinalisationIndex(writeContext))) {
      rejectInput({ code: 'laterRunFinalised' });
    }
    const lines = await listPayrollLines(writeContext, id);
    const recoveries = await writeContext.database
      .selectFrom('advanceRecoveries')
      .selectAll()
      .where('payrollLineId', 'in', selectValues(lines.map((line) => line.id)))
      .execute();
    await deleteRecords(writeContext, 'advanceRecoveries', recoveries);
    await deleteRecords(writeContext, 'payrollLines', lines);
    await updateRecords(writeContext, 'payrollRuns', [run], { status: 'draft', finalisationIndex: null });
  });
}
