import type { AttendanceMark, SheetWorker } from '@/core/labour/attendance-day';
import { getMark } from '@/core/labour/attendance-sheet';
import { useServices } from '@/services/services-context';

import { useDraftSelector, useDraftStore } from './draft-store';
import type { SheetScope } from './sheet-scope';

/** The unsaved or else the saved mark of `worker`, and its setter. */
export function useWorkerMark(
  worker: SheetWorker,
  { date }: SheetScope,
): [AttendanceMark, (mark: AttendanceMark) => void] {
  const { haptics } = useServices();
  const store = useDraftStore();
  const draftMark = useDraftSelector(({ marks }) => marks.get(worker.personId));

  function setMark(mark: AttendanceMark): void {
    haptics.notifySelection();
    store.changeMarks(date, [[worker, mark]]);
  }

  return [getMark(worker, draftMark), setMark];
}
