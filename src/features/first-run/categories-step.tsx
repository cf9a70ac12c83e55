import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_TYPES } from '@/db/tables/masters';
import { useFormField } from '@/features/common/form/use-form-field';
import { ListCard } from '@/ui/card';
import { getCategoryIcon } from '@/ui/category-badge';
import { MultiChoiceChips } from '@/ui/choice-chips';
import { SwitchRow } from '@/ui/switch-row';

import { STARTER_CATEGORIES, STARTER_CATEGORY_KEYS, type StarterCategoryKey } from './starter-categories';
import type { FirstRunValues, StepProps } from './use-first-run-form';

export function CategoriesStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { value: selectedKeys, onChange } = useFormField<StarterCategoryKey[], FirstRunValues>(
    form,
    'categoryKeys',
  );
  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('firstRun.categories.useList')}
          subtitle={t('firstRun.categories.selectedCount', { count: selectedKeys.length })}
          value={selectedKeys.length > 0}
          onChange={(isOn) => onChange(isOn ? STARTER_CATEGORY_KEYS : [])}
        />
      </ListCard>
      {CATEGORY_TYPES.map((type) => (
        <MultiChoiceChips
          key={type}
          label={t(`masters.categoryTypes.${type}`)}
          options={STARTER_CATEGORY_KEYS.filter((key) => STARTER_CATEGORIES[key].appliesTo === type).map(
            (key) => ({
              value: key,
              label: t(`firstRun.starterCategories.${key}`),
              icon: getCategoryIcon(STARTER_CATEGORIES[key].icon),
            }),
          )}
          value={selectedKeys}
          onChange={onChange}
        />
      ))}
    </>
  );
}
