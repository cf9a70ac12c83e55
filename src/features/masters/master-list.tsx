import type { FlashListProps } from '@shopify/flash-list';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RowPosition } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow, type ListRowProps } from '@/ui/list-row';
import { GroupHeader } from '@/ui/section-header';
import { VirtualisedList } from '@/ui/virtualised-list';

import { MasterBadge } from './master-badge';
import {
  type AnyMaster,
  createListItems,
  describeMaster,
  isSubcategory,
  type ListedTable,
  type MasterListItem,
  type MasterSection,
} from './master-items';
import { getMasterLabel } from './master-queries';

const SUBCATEGORY_ICON_STYLE = { width: 40, alignItems: 'flex-end' } as const;

type MasterListProps = Pick<FlashListProps<MasterListItem>, 'ListHeaderComponent' | 'ListEmptyComponent'> & {
  table: ListedTable;
  sections: MasterSection[];
  /** Must be a stable reference, or each key of a search renders every row again. */
  getRowProps: (record: AnyMaster) => Partial<ListRowProps>;
};

type MasterRowProps = Pick<MasterListProps, 'table' | 'getRowProps'> & {
  record: AnyMaster;
  position: RowPosition;
};

const MasterRow = memo(function MasterRow({
  table,
  record,
  position,
  getRowProps,
}: MasterRowProps): ReactNode {
  const { t } = useTranslation();
  const leading = isSubcategory(record) ? (
    <View style={SUBCATEGORY_ICON_STYLE}>
      <Icon icon={CornerDownRight} size={18} color="textSecondary" />
    </View>
  ) : (
    <MasterBadge table={table} record={record} />
  );
  return (
    <ListRow
      testID="master-row"
      position={position}
      title={getMasterLabel(record)}
      subtitle={describeMaster(t, record)}
      leading={leading}
      {...getRowProps(record)}
    />
  );
});

export function MasterList({ table, sections, getRowProps, ...listProps }: MasterListProps): ReactNode {
  return (
    <VirtualisedList
      {...listProps}
      data={createListItems(sections)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) =>
        item.type === 'header' ? (
          <GroupHeader title={item.title} isFirst={index === 0} />
        ) : (
          <MasterRow table={table} record={item.record} position={item.position} getRowProps={getRowProps} />
        )
      }
    />
  );
}
