import { type InferType, object } from 'yup';

import type { CoreContext, WriteContext } from '@/core/common/context';
import { createNameKey } from '@/core/common/name-key';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import {
  defineChoice,
  defineEntryDate,
  defineRequiredText,
  defineSignedAmount,
  type InputOf,
  requireValidInput,
} from '@/core/common/validation';
import { type Account, ACCOUNT_KINDS } from '@/db/tables/masters';

import { requireUniqueKey, writeMaster } from './master-records';

export const accountSchema = object({
  name: defineRequiredText(),
  kind: defineChoice(ACCOUNT_KINDS),
  openingBalance: defineSignedAmount(),
  openingDate: defineEntryDate(),
});

/** With `id`, the input edits that record. The other masters' inputs follow the same rule. */
export type AccountInput = InputOf<InferType<typeof accountSchema>> & { id?: string };

export async function writeAccount(context: WriteContext, input: AccountInput): Promise<Account> {
  const values = requireValidInput(context, accountSchema, input);
  await requireUniqueKey(context, 'accounts', { nameKey: createNameKey(values.name) }, 'name', input.id);
  return writeMaster(context, 'accounts', values, input.id);
}

export function saveAccount(context: CoreContext, input: AccountInput): Promise<Result<Account>> {
  return runWrite(context, (writeContext) => writeAccount(writeContext, input));
}
