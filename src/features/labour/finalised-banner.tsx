import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayrollRun } from '@/db/tables/labour';
import { useToday } from '@/services/today';
import { Banner } from '@/ui/banner';
import { useFormatter } from '@/ui/locale';

/** Names the run that makes a record read-only. */
export function FinalisedBanner({ run }: { run: PayrollRun }): ReactNode {
  const { t } = useTranslation();
  const period = useFormatter().formatDateRange({ start: run.periodStart, end: run.periodEnd }, useToday());
  return (
    <Banner
      tone="info"
      icon={Lock}
      message={t(run.status === 'paid' ? 'labour.lockedByPaidRun' : 'labour.lockedByFinalisedRun', {
        period,
      })}
    />
  );
}
