import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, type CalendarDate } from '@/core/common/calendar-date';
import { useServices } from '@/services/services-context';
import { useLatestEntryDate, useToday } from '@/services/today';
import { useFormatter } from '@/ui/locale';
import { Stepper } from '@/ui/stepper';

import { useIsNarrow } from './use-is-narrow';

type DayStepperProps = { date: CalendarDate; onChange: (date: CalendarDate) => void };

export function DayStepper({ date, onChange }: DayStepperProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDayHeading, formatDayLabel } = useFormatter();
  const today = useToday();
  // "Yesterday" and "Tomorrow" leave no room for a date.
  const formatDay = useIsNarrow() || date !== today ? formatDayHeading : formatDayLabel;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const latestDate = useLatestEntryDate();
  return (
    <View style={{ flex: 3 }}>
      <Stepper
        label={formatDay(date, today)}
        accessibilityLabel={formatDayLabel(date, today)}
        previousLabel={t('attendance.previousDay')}
        nextLabel={t('attendance.nextDay')}
        onPrevious={() => onChange(addDays(date, -1))}
        onNext={date < latestDate ? () => onChange(addDays(date, 1)) : undefined}
        onPressLabel={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('labour.date')}
          value={date}
          maximumDate={latestDate}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(newDate) => {
            setIsPickerOpen(false);
            onChange(newDate);
          }}
        />
      )}
    </View>
  );
}
