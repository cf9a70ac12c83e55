import type { TFunction } from 'i18next';

import type { AttendanceMark } from '@/core/labour/attendance-day';

import type { SheetScope } from './sheet-scope';

/** `Present in River field` for a marked worker, and otherwise the name of their zone. */
export function describeMark(t: TFunction, mark: AttendanceMark, scope: SheetScope): string {
  const zone = scope.getZoneName(mark.zoneId);
  if (!mark.status) return zone ?? t('attendance.noZone');
  const status = t(`attendance.statuses.${mark.status}`);
  return zone
    ? t('attendance.markedInZone', { status, zone })
    : t('attendance.markedWithoutZone', { status });
}
