import { object } from 'yup';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { defineEntryDate, requireValidInput } from '@/core/common/validation';
import { listMasters } from '@/core/masters/master-records';
import { insertRows } from '@/db/insert-rows';
import { selectValues } from '@/db/select-values';
import { type Attendance, ATTENDANCE_STATUSES, type AttendanceStatus } from '@/db/tables/labour';
import type { Person, Zone } from '@/db/tables/masters';

import { type RecordChange, writeAuditChanges } from './audit-changes';
import { MINUTES_PER_HOUR } from './calculate-pay';
import { requireOpenDate } from './finalised-runs';

const MAX_OVERTIME_HOURS = 12;
export const MAX_OVERTIME_MINUTES = MAX_OVERTIME_HOURS * MINUTES_PER_HOUR;

export interface AttendanceEntry {
  personId: string;
  /** Null removes the worker's mark. */
  status: AttendanceStatus | null;
  overtimeMinutes?: number;
  /** Defaults to the zone of the saved mark, or else to the worker's zone. Null means no zone. */
  zoneId?: string | null;
}

export interface AttendanceInput {
  date: CalendarDate;
  /** Workers without an entry keep their mark. */
  entries: AttendanceEntry[];
}

type Worker = Pick<Person, 'id' | 'isWorker' | 'zoneId'>;

const attendanceDateSchema = object({ date: defineEntryDate() });

export function isWorkedStatus(status: AttendanceStatus | null): boolean {
  return status === 'present' || status === 'half';
}

// Not a yup schema: yup takes longer on Hermes for 500 entries than the whole save may.
function validateEntry({ status, overtimeMinutes = 0 }: AttendanceEntry): void {
  if (status !== null && !ATTENDANCE_STATUSES.includes(status)) {
    rejectInput({ code: 'invalidValue', field: 'status' });
  }
  const field = 'overtimeMinutes';
  if (!Number.isInteger(overtimeMinutes) || overtimeMinutes < 0 || overtimeMinutes > MAX_OVERTIME_MINUTES) {
    rejectInput({ code: 'numberOutOfRange', field, params: { minimum: 0, maximum: MAX_OVERTIME_HOURS } });
  }
  if (overtimeMinutes > 0 && !isWorkedStatus(status)) rejectInput({ code: 'overtimeWithoutWork', field });
}

/** A saved mark keeps its cost centre while it stays in its zone, even if the zone's cost centre has changed. */
function getAllocation(
  entry: AttendanceEntry,
  worker: Worker,
  savedMark: Attendance | undefined,
  zonesById: Map<string, Zone>,
): Pick<Attendance, 'zoneId' | 'costCentreId'> {
  const { zoneId = (savedMark ?? worker).zoneId } = entry;
  if (savedMark?.zoneId === zoneId) return { zoneId, costCentreId: savedMark.costCentreId };
  if (zoneId === null) return { zoneId, costCentreId: null };
  const zone = zonesById.get(zoneId) ?? rejectInput({ code: 'notFound', field: 'zoneId' });
  return { zoneId, costCentreId: zone.currentCostCentreId };
}

async function listChanges(
  context: WriteContext,
  { date, entries }: AttendanceInput,
): Promise<RecordChange<Attendance>[]> {
  const { database } = context;
  const personIds = selectValues(entries.map((entry) => entry.personId));
  const workerQuery = database.selectFrom('people').select(['id', 'isWorker', 'zoneId']);
  const workers = await workerQuery.where('id', 'in', personIds).execute();
  const savedMarks = await database.selectFrom('attendance').selectAll().where('date', '=', date).execute();
  const workersById = new Map(workers.map((worker) => [worker.id, worker]));
  const marksByPersonId = new Map(savedMarks.map((mark) => [mark.personId, mark]));
  const zonesById = new Map((await listMasters(context, 'zones')).map((zone) => [zone.id, zone]));

  return entries.map((entry) => {
    const { personId, status, overtimeMinutes = 0 } = entry;
    const worker = workersById.get(personId) ?? rejectInput({ code: 'notFound', field: 'personId' });
    const before = marksByPersonId.get(personId);
    if (status === null) return { before };
    if (!before && !worker.isWorker) rejectInput({ code: 'notWorker', field: 'personId' });
    const id = before?.id ?? context.generateId();
    const allocation = getAllocation(entry, worker, before, zonesById);
    return { before, after: { id, date, personId, status, overtimeMinutes, ...allocation } };
  });
}

/** Stores the marks of one date with a fixed number of statements. */
async function writeAttendance(context: WriteContext, input: AttendanceInput): Promise<void> {
  const { date, entries } = input;
  const personIds = entries.map((entry) => entry.personId);
  requireValidInput(context, attendanceDateSchema, { date });
  if (new Set(personIds).size < entries.length) rejectInput({ code: 'invalidValue', field: 'personId' });
  entries.forEach(validateEntry);
  await requireOpenDate(context, date);

  const changes = await listChanges(context, input);
  // A draft mark that outlived this write could later overwrite the saved one.
  for (const table of ['attendance', 'attendanceDraftMarks'] as const) {
    await context.database
      .deleteFrom(table)
      .where('date', '=', date)
      .where('personId', 'in', selectValues(personIds))
      .execute();
  }
  const marks = changes.flatMap(({ after }) => after ?? []);
  await insertRows(context.database, 'attendance', marks);
  await writeAuditChanges(context, 'attendance', changes);
}

export function saveAttendance(context: CoreContext, input: AttendanceInput): Promise<Result<void>> {
  return runWrite(context, (writeContext) => writeAttendance(writeContext, input));
}

/** Like `saveAttendance`, without the entries of people who were deleted or lost the worker role after marking. */
export function saveAttendanceDraft(
  context: CoreContext,
  { date, entries }: AttendanceInput,
): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const { database } = writeContext;
    const markedIds = database.selectFrom('attendance').select('personId').where('date', '=', date);
    const people = await database
      .selectFrom('people')
      .select('id')
      .where((builder) => builder('isWorker', '=', true).or('id', 'in', markedIds))
      .execute();
    const personIds = new Set(people.map(({ id }) => id));
    await writeAttendance(writeContext, {
      date,
      entries: entries.filter(({ personId }) => personIds.has(personId)),
    });
  });
}
