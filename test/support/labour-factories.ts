import { type CalendarDate, getToday } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type DateRange, listDates } from '@/core/common/date-range';
import { unwrapResult } from '@/core/common/result';
import { type ExtraPayInput, saveExtraPay } from '@/core/labour/extra-pay';
import { type AttendanceEntry, saveAttendance } from '@/core/labour/save-attendance';
import { saveWageRate, type WageRateInput } from '@/core/labour/wage-rates';
import { saveWorker, type WorkerInput } from '@/core/labour/workers';

import { createName } from './factories';

/** Defaults to 400.00 a day from 1 January 2026, with no zone. `dailyWage: null` gives a worker with no wage. */
export async function insertWorker(context: CoreContext, input: WorkerInput = {}) {
  const defaults = { name: createName('Worker'), dailyWage: 400_00, effectiveFrom: '2026-01-01' };
  return unwrapResult(await saveWorker(context, { ...defaults, ...input }));
}

export async function insertWageRate(context: CoreContext, input: WageRateInput) {
  unwrapResult(await saveWageRate(context, input));
}

/** Marks one worker on one date or on every date of a range. Defaults to present, in the worker's zone. */
export async function insertAttendance(
  context: CoreContext,
  personId: string,
  dates: CalendarDate | DateRange,
  mark: Partial<AttendanceEntry> = {},
) {
  for (const date of typeof dates === 'string' ? [dates] : listDates(dates)) {
    unwrapResult(
      await saveAttendance(context, { date, entries: [{ personId, status: 'present', ...mark }] }),
    );
  }
}

/** Defaults to a bonus of 100.00, today. */
export async function insertExtraPay(context: CoreContext, input: ExtraPayInput) {
  const defaults = {
    date: getToday(context.clock),
    kind: 'bonus',
    amount: 100_00,
    reason: 'Harvest',
  } as const;
  return unwrapResult(await saveExtraPay(context, { ...defaults, ...input }));
}
