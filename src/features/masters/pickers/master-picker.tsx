import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MasterTables } from '@/db/tables/masters';
import { memoiseField } from '@/features/common/form/memoise-field';
import { type BoundProps, useFieldBinding } from '@/features/common/form/use-form-field';
import { FieldButton, type FieldButtonProps } from '@/ui/field-button';

import type { ListedTable } from '../master-items';
import { useMasterLabel } from '../master-queries';
import { type PickerOptions, PickerSheet } from './picker-sheet';

type SelectionProps<Table extends ListedTable> = Omit<PickerOptions, 'table'> & {
  table: Table;
  value: string | null | undefined;
  onChange: (id: string | null, record: MasterTables[Table] | null) => void;
};

/** Open while it is mounted. `onClose` is also called before `onChange`. */
export function MasterPicker<Table extends ListedTable>({
  value,
  onChange,
  ...props
}: SelectionProps<Table> & { title?: string; onClose: () => void }): ReactNode {
  return (
    <PickerSheet
      {...props}
      selectedId={value}
      onSelect={(record) => onChange(record?.id ?? null, record as MasterTables[Table] | null)}
    />
  );
}

export type PickerButtonProps = Omit<FieldButtonProps, 'label' | 'value' | 'onPress' | 'role'> & {
  label?: string;
};
type MasterFieldProps<Table extends ListedTable> = SelectionProps<Table> & PickerButtonProps;

export function MasterField<Table extends ListedTable>(props: MasterFieldProps<Table>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const table: ListedTable = props.table;
  const {
    value,
    isOptional,
    noneLabel = t('common.none'),
    label = t(`masters.tables.${table}.singular`),
  } = props;
  return (
    <>
      <FieldButton
        placeholder={isOptional ? noneLabel : t('common.choose')}
        {...props}
        label={label}
        value={useMasterLabel(table, value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MasterPicker {...props} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export const FormMasterField = memoiseField(function FormMasterField<
  Values extends FieldValues,
  Table extends ListedTable,
>(props: BoundProps<Values, MasterFieldProps<Table>>): ReactNode {
  const binding = useFieldBinding<string | null, Values>(props);
  return (
    <MasterField<Table>
      {...props}
      {...binding}
      onChange={(id, record) => {
        binding.onChange(id);
        props.onChange?.(id, record);
      }}
    />
  );
});
