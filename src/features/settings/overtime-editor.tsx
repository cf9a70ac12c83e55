import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDecimal, parseDecimal } from '@/core/common/decimal';
import { validateInput } from '@/core/common/validation';
import { calculateOvertimeRate, MINUTES_PER_HOUR } from '@/core/labour/calculate-pay';
import { MULTIPLIER_DECIMALS, organisationSchema, updateOrganisation } from '@/core/settings/organisation';
import { FormSelectField } from '@/features/common/form/form-choice-fields';
import { FormScreen } from '@/features/common/form/form-containers';
import { FormDecimalField } from '@/features/common/form/form-text-fields';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { Banner } from '@/ui/banner';
import { useCurrency } from '@/ui/locale';
import { goBack } from '@/ui/navigation';
import { Text } from '@/ui/text';

import { useOrganisation } from './use-organisation';

const WORKING_DAY_HOURS = [4, 5, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10, 11, 12];
const EXAMPLE_WAGE_MAJOR_UNITS = 400;

const overtimeRulesSchema = organisationSchema.pick(['workingDayMinutes', 'overtimePercent']);

type OvertimeValues = { workingDayMinutes: number; multiplier: string };

function OvertimeExample({ workingDayMinutes, multiplier }: OvertimeValues): ReactNode {
  const { t } = useTranslation();
  const dailyWage = EXAMPLE_WAGE_MAJOR_UNITS * 10 ** useCurrency().decimals;
  const percent = parseDecimal(multiplier, MULTIPLIER_DECIMALS);
  if (!percent.ok) return null;
  const rules = validateInput(overtimeRulesSchema, { workingDayMinutes, overtimePercent: percent.value });
  if (!rules.ok) return null;
  const rate = calculateOvertimeRate(dailyWage, rules.value);
  return <Banner tone="info" message={t('settings.overtime.example', { dailyWage, rate })} />;
}

export function OvertimeEditor(): ReactNode {
  const { t } = useTranslation();
  const { workingDayMinutes, overtimePercent } = useOrganisation();
  const form = useCommandForm({
    defaultValues: { workingDayMinutes, multiplier: formatDecimal(overtimePercent, MULTIPLIER_DECIMALS) },
    command: (context, values, parsers) =>
      updateOrganisation(context, {
        workingDayMinutes: values.workingDayMinutes,
        overtimePercent: parsers.parseDecimal('multiplier', MULTIPLIER_DECIMALS),
      }),
    fieldNames: { overtimePercent: 'multiplier' },
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
  const [currentMinutes, multiplier] = useWatch({
    control: form.control,
    name: ['workingDayMinutes', 'multiplier'],
  });
  const options = WORKING_DAY_HOURS.map((hours) => ({
    value: hours * MINUTES_PER_HOUR,
    label: t('settings.overtime.hours', { hours }),
  }));
  return (
    <FormScreen form={form} title={t('settings.overtime.title')}>
      <Text color="textSecondary">{t('settings.overtime.explanation')}</Text>
      <FormSelectField
        form={form}
        name="workingDayMinutes"
        label={t('settings.overtime.workingDay')}
        options={options}
      />
      <FormDecimalField
        form={form}
        name="multiplier"
        label={t('settings.overtime.multiplier')}
        hint={t('settings.overtime.multiplierHint')}
      />
      <OvertimeExample workingDayMinutes={currentMinutes} multiplier={multiplier} />
    </FormScreen>
  );
}
