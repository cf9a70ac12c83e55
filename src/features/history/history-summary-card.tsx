import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getHistorySummary } from '@/core/ledger/history';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { useCoreQuery } from '@/features/common/use-core-query';
import { Amount } from '@/ui/amount';
import { Card, Divider } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { QueryView } from '@/ui/query-view';
import { ListSkeleton } from '@/ui/skeleton';
import { SplitLine } from '@/ui/split-line';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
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
        <Card style={{ gap: 2, paddingVertical: 10 }}>
          <View testID="history-total">
            <SplitLine
              end={
                query.isPlaceholderData ? (
                  spinner
                ) : (
                  <Amount amount={total} size="tile" isSigned={openingBalance === null} />
                )
              }
            >
              <Text variant="bodyStrong">{t('history.count', { count: transactionCount })}</Text>
            </SplitLine>
          </View>
          <Row isWrapping justify="space-between" style={{ rowGap: 0 }}>
            <Text variant="secondary">{t('history.inflow', { amount: inflow })}</Text>
            <Text variant="secondary">{t('history.outflow', { amount: outflow })}</Text>
          </Row>
          {openingBalance !== null && (
            <Column gap="sm" style={{ marginTop: 6 }}>
              <Divider />
              <KeyValueRow label={t('history.openingBalance')} value={<Amount amount={openingBalance} />} />
            </Column>
          )}
        </Card>
      )}
    </QueryView>
  );
}
