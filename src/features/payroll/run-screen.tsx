import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RunDetails } from '@/core/labour/payroll/run-details';
import { PaydayBackupOffer } from '@/features/backup/backup-banners';
import { QueryScreen } from '@/features/common/query-screen';
import { RunReportLinks } from '@/features/reports/run-report-links';
import { getRowPosition } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';
import { VirtualisedList } from '@/ui/virtualised-list';

import { DraftActions } from './draft-actions';
import { LineRow } from './line-row';
import { RunActions } from './run-actions';
import { RunNotices } from './run-notices';
import { useRunDetails, useRunTitle } from './run-queries';
import { RunStatusBadge } from './run-status-badge';

export function RunScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useRunDetails(id)} title={t('payroll.title')}>
      {(details) => <RunContent details={details} />}
    </QueryScreen>
  );
}

function RunContent({ details }: { details: RunDetails }): ReactNode {
  const { t } = useTranslation();
  const getRunTitle = useRunTitle();
  const { run, lines } = details;
  return (
    <Screen
      title={getRunTitle(run)}
      headerRight={<RunStatusBadge status={run.status} />}
      isScrollable={false}
      footer={run.status === 'draft' ? <DraftActions details={details} /> : <RunActions details={details} />}
    >
      <VirtualisedList
        data={lines}
        keyExtractor={({ personId }) => personId}
        ListHeaderComponent={lines.length > 0 ? <RunHeader details={details} /> : null}
        ListFooterComponent={lines.length > 0 ? <RunReportLinks run={run} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon={Users}
            title={t('payroll.run.emptyTitle')}
            message={t('payroll.run.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <LineRow run={run} line={item} position={getRowPosition(index, lines.length)} />
        )}
      />
    </Screen>
  );
}

function RunHeader({ details }: { details: RunDetails }): ReactNode {
  const { t } = useTranslation();
  const { run, lines, totals } = details;
  return (
    <Column style={{ paddingBottom: SPACING.md }}>
      <HeroCard
        label={t('payroll.run.netPay', { count: lines.length })}
        amount={totals.net}
        tiles={[
          { label: t('payroll.run.gross'), amount: totals.gross },
          { label: t('payroll.run.advances'), amount: totals.advances },
        ]}
      >
        {run.paidDate && (
          <Text variant="secondary" color="onHeaderSecondary">
            {t('payroll.run.paidOn', { date: run.paidDate })}
          </Text>
        )}
      </HeroCard>
      <RunNotices details={details} />
      {run.status === 'paid' && <PaydayBackupOffer payrollRunId={run.id} />}
      <SectionHeader title={t('payroll.run.workers')} />
    </Column>
  );
}
