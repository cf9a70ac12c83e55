import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/core/common/calendar-date';
import { useServices } from '@/services/services-context';
import { useLatestEntryDate, useToday } from '@/services/today';
import { FieldButton, type FieldButtonProps } from '@/ui/field-button';
import { useFormatter } from '@/ui/locale';

export type DateFieldProps = Omit<FieldButtonProps, 'value' | 'onPress'> & {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  /** Defaults to tomorrow, the latest date of an entry. Null allows any date. */
  maximumDate?: CalendarDate | null;
};

export function DateField({
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...props
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const latestDate = useLatestEntryDate();
  const { DatePicker } = useServices();
  const { formatDayLabel } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        icon={Calendar}
        placeholder={t('common.choose')}
        {...props}
        value={value && formatDayLabel(value, today)}
        onPress={() => setIsOpen(true)}
        onClear={value ? onClear : undefined}
      />
      {isOpen && (
        <DatePicker
          title={props.label}
          value={value || today}
          minimumDate={minimumDate}
          maximumDate={maximumDate === null ? undefined : (maximumDate ?? latestDate)}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
