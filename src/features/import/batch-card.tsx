import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canUndoImport } from '@/core/import/import-batches';
import type { ImportBatch } from '@/db/tables/import';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';

import { getBatchHref } from './batch-href';
import { TARGET_STYLES } from './target-styles';

export function BatchCard({ batch, onUndo }: { batch: ImportBatch; onUndo: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fileName, target, rowsImported, rowsTotal } = batch;
  return (
    <Card style={{ marginBottom: SPACING.sm }}>
      <ListRow
        leading={<IconBadge {...TARGET_STYLES[target]} />}
        title={fileName}
        subtitle={`${t(`import.targets.${target}.name`)} · ${t('import.batches.rows', { rowsImported, rowsTotal })}`}
        hasChevron
        onPress={() => router.navigate(getBatchHref(batch))}
      >
        <Text variant="secondary">{formatter.formatTimestamp(batch.at)}</Text>
        {batch.undoneAt && <Badge label={t('import.batches.undone')} />}
      </ListRow>
      {canUndoImport(batch) && (
        <Button variant="danger" icon={Undo2} label={t('import.batches.undo')} onPress={onUndo} />
      )}
    </Card>
  );
}
