import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonthRange } from '@/core/common/date-range';
import { sumMoney } from '@/core/common/money';
import { getFarmProfit } from '@/core/reports/profit-totals';
import type { ReportKind } from '@/core/reports/report-request';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useToday } from '@/services/today';
import { ListCard } from '@/ui/card';
import { HeroCard } from '@/ui/hero-card';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Skeleton } from '@/ui/skeleton';

import { getReportHref } from './report-href';
import { ReportLinkRow } from './report-link-row';

const PROFIT_CARD_HEIGHT = 181;

const REPORT_GROUPS: { name: 'farm' | 'books' | 'labour'; kinds: ReportKind[] }[] = [
  { name: 'farm', kinds: ['monthlySummary', 'incomeExpense', 'profit', 'sales', 'inputRegister'] },
  { name: 'books', kinds: ['accountStatement', 'partyStatement', 'assetRegister'] },
  {
    name: 'labour',
    kinds: ['labourCost', 'attendanceSummary', 'musterRoll', 'payrollRegister', 'wageSheet', 'wageSlips'],
  },
];

function MonthProfitCard(): ReactNode {
  const { t } = useTranslation();
  const range = getMonthRange(useToday());
  const query = useCoreQuery(['monthProfit', range], async (context) => {
    return (await getFarmProfit(context, range)).total;
  });
  return (
    <QueryView query={query} skeleton={<Skeleton height={PROFIT_CARD_HEIGHT} />}>
      {({ profit, income, expense, labourCost }) => (
        <HeroCard
          label={t('reports.monthProfit', { date: range.start })}
          amount={profit}
          isSigned
          tiles={[
            { label: t('reports.fields.income'), amount: income },
            { label: t('reports.labels.expenseAndLabour'), amount: sumMoney([expense, labourCost]) },
          ]}
          onPress={() => router.navigate(getReportHref({ kind: 'profit', range }))}
        />
      )}
    </QueryView>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen variant="tab" title={t('reports.title')}>
      <MonthProfitCard />
      {REPORT_GROUPS.map(({ name, kinds }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`reports.groups.${name}`)} />
          <ListCard>
            {kinds.map((kind) => (
              <ReportLinkRow key={kind} kind={kind} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
