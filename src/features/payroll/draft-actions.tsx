import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePayrollRun, finalisePayrollRun } from '@/core/labour/payroll/run-commands';
import type { RunDetails } from '@/core/labour/payroll/run-details';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { useFormatter } from '@/ui/locale';
import { goBack } from '@/ui/navigation';
import { EqualColumns } from '@/ui/stack';
import { useToast } from '@/ui/toast';

import { getPeriodEditorHref } from './payroll-hrefs';

/** The confirmation dialog names at most this many unmarked dates; the draft lists all of them. */
const MAX_LISTED_DATE_COUNT = 10;

export function DraftActions({ details }: { details: RunDetails }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const { run, totals, unmarkedDays, finalisationError } = details;
  const finaliseCommand = useCommand(finalisePayrollRun, { successMessage: t('payroll.run.finalised') });
  const deleteCommand = useCommand(deletePayrollRun, {
    successMessage: t('payroll.run.deleted'),
    onSuccess: goBack,
  });

  async function finaliseRun(): Promise<void> {
    if (finalisationError) return showToast({ tone: 'error', message: translateError(t, finalisationError) });
    const paragraphs: string[] = [t('payroll.run.finaliseMessage', { amount: totals.net })];
    if (unmarkedDays.length > 0) {
      const dates = unmarkedDays.slice(0, MAX_LISTED_DATE_COUNT).map(({ date }) => formatShortDate(date));
      if (unmarkedDays.length > dates.length) dates.push('…');
      paragraphs.push(t('payroll.unmarked.warning', { dates: dates.join(', ') }));
    }
    const isConfirmed = await confirm({
      title: t('payroll.run.finaliseTitle'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('payroll.run.finalise'),
    });
    if (isConfirmed) await finaliseCommand.run(run.id);
  }

  async function deleteRun(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('payroll.run.deleteTitle'),
      message: t('payroll.run.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteCommand.run(run.id);
  }

  return (
    <>
      <EqualColumns>
        <Button
          variant="secondary"
          icon={Calendar}
          label={t('payroll.period.editTitle')}
          onPress={() => router.navigate(getPeriodEditorHref({ id: run.id }))}
        />
        <Button variant="secondary" icon={Trash} label={t('payroll.run.delete')} onPress={deleteRun} />
      </EqualColumns>
      <Button label={t('payroll.run.finalise')} isLoading={finaliseCommand.isPending} onPress={finaliseRun} />
    </>
  );
}
