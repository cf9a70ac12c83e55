import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { PERSON_LABEL_SQL } from '@/core/masters/person-label-sql';
import { selectValues } from '@/db/select-values';
import type { Transaction } from '@/db/tables/ledger';

const STORED_COLUMNS = [
  'sequence',
  'id',
  'type',
  'date',
  'amount',
  'note',
  'status',
  'duplicateFlag',
  'source',
] as const;

/** What a list row shows of a transaction. */
export interface TransactionView extends Pick<Transaction, (typeof STORED_COLUMNS)[number]> {
  accountName: string;
  toAccountName: string | null;
  categoryName: string | null;
  categoryIcon: string | null;
  categoryColour: string | null;
  personName: string | null;
  /** The date precedes the opening date of an account, whose balance therefore omits the transaction. */
  isBeforeOpening: boolean;
}

// Constant SQL text, because the query builder takes longer to assemble these clauses than SQLite takes to run them.

/** The select list of a `TransactionView`, for a query on `VIEW_TABLES`. */
export const VIEW_COLUMNS = sql.raw(`
  ${STORED_COLUMNS.map((column) => `transactions.${column}`).join(', ')},
  accounts.name as accountName, toAccounts.name as toAccountName,
  categories.name as categoryName, categories.icon as categoryIcon, categories.colour as categoryColour,
  ${PERSON_LABEL_SQL} as personName,
  transactions.date < max(accounts.openingDate, coalesce(toAccounts.openingDate, '')) as isBeforeOpening`);

export const VIEW_TABLES = sql.raw(`transactions
  left join accounts on accounts.id = transactions.accountId
  left join accounts as toAccounts on toAccounts.id = transactions.toAccountId
  left join categories on categories.id = transactions.categoryId
  left join people on people.id = transactions.personId`);

/** Returns the transactions of `sequences` in entry order. */
export async function listTransactionViews(
  context: CoreContext,
  sequences: number[],
): Promise<TransactionView[]> {
  const { rows } = await sql<TransactionView>`
    select ${VIEW_COLUMNS} from ${VIEW_TABLES}
    where transactions.sequence in ${selectValues(sequences)} order by transactions.sequence
  `.execute(context.database);
  return rows;
}
