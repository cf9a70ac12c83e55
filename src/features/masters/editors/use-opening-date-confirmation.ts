import { useTranslation } from 'react-i18next';

import { addDays, type CalendarDate } from '@/core/common/calendar-date';
import { getHistorySummary } from '@/core/ledger/history';
import type { Account } from '@/db/tables/masters';
import { useConfirm } from '@/features/common/use-confirm';
import { useServices } from '@/services/services-context';

/** Returns a function that asks before `openingDate` moves transactions into or out of the balance of `account`. */
export function useOpeningDateConfirmation(): (
  account: Account,
  openingDate: CalendarDate,
) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  return async (account, openingDate) => {
    const isLater = openingDate > account.openingDate;
    const { transactionCount: count } = await getHistorySummary(services, {
      accountIds: [account.id],
      startDate: isLater ? account.openingDate : openingDate,
      endDate: addDays(isLater ? openingDate : account.openingDate, -1),
    });
    if (count === 0) return true;
    return confirm({
      title: t('masters.openingDateChange.title'),
      message: t(`masters.openingDateChange.${isLater ? 'later' : 'earlier'}`, { count, date: openingDate }),
      confirmLabel: t('common.change'),
    });
  };
}
