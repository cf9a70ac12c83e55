import { useNavigation } from 'expo-router';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdvancesSegment } from '@/features/advances/advances-segment';
import { AttendanceSegment } from '@/features/attendance/attendance-segment';
import { createDraftStore, type DraftStore, DraftStoreContext } from '@/features/attendance/draft-store';
import { PayrollSegment } from '@/features/payroll/payroll-segment';
import { useToast } from '@/ui/toast';

import type { LabourSegment } from './labour-href';
import { useLabourParams } from './use-labour-params';

const SEGMENT_COMPONENTS: Record<LabourSegment, ComponentType> = {
  attendance: AttendanceSegment,
  advances: AdvancesSegment,
  payroll: PayrollSegment,
};

/** The tab stays mounted and keeps its marks, but they are lost if the app is then closed. */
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

/** Owns the unsaved attendance, so that it outlives a change of segment. */
export function LabourScreen(): ReactNode {
  const [draftStore] = useState(createDraftStore);
  useUnsavedReminder(draftStore);
  const Segment = SEGMENT_COMPONENTS[useLabourParams().segment];
  return (
    <DraftStoreContext value={draftStore}>
      <Segment />
    </DraftStoreContext>
  );
}
