/** A report is held in memory whole. This many rows take about 40 MB. */
export const MAX_REPORT_ROW_COUNT = 100_000;

export class ReportTooLongError extends RangeError {
  constructor() {
    super(`report must list at most ${MAX_REPORT_ROW_COUNT} records`);
    this.name = 'ReportTooLongError';
  }
}

export function requireRowCountWithinLimit(rowCount: number): void {
  if (rowCount > MAX_REPORT_ROW_COUNT) throw new ReportTooLongError();
}
