import { groupBy } from '@/core/common/group-by';

import { listRegisterLines, type RegisterLine } from '../register-lines';
import type { ReportContent, ReportRow, ReportSection } from '../report';
import type { ReportContext } from '../report-locale';
import { createColumns, createFigure, createTotalRow, sumColumn } from '../report-parts';
import type { ReportRequest } from '../report-request';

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
  const lines = await listRegisterLines(context, range, filters?.personId);
  const columns = createColumns(locale, { ...PAY_ROLES, unpaid: 'phrase' });
  const sections = [...groupBy(lines, ({ payrollRunId }) => payrollRunId)].map(
    ([id, runLines]): ReportSection => {
      const target = filters?.personId ? undefined : ({ type: 'payrollRun', id } as const);
      const rows = runLines.map((cells): ReportRow => ({
        cells,
        target: { type: 'payrollLine', payrollRunId: id, personId: cells.personId },
      }));
      const total = createTotalRow(locale, rows, 'worker', [...PAY_FIELDS, 'unpaid'], target);
      return {
        title: locale.formatDateRange(runLines[0] as RegisterLine),
        layout: 'list',
        columns,
        rows,
        total,
      };
    },
  );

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
