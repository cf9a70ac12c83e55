import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/core/common/category-style';
import { saveCategory } from '@/core/masters/categories';
import { isMasterInUse } from '@/core/masters/master-lifecycle';
import { FormSwitchField } from '@/features/common/form/form-choice-fields';
import { FormScreen } from '@/features/common/form/form-containers';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { useCoreQuery } from '@/features/common/use-core-query';
import { getCategoryTint } from '@/ui/category-badge';

import { CategoryTypeField, NameField } from '../master-fields';
import { ColourGrid, IconGrid } from './category-style-grids';
import { type EditorProps, useSaveFeedback } from './editor-props';

export function CategoryEditor({ title, record, initialName }: EditorProps<'categories'>): ReactNode {
  const { t } = useTranslation();
  const form = useCommandForm({
    defaultValues: {
      name: initialName,
      appliesTo: record?.appliesTo ?? 'expense',
      icon: CATEGORY_ICONS.find((icon) => icon === record?.icon) ?? 'tag',
      colour: getCategoryTint(record?.colour ?? 'green'),
      isOperating: record?.isOperating ?? true,
      isFarmInput: record?.isFarmInput ?? false,
    },
    command: (context, values) =>
      saveCategory(context, {
        ...values,
        id: record?.id,
        isFarmInput: values.isFarmInput && values.appliesTo !== 'income',
      }),
    ...useSaveFeedback(),
  });
  const [appliesTo, icon, colour] = useWatch({
    control: form.control,
    name: ['appliesTo', 'icon', 'colour'],
  });
  const { data: isInUse } = useCoreQuery(
    ['isCategoryInUse', record?.id],
    async (context) => record !== undefined && isMasterInUse(context, { table: 'categories', id: record.id }),
  );
  const isSystem = Boolean(record?.systemKey);
  return (
    <FormScreen form={form} title={title}>
      <NameField form={form} name="name" autoFocus={!record} />
      <CategoryTypeField
        form={form}
        name="appliesTo"
        isDisabled={isSystem || isInUse}
        hint={
          isSystem || isInUse ? t(`errors.${isSystem ? 'systemCategory' : 'categoryTypeFixed'}`) : undefined
        }
      />
      <FormSwitchField
        form={form}
        name="isOperating"
        label={t('masters.fields.isOperating')}
        hint={isSystem ? t('errors.systemCategory') : t('masters.hints.isOperating')}
        isDisabled={isSystem}
      />
      {appliesTo !== 'income' && (
        <FormSwitchField
          form={form}
          name="isFarmInput"
          label={t('masters.fields.isFarmInput')}
          hint={t('masters.hints.isFarmInput')}
        />
      )}
      <ColourGrid
        value={colour}
        onChange={(value) => form.setValue('colour', value, { shouldDirty: true })}
      />
      <IconGrid
        value={icon}
        colour={colour}
        onChange={(value) => form.setValue('icon', value, { shouldDirty: true })}
      />
    </FormScreen>
  );
}
