import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CASH_FLOW_FILTERS } from '@/core/ledger/category-totals';
import type { Dashboard } from '@/core/ledger/dashboard';
import { useOrganisation } from '@/features/settings/use-organisation';
import { Chip } from '@/ui/chip';
import { HeroCard, type HeroTile } from '@/ui/hero-card';
import type { IconComponent } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { openBalanceHistory, openPeriodHistory } from './open-history';

export function ManageButton({ variant }: { variant?: 'header' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      variant={variant}
      icon={Settings2}
      label={t('manage.title')}
      onPress={() => router.navigate('/manage')}
    />
  );
}

export function DashboardHeader({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const { name } = useOrganisation();
  const { activeAccounts, archivedAccounts, month, cashFlow } = dashboard;

  function createTile(key: 'income' | 'expense', label: string, icon: IconComponent): HeroTile {
    return {
      label,
      icon,
      amount: cashFlow[key],
      onPress: () => openPeriodHistory(month, CASH_FLOW_FILTERS[key], label),
    };
  }

  const titleRow = (
    <Row justify="space-between">
      <Text variant="section" color="onHeader" role="heading" numberOfLines={2} style={{ flex: 1 }}>
        {name}
      </Text>
      <ManageButton variant="header" />
    </Row>
  );
  return (
    <HeroCard
      header={titleRow}
      label={t('dashboard.totalBalance')}
      amount={activeAccounts.total}
      onPress={() => openBalanceHistory(activeAccounts.accounts, t('dashboard.totalBalance'))}
      tiles={[
        createTile('income', t('dashboard.monthIncome', { date: month.start }), ArrowDownLeft),
        createTile('expense', t('dashboard.monthExpense', { date: month.start }), ArrowUpRight),
      ]}
    >
      {archivedAccounts.accounts.some(({ balance }) => balance !== 0) && (
        <Touchable
          hitSlop={{ top: 8, bottom: 12 }}
          onPress={() => openBalanceHistory(archivedAccounts.accounts, t('dashboard.archivedAccounts'))}
        >
          <Text variant="secondary" color="onHeaderSecondary">
            {t('dashboard.archivedBalance', { amount: archivedAccounts.total })}
          </Text>
        </Touchable>
      )}
    </HeroCard>
  );
}
