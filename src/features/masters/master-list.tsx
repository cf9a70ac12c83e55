import type { FlashListProps } from '@shopify/flash-list';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  getRowProps: (record: AnyMaster) => Partial<ListRowProps>;
};

export function MasterList({ table, sections, getRowProps, ...listProps }: MasterListProps): ReactNode {
  const { t } = useTranslation();

  function renderLeading(record: AnyMaster): ReactNode {
    if (!isSubcategory(record)) return <MasterBadge table={table} record={record} />;
    return (
      <View style={SUBCATEGORY_ICON_STYLE}>
        <Icon icon={CornerDownRight} size={18} color="textSecondary" />
      </View>
    );
  }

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
          <ListRow
            testID="master-row"
            position={item.position}
            title={getMasterLabel(item.record)}
            subtitle={describeMaster(t, item.record)}
            leading={renderLeading(item.record)}
            {...getRowProps(item.record)}
          />
        )
      }
    />
  );
}
