import type { CoreContext } from '@/core/common/context';
import type { Money } from '@/core/common/money';
import { rejectInput } from '@/core/common/result';
import type { Advance, ExtraPay, PayrollRun } from '@/db/tables/labour';

import { listAdvanceViews } from '../advances/advance-details';
import { requireRecord } from '../audited-records';
import { type Earnings, listEarnings } from '../earnings';
import { listPeriodExtraPay } from './draft-lines';
import { getRunPeriod } from './run-commands';
import { listRunLines, type RunLine } from './run-details';

/** A line with the records that its figures come from. */
export interface LineDetails {
  run: PayrollRun;
  line: RunLine;
  work: Earnings[];
  extraPay: ExtraPay[];
  deductions: { advance: Advance; amount: Money }[];
}

/** Also exact for a stored line, because finalising locks the attendance, rates and extra pay of its period. */
export async function getLineDetails(
  context: CoreContext,
  runId: string,
  personId: string,
): Promise<LineDetails> {
  const run = await requireRecord(context, 'payrollRuns', runId);
  const [line] = await listRunLines(context, run, personId);
  if (!line) rejectInput({ code: 'notFound' });
  const range = getRunPeriod(run);
  const advances = await listAdvanceViews(context, personId);
  return {
    run,
    line,
    work: await listEarnings(context, { range, personIds: [personId] }),
    extraPay: await listPeriodExtraPay(context, range, personId),
    deductions: line.recoveries.map(({ advanceId, amount }) => ({
      advance: advances.find(({ id }) => id === advanceId) as Advance,
      amount,
    })),
  };
}
