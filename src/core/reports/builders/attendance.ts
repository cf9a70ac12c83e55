import { type RawBuilder, sql } from 'kysely';

import { countDaysBetween, getDateParts, getMonthStart } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type DateRange, listDates } from '@/core/common/date-range';
import { countDays } from '@/core/labour/earnings';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import { selectValues } from '@/db/select-values';

import { splitRange } from '../chart-periods';
import type { ReportCells, ReportColumn, ReportContent, ReportRow, ReportSection } from '../report';
import type { ReportContext, ReportLocale } from '../report-locale';
import { createColumns, createFigure, createReportTarget, createTotalRow, sumColumn } from '../report-parts';
import type { ReportFilters, ReportRequest } from '../report-request';
import { processAttendingWorkers, processSteps } from '../report-steps';
import { requireRowCountWithinLimit } from '../row-limit';

/** The widest muster roll that fits a landscape page. */
const MAX_DAY_COLUMN_COUNT = 31;

interface WorkerAttendance extends ReportCells {
  personId: string;
  /** A JSON object that maps `day<index>` to a status. */
  marks: string;
}

function buildAttendanceCondition(
  { start, end }: DateRange,
  filters: ReportFilters = {},
): RawBuilder<boolean> {
  const conditions = (['personId', 'zoneId', 'costCentreId'] as const)
    .filter((key) => filters[key] !== undefined)
    .map((key) => sql`attendance.${sql.ref(key)} is ${filters[key]}`);
  return sql`${sql.join([sql`attendance.date between ${start} and ${end}`, ...conditions], sql` and `)}`;
}

async function listWorkerAttendance(
  context: CoreContext,
  { range, filters }: ReportRequest,
  { hasMarks = false, personIds }: { hasMarks?: boolean; personIds?: string[] },
): Promise<WorkerAttendance[]> {
  const dayKey = sql`'day' || cast(julianday(date) - julianday(${range.start}) as integer)`;
  // CROSS JOIN fixes the join order: one range scan for each worker, and no sort of the days.
  const { rows } = await sql<WorkerAttendance>`
    select totals.*, presentDays + halfDays / 2.0 as daysWorked
    from (
      select personId, ${selectPersonLabel()} as worker,
        ${countDays('present')} as presentDays, ${countDays('half')} as halfDays,
        ${countDays('absent')} as absentDays, ${countDays('leave')} as leaveDays, sum(overtimeMinutes) as overtime,
        ${hasMarks ? sql`json_group_object(${dayKey}, attendance.status)` : sql`'{}'`} as marks
      from people cross join attendance on attendance.personId = people.id
      where ${buildAttendanceCondition(range, filters)}
        ${personIds ? sql`and people.id in ${selectValues(personIds)}` : sql``}
      group by people.id
    ) as totals join people on people.id = totals.personId
    order by people.nameKey, people.disambiguationLabel
  `.execute(context.database);
  return rows;
}

function createFigures(
  locale: ReportLocale,
  rows: ReportRow[],
  workerCount: number,
): Pick<ReportContent, 'headline' | 'figures'> {
  return {
    headline: createFigure(locale, 'daysWorked', sumColumn(rows, 'daysWorked')),
    figures: [
      createFigure(locale, 'workerCount', workerCount),
      createFigure(locale, 'overtime', sumColumn(rows, 'overtime')),
    ],
  };
}

export async function buildAttendanceSummary(
  context: ReportContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const workers: WorkerAttendance[] = [];
  await processAttendingWorkers(context, request.range, request.filters?.personId, async (personIds) => {
    workers.push(...(await listWorkerAttendance(context, request, { personIds })));
  });
  const rows = workers.map((cells) => ({
    cells,
    target: createReportTarget({
      ...request,
      kind: 'musterRoll',
      filters: { ...request.filters, personId: cells.personId },
    }),
  }));
  const totalFields = [
    'presentDays',
    'halfDays',
    'absentDays',
    'leaveDays',
    'overtime',
    'daysWorked',
  ] as const;
  return {
    ...createFigures(locale, rows, rows.length),
    sections: [
      {
        title: locale.translate('labels.byWorker'),
        layout: 'list',
        columns: createColumns(locale, {
          worker: 'title',
          presentDays: 'phrase',
          halfDays: 'phrase',
          absentDays: 'phrase',
          leaveDays: 'phrase',
          overtime: 'phrase',
          daysWorked: 'value',
        }),
        rows,
        total: createTotalRow(
          locale,
          rows,
          'worker',
          totalFields,
          createReportTarget({ ...request, kind: 'musterRoll' }),
        ),
      },
    ],
  };
}

/** Returns `range` whole if it fits a page, and otherwise its months from the first attendance to the last. */
async function listMusterRanges(
  context: CoreContext,
  { range, filters }: ReportRequest,
): Promise<DateRange[]> {
  if (countDaysBetween(range.start, range.end) < MAX_DAY_COLUMN_COUNT) return [range];
  const { firstDate, lastDate } = await context.database
    .selectFrom('attendance')
    .select(({ fn }) => [fn.min('date').as('firstDate'), fn.max('date').as('lastDate')])
    .where(buildAttendanceCondition(range, filters))
    .executeTakeFirstOrThrow();
  const months = splitRange(range, (start) => getMonthStart(start, 1));
  return months.filter(({ start, end }) => start <= lastDate && end >= firstDate);
}

function createMusterSection(
  locale: ReportLocale,
  range: DateRange,
  workers: WorkerAttendance[],
): ReportSection {
  const dayColumns = listDates(range).map((date, index): ReportColumn => ({
    key: `day${index}`,
    label: String(getDateParts(date).day),
    type: 'mark',
    role: 'mark',
  }));
  const rows = workers.map(({ personId, worker, marks, overtime, daysWorked }): ReportRow => ({
    cells: { ...(JSON.parse(marks) as ReportCells), worker, overtime, daysWorked },
    target: { type: 'worker', id: personId },
  }));
  return {
    title: locale.formatDateRange(range),
    layout: 'list',
    columns: [
      ...createColumns(locale, { worker: 'title' }),
      ...dayColumns,
      ...createColumns(locale, { overtime: 'phrase', daysWorked: 'value' }),
    ],
    rows,
    total: createTotalRow(locale, rows, 'worker', ['overtime', 'daysWorked']),
  };
}

export async function buildMusterRoll(
  context: ReportContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const sections: ReportSection[] = [];
  const personIds = new Set<string>();
  let rowCount = 0;
  await processSteps(context, await listMusterRanges(context, request), async (range) => {
    const workers = await listWorkerAttendance(context, { ...request, range }, { hasMarks: true });
    rowCount += workers.length;
    requireRowCountWithinLimit(rowCount);
    for (const { personId } of workers) personIds.add(personId);
    sections.push(createMusterSection(locale, range, workers));
  });
  return {
    ...createFigures(
      locale,
      sections.flatMap(({ total }) => total ?? []),
      personIds.size,
    ),
    sections,
    note: locale.translate('notes.marks'),
    pageLayout: 'landscape',
  };
}
