import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import type { MasterTable, MasterTables } from '@/db/tables/masters';
import { getHistoryHref } from '@/features/history/history-href';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';

export type DetailsProps<Table extends MasterTable> = { record: MasterTables[Table] };

export function HistoryRow({ filter, name }: { filter: TransactionFilter; name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('masters.detail.transactions')}
      leading={<IconBadge icon={List} tint="green" />}
      hasChevron
      onPress={() => router.navigate(getHistoryHref(filter, name))}
    />
  );
}
