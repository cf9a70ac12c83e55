import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { FormFooter } from '@/features/common/form/form-containers';
import { useCoreQuery } from '@/features/common/use-core-query';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { NoMatchState } from '@/ui/empty-state';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { SPACING } from '@/ui/theme/metrics';

import { MasterEmptyState } from '../master-empty-state';
import type { AnyMaster } from '../master-items';
import { MasterList } from '../master-list';
import { createPickerSections, loadPickerData, type PickerFilter } from './picker-sections';
import { QuickAddFields, useQuickAddForm } from './quick-add-form';

export type PickerOptions = PickerFilter & {
  /** Adds a first row that selects null. */
  isOptional?: boolean;
  /** The text of that row, such as "All zones". */
  noneLabel?: string;
  /** Defaults to true unless `showsArchived` is set. */
  allowsAdding?: boolean;
};

type PickerSheetProps = PickerOptions & {
  title?: string;
  selectedId: string | null | undefined;
  hasSubcategories?: boolean;
  onSelect: (record: AnyMaster | null) => void;
  onClose: () => void;
};

/** The list and the "Add new" form share one Sheet, because iOS cannot replace one modal with another at once. */
export function PickerSheet(props: PickerSheetProps): ReactNode {
  const { table, selectedId, hasSubcategories = false, isOptional, noneLabel, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const query = useCoreQuery(['picker', table, hasSubcategories], (context) =>
    loadPickerData(context, table, hasSubcategories),
  );
  const selectRecord = useLatestCallback((record: AnyMaster | null) => {
    onClose();
    onSelect(record);
  });
  const getRowProps = useCallback(
    (record: AnyMaster) => ({
      isSelected: record.id === selectedId,
      trailing: record.isArchived && <Badge label={t('common.archived')} />,
      onPress: () => selectRecord(record),
    }),
    [t, selectedId, selectRecord],
  );
  const form = useQuickAddForm(props, selectRecord);
  const newName = searchText.trim();

  function startAdding(): void {
    form.reset({ ...form.getValues(), name: newName });
    setIsAdding(true);
  }

  if (isAdding) {
    return (
      <Sheet
        title={t(`masters.tables.${table}.newTitle`)}
        onClose={async () => setIsAdding(!(await form.confirmDiscard()))}
        footer={<FormFooter form={form} submitLabel={t('masters.picker.addAndChoose')} />}
      >
        <QuickAddFields {...props} form={form} />
      </Sheet>
    );
  }

  const addButton = (props.allowsAdding ?? !props.showsArchived) && (
    <Button
      variant="secondary"
      icon={Plus}
      label={newName ? t('masters.picker.addNamed', { name: newName }) : t('masters.picker.addNew')}
      onPress={startAdding}
    />
  );
  const noneRow = isOptional && newName === '' && (
    <View style={{ marginBottom: SPACING.md }}>
      <ListRow
        position="only"
        title={noneLabel ?? t('common.none')}
        leading={<IconBadge icon={Ban} />}
        isSelected={!selectedId}
        onPress={() => selectRecord(null)}
      />
    </View>
  );
  return (
    <Sheet
      title={props.title ?? t(`masters.tables.${table}.singular`)}
      onClose={onClose}
      isScrollable={false}
      toolbar={
        <SearchField
          label={t(`masters.tables.${table}.search`)}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={addButton}
    >
      <QueryView query={query}>
        {(data) => (
          <MasterList
            table={table}
            sections={createPickerSections(t, data, props, searchText)}
            getRowProps={getRowProps}
            ListHeaderComponent={noneRow || null}
            ListEmptyComponent={
              newName ? (
                <NoMatchState onClear={() => setSearchText('')} />
              ) : (
                <MasterEmptyState table={table} />
              )
            }
          />
        )}
      </QueryView>
    </Sheet>
  );
}
