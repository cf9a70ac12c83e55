import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistorySummary } from '@/core/ledger/history';
import { Amount } from '@/ui/amount';
import { Card, Divider } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { QueryView } from '@/ui/query-view';
import { ListSkeleton, Skeleton } from '@/ui/skeleton';
import { Spinner } from '@/ui/spinner';
import { SplitLine } from '@/ui/split-line';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';

const HIDDEN_STYLE = { opacity: 0 };
const OVERLAY_STYLE = {
  position: 'absolute',
  inset: 0,
  justifyContent: 'space-between',
  paddingVertical: 4,
} as const;

/** Covers the hidden figures: money in and out, and with `hasOpeningBalance` the line below them. */
function FiguresSkeleton({ hasOpeningBalance }: { hasOpeningBalance: boolean }): ReactNode {
  const line = (
    <Row justify="space-between">
      <Skeleton height={12} width="35%" />
      <Skeleton height={12} width="35%" />
    </Row>
  );
  return (
    <Column style={OVERLAY_STYLE}>
      {line}
      {hasOpeningBalance && line}
    </Column>
  );
}

export function HistorySummaryCard({ query }: { query: UseQueryResult<HistorySummary> }): ReactNode {
  const { t } = useTranslation();
  // The figures of the previous filter are hidden. They stay mounted, so that the rows below do not move.
  const isStale = query.isPlaceholderData;
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />} isPadded>
      {({ transactionCount, inflow, outflow, openingBalance, total }) => (
        <Card style={{ gap: 2, paddingVertical: 10 }}>
          <View testID="history-total">
            <SplitLine
              end={
                isStale ? (
                  <Spinner />
                ) : (
                  <Amount amount={total} size="tile" isSigned={openingBalance === null} />
                )
              }
            >
              <Text variant="bodyStrong">
                {isStale ? t('history.totalling') : t('history.count', { count: transactionCount })}
              </Text>
            </SplitLine>
          </View>
          <View>
            <Column gap="sm" aria-hidden={isStale} style={isStale && HIDDEN_STYLE}>
              <Row isWrapping justify="space-between" style={{ rowGap: 0 }}>
                <Text variant="secondary">{t('history.inflow', { amount: inflow })}</Text>
                <Text variant="secondary">{t('history.outflow', { amount: outflow })}</Text>
              </Row>
              {openingBalance !== null && (
                <>
                  <Divider />
                  <KeyValueRow
                    label={t('history.openingBalance')}
                    value={<Amount amount={openingBalance} />}
                  />
                </>
              )}
            </Column>
            {isStale && <FiguresSkeleton hasOpeningBalance={openingBalance !== null} />}
          </View>
        </Card>
      )}
    </QueryView>
  );
}
