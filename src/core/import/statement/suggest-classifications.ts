import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { processInChunks } from '@/core/common/progress';
import { IS_ACTIVE } from '@/core/ledger/transaction-sql';
import { getSystemCategory } from '@/core/masters/system-categories';
import { selectValues } from '@/db/select-values';

import { createNarrationKey } from './narration-key';
import type { Movement } from './read-movements';

const CHUNK_SIZE = 1000;

/** What a new transaction has besides the bank's figures. A transfer has `transferAccountId` only. */
export interface Classification {
  categoryId: string | null;
  personId: string | null;
  /** The other account of a transfer. */
  transferAccountId: string | null;
}

export type ClassificationSuggester = (movement: Movement) => Classification;

interface Precedent extends Classification {
  narrationKey: string;
  isDeposit: boolean;
}

/**
 * Returns the latest classified transaction of each narration key and direction. It reads the transaction as it
 * is now, so a category corrected after the import is the one suggested. Labour's own entries are no precedent:
 * a copy of one would bypass payroll.
 */
async function listPrecedents(
  context: CoreContext,
  accountId: string,
  narrationKeys: string[],
): Promise<Precedent[]> {
  const { rows } = await sql<Precedent>`
    select narrationKey, netAmount > 0 as isDeposit, categoryId, people.id as personId,
      otherAccounts.id as transferAccountId, max(statementLines.date || printf('%012d', sequence))
    from statementLines
    cross join transactions on transactions.sequence = statementLines.transactionSequence
    left join categories on categories.id = categoryId
    left join people on people.id = personId and not people.isArchived
    left join accounts as otherAccounts on type = 'transfer'
      and otherAccounts.id = iif(netAmount > 0, transactions.accountId, toAccountId)
    where narrationKey in ${selectValues(narrationKeys)} and ${IS_ACTIVE} and source in ('manual', 'import')
      and iif(
        type = 'transfer',
        not otherAccounts.isArchived and otherAccounts.id != ${accountId},
        not categories.isArchived and (type = 'income') = (netAmount > 0)
          and (systemKey is null or systemKey = 'wages' or (systemKey like 'uncategorised%' and people.id is not null))
      )
    group by narrationKey, isDeposit
  `.execute(context.database);
  return rows;
}

/** Returns a function that suggests what was last used for a similar narration, or else Uncategorised. */
export async function loadClassificationSuggester(
  context: CoreContext,
  accountId: string,
  movements: Movement[],
): Promise<ClassificationSuggester> {
  const keys = new Map<Movement, string>();
  await processInChunks(movements, CHUNK_SIZE, (chunk) => {
    for (const movement of chunk) keys.set(movement, createNarrationKey(movement.narration));
  });
  const precedents = await listPrecedents(context, accountId, [...new Set(keys.values())].filter(Boolean));
  const precedentsByKey = new Map(precedents.map((row) => [`${row.isDeposit} ${row.narrationKey}`, row]));
  const uncategorisedIncome = await getSystemCategory(context, 'uncategorisedIncome');
  const uncategorisedExpense = await getSystemCategory(context, 'uncategorisedExpense');

  return (movement) => {
    const isDeposit = movement.netAmount > 0;
    const {
      categoryId = (isDeposit ? uncategorisedIncome : uncategorisedExpense).id,
      personId = null,
      transferAccountId = null,
    } = precedentsByKey.get(`${isDeposit} ${keys.get(movement)}`) ?? {};
    return { categoryId, personId, transferAccountId };
  };
}
