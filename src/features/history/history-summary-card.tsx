import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getHistorySummary } from '@/core/ledger/history';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { useCoreQuery } from '@/features/common/use-core-query';
import { Amount } from '@/ui/amount';
import { ListCard } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { ListSkeleton } from '@/ui/skeleton';
import { useTheme } from '@/ui/theme/theme';

export function HistorySummaryCard({ filter }: { filter: TransactionFilter }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useCoreQuery(['historySummary', filter], (context) => getHistorySummary(context, filter), {
    keepsPreviousData: true,
  });
  const spinner = <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />;
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />} isPadded>
      {({ transactionCount, inflow, outflow, openingBalance, total }) => (
        <ListCard>
          <ListRow
            testID="history-total"
            title={t('history.count', { count: transactionCount })}
            subtitle={`${t('history.inflow', { amount: inflow })} · ${t('history.outflow', { amount: outflow })}`}
            trailing={
              query.isPlaceholderData ? (
                spinner
              ) : (
                <Amount amount={total} size="tile" isSigned={openingBalance === null} />
              )
            }
          />
          {openingBalance !== null && (
            <KeyValueRow label={t('history.openingBalance')} value={<Amount amount={openingBalance} />} />
          )}
        </ListCard>
      )}
    </QueryView>
  );
}
