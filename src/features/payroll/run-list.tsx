import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/core/common/date-range';
import type { RunSummary } from '@/core/labour/payroll/run-list';
import { useToday } from '@/services/today';
import { Amount } from '@/ui/amount';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { getRowPosition, type RowPosition } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import { Column, Row } from '@/ui/stack';
import { SPACING } from '@/ui/theme/metrics';
import { VirtualisedList } from '@/ui/virtualised-list';

import { getPeriodEditorHref, getRunHref } from './payroll-hrefs';
import { useRunTitle } from './run-queries';
import { RUN_STATUS_TINTS, RunStatusBadge } from './run-status-badge';

const STATUS_ICONS = { draft: CalendarClock, finalised: Lock, paid: CalendarCheck };

type RunListProps = { runs: RunSummary[]; uncoveredPeriods: DateRange[] };

export function RunList({ runs, uncoveredPeriods }: RunListProps): ReactNode {
  const { t } = useTranslation();
  const lastPeriodEnd = runs[0]?.periodEnd ?? '';
  const notices = uncoveredPeriods.map((period) => (
    <UncoveredNotice key={period.start} period={period} isSkipped={period.end < lastPeriodEnd} />
  ));
  return (
    <VirtualisedList
      data={runs}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        notices.length > 0 ? <Column style={{ paddingBottom: SPACING.md }}>{notices}</Column> : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={Wallet}
          title={t('payroll.list.emptyTitle')}
          message={t('payroll.list.emptyMessage')}
        />
      }
      renderItem={({ item, index }) => <RunRow run={item} position={getRowPosition(index, runs.length)} />}
    />
  );
}

/** Work after the last run is usual, and "New payroll" covers it. Work that a later run has skipped is not. */
function UncoveredNotice({ period, isSkipped }: { period: DateRange; isSkipped: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const message = t('payroll.list.uncovered', { period: formatDateRange(period, useToday()) });
  if (!isSkipped) return <Banner tone="info" message={message} />;
  const action = {
    label: t('payroll.list.cover'),
    onPress: () => router.navigate(getPeriodEditorHref(period)),
  };
  return <Banner message={message} action={action} />;
}

function RunRow({ run, position }: { run: RunSummary; position: RowPosition }): ReactNode {
  const { t } = useTranslation();
  const getRunTitle = useRunTitle();
  const { status, unpaidCount } = run;
  const isDraft = status === 'draft';
  return (
    <ListRow
      position={position}
      leading={<IconBadge icon={STATUS_ICONS[status]} tint={RUN_STATUS_TINTS[status]} />}
      title={getRunTitle(run)}
      subtitle={
        isDraft ? t('payroll.list.draftSubtitle') : t('payroll.workerCount', { count: run.workerCount })
      }
      trailing={!isDraft && <Amount amount={run.net} />}
      hasChevron={isDraft}
      onPress={() => router.navigate(getRunHref(run.id))}
    >
      <Row gap="xs" isWrapping>
        <RunStatusBadge status={status} />
        {status === 'paid' && unpaidCount > 0 && (
          <Badge label={t('payroll.unpaidCount', { count: unpaidCount })} tint="clay" />
        )}
      </Row>
    </ListRow>
  );
}
