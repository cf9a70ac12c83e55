import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listAccountBalances } from '@/core/ledger/balances';
import { useCoreQuery } from '@/features/common/use-core-query';
import { AccountReconciliationCard } from '@/features/reconciliation/account-reconciliation-card';
import { ReportLinkRow } from '@/features/reports/report-link-row';
import { Amount } from '@/ui/amount';
import { ListCard } from '@/ui/card';
import { FieldsCard } from '@/ui/fields-card';
import { HeroCard } from '@/ui/hero-card';
import { useFormatter } from '@/ui/locale';
import { QueryView } from '@/ui/query-view';
import { Skeleton } from '@/ui/skeleton';

import { type DetailsProps, HistoryRow } from './detail-parts';

export function AccountDetails({ record }: DetailsProps<'accounts'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const balanceQuery = useCoreQuery(['accountDetails', record.id], async (context) => {
    const [account] = await listAccountBalances(context, { accountId: record.id });
    return account ?? null;
  });
  return (
    <>
      <QueryView query={balanceQuery} skeleton={<Skeleton height={100} />}>
        {(account) => account && <HeroCard label={t('masters.detail.balance')} amount={account.balance} />}
      </QueryView>
      <FieldsCard
        fields={[
          [t('masters.fields.openingBalance'), <Amount key="amount" amount={record.openingBalance} />],
          [t('masters.fields.openingDate'), formatDate(record.openingDate)],
        ]}
      />
      <ListCard>
        <HistoryRow name={record.name} filter={{ accountIds: [record.id], isBalance: true }} />
        <ReportLinkRow kind="accountStatement" filters={{ accountId: record.id }} />
      </ListCard>
      <AccountReconciliationCard account={record} />
    </>
  );
}
