import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createTemplateCsv,
  REQUIRED_COLUMNS,
  TARGET_COLUMNS,
  type TemplateColumn,
} from '@/core/import/columns';
import { MAX_IMPORT_ROW_COUNT } from '@/core/import/limits';
import type { ImportTarget } from '@/db/tables/import';
import { useShareFile } from '@/features/common/use-share-file';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';

type ColumnListProps = { target: ImportTarget; isRequired: boolean };

function ColumnList({ target, isRequired }: ColumnListProps): ReactNode {
  const { t } = useTranslation();
  const targetColumns: readonly TemplateColumn[] = TARGET_COLUMNS[target];
  const columns = targetColumns.filter((column) => REQUIRED_COLUMNS[target].includes(column) === isRequired);
  if (columns.length === 0) return null;
  function getHint(column: TemplateColumn): string {
    return target === 'categories' && column === 'type'
      ? t('import.categoryTypeHint')
      : t(`import.columns.${column}.hint`);
  }
  return (
    <>
      <SectionHeader title={t(isRequired ? 'import.guide.required' : 'import.guide.optional')} />
      <ListCard>
        {columns.map((column) => (
          <ListRow key={column} title={column} subtitle={getHint(column)} />
        ))}
      </ListCard>
    </>
  );
}

type ColumnGuideScreenProps = { target: ImportTarget; isReading: boolean; onPickFile: () => void };

export function ColumnGuideScreen({ target, isReading, onPickFile }: ColumnGuideScreenProps): ReactNode {
  const { t } = useTranslation();
  const { shareFile, isPending } = useShareFile();

  function shareTemplate(): void {
    void shareFile({
      baseName: `${target}-template`,
      extension: 'csv',
      write: (file) => file.appendText(createTemplateCsv(target)),
    });
  }

  return (
    <Screen
      title={t(`import.targets.${target}.title`)}
      footer={
        <Button
          icon={FolderOpen}
          label={t(isReading ? 'import.reading' : 'import.guide.chooseFile')}
          isLoading={isReading}
          onPress={onPickFile}
        />
      }
    >
      <Text color="textSecondary">
        {t('import.guide.intro', { maxRowCount: MAX_IMPORT_ROW_COUNT })}
        {target !== 'transactions' && ` ${t('import.guide.mastersKept')}`}
      </Text>
      <Button
        variant="secondary"
        icon={Download}
        label={t('import.guide.template')}
        isLoading={isPending}
        onPress={shareTemplate}
      />
      <ColumnList target={target} isRequired />
      <ColumnList target={target} isRequired={false} />
    </Screen>
  );
}
