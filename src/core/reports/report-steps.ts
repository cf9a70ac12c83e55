import { type RawBuilder, sql } from 'kysely';

import { addDays, type CalendarDate, countDaysBetween } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { processInChunks, type ProgressListener, scaleProgress } from '@/core/common/progress';

// A long report is read in steps. Between them it reports progress, and other queries can use the database.

export interface ProgressContext extends CoreContext {
  /** Called after each step. An error that it throws ends the build. */
  onProgress?: ProgressListener;
}

const ATTENDANCE_DAYS_PER_STEP = 20_000;
const MIN_WORKERS_PER_STEP = 5;
const MAX_WORKERS_PER_STEP = 250;

/** Returns `context` for a stage of a build that spans `startPercent` to `endPercent` of its progress. */
export function createStageContext(
  context: ProgressContext,
  startPercent: number,
  endPercent: number,
): ProgressContext {
  return { ...context, onProgress: scaleProgress(startPercent, endPercent, context.onProgress) };
}

/** Calls `processItem` on each of `items` as one step. */
export function processSteps<Item>(
  context: ProgressContext,
  items: Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  return processInChunks(items, 1, ([item]) => processItem(item as Item), context.onProgress);
}

/** Splits `range` into periods that each end with the day of their transaction number `transactionCount`. */
export async function listLedgerPeriods(
  context: CoreContext,
  range: DateRange,
  transactionCount: number,
): Promise<DateRange[]> {
  const selectEnd = (isAfterStart: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select date from transactions where ${isAfterStart} and date < ${range.end}
    order by date limit 1 offset ${transactionCount - 1})`;
  const { rows } = await sql<{ endDate: CalendarDate }>`
    with recursive periods (endDate) as (
      select ${selectEnd(sql`date >= ${range.start}`)}
      union all
      select ${selectEnd(sql`date > periods.endDate`)} from periods where endDate is not null
    )
    select endDate from periods where endDate is not null order by endDate
  `.execute(context.database);
  const ends = rows.map(({ endDate }) => endDate);
  const starts = [range.start, ...ends.map((end) => addDays(end, 1))];
  return starts.map((start, index) => ({ start, end: ends[index] ?? range.end }));
}

/** Calls `processWorkers` on the people with attendance in `range`, or on `personId` alone, in name order. */
export async function processAttendingWorkers(
  context: ProgressContext,
  range: DateRange,
  personId: string | undefined,
  processWorkers: (personIds: string[]) => Promise<void>,
): Promise<void> {
  const workers = await context.database
    .selectFrom('people')
    .select('id')
    .where(
      sql<boolean>`exists (select 1 from attendance
        where personId = people.id and date between ${range.start} and ${range.end})`,
    )
    .$if(personId !== undefined, (query) => query.where('id', '=', personId as string))
    .orderBy('nameKey')
    .orderBy('disambiguationLabel')
    .execute();
  const workersPerStep = Math.floor(
    ATTENDANCE_DAYS_PER_STEP / (countDaysBetween(range.start, range.end) + 1),
  );
  await processInChunks(
    workers.map(({ id }) => id),
    Math.min(Math.max(workersPerStep, MIN_WORKERS_PER_STEP), MAX_WORKERS_PER_STEP),
    processWorkers,
    context.onProgress,
  );
}
