import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoreContext } from '@/core/common/context';
import { createSuccess, type Result } from '@/core/common/result';
import { findAccountOpenedAfter } from '@/core/ledger/balance-effect';
import { createTransaction, type SaveOutcome, updateTransaction } from '@/core/ledger/transaction-commands';
import { QUANTITY_DECIMALS } from '@/core/ledger/transaction-schema';
import type { TransactionView } from '@/core/ledger/transaction-views';
import { listMasters } from '@/core/masters/master-records';
import { type CommandForm, useCommandForm } from '@/features/common/form/use-command-form';
import { useConfirm } from '@/features/common/use-confirm';
import { useCurrency } from '@/ui/locale';
import { goBack } from '@/ui/screen';

import { createEditorValues, type EditorState, type EditorValues } from './editor-values';

export type SaveOptions = { addsAnother?: boolean; allowsDuplicate?: boolean };

export type DuplicatePromptState = { matches: TransactionView[]; saveAnyway: () => void; cancel: () => void };

type TransactionForm = {
  form: CommandForm<EditorValues, SaveOptions>;
  duplicatePrompt: DuplicatePromptState | null;
};

type Outcome = SaveOutcome | { status: 'cancelled' };

export function useTransactionForm({ defaultValues, editedTransaction }: EditorState): TransactionForm {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const currency = useCurrency();
  const [pendingSave, setPendingSave] = useState<{ matches: TransactionView[]; options: SaveOptions } | null>(
    null,
  );

  async function confirmEarlyDate(context: CoreContext, values: EditorValues): Promise<boolean> {
    const accounts = await listMasters(context, 'accounts');
    const account = findAccountOpenedAfter(values, accounts);
    const wasWarned = editedTransaction && findAccountOpenedAfter(editedTransaction, accounts) === account;
    if (!account || wasWarned) return true;
    return confirm({
      title: t('transactions.editor.beforeOpening.title'),
      message: t('transactions.editor.beforeOpening.message', {
        account: account.name,
        date: account.openingDate,
      }),
      confirmLabel: t('transactions.editor.saveAnyway'),
    });
  }

  function startNextEntry(): void {
    const { type, date, accountId } = form.getValues();
    form.reset({ ...createEditorValues({ type, date }, currency), accountId });
  }

  const form = useCommandForm<EditorValues, Outcome, SaveOptions>({
    defaultValues,
    async command(
      context,
      values,
      { parseMoney, parseDecimal },
      { allowsDuplicate },
    ): Promise<Result<Outcome>> {
      const quantityThousandths = parseDecimal('quantityThousandths', QUANTITY_DECIMALS);
      const input = { ...values, amount: parseMoney('amount'), quantityThousandths, allowsDuplicate };
      // "Save anyway" repeats a save that has already passed the confirmations.
      const isConfirmed = allowsDuplicate || (await confirmEarlyDate(context, values));
      if (!isConfirmed) return createSuccess({ status: 'cancelled' });
      return editedTransaction
        ? updateTransaction(context, { ...input, id: editedTransaction.id })
        : createTransaction(context, input);
    },
    isSaved: ({ status }) => status === 'saved',
    successMessage: t('transactions.editor.saved'),
    onSuccess(outcome, options) {
      setPendingSave(outcome.status === 'duplicate' ? { matches: outcome.matches, options } : null);
      if (outcome.status !== 'saved') return;
      if (options.addsAnother) startNextEntry();
      else goBack();
    },
  });

  // The matches describe the submitted values, so any edit withdraws the prompt.
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setPendingSave(null) }),
    [subscribe],
  );

  const duplicatePrompt = pendingSave && {
    matches: pendingSave.matches,
    saveAnyway: () => void form.submit({ ...pendingSave.options, allowsDuplicate: true }),
    cancel: () => setPendingSave(null),
  };
  return { form, duplicatePrompt };
}
