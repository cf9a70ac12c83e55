import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/features/common/form/form-text-fields';
import { CurrencyField, FinancialYearField } from '@/features/settings/organisation-fields';

import type { StepProps } from './use-first-run-form';

export function FarmStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('firstRun.farm.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <CurrencyField form={form} name="currencyCode" />
      <FinancialYearField form={form} name="fyStartMonth" />
    </>
  );
}
