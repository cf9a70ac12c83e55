import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMoneyInput } from '@/core/common/money';
import { saveAsset } from '@/core/masters/assets';
import { type Asset, ASSET_STATUSES } from '@/db/tables/masters';
import { FormChoiceField, FormDateField } from '@/features/common/form/form-choice-fields';
import { FormScreen } from '@/features/common/form/form-containers';
import { FormMoneyField, FormTextField } from '@/features/common/form/form-text-fields';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { useConfirm } from '@/features/common/use-confirm';
import { useToday } from '@/services/today';
import { useCurrency } from '@/ui/locale';
import { goBack } from '@/ui/navigation';

import { getPurchaseHref, useOpenSaleEditor } from '../asset-transactions';
import { IdentifierField, NameField } from '../master-fields';
import { FormMasterField } from '../pickers/master-picker';
import { type EditorProps, useSaveFeedback } from './editor-props';

/** Returns the function that leaves the editor, to a linked transaction if the user accepts one. */
function useLinkedTransactionOffer(assetBeforeSave: Asset | undefined): (asset: Asset) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const openSaleEditor = useOpenSaleEditor(router.replace);
  const cancelLabel = t('common.notNow');

  return async (asset) => {
    if (asset.status === 'disposed' && assetBeforeSave?.status !== 'disposed') {
      const isAccepted = await confirm({
        title: t('masters.asset.saleTitle'),
        message: t('masters.asset.saleMessage'),
        confirmLabel: t('masters.asset.recordSale'),
        cancelLabel,
      });
      if (isAccepted) return openSaleEditor(asset);
    } else if (!assetBeforeSave) {
      const isAccepted = await confirm({
        title: t('masters.asset.purchaseTitle'),
        message: t('masters.asset.purchaseMessage', { amount: asset.cost }),
        confirmLabel: t('masters.asset.recordPurchase'),
        cancelLabel,
      });
      if (isAccepted) return router.replace(getPurchaseHref(asset));
    }
    goBack();
  };
}

export function AssetEditor({ title, record, initialName }: EditorProps<'assets'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const currency = useCurrency();
  const offerLinkedTransaction = useLinkedTransactionOffer(record);
  const form = useCommandForm({
    defaultValues: {
      name: initialName,
      tag: record?.tag ?? '',
      cost: formatMoneyInput(record?.cost, currency),
      purchaseDate: record?.purchaseDate ?? today,
      categoryText: record?.categoryText ?? '',
      zoneId: record?.zoneId ?? null,
      status: record?.status ?? 'in-use',
      disposedDate: record?.disposedDate ?? today,
      notes: record?.notes ?? '',
    },
    command: (context, values, { parseMoney }) =>
      saveAsset(context, { ...values, id: record?.id, cost: parseMoney('cost') }),
    ...useSaveFeedback(),
    onSuccess: offerLinkedTransaction,
  });
  const isDisposed = useWatch({ control: form.control, name: 'status' }) === 'disposed';
  const statusOptions = ASSET_STATUSES.map((value) => ({
    value,
    label: t(`masters.assetStatuses.${value}`),
  }));
  return (
    <FormScreen form={form} title={title}>
      <NameField form={form} name="name" autoFocus={!record} />
      <IdentifierField form={form} name="tag" kind="tag" />
      <FormMoneyField form={form} name="cost" label={t('masters.fields.cost')} />
      <FormDateField form={form} name="purchaseDate" label={t('masters.fields.purchaseDate')} />
      <FormChoiceField form={form} name="status" label={t('masters.fields.status')} options={statusOptions} />
      {isDisposed && (
        <FormDateField form={form} name="disposedDate" label={t('masters.fields.disposedDate')} />
      )}
      <FormTextField
        form={form}
        name="categoryText"
        label={t('masters.fields.categoryText')}
        placeholder={t('common.optional')}
      />
      <FormMasterField form={form} name="zoneId" table="zones" isOptional />
      <FormTextField
        form={form}
        name="notes"
        label={t('masters.fields.notes')}
        placeholder={t('common.optional')}
        multiline
      />
    </FormScreen>
  );
}
