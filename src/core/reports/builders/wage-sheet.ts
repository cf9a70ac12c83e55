import type { DateRange } from '@/core/common/date-range';
import { groupBy } from '@/core/common/group-by';
import { processInChunks } from '@/core/common/progress';
import { requireRecord } from '@/core/labour/audited-records';
import { type Earnings, listEarnings } from '@/core/labour/earnings';
import { countDaysWorked } from '@/core/labour/payroll/calculate-line';
import { getRunPeriod } from '@/core/labour/payroll/run-commands';
import { listRunLines, type RunLine } from '@/core/labour/payroll/run-details';

import { formatNumber } from '../render/format-value';
import type { ReportCells, ReportContent, ReportRow } from '../report';
import type { ReportContext, ReportLocale } from '../report-locale';
import {
  createColumns,
  createFigure,
  createMissingWageWarning,
  createTotalRow,
  sumColumn,
} from '../report-parts';
import type { ReportRequest } from '../report-request';
import { PAY_FIELDS, PAY_ROLES } from './payroll-register';

const LINES_PER_CHUNK = 100;

interface RunReport extends Omit<ReportContent, 'sections'> {
  range: DateRange;
  rows: ReportRow[];
}

function describePayment(locale: ReportLocale, { net, accountName }: RunLine): string {
  if (accountName !== null) return locale.translate('labels.paidFrom', { account: accountName });
  return locale.translate(net === 0 ? 'labels.nothingToPay' : 'labels.notPaid');
}

/** Shows how the pay follows from each rate, such as `3 × ₹400 + 3 × ₹450`. */
function describeRates(locale: ReportLocale, work: Earnings[]): ReportCells {
  const dayTerms: string[] = [];
  const overtimeTerms: string[] = [];
  for (const earnings of work) {
    const { rate, overtimeMinutes } = earnings;
    const dayCount = countDaysWorked(earnings);
    if (!rate || dayCount === 0) continue;
    dayTerms.push(locale.translate('labels.daysAtRate', { count: dayCount, amount: rate.dailyWage }));
    if (overtimeMinutes === 0) continue;
    const hours = formatNumber('duration', overtimeMinutes);
    overtimeTerms.push(locale.translate('labels.hoursAtRate', { hours, amount: rate.overtimeRate }));
  }
  return { rates: dayTerms.join(' + '), overtimeRates: overtimeTerms.join(' + ') };
}

async function loadRunReport(
  context: ReportContext,
  { kind, payrollRunId = '', filters: { personId } = {} }: ReportRequest,
): Promise<RunReport> {
  const { locale } = context;
  const run = await requireRecord(context, 'payrollRuns', payrollRunId);
  const allLines = await listRunLines(context, run);
  const lines = allLines.filter((line) => personId === undefined || line.personId === personId);
  const range = getRunPeriod(run);
  // Only a slip shows the rates.
  const personIds = lines.map((line) => line.personId);
  const earningsList = kind === 'wageSlips' ? await listEarnings(context, { range, personIds }) : [];
  const workByPerson = groupBy(earningsList, (work) => work.personId);
  const createRow = (line: RunLine): ReportRow => ({
    cells: {
      worker: line.personName,
      daysWorked: countDaysWorked(line),
      overtime: line.overtimeMinutes || null,
      ...describeRates(locale, workByPerson.get(line.personId) ?? []),
      extraPay: line.extraPay || null,
      gross: line.gross,
      advancesDeducted: line.advances || null,
      net: line.net,
      stillOwed: line.carriedAdvances || null,
      // A slip is cut from the page that carries the draft warning, so it repeats it.
      payment: run.status === 'draft' ? locale.translate('labels.draft') : describePayment(locale, line),
    },
    target: { type: 'payrollLine', payrollRunId: run.id, personId: line.personId },
  });
  const rows: ReportRow[] = [];
  await processInChunks(lines, LINES_PER_CHUNK, (chunk) => {
    rows.push(...chunk.map(createRow));
  });
  const warnings = [
    run.status === 'draft' && locale.translate('notes.draftRun'),
    createMissingWageWarning(locale, lines.filter(({ hasWage }) => !hasWage).length),
  ];
  return {
    range,
    rows,
    headline: createFigure(locale, 'net', sumColumn(rows, 'net')),
    figures: (['gross', 'advancesDeducted'] as const).map((field) =>
      createFigure(locale, field, sumColumn(rows, field)),
    ),
    warning: warnings.filter(Boolean).join(' ') || undefined,
  };
}

export async function buildWageSheet(context: ReportContext, request: ReportRequest): Promise<ReportContent> {
  const { locale } = context;
  const { rows, ...content } = await loadRunReport(context, request);
  const columns = createColumns(locale, { ...PAY_ROLES, signature: 'fileOnly' });
  const total = createTotalRow(locale, rows, 'worker', PAY_FIELDS, {
    type: 'payrollRun',
    id: request.payrollRunId ?? '',
  });
  return {
    ...content,
    sections: [{ title: locale.formatDateRange(content.range), layout: 'list', columns, rows, total }],
  };
}

export async function buildWageSlips(context: ReportContext, request: ReportRequest): Promise<ReportContent> {
  const { locale } = context;
  const { rows, ...content } = await loadRunReport(context, request);
  const columns = createColumns(locale, {
    worker: 'title',
    rates: 'figure',
    overtimeRates: 'figure',
    extraPay: 'figure',
    gross: 'figure',
    advancesDeducted: 'figure',
    net: 'value',
    stillOwed: 'figure',
    payment: 'figure',
    signature: 'fileOnly',
  });
  return {
    ...content,
    sections: [{ title: locale.formatDateRange(content.range), layout: 'slips', columns, rows }],
  };
}
