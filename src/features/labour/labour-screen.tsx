import { useNavigation } from 'expo-router';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLastRestoreTime } from '@/core/backup/replaced-data';
import {
  type AttendanceDraft,
  loadAttendanceDraft,
  storeAttendanceDraft,
} from '@/core/labour/attendance-draft';
import { AdvancesSegment } from '@/features/advances/advances-segment';
import { AttendanceSegment } from '@/features/attendance/attendance-segment';
import { createDraftStore, type DraftStore, DraftStoreContext } from '@/features/attendance/draft-store';
import { FallbackScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { PayrollSegment } from '@/features/payroll/payroll-segment';
import { useServices } from '@/services/services-context';
import { useToast } from '@/ui/toast';

import type { LabourSegment } from './labour-href';
import { useLabourParams } from './use-labour-params';

const SEGMENT_COMPONENTS: Record<LabourSegment, ComponentType> = {
  attendance: AttendanceSegment,
  advances: AdvancesSegment,
  payroll: PayrollSegment,
};

/** Unsaved marks are kept, but no payroll or report counts them. */
function useUnsavedReminder(draftStore: DraftStore): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { date } = draftStore.getDraft();
        if (date) showToast({ tone: 'error', message: t('labour.unsavedAttendance', { date }) });
      }),
    [navigation, draftStore, showToast, t],
  );
}

/** Stores each change at once, because the system can kill the app without notice. */
function useDraftPersistence(draftStore: DraftStore): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const services = useServices();
  useEffect(() => {
    // After a failed write the marks are still in memory, and the next change stores all of them.
    async function storeDraft(): Promise<void> {
      const result = await storeAttendanceDraft(services, draftStore.getDraft());
      if (!result.ok) showToast({ tone: 'error', message: t('labour.draftNotStored') });
    }
    return draftStore.subscribe(() => void storeDraft());
  }, [draftStore, services, showToast, t]);
}

/** Owns the unsaved attendance, so that it outlives a change of segment. */
function LabourSegments({ storedDraft }: { storedDraft: AttendanceDraft }): ReactNode {
  const [draftStore] = useState(() => createDraftStore(storedDraft));
  useDraftPersistence(draftStore);
  useUnsavedReminder(draftStore);
  const Segment = SEGMENT_COMPONENTS[useLabourParams().segment];
  return (
    <DraftStoreContext value={draftStore}>
      <Segment />
    </DraftStoreContext>
  );
}

export function LabourScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCoreQuery(['attendanceDraft'], async (context) => ({
    storedDraft: await loadAttendanceDraft(context),
    restoreTime: await getLastRestoreTime(context),
  }));
  if (!query.data) return <FallbackScreen variant="tab" title={t('labour.title')} query={query} />;
  // The tab stays mounted during a restore. The key discards the marks that were made on the replaced data.
  return <LabourSegments key={query.data.restoreTime} storedDraft={query.data.storedDraft} />;
}
