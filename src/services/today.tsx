import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { addDays, type CalendarDate, getToday } from '@/core/common/calendar-date';

import { refreshQueries } from './refresh-queries';
import { useServices } from './services-context';

/** Polling also notices a change of the clock or the time zone, which a timer set for midnight would miss. */
export const POLL_INTERVAL_MILLISECONDS = 30_000;

const TodayContext = createContext<CalendarDate | null>(null);

/** When the date changes, it invalidates every query, since `core` reads the clock in many of them. */
export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const [today, setToday] = useState(() => getToday(clock));

  useEffect(() => {
    function refreshToday(): void {
      const currentDate = getToday(clock);
      if (currentDate === today) return;
      setToday(currentDate);
      void refreshQueries(queryClient);
    }
    const intervalId = setInterval(refreshToday, POLL_INTERVAL_MILLISECONDS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock, queryClient, today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): CalendarDate {
  const today = use(TodayContext);
  if (today === null) throw new Error('useToday must be called under a TodayProvider');
  return today;
}

/** The latest date that an entry may have, like `getLatestEntryDate`. */
export function useLatestEntryDate(): CalendarDate {
  return addDays(useToday(), 1);
}
