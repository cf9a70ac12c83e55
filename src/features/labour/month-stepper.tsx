import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/core/common/calendar-date';
import { type DateRange, shiftRange } from '@/core/common/date-range';
import { useToday } from '@/services/today';
import { useFormatter } from '@/ui/locale';
import { Stepper } from '@/ui/stepper';

type MonthStepperProps = { month: DateRange; onChange: (month: DateRange) => void };

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const latestDate = addDays(useToday(), 1);
  return (
    <Stepper
      label={formatMonth(month.start)}
      previousLabel={t('labour.previousMonth')}
      nextLabel={t('labour.nextMonth')}
      onPrevious={() => onChange(shiftRange(month, -1))}
      onNext={month.end <= latestDate ? () => onChange(shiftRange(month, 1)) : undefined}
    />
  );
}
