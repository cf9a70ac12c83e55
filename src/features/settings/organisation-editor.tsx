import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateOrganisation } from '@/core/settings/organisation';
import { FormScreen } from '@/features/common/form/form-containers';
import { FormTextField } from '@/features/common/form/form-text-fields';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { goBack } from '@/ui/navigation';

import { useOrganisation } from './use-organisation';

export function OrganisationEditor(): ReactNode {
  const { t } = useTranslation();
  const { name, address, phone, taxId } = useOrganisation();
  const form = useCommandForm({
    defaultValues: { name, address: address ?? '', phone: phone ?? '', taxId: taxId ?? '' },
    command: updateOrganisation,
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
  const optionalField = { form, placeholder: t('common.optional'), autoCorrect: false };
  return (
    <FormScreen form={form} title={t('settings.organisation.title')}>
      <FormTextField
        form={form}
        name="name"
        label={t('firstRun.farm.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField {...optionalField} name="address" label={t('settings.organisation.address')} multiline />
      <FormTextField {...optionalField} name="phone" label={t('masters.fields.phone')} inputMode="tel" />
      <FormTextField
        {...optionalField}
        name="taxId"
        label={t('masters.fields.taxId')}
        autoCapitalize="characters"
      />
    </FormScreen>
  );
}
