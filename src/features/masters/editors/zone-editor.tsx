import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '@/core/common/decimal';
import { ACRE_DECIMALS, saveZone } from '@/core/masters/zones';
import { FormScreen } from '@/features/common/form/form-containers';
import { FormDecimalField, FormTextField } from '@/features/common/form/form-text-fields';
import { useCommandForm } from '@/features/common/form/use-command-form';

import { NameField } from '../master-fields';
import { FormMasterField } from '../pickers/master-picker';
import { type EditorProps, useSaveFeedback } from './editor-props';

export function ZoneEditor({ title, record, initialName }: EditorProps<'zones'>): ReactNode {
  const { t } = useTranslation();
  const form = useCommandForm({
    defaultValues: {
      name: initialName,
      acres: record?.acreHundredths ? formatDecimal(record.acreHundredths, ACRE_DECIMALS) : '',
      currentCostCentreId: record?.currentCostCentreId ?? null,
      description: record?.description ?? '',
    },
    fieldNames: { acreHundredths: 'acres' },
    command: (context, values, { parseDecimal }) =>
      saveZone(context, { ...values, id: record?.id, acreHundredths: parseDecimal('acres', ACRE_DECIMALS) }),
    ...useSaveFeedback(),
  });
  return (
    <FormScreen form={form} title={title}>
      <NameField form={form} name="name" autoFocus={!record} />
      <FormDecimalField
        form={form}
        name="acres"
        label={t('masters.fields.acreHundredths')}
        placeholder={t('common.optional')}
      />
      <FormMasterField
        form={form}
        name="currentCostCentreId"
        table="costCentres"
        label={t('masters.fields.currentCostCentreId')}
        hint={t('masters.hints.currentCostCentreId')}
        isOptional
      />
      <FormTextField
        form={form}
        name="description"
        label={t('masters.fields.description')}
        placeholder={t('common.optional')}
        multiline
      />
    </FormScreen>
  );
}
