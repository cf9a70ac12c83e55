import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CategoryType } from '@/db/tables/masters';
import { useFormField } from '@/features/common/form/use-form-field';
import { useMasters } from '@/features/masters/master-queries';
import { CategoryPicker, type CategorySelection } from '@/features/masters/pickers/category-picker';
import { getCategoryIcon } from '@/ui/category-badge';
import { Chip } from '@/ui/chip';
import { ChipBar } from '@/ui/chip-bar';
import { FieldFrame } from '@/ui/field-frame';
import { Column, Row } from '@/ui/stack';

import { useSuggestedCategories } from './editor-queries';
import type { EditorProps, EditorValues } from './editor-values';

const SUGGESTION_COUNT = 4;

type CategoryChipsProps = EditorProps & { categoryType: CategoryType; isCompact: boolean };

export function CategoryChips({ form, categoryType, isCompact }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { viewRef, ...category } = useFormField<string | null, EditorValues>(form, 'categoryId');
  const subcategory = useFormField<string | null, EditorValues>(form, 'subcategoryId');
  const { data: allSuggestions = [] } = useSuggestedCategories();
  const selectedCategory = useMasters('categories').data?.find(({ id }) => id === category.value);
  const subcategories = (useMasters('subcategories').data ?? []).filter(
    ({ id, categoryId, isArchived }) =>
      categoryId === category.value && (!isArchived || id === subcategory.value),
  );

  let suggestions = allSuggestions
    .filter(({ appliesTo }) => appliesTo === categoryType)
    .slice(0, SUGGESTION_COUNT);
  if (selectedCategory && !suggestions.some(({ id }) => id === selectedCategory.id)) {
    suggestions = [selectedCategory, ...suggestions.slice(0, SUGGESTION_COUNT - 1)];
  }

  function selectCategory({ categoryId, subcategoryId }: CategorySelection): void {
    category.onChange(categoryId);
    subcategory.onChange(subcategoryId);
  }

  const suggestionChips = suggestions.map(({ id, name, icon }) => (
    <Chip
      key={id}
      label={name}
      icon={getCategoryIcon(icon)}
      isSelected={id === category.value}
      onPress={() => id !== category.value && selectCategory({ categoryId: id, subcategoryId: null })}
    />
  ));
  const subcategoryChips = subcategories.map(({ id, name }) => (
    <Chip
      key={id}
      label={name}
      icon={CornerDownRight}
      role="checkbox"
      isSelected={id === subcategory.value}
      onPress={() => subcategory.onChange(id === subcategory.value ? null : id)}
    />
  ));
  const selectedIndex = suggestions.findIndex(({ id }) => id === category.value);
  const pickerChip = (
    <Chip
      label={t('transactions.editor.allCategories')}
      icon={LayoutGrid}
      onPress={() => setIsPickerOpen(true)}
    />
  );
  const error =
    category.error && !category.value ? t('transactions.editor.categoryRequired') : category.error;

  return (
    <FieldFrame ref={viewRef} error={error ?? subcategory.error}>
      {isCompact ? (
        <ChipBar selectedIndex={selectedIndex + 1}>
          {pickerChip}
          {suggestionChips.flatMap((chip, index) =>
            index === selectedIndex ? [chip, ...subcategoryChips] : chip,
          )}
        </ChipBar>
      ) : (
        <Column gap="sm">
          <Row isWrapping>
            {suggestionChips}
            {pickerChip}
          </Row>
          {subcategoryChips.length > 0 && <ChipBar>{subcategoryChips}</ChipBar>}
        </Column>
      )}
      {isPickerOpen && (
        <CategoryPicker
          categoryType={categoryType}
          value={{ categoryId: category.value, subcategoryId: subcategory.value }}
          onChange={selectCategory}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
