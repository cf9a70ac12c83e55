import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportColumn } from '@/core/import/columns';
import type { UnknownName } from '@/core/import/preview-import';
import type { MasterTable } from '@/db/tables/masters';
import { getMasterEditorHref } from '@/features/masters/master-routes';
import { ListCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { SectionHeader } from '@/ui/section-header';

import { truncateText } from '../describe-row';

const MAX_LISTED_COUNT = 5;

/** The masters that can be added from the preview, which checks the file again on return. */
const ADDABLE_TABLES: Partial<Record<ImportColumn, MasterTable>> = {
  account: 'accounts',
  category: 'categories',
  party: 'people',
  cost_centre: 'costCentres',
  zone: 'zones',
};

function UnknownNameRow({
  column,
  name,
  rowCount,
  isReadOnly,
}: UnknownName & { isReadOnly: boolean }): ReactNode {
  const { t } = useTranslation();
  const table = isReadOnly ? undefined : ADDABLE_TABLES[column];
  return (
    <ListRow
      title={truncateText(name)}
      subtitle={`${t(`import.columns.${column}.label`)} · ${t('import.preview.rowCount', { count: rowCount })}`}
      actionLabel={table && t('common.add')}
      accessibilityLabel={table && t('import.preview.addName', { name })}
      onPress={table && (() => router.navigate(getMasterEditorHref(table, { name })))}
    />
  );
}

export function UnknownNames({
  names,
  isReadOnly,
}: {
  names: UnknownName[];
  isReadOnly: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  const hiddenCount = names.length - MAX_LISTED_COUNT;
  return (
    <>
      <SectionHeader title={t('import.preview.unknownNames')} />
      <ListCard>
        {names.slice(0, MAX_LISTED_COUNT).map((unknownName) => (
          <UnknownNameRow
            key={`${unknownName.column} ${unknownName.name}`}
            {...unknownName}
            isReadOnly={isReadOnly}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow title={t('import.preview.moreNames', { count: hiddenCount })} titleColor="textSecondary" />
        )}
      </ListCard>
    </>
  );
}
