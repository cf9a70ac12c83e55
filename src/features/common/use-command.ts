import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type AppError, createFailure, InvalidInputError, type Result } from '@/core/common/result';
import { translateErrors } from '@/i18n/translate-error';
import { refreshQueries } from '@/services/refresh-queries';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';
import { type Toast, useToast } from '@/ui/toast';

import { useExclusiveTask } from './use-exclusive-task';

export type CommandOptions<Input, Value> = {
  successMessage?: string | ((value: Value, input: Input) => string | Toast | undefined);
  /** Called before the queries have refetched. */
  onSuccess?: (value: Value, input: Input) => void;
  /** Replaces the error toast. */
  onFailure?: (errors: AppError[], input: Input) => void;
  /** False for a success that wrote nothing, such as a duplicate prompt: only `onSuccess` is then called. */
  isSaved?: (value: Value) => boolean;
};

export type Command<Input, Value> = {
  /** Resolves after the focused screen has refetched, or to undefined if a previous call is still running. */
  run: (input: Input) => Promise<Result<Value> | undefined>;
  isPending: boolean;
};

function convertToFailure(error: unknown): Result<never> {
  if (error instanceof InvalidInputError) return createFailure(...error.errors);
  console.error(error);
  return createFailure({ code: 'saveFailed' });
}

export function useCommand<Value, Input = void>(
  command: (context: Services, input: Input) => Promise<Result<Value>>,
  { successMessage, onSuccess, onFailure, isSaved }: CommandOptions<Input, Value> = {},
): Command<Input, Value> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const { showToast, hideToast } = useToast();

  async function callCommand(input: Input): Promise<Result<Value>> {
    try {
      return await command(services, input);
    } catch (error) {
      return convertToFailure(error);
    }
  }

  function reportFailure(errors: AppError[], input: Input): void {
    services.haptics.notifyError();
    if (onFailure) onFailure(errors, input);
    else showToast({ tone: 'error', message: translateErrors(t, errors) });
  }

  async function reportSuccess(value: Value, input: Input): Promise<void> {
    if (isSaved?.(value) === false) return onSuccess?.(value, input);
    services.haptics.notifySuccess();
    const toast = typeof successMessage === 'function' ? successMessage(value, input) : successMessage;
    if (toast) showToast(typeof toast === 'string' ? { message: toast } : toast);
    // By the next frame, a screen that `onSuccess` leaves has lost the focus, so its queries do not run again.
    const refetch = new Promise(requestAnimationFrame).then(() => refreshQueries(queryClient));
    onSuccess?.(value, input);
    await refetch;
  }

  const { mutateAsync, isPending } = useMutation({
    gcTime: 0,
    mutationFn: async (input: Input) => {
      // The previous command's toast would read as the result of this one.
      hideToast();
      const result = await callCommand(input);
      if (result.ok) await reportSuccess(result.value, input);
      else reportFailure(result.errors, input);
      return result;
    },
  });

  return { run: useExclusiveTask((input: Input) => mutateAsync(input)), isPending };
}
