import { addDays, type CalendarDate, getMonthStart, getToday } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { MAX_AMOUNT, type Money } from '@/core/common/money';
import { type Result, unwrapResult } from '@/core/common/result';

const HISTORY_MONTH_COUNT = 6;
const STRESS_NAME_LENGTH = 40;
const STRESS_NAME_SUFFIX = ' Shri Mahalakshmi Krishi Utpadak Sangh Wadgaon';

export interface SampleOptions {
  isStress: boolean;
}

export interface SampleContext extends CoreContext {
  today: CalendarDate;
  /** The opening date of the accounts. */
  startDate: CalendarDate;
  getDateBefore(dayCount: number): CalendarDate;
  /** `name`, padded to 40 characters in the stress variant. */
  getName(name: string): string;
  /** `amount`, or the largest allowed amount in the stress variant. */
  getAmount(amount: Money): Money;
}

export function createSampleContext(context: CoreContext, { isStress }: SampleOptions): SampleContext {
  const today = getToday(context.clock);
  return {
    ...context,
    today,
    startDate: getMonthStart(today, 1 - HISTORY_MONTH_COUNT),
    getDateBefore: (dayCount) => addDays(today, -dayCount),
    getName: (name) => (isStress ? name.padEnd(STRESS_NAME_LENGTH, STRESS_NAME_SUFFIX) : name),
    getAmount: (amount) => (isStress ? MAX_AMOUNT : amount),
  };
}

/** Saves each of `inputs` through the core command `save`, and returns the new ids under the same keys. */
export async function saveNamedRecords<Key extends string, Input extends { name?: string | null }>(
  context: SampleContext,
  save: (context: CoreContext, input: Input) => Promise<Result<{ id: string }>>,
  inputs: Record<Key, NoInfer<Input> & { name: string }>,
): Promise<Record<Key, string>> {
  const ids = {} as Record<Key, string>;
  for (const key of Object.keys(inputs) as Key[]) {
    const input = inputs[key];
    ids[key] = unwrapResult(await save(context, { ...input, name: context.getName(input.name) })).id;
  }
  return ids;
}
