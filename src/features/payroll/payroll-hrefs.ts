import type { Href } from 'expo-router';

import type { DateRange } from '@/core/common/date-range';

export function getRunHref(id: string): Href {
  return { pathname: '/payroll/[id]', params: { id } };
}

export function getLineHref(runId: string, personId: string): Href {
  return { pathname: '/payroll/line', params: { runId, personId } };
}

/** Edits the draft `id`, or creates a draft with the given or else the next period. */
export function getPeriodEditorHref(params: { id?: string } & Partial<DateRange> = {}): Href {
  return { pathname: '/payroll/edit', params };
}

export function getPaymentHref(runId: string): Href {
  return { pathname: '/payroll/payments/new', params: { runId } };
}
