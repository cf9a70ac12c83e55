import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPayrollRuns, listUncoveredPeriods } from '@/core/labour/payroll/run-list';
import { useCoreQuery } from '@/features/common/use-core-query';
import { LabourFrame } from '@/features/labour/labour-frame';
import { Button } from '@/ui/button';
import { QueryView } from '@/ui/query-view';

import { getPeriodEditorHref } from './payroll-hrefs';
import { RunList } from './run-list';

export function PayrollSegment(): ReactNode {
  const { t } = useTranslation();
  const query = useCoreQuery(['payrollRuns'], async (context) => ({
    runs: await listPayrollRuns(context),
    uncoveredPeriods: await listUncoveredPeriods(context),
  }));
  return (
    <LabourFrame
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('payroll.newRun')}
          onPress={() => router.navigate(getPeriodEditorHref())}
        />
      }
    >
      <QueryView query={query}>{(data) => <RunList {...data} />}</QueryView>
    </LabourFrame>
  );
}
