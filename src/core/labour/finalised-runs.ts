import { sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { rejectInput } from '@/core/common/result';
import type { PayrollRun } from '@/db/tables/labour';

/** True when no finalised or paid run includes the `date` column of the enclosing query. */
export const IS_OPEN_DATE = sql<boolean>`not exists (
  select 1 from payrollRuns where payrollRuns.status != 'draft' and date between periodStart and periodEnd
)`;

/** Returns the finalised or paid run whose period includes `date`. */
export async function findFinalisedRun(context: CoreContext, date: CalendarDate): Promise<PayrollRun | null> {
  const run = await context.database
    .selectFrom('payrollRuns')
    .selectAll()
    .where('status', '!=', 'draft')
    .where('periodStart', '<=', date)
    .where('periodEnd', '>=', date)
    .executeTakeFirst();
  return run ?? null;
}

/** Rejects the input at the field `date` when a finalised or paid run includes `date`. */
export async function requireOpenDate(context: CoreContext, date: CalendarDate): Promise<void> {
  const run = await findFinalisedRun(context, date);
  if (!run) return;
  rejectInput({
    code: 'dateFinalised',
    field: 'date',
    params: { start: run.periodStart, end: run.periodEnd },
  });
}
