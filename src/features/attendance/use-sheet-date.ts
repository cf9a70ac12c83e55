import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/core/common/calendar-date';
import { useConfirm } from '@/features/common/use-confirm';
import { useLabourParams } from '@/features/labour/use-labour-params';
import { useToday } from '@/services/today';

import { useDraftSelector, useDraftStore } from './draft-store';

type SheetDate = {
  date: CalendarDate;
  /** Asks first if there are unsaved marks. */
  changeDate: (date: CalendarDate) => Promise<void>;
};

/** Unsaved marks keep the sheet on their date, even past midnight. */
export function useSheetDate(): SheetDate {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const store = useDraftStore();
  const today = useToday();
  const { date: selectedDate, setParams } = useLabourParams();
  const date = useDraftSelector((draft) => draft.date ?? selectedDate ?? today);

  // A date that stayed selected overnight would receive the next morning's marks.
  const selectionDayRef = useRef(today);
  useEffect(() => {
    if (selectionDayRef.current === today) return;
    selectionDayRef.current = today;
    setParams({ date: undefined });
  }, [today, setParams]);

  function confirmDiscard(count: number): Promise<boolean> {
    return confirm({
      title: t('attendance.discardTitle', { date }),
      message: t('attendance.discardMessage', { count }),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  async function changeDate(newDate: CalendarDate): Promise<void> {
    const { marks } = store.getDraft();
    if (newDate === date || (marks.size > 0 && !(await confirmDiscard(marks.size)))) return;
    if (marks.size > 0) store.removeMarks(marks);
    setParams({ date: newDate === today ? undefined : newDate });
  }

  return { date, changeDate };
}
