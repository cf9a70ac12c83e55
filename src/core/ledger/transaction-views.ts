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

/** The SQL of each field of a `TransactionView`, in the order that `createView` reads. */
const VIEW_EXPRESSIONS = [
  ...STORED_COLUMNS.map((column) => [column, `transactions.${column}`]),
  ['accountName', 'accounts.name'],
  ['toAccountName', 'toAccounts.name'],
  ['categoryName', 'categories.name'],
  ['categoryIcon', 'categories.icon'],
  ['categoryColour', 'categories.colour'],
  ['personName', PERSON_LABEL_SQL],
  ['isBeforeOpening', "transactions.date < max(accounts.openingDate, coalesce(toAccounts.openingDate, ''))"],
];

/** The select list of a `TransactionView`, for a query on `VIEW_TABLES`. */
export const VIEW_COLUMNS = sql.raw(
  VIEW_EXPRESSIONS.map(([field, expression]) => `${expression} as ${field}`).join(', '),
);

/** `VIEW_COLUMNS` as arguments of `json_array`. One JSON text crosses to JavaScript faster than rows do. */
export const VIEW_VALUES = sql.raw(VIEW_EXPRESSIONS.map(([, expression]) => expression).join(', '));

/** Converts an array that starts with `VIEW_VALUES`. */
export function createView(values: unknown[]): TransactionView {
  return {
    sequence: values[0],
    id: values[1],
    type: values[2],
    date: values[3],
    amount: values[4],
    note: values[5],
    status: values[6],
    duplicateFlag: values[7],
    source: values[8],
    accountName: values[9],
    toAccountName: values[10],
    categoryName: values[11],
    categoryIcon: values[12],
    categoryColour: values[13],
    personName: values[14],
    isBeforeOpening: values[15] === 1,
  } as TransactionView;
}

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
