import type { ReportKind } from '@/core/reports/report-request';

import type { AppDriver } from './app-fixture';

/** Presses the row of a report, whose name also holds its description. */
export async function openReport(app: AppDriver, kind: ReportKind) {
  await app.press(new RegExp(`^${app.t(`reports.titles.${kind}`)}`));
}

/** Exports the open report. In a browser, the download of a PDF is its HTML document. */
export async function exportReport(app: AppDriver, format: 'pdf' | 'csv') {
  await app.press(app.t('reports.export.action'));
  const download = app.page.waitForEvent('download');
  await app.press(new RegExp(`^${app.t(`reports.export.${format}`)}`));
  return download;
}
