import type { Money } from '@/core/common/money';
import type { AttendanceStatus } from '@/db/tables/labour';

import type { AttendanceMark, SheetWorker } from './attendance-day';
import { calculateAttendancePay } from './calculate-pay';
import { isWorkedStatus } from './save-attendance';

/** The unsaved marks of one date, by person id. */
export type DraftMarks = ReadonlyMap<string, AttendanceMark>;

/** The zone that a sheet shows, or null for all zones. */
export type SheetZoneId = string | null;

export type MarkChange = [worker: SheetWorker, mark: AttendanceMark];

export interface SheetSummary {
  workerCount: number;
  markedCount: number;
  earnedAmount: Money;
}

export function getMark(worker: SheetWorker, draftMark: AttendanceMark | undefined): AttendanceMark {
  return draftMark ?? worker.savedMark ?? { status: null, overtimeMinutes: 0, zoneId: worker.homeZoneId };
}

export function isMarkedInOtherZone(mark: AttendanceMark, zoneId: SheetZoneId): boolean {
  return zoneId !== null && mark.status !== null && mark.zoneId !== zoneId;
}

/** The workers who are marked in the zone, saved or not, and the zone's own workers. */
export function listSheetWorkers(
  workers: readonly SheetWorker[],
  draft: DraftMarks,
  zoneId: SheetZoneId,
): SheetWorker[] {
  return workers.filter(({ personId, savedMark, isExpected, homeZoneId }) => {
    const draftMark = draft.get(personId);
    if (zoneId === null) return isExpected || savedMark || draftMark;
    return (
      (isExpected && homeZoneId === zoneId) || savedMark?.zoneId === zoneId || draftMark?.zoneId === zoneId
    );
  });
}

/** Returns `mark` with `status`, in the sheet's zone. A status that is not work has no overtime. */
export function applyStatus(
  mark: AttendanceMark,
  status: AttendanceStatus | null,
  zoneId: SheetZoneId,
): AttendanceMark {
  const overtimeMinutes = isWorkedStatus(status) ? mark.overtimeMinutes : 0;
  return { status, overtimeMinutes, zoneId: zoneId ?? mark.zoneId };
}

/** Returns `mark` with `overtimeMinutes`. Overtime makes a worker present who has no worked status. */
export function applyOvertime(
  mark: AttendanceMark,
  overtimeMinutes: number,
  zoneId: SheetZoneId,
): AttendanceMark {
  const needsStatus = overtimeMinutes > 0 && !isWorkedStatus(mark.status);
  return { ...(needsStatus ? applyStatus(mark, 'present', zoneId) : mark), overtimeMinutes };
}

/** Gives each unmarked one of `sheetWorkers` the result of `getStatus`, unless that is null. */
export function fillUnmarked(
  sheetWorkers: readonly SheetWorker[],
  draft: DraftMarks,
  zoneId: SheetZoneId,
  getStatus: (worker: SheetWorker) => AttendanceStatus | null,
): MarkChange[] {
  return sheetWorkers.flatMap((worker): MarkChange[] => {
    const mark = getMark(worker, draft.get(worker.personId));
    const status = mark.status === null ? getStatus(worker) : null;
    return status ? [[worker, applyStatus(mark, status, zoneId)]] : [];
  });
}

function isSavedMark({ savedMark }: SheetWorker, mark: AttendanceMark): boolean {
  if (!savedMark) return mark.status === null;
  const { status, overtimeMinutes, zoneId } = savedMark;
  return mark.status === status && mark.overtimeMinutes === overtimeMinutes && mark.zoneId === zoneId;
}

/** Returns `draft` with `changes`. A mark that equals the saved one leaves the draft. */
export function applyMarkChanges(draft: DraftMarks, changes: readonly MarkChange[]): DraftMarks {
  const newDraft = new Map(draft);
  for (const [worker, mark] of changes) {
    if (isSavedMark(worker, mark)) newDraft.delete(worker.personId);
    else newDraft.set(worker.personId, mark);
  }
  return newDraft;
}

/** A worker who is marked in another zone counts as marked, but earns in that zone. */
export function summariseSheet(
  sheetWorkers: readonly SheetWorker[],
  draft: DraftMarks,
  zoneId: SheetZoneId,
): SheetSummary {
  const rows = sheetWorkers.map((worker) => ({ worker, mark: getMark(worker, draft.get(worker.personId)) }));
  const workList = rows
    .filter(({ mark }) => !isMarkedInOtherZone(mark, zoneId))
    .map(({ worker, mark }) => ({
      rate: worker.rate,
      presentDayCount: Number(mark.status === 'present'),
      halfDayCount: Number(mark.status === 'half'),
      overtimeMinutes: mark.overtimeMinutes,
    }));
  return {
    workerCount: rows.length,
    markedCount: rows.filter(({ mark }) => mark.status !== null).length,
    earnedAmount: calculateAttendancePay(workList),
  };
}
