import { getToday } from '@/core/common/calendar-date';
import { requireMaster } from '@/core/masters/master-records';
import { getPersonLabel } from '@/core/masters/people';
import { requireOrganisation } from '@/core/settings/organisation';
import { getChangeCount } from '@/db/change-count';

import { buildAccountStatement } from './builders/account-statement';
import { buildAssetRegister } from './builders/asset-register';
import { buildAttendanceSummary, buildMusterRoll } from './builders/attendance';
import { buildIncomeExpense } from './builders/income-expense';
import { buildInputRegister } from './builders/input-register';
import { buildLabourCost } from './builders/labour-cost';
import { buildMonthlySummary } from './builders/monthly-summary';
import { buildPartyStatement } from './builders/party-statement';
import { buildPayrollRegister } from './builders/payroll-register';
import { buildProfit } from './builders/profit';
import { buildSales } from './builders/sales';
import { buildWageSheet, buildWageSlips } from './builders/wage-sheet';
import type { AppliedFilter, Report, ReportContent } from './report';
import type { ReportContext } from './report-locale';
import {
  FILTER_TABLES,
  getFilterField,
  REPORT_FILTER_KEYS,
  type ReportFilterKey,
  type ReportKind,
  type ReportRequest,
} from './report-request';

const BUILDERS: Record<
  ReportKind,
  (context: ReportContext, request: ReportRequest) => Promise<ReportContent>
> = {
  monthlySummary: buildMonthlySummary,
  incomeExpense: buildIncomeExpense,
  profit: buildProfit,
  sales: buildSales,
  inputRegister: buildInputRegister,
  accountStatement: buildAccountStatement,
  partyStatement: buildPartyStatement,
  assetRegister: buildAssetRegister,
  labourCost: buildLabourCost,
  attendanceSummary: buildAttendanceSummary,
  musterRoll: buildMusterRoll,
  payrollRegister: buildPayrollRegister,
  wageSheet: buildWageSheet,
  wageSlips: buildWageSlips,
};

async function getFilterValue(
  context: ReportContext,
  key: ReportFilterKey,
  id: string | null,
): Promise<string> {
  if (id === null) return context.locale.translate('labels.none');
  if (key === 'personId') return getPersonLabel(await requireMaster(context, 'people', id));
  return (await requireMaster(context, FILTER_TABLES[key], id)).name;
}

async function listAppliedFilters(
  context: ReportContext,
  { kind, filters = {} }: ReportRequest,
): Promise<AppliedFilter[]> {
  const appliedFilters: AppliedFilter[] = [];
  for (const key of REPORT_FILTER_KEYS) {
    const id = filters[key];
    if (id === undefined) continue;
    const label = context.locale.translate(`fields.${getFilterField(kind, key)}`);
    appliedFilters.push({ label, value: await getFilterValue(context, key, id) });
  }
  return appliedFilters;
}

async function assembleReport(context: ReportContext, request: ReportRequest): Promise<Report> {
  const { kind } = request;
  const { name, address, phone, taxId } = await requireOrganisation(context);
  const filters = await listAppliedFilters(context, request);
  const content = await BUILDERS[kind](context, request);
  return {
    ...content,
    kind,
    title: context.locale.translate(`titles.${kind}`),
    organisation: { name, address, phone, taxId },
    range: content.range ?? request.range,
    filters,
    createdDate: getToday(context.clock),
    sections: content.sections.filter(({ rows }) => rows.length > 0),
  };
}

/**
 * Sections without rows are left out, so a report with nothing to show has no sections. A write can commit between
 * two steps of a build, which then has read two states of the books and is repeated.
 */
export async function buildReport(context: ReportContext, request: ReportRequest): Promise<Report> {
  const changeCount = await getChangeCount(context.database);
  const report = await assembleReport(context, request);
  const isConsistent = (await getChangeCount(context.database)) === changeCount;
  return isConsistent ? report : buildReport(context, request);
}
