import { useTranslation } from 'react-i18next';

import { QUANTITY_DECIMALS } from '@/core/ledger/quantity';
import { createTransaction, updateTransaction } from '@/core/ledger/transaction-commands';
import { useCurrency } from '@/ui/locale';
import { goBack } from '@/ui/navigation';

import { createEditorValues, type EditorState, type EditorValues } from './editor-values';
import { type CheckedForm, useCheckedForm } from './use-checked-form';

export function useTransactionForm({
  defaultValues,
  editedTransaction,
}: EditorState): CheckedForm<EditorValues> {
  const { t } = useTranslation();
  const currency = useCurrency();

  function startNextEntry(): void {
    const { type, date, accountId } = checkedForm.form.getValues();
    checkedForm.form.reset({ ...createEditorValues({ type, date }, currency), accountId });
  }

  const checkedForm = useCheckedForm({
    defaultValues,
    isEdit: editedTransaction !== null,
    getMovement: (values) => values,
    command(context, values, { parseMoney, parseDecimal }, { allowsDuplicate }) {
      const quantityThousandths = parseDecimal('quantityThousandths', QUANTITY_DECIMALS);
      const input = { ...values, amount: parseMoney('amount'), quantityThousandths, allowsDuplicate };
      return editedTransaction
        ? updateTransaction(context, { ...input, id: editedTransaction.id })
        : createTransaction(context, input);
    },
    successMessage: t('transactions.editor.saved'),
    onSaved: ({ addsAnother }) => (addsAnother ? startNextEntry() : goBack()),
  });
  return checkedForm;
}
