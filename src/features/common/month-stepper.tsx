import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/core/common/calendar-date';
import { type DateRange, shiftRange } from '@/core/common/date-range';
import { useFormatter } from '@/ui/locale';
import { Stepper } from '@/ui/stepper';

type MonthStepperProps = {
  month: DateRange;
  /** The month of this date is the last that can be selected. */
  latestDate: CalendarDate;
  onChange: (month: DateRange) => void;
};

export function MonthStepper({ month, latestDate, onChange }: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  return (
    <Stepper
      label={formatMonth(month.start)}
      previousLabel={t('labour.previousMonth')}
      nextLabel={t('labour.nextMonth')}
      onPrevious={() => onChange(shiftRange(month, -1))}
      onNext={month.end < latestDate ? () => onChange(shiftRange(month, 1)) : undefined}
    />
  );
}
