import Check from 'lucide-react-native/icons/check';
import File from 'lucide-react-native/icons/file';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@/core/import/limits';
import { ListCard } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import { ProgressBar } from '@/ui/progress-bar';
import { SectionHeader } from '@/ui/section-header';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import type { TransactionExport } from './use-transaction-export';

/** Renders nothing unless `transactionExport` is over the import limit. */
export function ExportPartsSheet({ transactionExport }: { transactionExport: TransactionExport }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { parts, sharedIndexes, shareAllRows, sharePart, closeParts, isPending, fraction } =
    transactionExport;
  if (!parts) return null;

  const totalCount = parts.reduce((sum, { rowCount }) => sum + rowCount, 0);
  const footer = isPending && <ProgressBar label={t('export.writing')} fraction={fraction} />;
  return (
    <Sheet title={t('export.parts.title')} footer={footer} onClose={closeParts}>
      <ListCard>
        <ListRow
          title={t('export.parts.oneFile')}
          subtitle={t('export.rowCount', { count: totalCount })}
          leading={<IconBadge icon={FileSpreadsheet} tint="green" />}
          actionLabel={t('export.share')}
          onPress={shareAllRows}
        />
      </ListCard>
      <SectionHeader title={t('export.parts.heading')} />
      <Text variant="secondary">
        {t('export.parts.explanation', {
          maxRowCount: MAX_IMPORT_ROW_COUNT,
          megabytes: MAX_IMPORT_MEGABYTES,
        })}
      </Text>
      <ListCard>
        {parts.map(({ startDate: start, endDate: end, rowCount }, index) => {
          const isShared = sharedIndexes.includes(index);
          return (
            <ListRow
              key={index}
              title={t('export.parts.part', { number: index + 1, total: parts.length })}
              subtitle={`${formatDateRange({ start, end })}\n${t('export.rowCount', { count: rowCount })}`}
              leading={<IconBadge icon={isShared ? Check : File} tint={isShared ? 'green' : 'slate'} />}
              actionLabel={isShared ? t('export.shareAgain') : t('export.share')}
              onPress={() => sharePart(index)}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
