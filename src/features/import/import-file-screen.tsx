import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readImportFile } from '@/core/import/read-import-file';
import { IMPORT_TARGETS, type ImportBatch } from '@/db/tables/import';
import { Screen } from '@/ui/screen';

import { ColumnGuideScreen } from './column-guide-screen';
import { ImportedScreen } from './imported-screen';
import { FileRefusal } from './preview/file-refusal';
import { PreviewScreen } from './preview-screen';
import { useTableFile } from './use-table-file';

/** The steps of one import: the target's columns, the preview of the picked file, and the outcome. */
export function ImportFileScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ target?: string }>();
  const target = IMPORT_TARGETS.find((candidate) => candidate === params.target) ?? 'transactions';
  const { pickedFile, isReading, pickFile, clearFile } = useTableFile((name, bytes) =>
    readImportFile(target, name, bytes),
  );
  const [batch, setBatch] = useState<ImportBatch | null>(null);

  if (batch) return <ImportedScreen batch={batch} />;
  if (!pickedFile || isReading)
    return <ColumnGuideScreen target={target} isReading={isReading} onPickFile={pickFile} />;
  const { id, name, result } = pickedFile;
  if (result.ok)
    return (
      <PreviewScreen key={id} fileId={id} file={result.value} onPickFile={pickFile} onImported={setBatch} />
    );
  return (
    <Screen title={t(`import.targets.${target}.title`)}>
      <FileRefusal
        fileName={name}
        errors={result.errors}
        onPickFile={pickFile}
        secondaryAction={{ label: t('import.refused.showColumns'), onPress: clearFile }}
      />
    </Screen>
  );
}
