import { type SelectQueryBuilder, sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { selectValues } from '@/db/select-values';
import type { Tables } from '@/db/tables';
import type { Transaction } from '@/db/tables/ledger';

import { selectPersonLabel } from '@/core/masters/person-label-sql';

const VIEW_COLUMNS = [
  'sequence',
  'id',
  'type',
  'date',
  'amount',
  'accountId',
  'toAccountId',
  'note',
  'status',
  'duplicateFlag',
  'source',
] as const;

/** What a list row shows of a transaction. */
export interface TransactionView extends Pick<Transaction, (typeof VIEW_COLUMNS)[number]> {
  accountName: string;
  toAccountName: string | null;
  categoryName: string | null;
  categoryIcon: string | null;
  categoryColour: string | null;
  personName: string | null;
  /** The date precedes the opening date of an account, whose balance therefore omits the transaction. */
  isBeforeOpening: boolean;
}

export type TransactionViewQuery = SelectQueryBuilder<Tables, 'transactions', TransactionView>;

/** Selects `TransactionView` rows. Qualify the columns of further clauses with `transactions.`. */
export function selectTransactionViews(context: CoreContext): TransactionViewQuery {
  return context.database
    .selectFrom('transactions')
    .leftJoin('accounts', 'accounts.id', 'transactions.accountId')
    .leftJoin('accounts as toAccounts', 'toAccounts.id', 'transactions.toAccountId')
    .leftJoin('categories', 'categories.id', 'transactions.categoryId')
    .leftJoin('people', 'people.id', 'transactions.personId')
    .select(VIEW_COLUMNS.map((column) => `transactions.${column}` as const))
    .select([
      'accounts.name as accountName',
      'toAccounts.name as toAccountName',
      'categories.name as categoryName',
      'categories.icon as categoryIcon',
      'categories.colour as categoryColour',
      selectPersonLabel<string | null>().as('personName'),
      sql`transactions.date < max(accounts.openingDate, coalesce(toAccounts.openingDate, ''))`.as(
        'isBeforeOpening',
      ),
    ]) as unknown as TransactionViewQuery;
}

/** Returns the transactions of `ids` in entry order. */
export function listTransactionViews(context: CoreContext, ids: string[]): Promise<TransactionView[]> {
  return selectTransactionViews(context)
    .where('transactions.id', 'in', selectValues(ids))
    .orderBy('transactions.sequence')
    .execute();
}
