import { addDays } from '@/core/common/calendar-date';
import { type Money, requireSafeTotal } from '@/core/common/money';
import { getAccountBalance } from '@/core/ledger/balances';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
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
import {
  readStatementPage,
  STATEMENT_PAGE_SIZE,
  type StatementEntry,
  type StatementScope,
} from '../statement-page';
import { createEntryRow } from '../transaction-entries';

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

async function listStatementRows(
  context: ReportContext,
  scope: StatementScope,
  broughtForward: Money,
): Promise<{ rows: ReportRow[]; closingBalance: Money }> {
  const transferDescriptions = await loadTransferDescriptions(context);
  const rows: ReportRow[] = [];
  let balance = broughtForward;

  function addEntry(entry: StatementEntry): void {
    const { date, amount, party, reference, note, isInflow } = entry;
    balance = requireSafeTotal(balance + (isInflow ? amount : -amount));
    if (!entry.isMatch) return;
    const description =
      entry.category ?? transferDescriptions.get(entry.otherAccountId)?.[isInflow ? 'in' : 'out'];
    const moneyIn = isInflow ? amount : null;
    const moneyOut = isInflow ? null : amount;
    rows.push(
      createEntryRow(entry, { date, description, party, reference, note, moneyIn, moneyOut, balance }),
    );
  }

  let entries: StatementEntry[] = [];
  do {
    entries = await readStatementPage(context, scope, entries.at(-1));
    entries.forEach(addEntry);
  } while (entries.length === STATEMENT_PAGE_SIZE);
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
  const accountFilter = { ...createTransactionFilter(range, { accountId }), isBalance: true };
  const { rows, closingBalance } = await listStatementRows(
    context,
    { accountId, accountFilter, rowFilter },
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
