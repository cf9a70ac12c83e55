import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { parseMoney } from '@/core/common/money';
import type { EntryRouteParams } from '@/features/advances/entry-values';
import { useMaster } from '@/features/masters/master-queries';
import { useCurrency } from '@/ui/locale';

import type { EditorProps } from './editor-values';

/** The labour form that replaces the editor, with what has been entered so far. */
export type LabourEntry = { kind: 'advance' | 'repayment'; params: EntryRouteParams };

/** Calls `onChoose`, if given, when the form's category becomes Labour advance or Advance repaid. */
export function useLabourCategory({ form }: EditorProps, onChoose?: (entry: LabourEntry) => void): void {
  const currency = useCurrency();
  const { control, getValues } = form;
  const systemKey = useMaster('categories', useWatch({ control, name: 'categoryId' }))?.systemKey;

  useEffect(() => {
    if (systemKey !== 'labourAdvance' && systemKey !== 'advanceRepaid') return;
    const { amount, date, accountId, personId, note } = getValues();
    const parsedAmount = parseMoney(amount, currency);
    onChoose?.({
      kind: systemKey === 'labourAdvance' ? 'advance' : 'repayment',
      params: {
        date,
        amount: parsedAmount.ok ? String(parsedAmount.value) : undefined,
        accountId: accountId ?? undefined,
        personId: personId ?? undefined,
        note: note ?? undefined,
      },
    });
  }, [systemKey, getValues, currency, onChoose]);
}
