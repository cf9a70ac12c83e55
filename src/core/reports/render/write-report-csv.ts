import { createDecimalCell, type CsvCell, formatCsvFile, formatCsvRows } from '@/core/common/csv-text';
import type { WritableFile } from '@/core/common/devices/files';
import { processInChunks, type ProgressListener } from '@/core/common/progress';

import { type CellValue, countReportRows, type Report, type ReportColumn, type ReportRow } from '../report';
import type { ValueType } from '../report-fields';
import type { ReportLocale } from '../report-locale';
import { formatValue } from './format-value';

const ROWS_PER_CHUNK = 250;

/** Amounts are plain decimals and dates are `YYYY-MM-DD`, which a spreadsheet reads as numbers and dates. */
function convertCell(locale: ReportLocale, type: ValueType, value: CellValue): CsvCell {
  if (typeof value !== 'number') return type === 'mark' ? formatValue(locale, type, value) : (value ?? null);
  if (type === 'money') return createDecimalCell(value, locale.currency.decimals);
  return { decimalText: formatValue(locale, type, value) };
}

function convertRow(
  { cells, parentTitle }: ReportRow,
  columns: ReportColumn[],
  locale: ReportLocale,
): CsvCell[] {
  return columns.map(({ key, type, role }) =>
    role === 'title' && parentTitle !== undefined
      ? `${parentTitle} › ${cells[key]}`
      : convertCell(locale, type, cells[key]),
  );
}

function createHeadingRows(report: Report, locale: ReportLocale): CsvCell[][] {
  return [
    [report.organisation.name],
    [report.title],
    [locale.translate('fields.period'), report.range.start, report.range.end],
    ...report.filters.map(({ label, value }) => [label, value]),
    [locale.translate('labels.currency'), locale.currency.code],
    ...[report.warning, report.note].flatMap((text) => (text ? [[text]] : [])),
    [],
    ...[report.headline, ...report.figures].map(({ label, type, value }) => [
      label,
      convertCell(locale, type, value),
    ]),
  ];
}

export async function writeReportCsv(
  report: Report,
  locale: ReportLocale,
  file: WritableFile,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = countReportRows(report);
  let completedCount = 0;
  await file.appendText(formatCsvFile(createHeadingRows(report, locale)));
  for (const { title, columns, rows, total } of report.sections) {
    const appendRows = (chunk: ReportRow[]): Promise<void> =>
      file.appendText(formatCsvRows(chunk.map((row) => convertRow(row, columns, locale))));
    await file.appendText(formatCsvRows([[], [title], columns.map(({ label }) => label)]));
    await processInChunks(rows, ROWS_PER_CHUNK, async (chunk) => {
      await appendRows(chunk);
      completedCount += chunk.length;
      onProgress?.({ completedCount, totalCount });
    });
    if (total) await appendRows([total]);
  }
}
