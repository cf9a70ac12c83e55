import type { CoreContext } from '@/core/common/context';
import { groupBy } from '@/core/common/group-by';
import { type Money, sumMoney } from '@/core/common/money';
import type { AppError } from '@/core/common/result';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import type { PayrollRun } from '@/db/tables/labour';

import type { Allocation } from '../advances/allocate-recoveries';
import { requireRecord } from '../audited-records';
import type { LineFigures } from './calculate-line';
import { calculateDraftLines } from './draft-lines';
import { findFinalisationError, getLastFinalisationIndex, getRunPeriod } from './run-commands';
import { listUnmarkedDays, type UnmarkedDay } from './run-list';

export interface RunLine extends LineFigures {
  /** Null in a draft, whose lines are not stored. */
  id: string | null;
  personId: string;
  personName: string;
  hasWage: boolean;
  recoveries: Allocation[];
  /** The active payment and its account's name. */
  transactionId: string | null;
  accountName: string | null;
}

export interface RunDetails {
  run: PayrollRun;
  /** In name order. */
  lines: RunLine[];
  totals: Record<'gross' | 'advances' | 'net', Money>;
  /** Empty unless the run is a draft. */
  unmarkedDays: UnmarkedDay[];
  /** Why a draft cannot be finalised now. */
  finalisationError: AppError | null;
  canReopen: boolean;
}

async function listDraftLines(context: CoreContext, run: PayrollRun, personId?: string): Promise<RunLine[]> {
  const lines = await calculateDraftLines(context, getRunPeriod(run), personId);
  return lines.map(({ figures, ...line }) => ({
    ...line,
    ...figures,
    id: null,
    transactionId: null,
    accountName: null,
  }));
}

async function listStoredLines(context: CoreContext, run: PayrollRun, personId?: string): Promise<RunLine[]> {
  const runLines = context.database.selectFrom('payrollLines').where('payrollRunId', '=', run.id);
  const selectedLines = personId ? runLines.where('payrollLines.personId', '=', personId) : runLines;
  const lines = await selectedLines
    .innerJoin('people', 'people.id', 'payrollLines.personId')
    .leftJoin('transactions', 'transactions.id', 'payrollLines.transactionId')
    .leftJoin('accounts', 'accounts.id', 'transactions.accountId')
    .selectAll('payrollLines')
    .select([selectPersonLabel().as('personName'), 'accounts.name as accountName'])
    .orderBy('people.nameKey')
    .execute();
  const recoveries = await selectedLines
    .innerJoin('advanceRecoveries', 'payrollLineId', 'payrollLines.id')
    .select(['payrollLineId', 'advanceId', 'amount'])
    .execute();
  const recoveriesByLineId = groupBy(recoveries, ({ payrollLineId }) => payrollLineId);
  return lines.map((line) => ({ ...line, hasWage: true, recoveries: recoveriesByLineId.get(line.id) ?? [] }));
}

/** Returns the lines of all workers or of `personId`. Those of a draft are calculated on every call. */
export function listRunLines(context: CoreContext, run: PayrollRun, personId?: string): Promise<RunLine[]> {
  return (run.status === 'draft' ? listDraftLines : listStoredLines)(context, run, personId);
}

export async function getRunDetails(context: CoreContext, id: string): Promise<RunDetails> {
  const run = await requireRecord(context, 'payrollRuns', id);
  const lines = await listRunLines(context, run);
  const isDraft = run.status === 'draft';
  return {
    run,
    lines,
    totals: {
      gross: sumMoney(lines.map(({ gross }) => gross)),
      advances: sumMoney(lines.map(({ advances }) => advances)),
      net: sumMoney(lines.map(({ net }) => net)),
    },
    unmarkedDays: isDraft ? await listUnmarkedDays(context, getRunPeriod(run)) : [],
    finalisationError: isDraft ? findFinalisationError(context, run, lines) : null,
    canReopen:
      run.status === 'finalised' && run.finalisationIndex === (await getLastFinalisationIndex(context)),
  };
}
