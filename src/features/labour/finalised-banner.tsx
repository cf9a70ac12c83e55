import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayrollRun } from '@/db/tables/labour';
import { getRunHref } from '@/features/payroll/payroll-hrefs';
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
      action={{ label: t('labour.openRun'), onPress: () => router.navigate(getRunHref(run.id)) }}
    />
  );
}
