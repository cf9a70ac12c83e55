import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DATE_PRESETS, type DateRange, getMonthRange, getPresetRange } from '@/core/common/date-range';
import { useOrganisation } from '@/features/settings/use-organisation';
import { useToday } from '@/services/today';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import { SectionHeader } from '@/ui/section-header';
import { Sheet } from '@/ui/sheet';
import { EqualColumns } from '@/ui/stack';

import { DateField } from './date-field';

type DateRangeSheetProps = {
  value: DateRange | null;
  onSelect: (range: DateRange) => void;
  /** Adds an "All dates" row. */
  onClear?: () => void;
  /** Also called after `onSelect` and `onClear`. */
  onClose: () => void;
};

/** Open while it is mounted. */
export function DateRangeSheet({ value, onSelect, onClear, onClose }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { fyStartMonth } = useOrganisation();
  const today = useToday();
  const [customRange, setCustomRange] = useState(value ?? getMonthRange(today));

  function selectRange(range: DateRange | null): void {
    if (range) onSelect(range);
    else onClear?.();
    onClose();
  }

  return (
    <Sheet title={t('common.period.title')} onClose={onClose}>
      <ListCard>
        {onClear && (
          <ListRow title={t('common.period.allTime')} isSelected={!value} onPress={() => selectRange(null)} />
        )}
        {DATE_PRESETS.map((preset) => {
          const range = getPresetRange(preset, today, fyStartMonth);
          return (
            <ListRow
              key={preset}
              title={t(`common.period.presets.${preset}`)}
              subtitle={formatDateRange(range)}
              isSelected={range.start === value?.start && range.end === value.end}
              onPress={() => selectRange(range)}
            />
          );
        })}
      </ListCard>
      <SectionHeader title={t('common.period.custom')} />
      <EqualColumns>
        <DateField
          label={t('common.period.start')}
          icon={null}
          value={customRange.start}
          maximumDate={null}
          onChange={(start) => setCustomRange(({ end }) => ({ start, end: end < start ? start : end }))}
        />
        <DateField
          label={t('common.period.end')}
          icon={null}
          value={customRange.end}
          maximumDate={null}
          onChange={(end) => setCustomRange(({ start }) => ({ start: end < start ? end : start, end }))}
        />
      </EqualColumns>
      <Button label={t('common.apply')} onPress={() => selectRange(customRange)} />
    </Sheet>
  );
}
