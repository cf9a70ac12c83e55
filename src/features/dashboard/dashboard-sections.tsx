import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import Tractor from 'lucide-react-native/icons/tractor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CASH_FLOW_FILTERS } from '@/core/ledger/category-totals';
import type { Dashboard } from '@/core/ledger/dashboard';
import { AccountBadge } from '@/features/masters/master-badge';
import { Amount } from '@/ui/amount';
import { Card, ListCard } from '@/ui/card';
import { CategoryBadge, getCategoryTint } from '@/ui/category-badge';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import { RankedRow } from '@/ui/ranked-row';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';

import { openBalanceHistory, openPeriodHistory } from './open-history';

type SectionProps = { dashboard: Dashboard };

const OTHER_MONEY_ROWS = [
  { key: 'otherIncome', icon: ArrowDownLeft, tint: 'teal' },
  { key: 'otherExpense', icon: ArrowUpRight, tint: 'clay' },
  { key: 'investment', icon: Tractor, tint: 'blue' },
] as const;

export function AccountsSection({ dashboard }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('dashboard.accounts')} />
      <ListCard>
        {dashboard.activeAccounts.accounts.map((account) => (
          <ListRow
            key={account.id}
            leading={<AccountBadge kind={account.kind} />}
            title={account.name}
            trailing={<Amount amount={account.balance} />}
            onPress={() => openBalanceHistory([account], account.name)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function DuplicatesSection({ dashboard: { duplicateCount } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  if (duplicateCount === 0) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={Copy} tint="amber" />}
        title={t('dashboard.duplicates', { count: duplicateCount })}
        actionLabel={t('dashboard.review')}
        onPress={() => router.navigate('/duplicates')}
      />
    </ListCard>
  );
}

export function TopExpensesSection({ dashboard: { topExpenses, month } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const [largestExpense] = topExpenses;
  return (
    <>
      <SectionHeader title={t('dashboard.topExpenses', { date: month.start })} />
      {largestExpense ? (
        <ListCard>
          {topExpenses.map(({ id, name, icon, colour, total }) => (
            <RankedRow
              key={id}
              leading={<CategoryBadge icon={icon} colour={colour} />}
              title={name}
              amount={total}
              fraction={total / largestExpense.total}
              tint={getCategoryTint(colour)}
              onPress={() => openPeriodHistory(month, { categoryId: id }, name)}
            />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text color="textSecondary">{t('dashboard.noExpenses')}</Text>
        </Card>
      )}
    </>
  );
}

export function OtherMoneySection({ dashboard: { cashFlow, month } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatter();
  const rows = OTHER_MONEY_ROWS.filter(({ key }) => cashFlow[key] > 0);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('dashboard.otherMoney')}
        trailing={<Text variant="secondary">{formatMonthName(month.start)}</Text>}
      />
      <ListCard>
        {rows.map(({ key, icon, tint }) => (
          <ListRow
            key={key}
            leading={<IconBadge icon={icon} tint={tint} />}
            title={t(`dashboard.${key}`)}
            subtitle={t(`dashboard.${key}Hint`)}
            trailing={<Amount amount={cashFlow[key]} />}
            onPress={() => openPeriodHistory(month, CASH_FLOW_FILTERS[key], t(`dashboard.${key}`))}
          />
        ))}
      </ListCard>
    </>
  );
}
