import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listImportBatches, undoImport } from '@/core/import/import-batches';
import { IMPORT_TARGETS, type ImportBatch } from '@/db/tables/import';
import { useConfirm } from '@/features/common/use-confirm';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useProgressCommand } from '@/features/common/use-progress-command';
import { ImportStatementCard } from '@/features/reconciliation/import-statement-card';
import { ListCard } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';
import { VirtualisedList } from '@/ui/virtualised-list';

import { BatchCard } from './batch-card';
import { TARGET_STYLES } from './target-styles';

function ListHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={{ marginBottom: SPACING.md }}>
      <SectionHeader title={t('import.chooseTarget')} />
      <ImportStatementCard />
      <ListCard>
        {IMPORT_TARGETS.map((target) => (
          <ListRow
            key={target}
            leading={<IconBadge {...TARGET_STYLES[target]} />}
            title={t(`import.targets.${target}.name`)}
            subtitle={t(`import.targets.${target}.hint`)}
            accessibilityLabel={t(`import.targets.${target}.title`)}
            hasChevron
            onPress={() => router.navigate({ pathname: '/import/file', params: { target } })}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('import.batches.title')} />
    </Column>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = useCoreQuery(['importBatches'], listImportBatches);
  const undoCommand = useProgressCommand(undoImport, {
    successMessage: (count) => (count > 0 ? t('import.batches.voided', { count }) : t('statement.undone')),
  });

  async function confirmUndo({ id, fileName, target }: ImportBatch): Promise<void> {
    const isConfirmed = await confirm({
      title: t('import.batches.undoTitle', { fileName }),
      message: t(target === 'statement' ? 'statement.undoMessage' : 'import.batches.undoMessage'),
      confirmLabel: t('import.batches.undo'),
      isDestructive: true,
    });
    if (isConfirmed) await undoCommand.run(id);
  }

  return (
    <Screen
      title={t('import.title')}
      isScrollable={false}
      footer={
        undoCommand.isPending && (
          <ProgressBar label={t('import.batches.undoing')} fraction={undoCommand.fraction} />
        )
      }
    >
      <QueryView query={query}>
        {(batches) => (
          <VirtualisedList
            data={batches}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={ListHeader}
            ListEmptyComponent={<Text color="textSecondary">{t('import.batches.empty')}</Text>}
            renderItem={({ item }) => <BatchCard batch={item} onUndo={() => confirmUndo(item)} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
