import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canIncludeDuplicates } from '@/core/import/commit-import';
import type { ImportPreview } from '@/core/import/preview-import';
import { ROW_STATUSES, type RowStatus } from '@/core/import/preview-row';
import { Banner } from '@/ui/banner';
import { SectionHeader } from '@/ui/section-header';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import type { TintName } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/metrics';
import { VirtualisedList } from '@/ui/virtualised-list';

import { truncateText } from '../describe-row';
import { ImportRow } from './import-row';
import { StatusTiles } from './status-tiles';
import { UnknownNames } from './unknown-names';

const STATUS_TINTS: Record<RowStatus, TintName> = { valid: 'green', invalid: 'clay', duplicate: 'amber' };
/** The list opens on the rows that need attention. */
const STATUS_PRIORITY: RowStatus[] = ['invalid', 'duplicate', 'valid'];

type PreviewListProps = {
  preview: ImportPreview;
  fileCard: ReactNode;
  /** The choices that apply to the whole file. */
  options: ReactNode;
  includedRowNumbers: ReadonlySet<number>;
  onChangeIncludedRows: (rowNumbers: ReadonlySet<number>) => void;
  isReadOnly: boolean;
};

export function PreviewList({
  preview,
  fileCard,
  options,
  includedRowNumbers,
  onChangeIncludedRows,
  isReadOnly,
}: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const [chosenStatus, setChosenStatus] = useState<RowStatus | null>(null);
  const { file, counts } = preview;
  const status = chosenStatus ?? STATUS_PRIORITY.find((candidate) => counts[candidate] > 0) ?? 'valid';
  const rows = useMemo(() => preview.rows.filter((row) => row.status === status), [preview, status]);
  const canIncludeRows = status === 'duplicate' && canIncludeDuplicates(preview);

  function setRowIncluded(rowNumber: number, isIncluded: boolean): void {
    const rowNumbers = new Set(includedRowNumbers);
    if (isIncluded) rowNumbers.add(rowNumber);
    else rowNumbers.delete(rowNumber);
    onChangeIncludedRows(rowNumbers);
  }

  const isEveryRowIncluded = rows.every(({ rowNumber }) => includedRowNumbers.has(rowNumber));
  const includeAllAction = {
    label: t(isEveryRowIncluded ? 'import.preview.keepNone' : 'import.preview.keepAll'),
    onPress: () =>
      onChangeIncludedRows(new Set(isEveryRowIncluded ? [] : rows.map(({ rowNumber }) => rowNumber))),
  };
  const header = (
    <Column style={{ marginBottom: SPACING.md }}>
      {fileCard}
      <StatusTiles
        tiles={ROW_STATUSES.map((tileStatus) => ({
          status: tileStatus,
          label: t(`import.preview.statuses.${tileStatus}`),
          count: counts[tileStatus],
          tint: STATUS_TINTS[tileStatus],
        }))}
        value={status}
        onChange={setChosenStatus}
      />
      {file.preambleRowCount > 0 && (
        <Banner tone="info" message={t('import.preview.preamble', { count: file.preambleRowCount })} />
      )}
      {file.ignoredColumns.length > 0 && (
        <Banner
          message={t('import.preview.ignoredColumns', {
            columns: truncateText(file.ignoredColumns.join(', ')),
          })}
        />
      )}
      {options}
      {status === 'invalid' && <UnknownNames names={preview.unknownNames} isReadOnly={isReadOnly} />}
      {rows.length > 0 && (
        <SectionHeader
          title={t(`import.preview.headings.${status}`)}
          action={canIncludeRows && rows.length > 1 && !isReadOnly ? includeAllAction : undefined}
        />
      )}
    </Column>
  );
  return (
    <VirtualisedList
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text color="textSecondary" align="center" style={{ padding: SPACING.lg }}>
          {t(`import.preview.empty.${status}`)}
        </Text>
      }
      renderItem={({ item }) => (
        <ImportRow
          target={file.target}
          row={item}
          inclusion={
            canIncludeRows
              ? {
                  isIncluded: includedRowNumbers.has(item.rowNumber),
                  isDisabled: isReadOnly,
                  onChange: (isIncluded) => setRowIncluded(item.rowNumber, isIncluded),
                }
              : undefined
          }
        />
      )}
    />
  );
}
