import { sql } from 'kysely';

import { addDays, type CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import type { AttendanceStatus, PayrollRun } from '@/db/tables/labour';

import type { PayRate } from './calculate-pay';
import { selectRateIntervals } from './earnings';
import { findFinalisedRun } from './finalised-runs';

export interface AttendanceMark {
  /** Null while the worker is unmarked. */
  status: AttendanceStatus | null;
  overtimeMinutes: number;
  zoneId: string | null;
}

export interface SheetWorker {
  personId: string;
  label: string;
  homeZoneId: string | null;
  /** True for an active worker who has joined by the date, and who is therefore listed while unmarked. */
  isExpected: boolean;
  rate: PayRate | null;
  savedMark: AttendanceMark | null;
  previousDayStatus: AttendanceStatus | null;
}

export interface AttendanceDay {
  date: CalendarDate;
  /** The run that makes the date read-only. */
  finalisedRun: PayrollRun | null;
  /** The active workers of all zones and everyone else who is marked on the date, in name order. */
  workers: SheetWorker[];
}

export async function getAttendanceDay(context: CoreContext, date: CalendarDate): Promise<AttendanceDay> {
  const isListed = sql<boolean>`(isWorker and not isArchived)
    or id in (select personId from attendance where date = ${date})`;
  const rows = await context.database
    .selectFrom(selectRateIntervals({ start: date, end: date }, isListed).as('rates'))
    .innerJoin('people', 'people.id', 'rates.personId')
    .leftJoin('attendance as saved', (join) =>
      join.onRef('saved.personId', '=', 'people.id').on('saved.date', '=', date),
    )
    .leftJoin('attendance as previous', (join) =>
      join.onRef('previous.personId', '=', 'people.id').on('previous.date', '=', addDays(date, -1)),
    )
    .select(['rates.personId', selectPersonLabel().as('label'), 'people.zoneId as homeZoneId'])
    .select(['isWorker', 'isArchived', 'joinDate', 'dailyWage', 'overtimeRate'])
    .select(['saved.status', 'saved.overtimeMinutes', 'saved.zoneId', 'previous.status as previousDayStatus'])
    .orderBy('nameKey')
    .orderBy('disambiguationLabel')
    .execute();

  const workers = rows.map(({ status, zoneId, dailyWage, overtimeRate, ...row }) => ({
    personId: row.personId,
    label: row.label,
    homeZoneId: row.homeZoneId,
    isExpected: row.isWorker && !row.isArchived && (row.joinDate ?? date) <= date,
    rate: dailyWage === null ? null : { dailyWage, overtimeRate: overtimeRate ?? 0 },
    savedMark: status && { status, overtimeMinutes: row.overtimeMinutes ?? 0, zoneId },
    previousDayStatus: row.previousDayStatus,
  }));
  return { date, finalisedRun: await findFinalisedRun(context, date), workers };
}
