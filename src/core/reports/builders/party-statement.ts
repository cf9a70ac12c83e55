import { sql } from 'kysely';

import type { DateRange } from '@/core/common/date-range';
import { sumAmounts, sumMoney } from '@/core/common/money';
import { listMasters } from '@/core/masters/master-records';
import type { TransactionType } from '@/db/tables/ledger';

import { type AdvanceMovement, listAdvanceMovements } from '../advance-movements';
import { listRegisterLines } from '../register-lines';
import type { ReportContent, ReportRow, ReportSection } from '../report';
import type { ReportContext, ReportLocale } from '../report-locale';
import {
  createColumns,
  createFigure,
  createHistoryTarget,
  createTotalRow,
  createTransactionFilter,
  sumColumn,
  sumColumns,
} from '../report-parts';
import type { ReportRequest } from '../report-request';
import { createEntryRow, visitEntries } from '../transaction-entries';

async function createTransactionSection(
  context: ReportContext,
  range: DateRange,
  personId: string,
): Promise<ReportSection> {
  const { locale } = context;
  const filter = createTransactionFilter(range, { personId });
  const accountNames = new Map((await listMasters(context, 'accounts')).map(({ id, name }) => [id, name]));
  const columns = [sql<TransactionType>`type`, sql<string>`accountId`] as const;
  const rows: ReportRow[] = [];
  await visitEntries(context, { range, filter, columns }, (entry, [type, accountId]) => {
    const { date, category, reference, note, amount } = entry;
    if (type === 'transfer') return;
    const account = accountNames.get(accountId);
    const received = type === 'income' ? amount : null;
    const paid = type === 'income' ? null : amount;
    rows.push(createEntryRow(entry, { date, category, account, reference, note, received, paid }));
  });
  return {
    title: locale.translate('labels.transactions'),
    layout: 'list',
    columns: createColumns(locale, {
      date: 'caption',
      category: 'title',
      account: 'caption',
      reference: 'caption',
      note: 'caption',
      received: 'inflow',
      paid: 'outflow',
    }),
    rows,
    total: createTotalRow(locale, rows, 'category', ['received', 'paid'], createHistoryTarget(filter)),
  };
}

async function createWageSection(
  context: ReportContext,
  range: DateRange,
  personId: string,
): Promise<ReportSection> {
  const { locale } = context;
  const rows = (await listRegisterLines(context, range, personId)).map(
    ({ payrollRunId, start, end, ...cells }): ReportRow => ({
      cells: { ...cells, period: locale.formatDateRange({ start, end }) },
      target: { type: 'payrollLine', payrollRunId, personId },
    }),
  );
  return {
    title: locale.translate('labels.wagesEarned'),
    layout: 'list',
    columns: createColumns(locale, {
      period: 'title',
      daysWorked: 'phrase',
      gross: 'phrase',
      advancesDeducted: 'phrase',
      net: 'value',
    }),
    rows,
    total: createTotalRow(locale, rows, 'period', ['daysWorked', 'gross', 'advancesDeducted', 'net']),
  };
}

function createAdvanceSection(
  locale: ReportLocale,
  range: DateRange,
  personId: string,
  movements: AdvanceMovement[],
): ReportSection {
  const target = { type: 'worker', id: personId } as const;
  let stillOwed = sumAmounts(movements.filter(({ date }) => date < range.start));
  const rows: ReportRow[] = [];
  if (stillOwed !== 0) {
    rows.push({
      cells: { date: range.start, description: locale.translate('labels.broughtForward'), stillOwed },
    });
  }
  for (const { date, kind, amount, note } of movements.filter((movement) => movement.date >= range.start)) {
    stillOwed = sumMoney([stillOwed, amount]);
    const description = locale.translate(`advanceMovements.${kind}`);
    const amountCell = amount > 0 ? { advanceGiven: amount } : { advanceRecovered: -amount };
    rows.push({ cells: { date, description, note, ...amountCell, stillOwed }, target });
  }
  const totals = sumColumns(rows, ['advanceGiven', 'advanceRecovered']);
  return {
    title: locale.translate('labels.advances'),
    layout: 'list',
    columns: createColumns(locale, {
      date: 'caption',
      description: 'title',
      note: 'caption',
      advanceGiven: 'value',
      advanceRecovered: 'outflow',
      stillOwed: 'balance',
    }),
    rows,
    total: { cells: { description: locale.translate('fields.stillOwed'), ...totals, stillOwed } },
  };
}

export async function buildPartyStatement(
  context: ReportContext,
  { range, filters: { personId = '' } = {} }: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const transactions = await createTransactionSection(context, range, personId);
  const movements = await listAdvanceMovements(context, personId, range.end);
  const received = sumColumn(transactions.rows, 'received');
  const paid = sumColumn(transactions.rows, 'paid');
  const filter = createTransactionFilter(range, { personId });
  return {
    headline: {
      ...createFigure(locale, 'receivedMinusPaid', received - paid, createHistoryTarget(filter)),
      isSigned: true,
    },
    figures: [
      createFigure(locale, 'received', received, createHistoryTarget({ ...filter, flow: 'in' })),
      createFigure(locale, 'paid', paid, createHistoryTarget({ ...filter, flow: 'out' })),
      ...(movements.length > 0 ? [createFigure(locale, 'stillOwed', sumAmounts(movements))] : []),
    ],
    sections: [
      transactions,
      await createWageSection(context, range, personId),
      createAdvanceSection(locale, range, personId, movements),
    ],
  };
}
