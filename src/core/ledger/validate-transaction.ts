import { getLatestEntryDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { rejectInput, unwrapResult } from '@/core/common/result';
import type { TransactionFields } from '@/db/tables/ledger';

import { checkReferences, loadReferencedMasters } from './transaction-references';
import { type TransactionInput, validateTransactionFields } from './transaction-schema';

/**
 * Returns the validated fields of `input`, or rejects it. `existingFields` is the record being edited, whose
 * archived masters stay valid.
 */
export async function validateTransaction(
  context: CoreContext,
  input: TransactionInput,
  existingFields?: Partial<TransactionFields>,
): Promise<TransactionFields> {
  const fields = unwrapResult(
    validateTransactionFields(input, { latestDate: getLatestEntryDate(context.clock) }),
  );
  const errors = checkReferences(fields, await loadReferencedMasters(context, [fields]), existingFields);
  return errors.length > 0 ? rejectInput(...errors) : fields;
}
