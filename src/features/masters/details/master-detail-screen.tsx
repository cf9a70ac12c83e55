import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isMasterInUse } from '@/core/masters/master-lifecycle';
import { findMaster } from '@/core/masters/master-records';
import type { MasterTable, MasterTables } from '@/db/tables/masters';
import { useCoreQuery } from '@/features/common/use-core-query';
import { Banner } from '@/ui/banner';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';

import { MasterBadge } from '../master-badge';
import { type AnyMaster, describeMaster } from '../master-items';
import { getMasterLabel } from '../master-queries';
import { getMasterEditorHref, useMasterParams } from '../master-routes';
import { AccountDetails } from './account-details';
import { AssetDetails } from './asset-details';
import { CategoryDetails, SubcategoryDetails } from './category-details';
import { CostCentreDetails } from './cost-centre-details';
import type { DetailsProps } from './detail-parts';
import { LifecycleActions } from './lifecycle-actions';
import { PersonDetails } from './person-details';
import { ZoneDetails } from './zone-details';

const DETAILS: { [Table in MasterTable]: ComponentType<DetailsProps<Table>> } = {
  accounts: AccountDetails,
  categories: CategoryDetails,
  subcategories: SubcategoryDetails,
  people: PersonDetails,
  zones: ZoneDetails,
  costCentres: CostCentreDetails,
  assets: AssetDetails,
};

export function MasterDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { table, id = '' } = useMasterParams();
  const query = useCoreQuery(['masterDetail', table, id], async (context) => ({
    record: await findMaster(context, table, id),
    isInUse: await isMasterInUse(context, { table, id }),
  }));
  const editButton = query.data?.record && (
    <Chip
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => router.navigate(getMasterEditorHref(table, { id }))}
    />
  );
  return (
    <Screen title={t(`masters.tables.${table}.singular`)} headerRight={editButton}>
      <QueryView query={query}>
        {({ record, isInUse }) =>
          record ? (
            <MasterDetail table={table} record={record} isInUse={isInUse} />
          ) : (
            <EmptyState tone="neutral" icon={Archive} title={t('errors.notFound')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

type MasterDetailProps<Table extends MasterTable> = {
  table: Table;
  record: MasterTables[Table];
  isInUse: boolean;
};

function MasterDetail<Table extends MasterTable>({
  table,
  record,
  isInUse,
}: MasterDetailProps<Table>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const Details: ComponentType<DetailsProps<Table>> = DETAILS[table];
  const name = getMasterLabel(record);
  const description = describeMaster(t, record);
  return (
    <>
      <View style={styles.identity}>
        <MasterBadge table={table} record={record} size={56} />
        <View style={styles.names}>
          <Text variant="heading">{name}</Text>
          {description ? (
            <Text variant="secondary" selectable>
              {description}
            </Text>
          ) : null}
        </View>
      </View>
      {record.isArchived && <Banner icon={Archive} message={t('masters.detail.archivedNotice')} />}
      <Details record={record} />
      <View style={styles.actions}>
        {isSystemCategory(record) ? (
          <Banner tone="info" message={t('masters.detail.systemNotice')} />
        ) : (
          <LifecycleActions
            master={{ table, id: record.id }}
            name={name}
            isArchived={record.isArchived}
            isInUse={isInUse}
          />
        )}
      </View>
    </>
  );
}

function isSystemCategory(record: AnyMaster): boolean {
  return 'systemKey' in record && record.systemKey !== null;
}

const useStyles = createStyles(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  names: { flex: 1 },
  actions: { marginTop: spacing.md },
}));
