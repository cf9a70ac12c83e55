import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';

import { getStatementHref } from './reconciliation-href';

export function ImportStatementCard({ accountId }: { accountId?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={FileSpreadsheet} tint="green" />}
        title={t('reconciliation.importStatement')}
        subtitle={t('reconciliation.importStatementHint')}
        accessibilityLabel={t('reconciliation.importStatement')}
        hasChevron
        onPress={() => router.navigate(getStatementHref(accountId))}
      />
    </ListCard>
  );
}
