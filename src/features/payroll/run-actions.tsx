import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { reopenPayrollRun } from '@/core/labour/payroll/run-commands';
import type { RunDetails } from '@/core/labour/payroll/run-details';
import { findDefaultAccount } from '@/core/ledger/default-account';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { useCoreQuery } from '@/features/common/use-core-query';
import { getReportHref } from '@/features/reports/report-href';
import { Button } from '@/ui/button';
import { EqualColumns } from '@/ui/stack';

import { getPaymentHref } from './payroll-hrefs';

/** The footer of a finalised or paid run. */
export function RunActions({ details }: { details: RunDetails }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { data: account } = useCoreQuery(['defaultAccount'], findDefaultAccount);
  const { run, totals, canReopen } = details;
  const reopenCommand = useCommand(reopenPayrollRun, { successMessage: t('payroll.run.reopened') });

  async function reopenRun(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('payroll.run.reopenTitle'),
      message: t('payroll.run.reopenMessage'),
      confirmLabel: t('payroll.run.reopen'),
    });
    if (isConfirmed) await reopenCommand.run(run.id);
  }

  function getPayLabel(): string {
    if (totals.net === 0) return t('payroll.run.markPaid');
    if (!account) return t('payroll.run.pay', { amount: totals.net });
    return t('payroll.run.payFrom', { amount: totals.net, account: account.name });
  }

  return (
    <>
      <EqualColumns>
        <Button
          variant="secondary"
          icon={FileText}
          label={t('reports.titles.wageSheet')}
          onPress={() => router.navigate(getReportHref({ kind: 'wageSheet', payrollRunId: run.id }))}
        />
        {canReopen && (
          <Button variant="secondary" icon={LockOpen} label={t('payroll.run.reopen')} onPress={reopenRun} />
        )}
      </EqualColumns>
      {run.status === 'finalised' && (
        <Button label={getPayLabel()} onPress={() => router.navigate(getPaymentHref(run.id))} />
      )}
    </>
  );
}
