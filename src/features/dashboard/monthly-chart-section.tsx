import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumMoney } from '@/core/common/money';
import { listMonthlyTotals, type MonthTotals } from '@/core/ledger/monthly-totals';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useToday } from '@/services/today';
import { BarChart } from '@/ui/bar-chart';
import { Card } from '@/ui/card';
import { useFormatter } from '@/ui/locale';
import { QueryView } from '@/ui/query-view';
import { SectionHeader } from '@/ui/section-header';
import { Skeleton } from '@/ui/skeleton';

import { openPeriodHistory } from './open-history';

const MONTH_COUNT = 6;
const CARD_HEIGHT = 220;

function MonthlyChart({ months }: { months: MonthTotals[] }): ReactNode {
  const { t } = useTranslation();
  const { formatShortMonth } = useFormatter();

  function openMonth(index: number): void {
    const month = months[index];
    if (month) openPeriodHistory(month, { isOperating: true, excludesInvestments: true });
  }

  return (
    <Card>
      <BarChart
        series={[
          {
            label: t('transactions.types.income'),
            color: 'chartIncome',
            total: sumMoney(months.map(({ income }) => income)),
          },
          {
            label: t('transactions.types.expense'),
            color: 'chartExpense',
            total: sumMoney(months.map(({ expense }) => expense)),
          },
        ]}
        groups={months.map(({ start, income, expense }) => ({
          label: formatShortMonth(start),
          amounts: [income, expense],
        }))}
        onPressGroup={openMonth}
      />
    </Card>
  );
}

/** Memoised, so that the chart is drawn again only when its own data changes. */
export const MonthlyChartSection = memo(function MonthlyChartSection(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useCoreQuery(['monthlyTotals'], (context) => listMonthlyTotals(context, today, MONTH_COUNT));
  return (
    <>
      <SectionHeader title={t('dashboard.chartTitle')} />
      <QueryView query={query} skeleton={<Skeleton height={CARD_HEIGHT} />}>
        {(months) => <MonthlyChart months={months} />}
      </QueryView>
    </>
  );
});
