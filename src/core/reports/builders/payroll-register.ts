import { listRegisterLines, listRegisterRuns } from '../register-lines';
import type { ReportContent, ReportRow, ReportSection } from '../report';
import type { ReportContext } from '../report-locale';
import { createColumns, createFigure, createTotalRow, sumColumn } from '../report-parts';
import type { ReportRequest } from '../report-request';
import { processSteps } from '../report-steps';
import { requireRowCountWithinLimit } from '../row-limit';

export const PAY_FIELDS = ['daysWorked', 'overtime', 'extraPay', 'gross', 'advancesDeducted', 'net'] as const;

export const PAY_ROLES = {
  worker: 'title',
  daysWorked: 'phrase',
  overtime: 'phrase',
  extraPay: 'fileOnly',
  gross: 'phrase',
  advancesDeducted: 'phrase',
  net: 'value',
} as const;

export async function buildPayrollRegister(
  context: ReportContext,
  { range, filters }: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const personId = filters?.personId;
  const runs = await listRegisterRuns(context, range, personId);
  requireRowCountWithinLimit(runs.reduce((total, { lineCount }) => total + lineCount, 0));

  const columns = createColumns(locale, { ...PAY_ROLES, unpaid: 'phrase' });
  const sections: ReportSection[] = [];
  await processSteps(context, runs, async ({ periodEnd }) => {
    const lines = await listRegisterLines(context, { start: periodEnd, end: periodEnd }, personId);
    const [firstLine] = lines;
    if (!firstLine) return;
    const { payrollRunId } = firstLine;
    const rows = lines.map(
      ({
        personId,
        worker,
        daysWorked,
        overtime,
        extraPay,
        gross,
        advancesDeducted,
        net,
        unpaid,
      }): ReportRow => ({
        cells: { worker, daysWorked, overtime, extraPay, gross, advancesDeducted, net, unpaid },
        target: { type: 'payrollLine', payrollRunId, personId },
      }),
    );
    const target = personId ? undefined : ({ type: 'payrollRun', id: payrollRunId } as const);
    const total = createTotalRow(locale, rows, 'worker', [...PAY_FIELDS, 'unpaid'], target);
    sections.push({ title: locale.formatDateRange(firstLine), layout: 'list', columns, rows, total });
  });

  const totalRows = sections.flatMap(({ total }) => total ?? []);
  return {
    headline: createFigure(locale, 'net', sumColumn(totalRows, 'net')),
    figures: (['gross', 'advancesDeducted', 'unpaid'] as const).map((field) =>
      createFigure(locale, field, sumColumn(totalRows, field)),
    ),
    sections,
    note: locale.translate('notes.payrollRegister'),
  };
}
