import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { insertRows } from '@/db/insert-rows';

import type { DraftMarks } from './attendance-sheet';

export interface AttendanceDraft {
  /** The date of `marks`; null while there are none. */
  date: CalendarDate | null;
  marks: DraftMarks;
}

/** Replaces the stored draft. A draft counts in no figure, so it is not audited. */
export function storeAttendanceDraft(
  context: CoreContext,
  { date, marks }: AttendanceDraft,
): Promise<Result<void>> {
  const rows = date ? [...marks].map(([personId, mark]) => ({ personId, date, ...mark })) : [];
  return runWrite(context, async ({ database }) => {
    await database.deleteFrom('attendanceDraftMarks').execute();
    await insertRows(database, 'attendanceDraftMarks', rows);
  });
}

/** Omits the mark of a deleted person, and gives no zone to a mark whose zone was deleted. */
export async function loadAttendanceDraft({ database }: CoreContext): Promise<AttendanceDraft> {
  const rows = await database
    .selectFrom('attendanceDraftMarks as marks')
    .innerJoin('people', 'people.id', 'marks.personId')
    .leftJoin('zones', 'zones.id', 'marks.zoneId')
    .select(['personId', 'date', 'status', 'overtimeMinutes', 'zones.id as zoneId'])
    .execute();
  return {
    date: rows[0]?.date ?? null,
    marks: new Map(
      rows.map(({ personId, status, overtimeMinutes, zoneId }) => [
        personId,
        { status, overtimeMinutes, zoneId },
      ]),
    ),
  };
}
