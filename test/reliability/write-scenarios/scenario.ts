import type { CoreContext } from '@/core/common/context';
import type { Result } from '@/core/common/result';
import type { FarmContext } from '@test/support/test-context';

/** One successful call of a write command. */
export interface WriteScenario {
  command: (context: CoreContext, ...inputs: never[]) => Promise<Result<unknown>>;
  /** Distinguishes the scenarios of one command. */
  variant?: string;
  /** True for a command that runs on a database with no organisation. */
  isBeforeFirstRun?: boolean;
  /** Inserts the records that the command needs, and returns its input. */
  prepareInput: (context: FarmContext) => unknown;
  /** Passed after the input. */
  extraArguments?: unknown[];
}
