import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportBatch } from '@/db/tables/import';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/screen';

import { getBatchHref } from './batch-href';

export function ImportedScreen({ batch }: { batch: ImportBatch }): ReactNode {
  const { t } = useTranslation();
  const { fileName, rowsImported, rowsTotal } = batch;
  const leftOutCount = rowsTotal - rowsImported;
  return (
    <Screen title={t('import.title')}>
      <EmptyState
        icon={CircleCheck}
        title={t('import.done.title', { count: rowsImported })}
        message={
          leftOutCount > 0
            ? t('import.done.leftOut', { count: leftOutCount, fileName })
            : t('import.done.complete', { fileName })
        }
        action={{ label: t('common.done'), onPress: goBack }}
        secondaryAction={{
          label: t('import.done.seeRecords'),
          onPress: () => router.replace(getBatchHref(batch)),
        }}
      />
    </Screen>
  );
}
