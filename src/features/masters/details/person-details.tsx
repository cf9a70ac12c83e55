import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPersonLabel } from '@/core/masters/people';
import { getWorkerHref } from '@/features/labour/labour-href';
import { ReportLinkRow } from '@/features/reports/report-link-row';
import { ListCard } from '@/ui/card';
import { FieldsCard } from '@/ui/fields-card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';

import { useMasterLabel } from '../master-queries';
import { type DetailsProps, HistoryRow } from './detail-parts';

export function PersonDetails({ record }: DetailsProps<'people'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const zoneName = useMasterLabel('zones', record.zoneId);
  return (
    <>
      <FieldsCard
        fields={[
          [t('masters.fields.taxId'), record.taxId],
          [t('masters.tables.zones.singular'), record.isWorker && zoneName],
          [t('masters.fields.joinDate'), record.isWorker && record.joinDate && formatDate(record.joinDate)],
        ]}
      />
      <ListCard>
        {record.isWorker && (
          <ListRow
            title={t('workers.pageLink')}
            leading={<IconBadge icon={CalendarCheck} tint="green" />}
            hasChevron
            onPress={() => router.navigate(getWorkerHref(record.id))}
          />
        )}
        <HistoryRow name={getPersonLabel(record)} filter={{ personId: record.id }} />
        <ReportLinkRow kind="partyStatement" filters={{ personId: record.id }} />
      </ListCard>
    </>
  );
}
