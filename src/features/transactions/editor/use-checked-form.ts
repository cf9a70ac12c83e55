import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CoreContext } from '@/core/common/context';
import { createSuccess, type Result } from '@/core/common/result';
import { type DatedAccounts, findAccountOpenedAfter } from '@/core/ledger/balance-effect';
import type { SaveOutcome } from '@/core/ledger/transaction-commands';
import type { TransactionView } from '@/core/ledger/transaction-views';
import { listMasters } from '@/core/masters/master-records';
import type { FieldParsers } from '@/features/common/form/field-parsers';
import { type CommandForm, useCommandForm } from '@/features/common/form/use-command-form';
import { useConfirm } from '@/features/common/use-confirm';

export type SaveOptions = { addsAnother?: boolean; allowsDuplicate?: boolean };

export type DuplicatePromptState = { matches: TransactionView[]; saveAnyway: () => void; cancel: () => void };

export type CheckedForm<Values extends FieldValues> = {
  form: CommandForm<Values, SaveOptions>;
  duplicatePrompt: DuplicatePromptState | null;
};

type CheckedFormOptions<Values extends FieldValues> = {
  defaultValues: Values;
  /** True when `defaultValues` are those of a saved record, whose early date needs no second warning. */
  isEdit: boolean;
  getMovement: (values: Values) => DatedAccounts;
  command: (
    context: CoreContext,
    values: Values,
    parsers: FieldParsers<Values>,
    options: SaveOptions,
  ) => Promise<Result<SaveOutcome>>;
  successMessage: string;
  onSaved: (options: SaveOptions) => void;
};

type Outcome = SaveOutcome | { status: 'cancelled' };
type PendingSave = { matches: TransactionView[]; options: SaveOptions };

/** A form that writes a transaction. It asks about a duplicate and about a date before the account's opening. */
export function useCheckedForm<Values extends FieldValues>({
  defaultValues,
  isEdit,
  getMovement,
  command,
  successMessage,
  onSaved,
}: CheckedFormOptions<Values>): CheckedForm<Values> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);

  async function confirmEarlyDate(context: CoreContext, values: Values): Promise<boolean> {
    const accounts = await listMasters(context, 'accounts');
    const account = findAccountOpenedAfter(getMovement(values), accounts);
    const wasWarned = isEdit && findAccountOpenedAfter(getMovement(defaultValues), accounts) === account;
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

  const form = useCommandForm<Values, Outcome, SaveOptions>({
    defaultValues,
    async command(context, values, parsers, options): Promise<Result<Outcome>> {
      // "Save anyway" repeats a save that has already passed the confirmations.
      const isConfirmed = options.allowsDuplicate || (await confirmEarlyDate(context, values));
      return isConfirmed
        ? command(context, values, parsers, options)
        : createSuccess({ status: 'cancelled' });
    },
    isSaved: ({ status }) => status === 'saved',
    successMessage,
    onSuccess(outcome, options) {
      setPendingSave(outcome.status === 'duplicate' ? { matches: outcome.matches, options } : null);
      if (outcome.status === 'saved') onSaved(options);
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
