import { processInChunks, type ProgressListener } from '@/core/common/progress';

import {
  countReportRows,
  type Report,
  type ReportColumn,
  type ReportRow,
  type ReportSection,
} from '../report';
import type { ReportLocale } from '../report-locale';
import { formatValue, isNumericType } from './format-value';
import { renderElement, renderText } from './html';

const ROWS_PER_CHUNK = 100;
/** A table with more columns has smaller text. */
const MAX_REGULAR_COLUMN_COUNT = 7;

function getCellClass({ type, role }: ReportColumn): string {
  if (role === 'title') return 'text name';
  return isNumericType(type) ? 'numeric' : type;
}

type RowsRenderer = (rows: ReportRow[], renderRow: (row: ReportRow) => string) => Promise<string[]>;

/** The renderer yields between chunks, and counts its rows as the progress through `report`. */
function createRowsRenderer(report: Report, onProgress?: ProgressListener): RowsRenderer {
  const totalCount = countReportRows(report);
  let completedCount = 0;
  return async (rows, renderRow) => {
    const parts: string[] = [];
    await processInChunks(rows, ROWS_PER_CHUNK, (chunk) => {
      parts.push(chunk.map(renderRow).join(''));
      completedCount += chunk.length;
      onProgress?.({ completedCount, totalCount });
    });
    return parts;
  };
}

/** The title is in the table's head, so that it repeats on each page with the column labels. */
async function renderTable(
  { title, layout, columns, rows, total }: ReportSection,
  locale: ReportLocale,
  renderRows: RowsRenderer,
): Promise<string> {
  const classNames = columns.map(getCellClass);
  function renderRow({ cells }: ReportRow, className: string): string {
    const cellsHtml = columns.map(({ key, type }, index) =>
      renderText('td', classNames[index] ?? '', formatValue(locale, type, cells[key])),
    );
    return renderElement('tr', className, cellsHtml);
  }
  const head = renderElement('thead', '', [
    `<tr><th class="title" colspan="${columns.length}">${renderText('h2', '', title)}</th></tr>`,
    renderElement(
      'tr',
      '',
      columns.map((column) => renderText('th', getCellClass(column), column.label)),
    ),
  ]);
  const rowsHtml = await renderRows(rows, (row) =>
    renderRow(row, row.parentTitle === undefined ? '' : 'nested'),
  );
  const body = renderElement('tbody', '', total ? [...rowsHtml, renderRow(total, 'total')] : rowsHtml);
  return renderElement('table', columns.length > MAX_REGULAR_COLUMN_COUNT ? 'dense' : layout, [head, body]);
}

/** Each slip repeats the organisation and the period, because it is cut out and handed over. */
async function renderSlips(
  { title, columns, rows }: ReportSection,
  report: Report,
  locale: ReportLocale,
  renderRows: RowsRenderer,
): Promise<string> {
  function renderLine({ key, label, type, role }: ReportColumn, { cells }: ReportRow): string {
    const text = formatValue(locale, type, cells[key]);
    if (role === 'title') return renderText('p', 'strong', text);
    if (type === 'signature') return renderText('p', 'signature', label);
    if (text === '') return '';
    return renderElement('p', `line ${role === 'value' ? role : ''}`, [
      renderText('span', '', label),
      renderText('span', '', text),
    ]);
  }
  const heading = renderText('p', 'muted', [report.organisation.name, title].join(' · '));
  const slips = await renderRows(rows, (row) =>
    renderElement('div', 'slip', [heading, ...columns.map((column) => renderLine(column, row))]),
  );
  return renderElement('div', 'slips', slips);
}

export async function renderSections(
  report: Report,
  locale: ReportLocale,
  onProgress?: ProgressListener,
): Promise<string> {
  const renderRows = createRowsRenderer(report, onProgress);
  const parts: string[] = [];
  await processInChunks(report.sections, 1, async ([section]) => {
    if (section?.layout === 'slips') parts.push(await renderSlips(section, report, locale, renderRows));
    else if (section) parts.push(await renderTable(section, locale, renderRows));
  });
  return renderElement('main', '', parts);
}
