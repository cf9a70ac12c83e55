import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { AppError, Result } from '@/core/common/result';
import { translateError, translateErrors } from '@/i18n/translate-error';
import type { Services } from '@/services/services';
import { useCurrency } from '@/ui/locale';

import { type CommandOptions, useCommand } from '../use-command';
import { useDiscardGuard } from '../use-discard-guard';
import { createFieldParsers, type FieldParsers } from './field-parsers';

type CommandFormOptions<Values extends FieldValues, Value, Argument> = Omit<
  CommandOptions<Argument, Value>,
  'onFailure'
> & {
  defaultValues: Values;
  /** Calls one core command. `argument` is that of `submit`, for a form with several Save buttons. */
  command: (
    context: Services,
    values: Values,
    parsers: FieldParsers<Values>,
    argument: Argument,
  ) => Promise<Result<Value>>;
  /** Maps `AppError.field` to the name of a form field, where the two differ. */
  fieldNames?: Partial<Record<string, FieldPath<Values>>>;
  asksBeforeLeaving?: boolean;
  /** True when `defaultValues` hold unsaved input from another form, which leaving would discard. */
  isInitiallyDirty?: boolean;
};

/** What a field needs from its form. */
export type FormHandle<Values extends FieldValues> = Omit<UseFormReturn<Values>, 'formState'> & {
  /** Registers a mounted field with the function that brings it into view, and returns its removal. */
  registerField: (name: string, reveal: () => void) => () => void;
};

export type FormStatus = {
  isSaving: boolean;
  /** The errors that belong to no mounted field. */
  formError: { message: string } | undefined;
  clearFormError: () => void;
  confirmDiscard: () => Promise<boolean>;
};

export type CommandForm<Values extends FieldValues, Argument = void> = FormHandle<Values> &
  FormStatus & { submit: (argument: Argument) => Promise<void> };

/** A form whose only validation is that of its core command. */
export function useCommandForm<Values extends FieldValues, Value, Argument = void>({
  defaultValues,
  command,
  fieldNames = {},
  asksBeforeLeaving = true,
  isInitiallyDirty = false,
  onSuccess,
  ...commandOptions
}: CommandFormOptions<Values, Value, Argument>): CommandForm<Values, Argument> {
  const { t } = useTranslation();
  const currency = useCurrency();
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });
  const { subscribe } = form;
  const [formError, setFormError] = useState<FormStatus['formError']>();
  const clearFormError = useCallback(() => setFormError(undefined), []);
  const [{ revealFunctions, registerField }] = useState(createFieldRegistry);
  const [hasUnsavedDefaults, setHasUnsavedDefaults] = useState(isInitiallyDirty);
  const discardGuard = useDiscardGuard(
    asksBeforeLeaving && (form.formState.isDirty || hasUnsavedDefaults),
    () => {
      form.reset();
      setHasUnsavedDefaults(false);
      clearFormError();
    },
  );

  // A tap can arrive between a successful save and the navigation that follows it.
  const isUnchangedSinceSaveRef = useRef(false);
  useEffect(() => {
    const markChanged = (): void => void (isUnchangedSinceSaveRef.current = false);
    return subscribe({ formState: { values: true }, callback: markChanged });
  }, [subscribe]);

  function showErrors(errors: AppError[]): void {
    const invalidFieldNames = new Set<string>();
    const formMessages: string[] = [];
    for (const error of errors) {
      const name = error.field && (fieldNames[error.field] ?? error.field);
      const message = translateError(t, error);
      if (name) form.setError(name as FieldPath<Values>, { message });
      if (name && revealFunctions.has(name)) invalidFieldNames.add(name);
      else formMessages.push(message);
    }
    if (formMessages.length > 0) setFormError({ message: [...new Set(formMessages)].join(' ') });
    // The role `alert` is not announced on either platform.
    AccessibilityInfo.announceForAccessibility(translateErrors(t, errors));
    const [, revealFirstError] = [...revealFunctions].find(([name]) => invalidFieldNames.has(name)) ?? [];
    revealFirstError?.();
  }

  const { run, isPending } = useCommand<Value, Argument>(
    (context, argument) => {
      const values = form.getValues();
      return command(context, values, createFieldParsers(values, currency), argument);
    },
    {
      ...commandOptions,
      onFailure: showErrors,
      onSuccess: (value, argument) => {
        if (commandOptions.isSaved?.(value) !== false) {
          form.reset(form.getValues());
          setHasUnsavedDefaults(false);
          discardGuard.allowLeaving();
          isUnchangedSinceSaveRef.current = true;
        }
        onSuccess?.(value, argument);
      },
    },
  );

  const submit = useLatestCallback(async (argument: Argument) => {
    if (isUnchangedSinceSaveRef.current) return;
    form.clearErrors();
    clearFormError();
    await run(argument);
  });
  const confirmDiscard = useLatestCallback(discardGuard.confirmDiscard);

  // A stable result lets the fields skip the renders of the screen, such as the one that `useForm` adds on mount.
  return useMemo(
    () => ({
      ...form,
      registerField,
      submit,
      isSaving: isPending,
      formError,
      clearFormError,
      confirmDiscard,
    }),
    [form, registerField, submit, isPending, formError, clearFormError, confirmDiscard],
  );
}

function createFieldRegistry(): Pick<FormHandle<FieldValues>, 'registerField'> & {
  revealFunctions: Map<string, () => void>;
} {
  const revealFunctions = new Map<string, () => void>();
  return {
    revealFunctions,
    registerField: (name, reveal) => {
      revealFunctions.set(name, reveal);
      return () => void revealFunctions.delete(name);
    },
  };
}
