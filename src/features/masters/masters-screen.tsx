import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoreContext } from '@/core/common/context';
import type { Money } from '@/core/common/money';
import { listAccountBalances } from '@/core/ledger/balances';
import { listMasters } from '@/core/masters/master-records';
import { CATEGORY_TYPES, type Subcategory } from '@/db/tables/masters';
import { useCoreQuery } from '@/features/common/use-core-query';
import { Amount } from '@/ui/amount';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipBar } from '@/ui/chip-bar';
import { NoMatchState } from '@/ui/empty-state';
import type { ListRowProps } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';

import { MasterEmptyState } from './master-empty-state';
import {
  type AnyMaster,
  isSubcategory,
  type ListedTable,
  type MasterSection,
  searchMasters,
} from './master-items';
import { MasterList } from './master-list';
import { getMasterDetailHref, getMasterEditorHref, LISTED_TABLES, useMasterParams } from './master-routes';

type MasterListData = { records: AnyMaster[]; subcategories: Subcategory[] };

async function loadMasterListData(context: CoreContext, table: ListedTable): Promise<MasterListData> {
  return {
    records: table === 'accounts' ? await listAccountBalances(context) : await listMasters(context, table),
    subcategories: table === 'categories' ? await listMasters(context, 'subcategories') : [],
  };
}

/** Returns the active records, grouped by type if they are categories, and then the archived ones. */
function createSections(
  t: TFunction,
  table: ListedTable,
  data: MasterListData,
  searchText: string,
): MasterSection[] {
  const activeRecords = data.records.filter((record) => !record.isArchived);
  const archivedRecords = data.records.filter((record) => record.isArchived);
  const activeSections: MasterSection[] =
    table === 'categories'
      ? CATEGORY_TYPES.map((type) => ({
          title: t(`masters.categoryTypes.${type}`),
          records: activeRecords.filter((record) => 'appliesTo' in record && record.appliesTo === type),
        }))
      : [{ records: activeRecords }];
  return [...activeSections, { title: t('common.archived'), records: archivedRecords }].map((section) => ({
    ...section,
    records: searchMasters(section.records, data.subcategories, searchText),
  }));
}

export function MastersScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useMasterParams();
  const [table, setTable] = useState(params.table === 'subcategories' ? 'categories' : params.table);
  const [searchText, setSearchText] = useState('');
  const query = useCoreQuery(['masterList', table], (context) => loadMasterListData(context, table));

  function selectTable(newTable: ListedTable): void {
    setTable(newTable);
    setSearchText('');
  }

  const getRowProps = useCallback(
    (record: AnyMaster & { balance?: Money; cost?: Money }): Partial<ListRowProps> => {
      const amount = record.balance ?? record.cost;
      const isArchivedChild = isSubcategory(record) && record.isArchived;
      return {
        trailing:
          amount === undefined ? (
            isArchivedChild && <Badge label={t('common.archived')} />
          ) : (
            <Amount amount={amount} />
          ),
        hasChevron: amount === undefined,
        onPress: () =>
          router.navigate(getMasterDetailHref(isSubcategory(record) ? 'subcategories' : table, record.id)),
      };
    },
    [t, table],
  );

  const toolbar = (
    <>
      <ChipBar selectedIndex={LISTED_TABLES.indexOf(table)}>
        {LISTED_TABLES.map((listedTable) => (
          <Chip
            key={listedTable}
            role="tab"
            label={t(`masters.tables.${listedTable}.plural`)}
            isSelected={listedTable === table}
            onPress={() => selectTable(listedTable)}
          />
        ))}
      </ChipBar>
      <SearchField
        label={t(`masters.tables.${table}.search`)}
        value={searchText}
        onChangeText={setSearchText}
      />
    </>
  );
  return (
    <Screen
      title={t('masters.title')}
      toolbar={toolbar}
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t(`masters.tables.${table}.add`)}
          onPress={() => router.navigate(getMasterEditorHref(table))}
        />
      }
    >
      <QueryView query={query}>
        {(data) => (
          <MasterList
            key={table}
            table={table}
            sections={createSections(t, table, data, searchText)}
            getRowProps={getRowProps}
            ListEmptyComponent={
              data.records.length > 0 ? (
                <NoMatchState onClear={() => setSearchText('')} />
              ) : (
                <MasterEmptyState table={table} />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
