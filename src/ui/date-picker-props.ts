import type { CalendarDate } from '@/core/common/calendar-date';

/** The picker is open while it is mounted. It calls exactly one of `onConfirm` and `onCancel`. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}
