import type { ReactNode } from 'react';

import { saveCostCentre } from '@/core/masters/cost-centres';
import { FormScreen } from '@/features/common/form/form-containers';
import { useCommandForm } from '@/features/common/form/use-command-form';

import { IdentifierField, NameField } from '../master-fields';
import { type EditorProps, useSaveFeedback } from './editor-props';

export function CostCentreEditor({ title, record, initialName }: EditorProps<'costCentres'>): ReactNode {
  const form = useCommandForm({
    defaultValues: { name: initialName, code: record?.code ?? '' },
    command: (context, values) => saveCostCentre(context, { ...values, id: record?.id }),
    ...useSaveFeedback(),
  });
  return (
    <FormScreen form={form} title={title}>
      <NameField form={form} name="name" autoFocus={!record} />
      <IdentifierField form={form} name="code" kind="code" />
    </FormScreen>
  );
}
