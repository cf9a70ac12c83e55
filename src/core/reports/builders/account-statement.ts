import { sql, type SqlBool } from 'kysely';

import { addDays } from '@/core/common/calendar-date';
import type { DateRange } from '@/core/common/date-range';
import { type Money, requireSafeTotal } from '@/core/common/money';
import { getAccountBalance } from '@/core/ledger/balances';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';
import { listMasters, requireMaster } from '@/core/masters/master-records';
import type { Account } from '@/db/tables/masters';

import type { ReportContent, ReportRow } from '../report';
import type { ReportContext } from '../report-locale';
import {
  createColumns,
  createFigure,
  createHistoryTarget,
  createTransactionFilter,
  sumColumn,
} from '../report-parts';
import type { ReportRequest } from '../report-request';
import { createEntryRow, visitEntries } from '../transaction-entries';

/** Maps the id of each account to the description of a transfer from or to it. */
async function loadTransferDescriptions(
  context: ReportContext,
): Promise<Map<string | null, { in: string; out: string }>> {
  const accounts = await listMasters(context, 'accounts');
  return new Map(
    accounts.map(({ id, name }) => [
      id,
      {
        in: context.locale.translate('labels.transferFrom', { account: name }),
        out: context.locale.translate('labels.transferTo', { account: name }),
      },
    ]),
  );
}

/** Every transaction of the account moves the balance; only those that match `rowFilter` get a row. */
async function listStatementRows(
  context: ReportContext,
  { accountId, range, rowFilter }: { accountId: string; range: DateRange; rowFilter: TransactionFilter },
  broughtForward: Money,
): Promise<{ rows: ReportRow[]; closingBalance: Money }> {
  const transferDescriptions = await loadTransferDescriptions(context);
  const filter = { accountIds: [accountId], isBalance: true };
  const columns = [
    sql<SqlBool>`type = 'income' or toAccountId is ${accountId}`,
    sql<string | null>`iif(toAccountId = ${accountId}, accountId, toAccountId)`,
    buildFilterCondition(rowFilter).$castTo<SqlBool>(),
  ] as const;
  const rows: ReportRow[] = [];
  let balance = broughtForward;
  await visitEntries(
    context,
    { range, filter, rowFilter, columns },
    (entry, [isInflow, otherAccountId, isMatch]) => {
      const { date, amount, party, reference, note } = entry;
      balance = requireSafeTotal(balance + (isInflow ? amount : -amount));
      if (!isMatch) return;
      const description =
        entry.category ?? transferDescriptions.get(otherAccountId)?.[isInflow ? 'in' : 'out'];
      const moneyIn = isInflow ? amount : null;
      const moneyOut = isInflow ? null : amount;
      rows.push(
        createEntryRow(entry, { date, description, party, reference, note, moneyIn, moneyOut, balance }),
      );
    },
  );
  return { rows, closingBalance: balance };
}

function createBalanceFilter(account: Account, endDate: string): TransactionFilter {
  return { accountIds: [account.id], isBalance: true, endDate };
}

export async function buildAccountStatement(
  context: ReportContext,
  { range, filters: { accountId = '', ...rowFilter } = {} }: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const account = await requireMaster(context, 'accounts', accountId);
  const previousDate = addDays(range.start, -1);
  const broughtForward = await getAccountBalance(context, accountId, previousDate);
  const { rows, closingBalance } = await listStatementRows(
    context,
    { accountId, range, rowFilter },
    broughtForward,
  );

  const isOpenedInRange = account.openingDate >= range.start;
  const openingRow: ReportRow = {
    cells: {
      date: isOpenedInRange ? account.openingDate : range.start,
      description: locale.translate(isOpenedInRange ? 'labels.openingBalance' : 'labels.broughtForward'),
      balance: broughtForward,
    },
    target: createHistoryTarget(createBalanceFilter(account, previousDate)),
  };
  const moneyIn = sumColumn(rows, 'moneyIn');
  const moneyOut = sumColumn(rows, 'moneyOut');
  const closingTarget = createHistoryTarget(createBalanceFilter(account, range.end));
  // `isBalance` would add the opening balance to these totals, so the start date excludes earlier rows instead.
  const flowFilter = createTransactionFilter(
    { start: isOpenedInRange ? account.openingDate : range.start, end: range.end },
    { accountId, ...rowFilter },
  );

  return {
    headline: createFigure(locale, 'closingBalance', closingBalance, closingTarget),
    figures: [
      createFigure(locale, 'moneyIn', moneyIn, createHistoryTarget({ ...flowFilter, flow: 'in' })),
      createFigure(locale, 'moneyOut', moneyOut, createHistoryTarget({ ...flowFilter, flow: 'out' })),
    ],
    sections: [
      {
        title: locale.translate('labels.transactions'),
        layout: 'list',
        columns: createColumns(locale, {
          date: 'caption',
          description: 'title',
          party: 'caption',
          reference: 'caption',
          note: 'caption',
          moneyIn: 'inflow',
          moneyOut: 'outflow',
          balance: 'balance',
        }),
        rows: account.openingDate > range.end ? [] : [openingRow, ...rows],
        total: {
          cells: {
            description: locale.translate('fields.closingBalance'),
            moneyIn,
            moneyOut,
            balance: closingBalance,
          },
          target: closingTarget,
        },
      },
    ],
    warning: Object.values(rowFilter).some((id) => id !== undefined)
      ? locale.translate('notes.filteredStatement')
      : undefined,
  };
}
