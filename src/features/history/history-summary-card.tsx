import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistorySummary } from '@/core/ledger/history';
import { Amount } from '@/ui/amount';
import { Card, Divider } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { QueryView } from '@/ui/query-view';
import { ListSkeleton } from '@/ui/skeleton';
import { Spinner } from '@/ui/spinner';
import { SplitLine } from '@/ui/split-line';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';

export function HistorySummaryCard({ query }: { query: UseQueryResult<HistorySummary> }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />} isPadded>
      {({ transactionCount, inflow, outflow, openingBalance, total }) => (
        <Card style={{ gap: 2, paddingVertical: 10 }}>
          <View testID="history-total">
            <SplitLine
              end={
                query.isPlaceholderData ? (
                  <Spinner />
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
