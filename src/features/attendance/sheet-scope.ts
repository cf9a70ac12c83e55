import type { CalendarDate } from '@/core/common/calendar-date';
import type { SheetZoneId } from '@/core/labour/attendance-sheet';

/** What all the parts of one attendance sheet share. */
export type SheetScope = {
  date: CalendarDate;
  zoneId: SheetZoneId;
  isReadOnly: boolean;
  getZoneName: (zoneId: string | null) => string | undefined;
};
