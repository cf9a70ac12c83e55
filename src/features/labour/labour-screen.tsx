import { type ComponentType, type ReactNode, useState } from 'react';

import { AdvancesSegment } from '@/features/advances/advances-segment';
import { AttendanceSegment } from '@/features/attendance/attendance-segment';
import { createDraftStore, DraftStoreContext } from '@/features/attendance/draft-store';
import { PayrollSegment } from '@/features/payroll/payroll-segment';

import type { LabourSegment } from './labour-href';
import { useLabourParams } from './use-labour-params';

const SEGMENT_COMPONENTS: Record<LabourSegment, ComponentType> = {
  attendance: AttendanceSegment,
  advances: AdvancesSegment,
  payroll: PayrollSegment,
};

/** Owns the unsaved attendance, so that it outlives a change of segment. */
export function LabourScreen(): ReactNode {
  const [draftStore] = useState(createDraftStore);
  const Segment = SEGMENT_COMPONENTS[useLabourParams().segment];
  return (
    <DraftStoreContext value={draftStore}>
      <Segment />
    </DraftStoreContext>
  );
}
