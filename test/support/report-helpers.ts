import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { DEFAULT_CURRENCY } from '@/core/common/currency';
import { buildReport } from '@/core/reports/build-report';
import type { ColumnKey, Report } from '@/core/reports/report';
import type { ReportKind, ReportRequest } from '@/core/reports/report-request';
import { createI18n } from '@/i18n/create-i18n';
import type { Language } from '@/i18n/language';
import { createReportLocale } from '@/i18n/report-locale';

import type { FarmContext } from './test-context';

export const APRIL = { start: '2026-04-01', end: '2026-04-30' };

export function createTestLocale(language: Language = 'en') {
  return createReportLocale(createI18n(language).t, language, DEFAULT_CURRENCY);
}

export const ENGLISH_LOCALE = createTestLocale();

/** Builds a report in English. The range defaults to April 2026. */
export function buildTestReport(
  context: CoreContext,
  kind: ReportKind,
  request: Partial<ReportRequest> = {},
) {
  return buildReport({ ...context, locale: ENGLISH_LOCALE }, { kind, range: APRIL, ...request });
}

export function getSection(report: Report, title: string) {
  const section = report.sections.find((candidate) => candidate.title === title);
  if (!section) throw new RangeError(`title must name a section of ${report.kind}, received ${title}`);
  return section;
}

/** Returns the cells `keys` of each row of the section `title`, with null for an empty cell. */
export function listCells(report: Report, title: string, ...keys: ColumnKey[]) {
  return getSection(report, title).rows.map(({ cells }) => keys.map((key) => cells[key] ?? null));
}

/** Maps the label of the headline and of each other figure to its value. */
export function getFigures({ headline, figures }: Report) {
  return Object.fromEntries([headline, ...figures].map(({ label, value }) => [label, value]));
}

/** Inserts `count` expenses of 0.01, spread evenly over 1 to 20 April. */
export async function insertManyExpenses({ database, cash }: FarmContext, count: number) {
  await sql`
    with recursive numbers (number) as (select 0 union all select number + 1 from numbers limit ${count})
    insert into transactions
      (id, type, date, amount, status, duplicateFlag, accountId, categoryId, source, createdAt, updatedAt)
    select number, 'expense', date('2026-04-01', (number * 20 / cast(${count} as integer)) || ' days'), 1, 'active',
      'none', ${cash.id}, (select id from categories where systemKey = 'uncategorisedExpense'), 'manual', '', ''
    from numbers
  `.execute(database);
}
