import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { UnmarkedDay } from '@/core/labour/payroll/run-list';
import { getLabourHref } from '@/features/labour/labour-href';
import { useToday } from '@/services/today';
import { Banner } from '@/ui/banner';
import { ListCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function UnmarkedDaysNotice({ days }: { days: UnmarkedDay[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  if (days.length === 0) return null;

  function openAttendance(date: CalendarDate): void {
    setIsOpen(false);
    router.dismissTo(getLabourHref({ segment: 'attendance', date }));
  }

  return (
    <>
      <Banner
        tone="info"
        message={t('payroll.unmarked.summary', { count: days.length })}
        action={{ label: t('payroll.unmarked.view'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet title={t('payroll.unmarked.title')} onClose={() => setIsOpen(false)}>
          <Text color="textSecondary">{t('payroll.unmarked.explanation')}</Text>
          <ListCard>
            {days.map(({ date, workerCount, workerNames }) => (
              <ListRow
                key={date}
                title={formatDayLabel(date, today)}
                subtitle={workerNames}
                value={t('payroll.workerCount', { count: workerCount })}
                hasChevron
                onPress={() => openAttendance(date)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
