import type { ReactNode } from 'react';

import { saveSubcategory } from '@/core/masters/categories';
import { FormScreen } from '@/features/common/form/form-containers';
import { useCommandForm } from '@/features/common/form/use-command-form';

import { NameField } from '../master-fields';
import { useMasterLabel } from '../master-queries';
import { useMasterParams } from '../master-routes';
import { type EditorProps, useSaveFeedback } from './editor-props';

export function SubcategoryEditor({ title, record, initialName }: EditorProps<'subcategories'>): ReactNode {
  const params = useMasterParams();
  const categoryId = record?.categoryId ?? params.categoryId;
  const form = useCommandForm({
    defaultValues: { name: initialName },
    command: (context, values) => saveSubcategory(context, { ...values, id: record?.id, categoryId }),
    ...useSaveFeedback(),
  });
  return (
    <FormScreen form={form} title={title} subtitle={useMasterLabel('categories', categoryId)}>
      <NameField form={form} name="name" autoFocus={!record} />
    </FormScreen>
  );
}
