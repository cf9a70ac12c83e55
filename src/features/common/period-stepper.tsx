import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DateRange, shiftRange } from '@/core/common/date-range';
import { useToday } from '@/services/today';
import { useFormatter } from '@/ui/locale';
import { Stepper } from '@/ui/stepper';

import { DateRangeSheet } from './date-range-sheet';

type PeriodStepperProps = { value: DateRange; onChange: (range: DateRange) => void };

/** The arrows move the range by its own length, and the label opens the presets. */
export function PeriodStepper({ value, onChange }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Stepper
        label={formatDateRange(value, today)}
        previousLabel={t('common.period.previous')}
        nextLabel={t('common.period.next')}
        onPrevious={() => onChange(shiftRange(value, -1))}
        onNext={value.end <= today ? () => onChange(shiftRange(value, 1)) : undefined}
        onPressLabel={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet value={value} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
