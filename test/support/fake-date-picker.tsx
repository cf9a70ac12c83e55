import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { DatePickerProps } from '@/ui/date-picker-props';

const LABEL = 'Fake date picker';

/** Like the native picker, it cannot return a date outside its limits. */
export function FakeDatePicker({ value, minimumDate, maximumDate, onConfirm }: DatePickerProps) {
  function confirmDate(date: CalendarDate) {
    if (date < (minimumDate ?? date) || date > (maximumDate ?? date)) {
      throw new RangeError(
        `date ${date} is outside minimumDate ${minimumDate} to maximumDate ${maximumDate}`,
      );
    }
    onConfirm(date);
  }
  return <TextInput aria-label={LABEL} value={value} onChangeText={confirmDate} />;
}

/** Answers the date picker that is open. */
export async function pickDate(date: CalendarDate) {
  await fireEvent.changeText(await screen.findByLabelText(LABEL), date);
}
