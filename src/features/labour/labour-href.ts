import type { Href } from 'expo-router';

import type { CalendarDate } from '@/core/common/calendar-date';

export const LABOUR_SEGMENTS = ['attendance', 'advances', 'payroll'] as const;
export type LabourSegment = (typeof LABOUR_SEGMENTS)[number];

/** `date` and `zoneId` are those of the attendance sheet, which otherwise shows all zones today. */
export type LabourParams = { segment?: LabourSegment; date?: CalendarDate; zoneId?: string };

export function getLabourHref(params: LabourParams): Href {
  return { pathname: '/labour', params };
}

export function getWorkerHref(personId: string): Href {
  return `/workers/${personId}`;
}

/** Edits the record `id`, or adds one, optionally for the worker `personId`. */
export function getExtraPayEditorHref(params: { id?: string; personId?: string } = {}): Href {
  return { pathname: '/extra-pay/edit', params };
}
