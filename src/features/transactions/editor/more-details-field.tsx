import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/db/tables/masters';
import { FormDecimalField, FormTextField } from '@/features/common/form/form-text-fields';
import { useMasterLabel, useMasters } from '@/features/masters/master-queries';
import { FormMasterField } from '@/features/masters/pickers/master-picker';
import { AllocationFields, ReferenceField } from '@/features/transactions/shared-fields';
import { Button } from '@/ui/button';
import { FieldButton } from '@/ui/field-button';
import { Sheet } from '@/ui/sheet';
import { EqualColumns } from '@/ui/stack';

import type { EditorProps } from './editor-values';

const DETAIL_FIELDS = [
  'zoneId',
  'costCentreId',
  'assetId',
  'quantityThousandths',
  'unit',
  'reference',
  'note',
] as const;

function DetailFields({ form }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { data: costCentres } = useMasters('costCentres');
  const [prefilledCostCentreId, setPrefilledCostCentreId] = useState<string | null>(null);

  /** Replaces an empty or prefilled cost centre, never one that the user chose. */
  function prefillCostCentre(zone: Zone | null): void {
    const currentId = form.getValues('costCentreId');
    if (currentId !== null && currentId !== prefilledCostCentreId) return;
    const costCentre = costCentres?.find(
      ({ id, isArchived }) => id === zone?.currentCostCentreId && !isArchived,
    );
    setPrefilledCostCentreId(costCentre?.id ?? null);
    form.setValue('costCentreId', costCentre?.id ?? null, { shouldDirty: true });
  }

  return (
    <>
      <AllocationFields form={form} onZoneChange={prefillCostCentre} />
      <FormTextField form={form} name="note" label={t('transactions.fields.note')} multiline />
      <ReferenceField form={form} />
      <EqualColumns>
        <FormDecimalField
          form={form}
          name="quantityThousandths"
          label={t('transactions.fields.quantityThousandths')}
        />
        <FormTextField
          form={form}
          name="unit"
          label={t('transactions.fields.unit')}
          placeholder={t('transactions.editor.unitPlaceholder')}
          autoCapitalize="none"
        />
      </EqualColumns>
      <FormMasterField form={form} name="assetId" table="assets" isOptional />
    </>
  );
}

/** Watches the fields apart from the sheet, so that typing in one does not render the others. */
function SummaryButton({ form, onPress }: EditorProps & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const [zoneId, costCentreId, assetId, quantity, unit, reference, note] = useWatch({
    control: form.control,
    name: DETAIL_FIELDS,
  });
  const [firstDetail, ...otherDetails] = [
    useMasterLabel('zones', zoneId),
    useMasterLabel('costCentres', costCentreId),
    useMasterLabel('assets', assetId),
    quantity && `${quantity} ${unit ?? ''}`,
    reference,
    note,
  ].filter((detail) => detail?.trim());
  return (
    <FieldButton
      label={t('transactions.editor.moreDetails')}
      placeholder={t('transactions.editor.moreDetailsPlaceholder')}
      value={otherDetails.length > 0 ? `${firstDetail} +${otherDetails.length}` : firstDetail}
      icon={null}
      onPress={onPress}
    />
  );
}

/** A summary of the optional fields that opens them in a sheet. */
export function MoreDetailsField({ form }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  // An error in one of the hidden fields opens the sheet.
  const { registerField } = form;
  useEffect(() => {
    if (isOpen) return;
    const removals = DETAIL_FIELDS.map((name) => registerField(name, () => setIsOpen(true)));
    return () => removals.forEach((removeField) => removeField());
  }, [isOpen, registerField]);

  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <SummaryButton form={form} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('transactions.editor.moreDetails')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <DetailFields form={form} />
        </Sheet>
      )}
    </>
  );
}
