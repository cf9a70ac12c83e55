import type { ReactNode } from 'react';

import { getToday } from '@/core/common/calendar-date';
import { type Dashboard, getDashboard } from '@/core/ledger/dashboard';
import { BackupReminder } from '@/features/backup/backup-banners';
import { FallbackScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useOrganisation } from '@/features/settings/use-organisation';
import { NoTransactions } from '@/features/transactions/no-transactions';
import { Screen } from '@/ui/screen';
import { useIsWindowTall } from '@/ui/use-is-window-tall';

import { DashboardHeader, ManageButton } from './dashboard-header';
import {
  AccountsSection,
  DuplicatesSection,
  OtherMoneySection,
  TopExpensesSection,
} from './dashboard-sections';
import { DashboardSkeleton } from './dashboard-skeleton';
import { MonthlyChartSection } from './monthly-chart-section';

function DashboardContent({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const isWindowTall = useIsWindowTall();
  return (
    <>
      <DashboardHeader dashboard={dashboard} />
      <BackupReminder />
      <AccountsSection dashboard={dashboard} />
      <DuplicatesSection dashboard={dashboard} />
      {dashboard.hasTransactions ? (
        <>
          <TopExpensesSection dashboard={dashboard} />
          <MonthlyChartSection />
          <OtherMoneySection dashboard={dashboard} />
        </>
      ) : (
        <NoTransactions isCompact={!isWindowTall} />
      )}
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const { name } = useOrganisation();
  const query = useCoreQuery(['dashboard'], (context) => getDashboard(context, getToday(context.clock)));

  // Manage stays reachable after a failed query, since it leads to backup and restore.
  if (query.error) {
    return <FallbackScreen query={query} variant="tab" title={name} headerRight={<ManageButton />} />;
  }
  return (
    <Screen variant="tab" isEdgeToEdge>
      {query.data ? <DashboardContent dashboard={query.data} /> : <DashboardSkeleton />}
    </Screen>
  );
}
