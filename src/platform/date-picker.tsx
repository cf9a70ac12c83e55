import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { convertToCalendarDate, convertToLocalDate } from '@/core/common/calendar-date';
import { Button } from '@/ui/button';
import type { DatePickerProps } from '@/ui/date-picker-props';
import { useLocale } from '@/ui/locale';
import { Sheet } from '@/ui/sheet';
import { useTheme } from '@/ui/theme/theme';

/** All dates are local noon, so a selected date that equals a limit is never outside it. */
function convertLimits({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? convertToLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? convertToLocalDate(maximumDate) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...convertLimits(props),
      mode: 'date',
      value: convertToLocalDate(props.value),
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => props.onConfirm(convertToCalendarDate(date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** The calendar also reports a change of month or year, so the date is confirmed with a button. */
function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { scheme, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(props.value);
  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label={t('common.done')} onPress={() => props.onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        {...convertLimits(props)}
        mode="date"
        display="inline"
        locale={`${language}-IN`}
        themeVariant={scheme}
        accentColor={colors.primary}
        value={convertToLocalDate(selectedDate)}
        onValueChange={(_event, date) => setSelectedDate(convertToCalendarDate(date))}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
