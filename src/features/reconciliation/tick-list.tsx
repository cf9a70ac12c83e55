import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import type { ReconciliationRow } from '@/core/reconciliation/reconciliation-rows';
import type { DraftSummary } from '@/core/reconciliation/reconciliation-summary';
import { getRowPosition } from '@/ui/card';
import { QueryView } from '@/ui/query-view';
import { SectionHeader } from '@/ui/section-header';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';
import { VirtualisedList } from '@/ui/virtualised-list';

import { TickRow } from './tick-row';
import { useReconciliationRows } from './use-reconciliation-rows';

type TickListProps = { draft: DraftSummary; header: ReactNode; footer: ReactNode };

export function TickList({ draft, header, footer }: TickListProps): ReactNode {
  const { t } = useTranslation();
  const { query, loadNextPage, setRowsCleared } = useReconciliationRows(draft.accountId);
  const toggleRow = useLatestCallback((row: ReconciliationRow) =>
    setRowsCleared(!row.isCleared, row.sequence),
  );
  const hasUncleared = draft.unclearedCount > 0;
  const tickAllAction = {
    label: t(hasUncleared ? 'reconciliation.draft.tickAll' : 'reconciliation.draft.untickAll'),
    onPress: () => setRowsCleared(hasUncleared),
  };

  return (
    <QueryView query={query}>
      {(rows) => (
        <VirtualisedList
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <TickRow row={item} position={getRowPosition(index, rows.length)} onToggle={toggleRow} />
          )}
          ListHeaderComponent={
            <Column style={{ marginBottom: SPACING.md }}>
              {header}
              <SectionHeader
                title={t('reconciliation.draft.heading')}
                action={rows.length > 0 ? tickAllAction : undefined}
              />
            </Column>
          }
          ListEmptyComponent={<Text color="textSecondary">{t('reconciliation.draft.empty')}</Text>}
          ListFooterComponent={
            query.hasNextPage ? null : <Column style={{ marginTop: SPACING.md }}>{footer}</Column>
          }
          onEndReached={loadNextPage}
        />
      )}
    </QueryView>
  );
}
