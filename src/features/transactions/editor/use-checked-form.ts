import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { CoreContext } from '@/core/common/context';
import { createSuccess, type Result } from '@/core/common/result';
import type { DatedAccounts } from '@/core/ledger/balance-effect';
import type { SaveOutcome } from '@/core/ledger/transaction-commands';
import type { TransactionView } from '@/core/ledger/transaction-views';
import type { FieldParsers } from '@/features/common/form/field-parsers';
import { type CommandForm, useCommandForm } from '@/features/common/form/use-command-form';

import { useEarlyDateConfirmation } from './use-early-date-confirmation';

export type SaveOptions = { addsAnother?: boolean; allowsDuplicate?: boolean };

export type DuplicatePromptState = { matches: TransactionView[]; saveAnyway: () => void; cancel: () => void };

export type CheckedForm<Values extends FieldValues> = {
  form: CommandForm<Values, SaveOptions>;
  duplicatePrompt: DuplicatePromptState | null;
};

type CheckedFormOptions<Values extends FieldValues> = {
  defaultValues: Values;
  isInitiallyDirty?: boolean;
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
  isInitiallyDirty,
  isEdit,
  getMovement,
  command,
  successMessage,
  onSaved,
}: CheckedFormOptions<Values>): CheckedForm<Values> {
  const confirmEarlyDate = useEarlyDateConfirmation();
  const savedMovement = isEdit ? getMovement(defaultValues) : undefined;
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);

  const form = useCommandForm<Values, Outcome, SaveOptions>({
    defaultValues,
    isInitiallyDirty,
    async command(context, values, parsers, options): Promise<Result<Outcome>> {
      // "Save anyway" repeats a save that has already passed the confirmations.
      const isConfirmed =
        options.allowsDuplicate || (await confirmEarlyDate([getMovement(values)], savedMovement));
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
