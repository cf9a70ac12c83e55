import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/core/common/currency';
import { formatMoneyInput, MAX_AMOUNT, type Money, parseMoney } from '@/core/common/money';
import { calculateOvertimeRate, type PayRate } from '@/core/labour/calculate-pay';
import type { FieldParsers } from '@/features/common/form/field-parsers';
import { FormMoneyField } from '@/features/common/form/form-text-fields';
import type { FormHandle } from '@/features/common/form/use-command-form';
import { useOrganisation } from '@/features/settings/use-organisation';
import { useCurrency } from '@/ui/locale';
import { EqualColumns } from '@/ui/stack';
import { Text } from '@/ui/text';

export type WageValues = { dailyWage: string; overtimeRate: string };

export function formatWageValues(rate: PayRate | null | undefined, currency: Currency): WageValues {
  return {
    dailyWage: formatMoneyInput(rate?.dailyWage, currency),
    overtimeRate: formatMoneyInput(rate?.overtimeRate, currency),
  };
}

export function parseWageFields(
  parsers: Pick<FieldParsers<WageValues>, 'parseMoney'>,
): Record<keyof WageValues, Money | null> {
  return { dailyWage: parsers.parseMoney('dailyWage'), overtimeRate: parsers.parseMoney('overtimeRate') };
}

/** The overtime rate follows the daily wage until the user enters a different one. */
export function WageAmountFields<Values extends WageValues>(props: { form: FormHandle<Values> }): ReactNode {
  const form = props.form as unknown as FormHandle<WageValues>;
  const { t } = useTranslation();
  const currency = useCurrency();
  const overtimeRules = useOrganisation();
  const [dailyWage, overtimeRate] = useWatch({ control: form.control, name: ['dailyWage', 'overtimeRate'] });

  function getRuleRate(wageText: string): Money | null {
    const wage = parseMoney(wageText, currency);
    const isValid = wage.ok && wage.value > 0 && wage.value <= MAX_AMOUNT;
    return isValid ? calculateOvertimeRate(wage.value, overtimeRules) : null;
  }

  const ruleRate = getRuleRate(dailyWage);
  const followsRules = overtimeRate === '' || overtimeRate === formatMoneyInput(ruleRate, currency);

  function prefillOvertimeRate(wageText: string): void {
    if (!followsRules) return;
    form.setValue('overtimeRate', formatMoneyInput(getRuleRate(wageText), currency), { shouldDirty: true });
    form.clearErrors('overtimeRate');
  }

  return (
    <>
      <EqualColumns>
        <FormMoneyField
          form={form}
          name="dailyWage"
          label={t('wages.dailyWage')}
          onChangeText={prefillOvertimeRate}
        />
        <FormMoneyField
          form={form}
          name="overtimeRate"
          label={t('wages.overtimeRate')}
          placeholder={formatMoneyInput(ruleRate ?? 0, currency)}
        />
      </EqualColumns>
      {ruleRate !== null && <Text variant="caption">{t('wages.overtimeByRules', { amount: ruleRate })}</Text>}
    </>
  );
}
