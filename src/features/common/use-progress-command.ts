import type { ProgressListener } from '@/core/common/progress';
import type { Result } from '@/core/common/result';
import type { Services } from '@/services/services';

import { type Command, type CommandOptions, useCommand } from './use-command';
import { useProgress } from './use-progress';

/** `useCommand` for a long command. `fraction` is the progress of its current run, from 0 to 1. */
export function useProgressCommand<Value, Input = void>(
  command: (context: Services, input: Input, onProgress: ProgressListener) => Promise<Result<Value>>,
  options?: CommandOptions<Input, Value>,
): Command<Input, Value> & { fraction: number } {
  const { fraction, onProgress, resetProgress } = useProgress();
  const { run, isPending } = useCommand((context, input: Input) => {
    resetProgress();
    return command(context, input, onProgress);
  }, options);
  return { run, isPending, fraction };
}
