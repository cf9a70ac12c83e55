import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/empty-state';

import { MASTER_TABLE_STYLES } from './master-badge';
import type { ListedTable } from './master-items';

/** The action is the Add button in the footer of the enclosing screen or sheet. */
export function MasterEmptyState({ table }: { table: ListedTable }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MASTER_TABLE_STYLES[table].icon}
      title={t(`masters.tables.${table}.emptyTitle`)}
      message={t(`masters.tables.${table}.emptyMessage`)}
    />
  );
}
