import type { AttendanceStatus } from '@/db/tables/labour';
import type { TintName } from '@/ui/theme/colors';

export const ATTENDANCE_TINTS: Record<AttendanceStatus, TintName> = {
  present: 'green',
  half: 'amber',
  absent: 'clay',
  leave: 'blue',
};
