import type { PrintDocument } from '@/core/common/devices/pdf-printer';
import { formatMoney } from '@/core/common/money';
import type { ProgressListener } from '@/core/common/progress';

import { countReportRows, type Report, type ReportChart } from '../report';
import type { ReportLocale } from '../report-locale';
import { formatFigure } from './format-value';
import { escapeHtml, renderElement, renderText } from './html';
import { renderSections } from './render-sections';
import { REPORT_STYLE } from './report-style';

/** The phone lays out the whole document in memory. This many rows are about 60 pages. */
export const MAX_PRINT_ROW_COUNT = 2000;

// In points.
const A4_SHORT_SIDE = 595;
const A4_LONG_SIDE = 842;
const PAGE_MARGIN = 34;

export function isPrintable(report: Report): boolean {
  return countReportRows(report) <= MAX_PRINT_ROW_COUNT;
}

function renderHeading(
  { organisation, title, range, filters, createdDate }: Report,
  locale: ReportLocale,
): string {
  const contactLines = [organisation.address, organisation.phone, organisation.taxId].filter(
    (line) => line !== null,
  );
  return renderElement('header', '', [
    renderElement('div', '', [
      renderText('h1', '', title),
      renderText('p', 'strong', locale.formatDateRange(range)),
      ...filters.map(({ label, value }) => renderText('p', '', `${label}: ${value}`)),
    ]),
    renderElement('div', '', [
      renderText('p', 'strong', organisation.name),
      ...contactLines.map((line) => renderText('p', 'muted', line)),
      renderText('p', 'muted', locale.translate('labels.createdOn', { date: createdDate })),
    ]),
  ]);
}

function renderFigures({ headline, figures }: Report, locale: ReportLocale): string {
  const tiles = [headline, ...figures].map((figure) =>
    renderElement('div', 'figure', [
      escapeHtml(figure.label),
      renderText('b', '', formatFigure(locale, figure)),
    ]),
  );
  return renderElement('div', 'figures', tiles);
}

function renderChart({ series, groups }: ReportChart, locale: ReportLocale): string {
  const maximum = Math.max(1, ...groups.flatMap(({ amounts }) => amounts));
  const legendEntries = series.map(({ label, total }, index) =>
    renderElement('span', '', [
      `<i class="series${index}"></i>`,
      escapeHtml(`${label} ${formatMoney(total, locale.currency)}`),
    ]),
  );
  const groupsHtml = groups.map(({ label, amounts }) => {
    const bars = amounts.map(
      (amount, index) =>
        `<i class="series${index}" style="height:${((100 * Math.max(amount, 0)) / maximum).toFixed(1)}%"></i>`,
    );
    return renderElement('div', 'group', [renderElement('div', 'bars', bars), escapeHtml(label)]);
  });
  return renderElement('p', 'legend', legendEntries) + renderElement('div', 'chart', groupsHtml);
}

/** Returns `report` as a self-contained A4 document. */
export async function renderReportDocument(
  report: Report,
  locale: ReportLocale,
  onProgress?: ProgressListener,
): Promise<PrintDocument> {
  if (!isPrintable(report)) {
    throw new RangeError(
      `report must have at most ${MAX_PRINT_ROW_COUNT} rows, received ${countReportRows(report)}`,
    );
  }
  const { pageLayout = 'portrait', chart, note, warning } = report;
  const isLandscape = pageLayout === 'landscape';
  // A slip is handed to one worker, so its page carries no totals of the others.
  const hasSlips = report.sections.some(({ layout }) => layout === 'slips');
  const pageRule = `@page { size: A4 ${isLandscape ? 'landscape' : 'portrait'}; margin: ${PAGE_MARGIN}pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); color: #535e56; font: 8pt sans-serif; } }`;
  const head = renderElement('head', '', [
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    renderText('title', '', report.title),
    renderElement('style', '', [pageRule, REPORT_STYLE]),
  ]);
  const body = renderElement('body', pageLayout, [
    renderHeading(report, locale),
    warning ? renderText('p', 'warning', warning) : '',
    hasSlips ? '' : renderFigures(report, locale),
    note ? renderText('p', 'note', note) : '',
    chart ? renderChart(chart, locale) : '',
    await renderSections(report, locale, onProgress),
  ]);
  return {
    html: `<!DOCTYPE html><html lang="${locale.language}">${head}${body}</html>`,
    width: isLandscape ? A4_LONG_SIDE : A4_SHORT_SIDE,
    height: isLandscape ? A4_SHORT_SIDE : A4_LONG_SIDE,
    margin: PAGE_MARGIN,
  };
}
