import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/core/common/currency';
import { parseMoney } from '@/core/common/money';
import type { EntryRouteParams } from '@/features/advances/entry-values';
import { useConfirm } from '@/features/common/use-confirm';
import { useMaster } from '@/features/masters/master-queries';
import { useCurrency } from '@/ui/locale';

import type { EditorProps, EditorValues } from './editor-values';

/** The labour form that replaces the editor, with what has been entered so far. */
export type LabourEntry = { kind: 'advance' | 'repayment'; params: EntryRouteParams };

/** The fields of the editor that the labour forms lack. */
const DROPPED_FIELDS = ['subcategoryId', 'quantityThousandths', 'unit', 'assetId'] as const;

function createEntryParams(values: EditorValues, currency: Currency): EntryRouteParams {
  const parsedAmount = parseMoney(values.amount, currency);
  return {
    date: values.date,
    amount: parsedAmount.ok ? String(parsedAmount.value) : undefined,
    accountId: values.accountId ?? undefined,
    personId: values.personId ?? undefined,
    zoneId: values.zoneId ?? undefined,
    costCentreId: values.costCentreId ?? undefined,
    reference: values.reference ?? undefined,
    note: values.note ?? undefined,
  };
}

/**
 * Calls `onChoose`, if given, when the form's category becomes Labour advance or Advance repaid. It asks first if
 * a value would be dropped, and clears the category if the user declines.
 */
export function useLabourCategory({ form }: EditorProps, onChoose?: (entry: LabourEntry) => void): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const currency = useCurrency();
  const categoryId = useWatch({ control: form.control, name: 'categoryId' });
  const systemKey = useMaster('categories', categoryId)?.systemKey;

  async function confirmDroppedFields(values: EditorValues): Promise<boolean> {
    const names = DROPPED_FIELDS.filter((name) => values[name]?.trim());
    if (names.length === 0) return true;
    const fields = names.map((name) => t(`transactions.fields.${name}`)).join(', ');
    return confirm({
      title: t('transactions.editor.droppedDetails.title'),
      message: t('transactions.editor.droppedDetails.message', { fields }),
      confirmLabel: t('common.continue'),
      isDestructive: true,
    });
  }

  const openLabourForm = useEffectEvent(async (kind: LabourEntry['kind']) => {
    if (!onChoose) return;
    const values = form.getValues();
    if (await confirmDroppedFields(values))
      return onChoose({ kind, params: createEntryParams(values, currency) });
    form.setValue('categoryId', null);
    form.setValue('subcategoryId', null);
  });

  useEffect(() => {
    if (systemKey === 'labourAdvance') void openLabourForm('advance');
    if (systemKey === 'advanceRepaid') void openLabourForm('repayment');
  }, [systemKey]);
}
