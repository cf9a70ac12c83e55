import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetWorker } from '@/core/labour/attendance-day';
import { fillUnmarked } from '@/core/labour/attendance-sheet';
import type { AttendanceStatus } from '@/db/tables/labour';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/today';
import { Button } from '@/ui/button';
import { EqualColumns } from '@/ui/stack';
import { useToast } from '@/ui/toast';

import { useDraftStore } from './draft-store';
import type { SheetScope } from './sheet-scope';
import { useIsNarrow } from './use-is-narrow';

type FillActionsProps = { sheetWorkers: SheetWorker[]; scope: SheetScope };

export function FillActions({ sheetWorkers, scope: { date, zoneId } }: FillActionsProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const store = useDraftStore();
  const isNarrow = useIsNarrow();
  const isToday = useToday() === date;

  function fillSheet(
    getStatus: (worker: SheetWorker) => AttendanceStatus | null,
    noChangeMessage: string,
  ): void {
    const changes = fillUnmarked(sheetWorkers, store.getDraft().marks, zoneId, getStatus);
    if (changes.length === 0) return showToast({ message: noChangeMessage });
    haptics.notifySelection();
    store.changeMarks(date, changes);
    const filledMarks = new Map(changes.map(([worker, mark]) => [worker.personId, mark]));
    showToast({
      message: t('attendance.filled', { count: changes.length }),
      action: { label: t('common.undo'), onPress: () => store.removeMarks(filledMarks) },
    });
  }

  return (
    <EqualColumns>
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : CheckCheck}
        label={t('attendance.markAllPresent')}
        onPress={() => fillSheet(() => 'present', t('attendance.everyoneMarked'))}
      />
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : Copy}
        label={t(isToday ? 'attendance.copyYesterday' : 'attendance.copyPreviousDay')}
        onPress={() => fillSheet((worker) => worker.previousDayStatus, t('attendance.nothingToCopy'))}
      />
    </EqualColumns>
  );
}
