import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DateRange, getMonthRange } from '@/core/common/date-range';
import { getWorkerStatement, type WorkerStatement } from '@/core/labour/worker-statement';
import { MonthStepper } from '@/features/common/month-stepper';
import { useCoreQuery } from '@/features/common/use-core-query';
import { ExtraPayRow } from '@/features/extra-pay/extra-pay-row';
import { RatedWorkRows } from '@/features/payroll/line-breakdown';
import { useLatestEntryDate, useToday } from '@/services/today';
import { Amount } from '@/ui/amount';
import { Card, ListCard } from '@/ui/card';
import { QueryView } from '@/ui/query-view';
import { SectionHeader } from '@/ui/section-header';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { AttendanceCalendar } from './attendance-calendar';
import { StatementRow } from './statement-row';

const CALENDAR_HEIGHT = 330;

type WorkerMonthState = {
  selectedMonth: DateRange;
  setSelectedMonth: (month: DateRange) => void;
  query: UseQueryResult<WorkerStatement & { month: DateRange }>;
};

/** Called by the screen, so that the month loads together with the worker. */
export function useWorkerMonth(personId: string): WorkerMonthState {
  const [selectedMonth, setSelectedMonth] = useState(getMonthRange(useToday()));
  const query = useCoreQuery(
    ['workerMonth', personId, selectedMonth],
    async (context) => ({
      month: selectedMonth,
      ...(await getWorkerStatement(context, personId, selectedMonth)),
    }),
    { keepsPreviousData: true },
  );
  return { selectedMonth, setSelectedMonth, query };
}

/** One month of a worker: the calendar, what they earned, and their payroll, advances and payments. */
export function WorkerMonth({
  personId,
  selectedMonth,
  setSelectedMonth,
  query,
}: WorkerMonthState & { personId: string }): ReactNode {
  const { t } = useTranslation();
  const latestDate = useLatestEntryDate();
  return (
    <>
      <MonthStepper latestDate={latestDate} month={selectedMonth} onChange={setSelectedMonth} />
      <QueryView query={query} skeleton={<Skeleton height={CALENDAR_HEIGHT} />}>
        {({ month, marks, work, extraPay, earnedAmount, entries }) => (
          <>
            <AttendanceCalendar month={month} marks={marks} />
            {work.length + extraPay.length > 0 && (
              <>
                <SectionHeader
                  title={t('workers.earnedInMonth', { month: month.start })}
                  trailing={<Amount amount={earnedAmount} size="tile" />}
                />
                <ListCard>
                  {work.map((earnings, index) => (
                    <RatedWorkRows key={index} earnings={earnings} showsRateDate={index > 0} />
                  ))}
                  {extraPay.map((record) => (
                    <ExtraPayRow key={record.id} record={record} />
                  ))}
                </ListCard>
              </>
            )}
            <SectionHeader title={t('workers.statement', { month: month.start })} />
            {entries.length > 0 ? (
              <ListCard>
                {entries.map((entry) => (
                  <StatementRow key={entry.id} entry={entry} personId={personId} />
                ))}
              </ListCard>
            ) : (
              <Card>
                <Text variant="secondary">{t('workers.emptyStatement')}</Text>
              </Card>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
