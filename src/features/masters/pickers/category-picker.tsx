import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldButton } from '@/ui/field-button';

import { type AnyMaster, isSubcategory } from '../master-items';
import { useMasterLabel } from '../master-queries';
import type { PickerButtonProps } from './master-picker';
import { type PickerOptions, PickerSheet } from './picker-sheet';

export type CategorySelection = { categoryId: string | null; subcategoryId: string | null };

type SelectionProps = Omit<PickerOptions, 'table'> & {
  value: Partial<CategorySelection>;
  onChange: (selection: CategorySelection) => void;
};

function convertToSelection(record: AnyMaster | null): CategorySelection {
  if (record && isSubcategory(record)) return { categoryId: record.categoryId, subcategoryId: record.id };
  return { categoryId: record?.id ?? null, subcategoryId: null };
}

/** Lists each category with its subcategories. Open while it is mounted. */
export function CategoryPicker({
  value,
  onChange,
  ...props
}: SelectionProps & { onClose: () => void }): ReactNode {
  return (
    <PickerSheet
      {...props}
      table="categories"
      hasSubcategories
      selectedId={value.subcategoryId ?? value.categoryId}
      onSelect={(record) => onChange(convertToSelection(record))}
    />
  );
}

/** `Category › Subcategory`, or the category alone. */
function useCategoryLabel({ categoryId, subcategoryId }: Partial<CategorySelection>): string | undefined {
  const categoryName = useMasterLabel('categories', categoryId);
  const subcategoryName = useMasterLabel('subcategories', subcategoryId);
  return categoryName && subcategoryName ? `${categoryName} › ${subcategoryName}` : categoryName;
}

type CategoryFieldProps = SelectionProps & PickerButtonProps;

export function CategoryField(props: CategoryFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { isOptional, noneLabel = t('common.none'), label = t('masters.tables.categories.singular') } = props;
  return (
    <>
      <FieldButton
        placeholder={isOptional ? noneLabel : t('common.choose')}
        {...props}
        label={label}
        value={useCategoryLabel(props.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CategoryPicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
