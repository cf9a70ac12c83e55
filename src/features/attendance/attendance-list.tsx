import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceDay, SheetWorker } from '@/core/labour/attendance-day';
import { listSheetWorkers } from '@/core/labour/attendance-sheet';
import { FinalisedBanner } from '@/features/labour/finalised-banner';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/stack';
import { SPACING } from '@/ui/theme/metrics';
import { VirtualisedList } from '@/ui/virtualised-list';

import { AddWorkerSheet } from './add-worker-sheet';
import { AttendanceRow } from './attendance-row';
import { useDraftSelector } from './draft-store';
import { FillActions } from './fill-actions';
import { MarkSheet } from './mark-sheet';
import type { SheetScope } from './sheet-scope';

/** Subscribes to the set of rows only, so that a change of one mark does not re-render the list. */
function useSheetWorkers(workers: SheetWorker[], { zoneId }: SheetScope): SheetWorker[] {
  const joinedIds = useDraftSelector(({ marks }) =>
    listSheetWorkers(workers, marks, zoneId)
      .map(({ personId }) => personId)
      .join(),
  );
  return useMemo(() => {
    const personIds = new Set(joinedIds.split(','));
    return workers.filter(({ personId }) => personIds.has(personId));
  }, [workers, joinedIds]);
}

export const AttendanceList = memo(function AttendanceList({
  day,
  scope,
}: {
  day: AttendanceDay;
  scope: SheetScope;
}): ReactNode {
  const { t } = useTranslation();
  const [isAddingWorker, setIsAddingWorker] = useState(false);
  const [openWorker, setOpenWorker] = useState<SheetWorker | null>(null);
  const [sheetDate, setSheetDate] = useState(scope.date);
  // The date can change under an open sheet, at midnight.
  if (sheetDate !== scope.date) {
    setSheetDate(scope.date);
    setIsAddingWorker(false);
    setOpenWorker(null);
  }
  const sheetWorkers = useSheetWorkers(day.workers, scope);
  const isRecovered = useDraftSelector((draft) => draft.isRecovered);
  const hasRows = sheetWorkers.length > 0;
  const addAction = {
    icon: UserPlus,
    label: t('attendance.addWorker'),
    onPress: () => setIsAddingWorker(true),
  };
  const emptyCause = day.workers.length === 0 ? 'farm' : 'zone';
  return (
    <>
      <VirtualisedList
        data={sheetWorkers}
        keyExtractor={({ personId }) => personId}
        renderItem={({ item }) => <AttendanceRow worker={item} scope={scope} onOpenMark={setOpenWorker} />}
        ListHeaderComponent={
          <Column style={{ marginBottom: SPACING.sm }}>
            {day.finalisedRun && <FinalisedBanner run={day.finalisedRun} />}
            {isRecovered && !scope.isReadOnly && (
              <Banner message={t('attendance.recovered', { date: scope.date })} />
            )}
            {hasRows && !scope.isReadOnly && <FillActions sheetWorkers={sheetWorkers} scope={scope} />}
          </Column>
        }
        ListFooterComponent={
          hasRows && !scope.isReadOnly ? <Button variant="secondary" {...addAction} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Users}
            title={t(`attendance.empty.${emptyCause}.title`)}
            message={scope.isReadOnly ? undefined : t(`attendance.empty.${emptyCause}.message`)}
            action={scope.isReadOnly ? undefined : addAction}
          />
        }
      />
      {isAddingWorker && (
        <AddWorkerSheet
          otherWorkers={day.workers.filter((worker) => !sheetWorkers.includes(worker))}
          scope={scope}
          onClose={() => setIsAddingWorker(false)}
        />
      )}
      {openWorker && <MarkSheet worker={openWorker} scope={scope} onClose={() => setOpenWorker(null)} />}
    </>
  );
});
