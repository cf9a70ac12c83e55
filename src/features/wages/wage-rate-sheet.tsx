import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteWageRate, findRateOnDate, saveWageRate } from '@/core/labour/wage-rates';
import { changeWage } from '@/core/labour/workers';
import type { WageRate } from '@/db/tables/labour';
import { FormDateField } from '@/features/common/form/form-choice-fields';
import { FormSheet } from '@/features/common/form/form-containers';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { translateError } from '@/i18n/translate-error';
import { useToday } from '@/services/today';
import { Button } from '@/ui/button';
import { useCurrency } from '@/ui/locale';
import { useToast } from '@/ui/toast';

import { formatWageValues, parseWageFields, WageAmountFields } from './wage-fields';

type WageRateSheetProps = {
  personId: string;
  rates: WageRate[];
  /** The rate to correct; undefined for a change of wage. */
  rate: WageRate | undefined;
  onClose: () => void;
};

export function WageRateSheet({ personId, rates, rate, onClose }: WageRateSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useCommandForm({
    defaultValues: {
      ...formatWageValues(rate ?? findRateOnDate(rates, today), useCurrency()),
      effectiveFrom: rate?.effectiveFrom ?? today,
    },
    command: (context, { effectiveFrom }, parsers) => {
      const wage = { effectiveFrom, ...parseWageFields(parsers) };
      return rate
        ? saveWageRate(context, { ...wage, personId, id: rate.id })
        : changeWage(context, personId, wage);
    },
    successMessage: t('wages.saved'),
    onSuccess: onClose,
  });
  const isFirstRate = rate === rates[0];
  const newTitle = t(rates.length > 0 ? 'wages.change' : 'wages.set');
  return (
    <FormSheet form={form} title={rate ? t('wages.edit') : newTitle} onClose={onClose}>
      <WageAmountFields form={form} />
      <FormDateField
        form={form}
        name="effectiveFrom"
        label={t('wages.effectiveFrom')}
        hint={t(isFirstRate ? 'wages.firstRateHint' : 'wages.effectiveFromHint')}
        maximumDate={null}
      />
      {rate && <DeleteRateButton rate={rate} onDeleted={onClose} />}
    </FormSheet>
  );
}

function DeleteRateButton({ rate, onDeleted }: { rate: WageRate; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { run, isPending } = useCommand(deleteWageRate, {
    successMessage: t('wages.deleted'),
    onSuccess: onDeleted,
    onFailure: ([error = { code: 'saveFailed' }]) => {
      const isFinalised = error.code === 'repricesFinalisedPay';
      showToast({
        tone: 'error',
        message: isFinalised ? t('wages.deleteRefused') : translateError(t, error),
      });
    },
  });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('wages.deleteTitle', { amount: rate.dailyWage }),
      message: t('wages.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await run(rate.id);
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t('wages.delete')}
      isLoading={isPending}
      onPress={confirmAndDelete}
    />
  );
}
