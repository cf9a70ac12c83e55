import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ROLE_COLUMNS, savePerson } from '@/core/masters/people';
import { FormDateField } from '@/features/common/form/form-choice-fields';
import { FormScreen } from '@/features/common/form/form-containers';
import { FormTextField } from '@/features/common/form/form-text-fields';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { SectionHeader } from '@/ui/section-header';

import { convertRolesToColumns, DisambiguationField, NameField, RolesField } from '../master-fields';
import { useMasterParams } from '../master-routes';
import { FormMasterField } from '../pickers/master-picker';
import { type EditorProps, useSaveFeedback } from './editor-props';

export function PersonEditor({ title, record }: EditorProps<'people'>): ReactNode {
  const { t } = useTranslation();
  const params = useMasterParams();
  const form = useCommandForm({
    defaultValues: {
      name: record?.name ?? '',
      disambiguationLabel: record?.disambiguationLabel ?? '',
      roles: ROLE_COLUMNS.filter((role) => (record ? record[role] : role === params.role)),
      zoneId: record?.zoneId ?? null,
      joinDate: record?.joinDate ?? null,
      phone: record?.phone ?? '',
      taxId: record?.taxId ?? '',
    },
    command: (context, values) =>
      savePerson(context, { ...values, ...convertRolesToColumns(values.roles), id: record?.id }),
    ...useSaveFeedback(),
  });
  const isWorker = useWatch({ control: form.control, name: 'roles' }).includes('isWorker');
  return (
    <FormScreen form={form} title={title}>
      <NameField form={form} name="name" autoFocus={!record} />
      <DisambiguationField form={form} name="disambiguationLabel" />
      <RolesField form={form} name="roles" />
      {isWorker && (
        <>
          <SectionHeader title={t('masters.sections.work')} />
          <FormMasterField form={form} name="zoneId" table="zones" isOptional />
          <FormDateField
            form={form}
            name="joinDate"
            label={t('masters.fields.joinDate')}
            placeholder={t('common.optional')}
            maximumDate={null}
            onClear={() => form.setValue('joinDate', null, { shouldDirty: true })}
          />
        </>
      )}
      <SectionHeader title={t('masters.sections.contact')} />
      <FormTextField
        form={form}
        name="phone"
        label={t('masters.fields.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
      />
      <FormTextField
        form={form}
        name="taxId"
        label={t('masters.fields.taxId')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
