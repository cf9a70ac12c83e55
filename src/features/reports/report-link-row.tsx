import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';

import { getReportHref, type ReportLink } from './report-href';
import { REPORT_STYLES } from './report-styles';

/** A row of a ListCard that opens a report. */
export function ReportLinkRow(link: ReportLink): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconBadge {...REPORT_STYLES[link.kind]} />}
      title={t(`reports.titles.${link.kind}`)}
      subtitle={t(`reports.descriptions.${link.kind}`)}
      hasChevron
      onPress={() => router.navigate(getReportHref(link))}
    />
  );
}
