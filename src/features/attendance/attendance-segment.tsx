import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAttendanceDay } from '@/core/labour/attendance-day';
import { listMasters } from '@/core/masters/master-records';
import { useCoreQuery } from '@/features/common/use-core-query';
import { LabourFrame } from '@/features/labour/labour-frame';
import { useLabourParams } from '@/features/labour/use-labour-params';
import { Chip } from '@/ui/chip';
import { Delayed } from '@/ui/delayed';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/stack';

import { AttendanceFooter, FooterSkeleton } from './attendance-footer';
import { AttendanceList } from './attendance-list';
import { AttendanceSkeleton } from './attendance-skeleton';
import { DayStepper } from './day-stepper';
import { useSheetDate } from './use-sheet-date';
import { ZoneFilter } from './zone-filter';

const LIST_STYLE = { flex: 1 };
const STALE_LIST_STYLE = { flex: 1, opacity: 0.6, pointerEvents: 'none' } as const;

export function AttendanceSegment(): ReactNode {
  const { t } = useTranslation();
  const { date, changeDate } = useSheetDate();
  const { zoneId: selectedZoneId = null, setParams } = useLabourParams();
  const query = useCoreQuery(
    ['attendanceDay', date],
    async (context) => ({
      ...(await getAttendanceDay(context, date)),
      zones: await listMasters(context, 'zones'),
    }),
    { keepsPreviousData: true },
  );
  // The rows of the previous date stay mounted, dimmed and inactive, which is cheaper than mounting them again.
  const isStale = query.isPlaceholderData;
  const day = query.error ? undefined : query.data;
  const loadedDate = day?.date ?? date;
  const zones = day?.zones;
  const isReadOnly = Boolean(day?.finalisedRun);
  const scope = useMemo(() => {
    const zoneNames = new Map<string | null, string>(zones?.map(({ id, name }) => [id, name]));
    return {
      date: loadedDate,
      // The selected zone may have been deleted on another screen.
      zoneId: zoneNames.has(selectedZoneId) ? selectedZoneId : null,
      isReadOnly,
      getZoneName: (zoneId: string | null) => zoneNames.get(zoneId),
    };
  }, [loadedDate, selectedZoneId, zones, isReadOnly]);
  const footer = day && day.workers.length > 0 && <AttendanceFooter workers={day.workers} scope={scope} />;

  return (
    <LabourFrame
      isScrollable={false}
      headerRight={
        <Chip icon={Gift} label={t('extraPay.title')} onPress={() => router.navigate('/extra-pay')} />
      }
      toolbar={
        <Row>
          <DayStepper date={date} onChange={changeDate} />
          <ZoneFilter
            zoneId={selectedZoneId}
            onChange={(zoneId) => setParams({ zoneId: zoneId ?? undefined })}
          />
        </Row>
      }
      footer={query.isPending || isStale ? <FooterSkeleton /> : footer}
    >
      <QueryView
        query={query}
        skeleton={
          <Delayed>
            <AttendanceSkeleton />
          </Delayed>
        }
      >
        {(loadedDay) => (
          // A collapsed view would be created for `isStale`, which moves the native list to another parent.
          <View collapsable={false} aria-hidden={isStale} style={isStale ? STALE_LIST_STYLE : LIST_STYLE}>
            <AttendanceList key={scope.zoneId} day={loadedDay} scope={scope} />
          </View>
        )}
      </QueryView>
    </LabourFrame>
  );
}
