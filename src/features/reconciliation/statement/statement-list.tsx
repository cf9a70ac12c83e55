import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { groupBy } from '@/core/common/group-by';
import type { ReadyStatement, StatementRow } from '@/core/import/statement/preview-statement';
import { StatusTiles } from '@/features/import/preview/status-tiles';
import { Amount } from '@/ui/amount';
import { ListCard } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { SectionHeader } from '@/ui/section-header';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';
import { VirtualisedList } from '@/ui/virtualised-list';

import { ClassifySheet } from './classify-sheet';
import { addRowEdit, listSimilarRows, type RowEdits } from './row-edits';
import { StatementRowCard } from './statement-row-card';
import { useClassificationLabels } from './use-classification-labels';

/** In the order of the attention that their rows need. */
const GROUPS = [
  { status: 'new', tint: 'blue' },
  { status: 'matched', tint: 'green' },
  { status: 'skipped', tint: 'slate' },
] as const;
type Group = (typeof GROUPS)[number]['status'];

type StatementListProps = {
  accountId: string;
  /** With `edits` applied. */
  statement: ReadyStatement;
  header: ReactNode;
  edits: RowEdits;
  onChangeEdits: (edits: RowEdits) => void;
  onChangeColumns: () => void;
  isReadOnly: boolean;
};

function getGroup({ status }: StatementRow): Group {
  return status === 'new' || status === 'matched' ? status : 'skipped';
}

export function StatementList({
  accountId,
  statement,
  header,
  edits,
  onChangeEdits,
  onChangeColumns,
  isReadOnly,
}: StatementListProps): ReactNode {
  const { t } = useTranslation();
  const describeClassification = useClassificationLabels();
  const rowsByGroup = useMemo(() => groupBy(statement.rows, getGroup), [statement]);
  const [group, setGroup] = useState<Group>(
    GROUPS.find(({ status }) => rowsByGroup.has(status))?.status ?? 'new',
  );
  const [selection, setSelection] = useState<{ row: StatementRow; similarRows: StatementRow[] } | null>(null);
  const rows = rowsByGroup.get(group) ?? [];
  const changeLink = (
    <Text variant="label" color="link">
      {t('common.change')}
    </Text>
  );

  const listHeader = (
    <Column style={{ marginBottom: SPACING.md }}>
      {header}
      <StatusTiles
        tiles={GROUPS.map((tile) => ({
          ...tile,
          label: t(`statement.preview.groups.${tile.status}`),
          count: rowsByGroup.get(tile.status)?.length ?? 0,
        }))}
        value={group}
        onChange={setGroup}
      />
      <ListCard>
        {statement.closingBalance !== null && (
          <KeyValueRow
            label={t('statement.preview.closingBalance')}
            value={<Amount amount={statement.closingBalance} />}
          />
        )}
        <KeyValueRow
          label={t('statement.columns.title')}
          accessibilityLabel={t('statement.columns.check')}
          value={changeLink}
          onPress={onChangeColumns}
        />
      </ListCard>
      {rows.length > 0 && <SectionHeader title={t(`statement.preview.headings.${group}`)} />}
    </Column>
  );
  return (
    <View style={{ flex: 1, pointerEvents: isReadOnly ? 'none' : 'auto' }}>
      <VirtualisedList
        data={rows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        getItemType={({ status }) => status}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={{ padding: SPACING.lg }}>
            {t(`statement.preview.empty.${group}`)}
          </Text>
        }
        renderItem={({ item: row }) => (
          <StatementRowCard
            row={row}
            label={describeClassification(row)}
            onClassify={() => setSelection({ row, similarRows: listSimilarRows(row, statement.rows, edits) })}
            onChangeMatch={(isMatchUndone) => onChangeEdits(addRowEdit(edits, [row], { isMatchUndone }))}
          />
        )}
      />
      {selection && (
        <ClassifySheet
          {...selection}
          accountId={accountId}
          onApply={(changedRows, classification) =>
            onChangeEdits(addRowEdit(edits, changedRows, { classification }))
          }
          onClose={() => setSelection(null)}
        />
      )}
    </View>
  );
}
