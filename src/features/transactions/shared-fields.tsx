import type { ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CostAllocation } from '@/db/tables/labour';
import type { Zone } from '@/db/tables/masters';
import { FormTextField } from '@/features/common/form/form-text-fields';
import type { FormHandle } from '@/features/common/form/use-command-form';
import { FormMasterField } from '@/features/masters/pickers/master-picker';
import { EqualColumns } from '@/ui/stack';

// The fields that the transaction editor and the labour forms share.

export function AllocationFields<Values extends CostAllocation>({
  form,
  onZoneChange,
}: {
  form: FormHandle<Values>;
  onZoneChange: (zone: Zone | null) => void;
}): ReactNode {
  return (
    <EqualColumns>
      <FormMasterField
        form={form}
        name={'zoneId' as FieldPath<Values>}
        table="zones"
        isOptional
        onChange={(_id, zone) => onZoneChange(zone)}
      />
      <FormMasterField
        form={form}
        name={'costCentreId' as FieldPath<Values>}
        table="costCentres"
        isOptional
      />
    </EqualColumns>
  );
}

export function ReferenceField<Values extends { reference: string | null }>({
  form,
}: {
  form: FormHandle<Values>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={form}
      name={'reference' as FieldPath<Values>}
      label={t('transactions.fields.reference')}
      placeholder={t('transactions.editor.referencePlaceholder')}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
