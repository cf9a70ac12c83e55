import type { Href } from 'expo-router';

import type { ReportRequest } from '@/core/reports/report-request';

/** The report screen supplies a default for each omitted parameter. */
export type ReportLink = Pick<ReportRequest, 'kind'> & Partial<ReportRequest>;

export function getReportHref(link: ReportLink): Href {
  return { pathname: '/report', params: { link: JSON.stringify(link) } };
}
