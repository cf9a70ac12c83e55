import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/core/common/calendar-date';
import { rejectInput } from '@/core/common/result';
import type { WageInput } from '@/core/labour/workers';
import type { WageRate } from '@/db/tables/labour';
import type { FieldParsers } from '@/features/common/form/field-parsers';
import { FormDateField } from '@/features/common/form/form-choice-fields';
import type { FormHandle } from '@/features/common/form/use-command-form';
import { useToday } from '@/services/today';
import { Banner } from '@/ui/banner';
import { useCurrency } from '@/ui/locale';

import { formatWageValues, parseWageFields, WageAmountFields, type WageValues } from './wage-fields';

export type WageChangeValues = WageValues & { effectiveFrom: CalendarDate };

/** Returns the wage to save, which is empty when the amounts are those of `currentRate`. */
export function parseWageChange(
  { effectiveFrom }: WageChangeValues,
  parsers: Pick<FieldParsers<WageValues>, 'parseMoney'>,
  currentRate: WageRate | null,
): WageInput {
  const { dailyWage, overtimeRate } = parseWageFields(parsers);
  if (!currentRate) return { dailyWage, overtimeRate };
  if (dailyWage === null) rejectInput({ code: 'required', field: 'dailyWage' });
  const isUnchanged = dailyWage === currentRate.dailyWage && overtimeRate === currentRate.overtimeRate;
  return isUnchanged ? {} : { dailyWage, overtimeRate, effectiveFrom };
}

type WageChangeFieldsProps<Values extends WageChangeValues> = {
  form: FormHandle<Values>;
  rates: WageRate[];
  currentRate: WageRate | null;
};

/** The wage section of a person's form. It asks for a date once an existing wage is changed. */
export function WageChangeFields<Values extends WageChangeValues>(
  props: WageChangeFieldsProps<Values>,
): ReactNode {
  const { rates, currentRate } = props;
  const form = props.form as unknown as FormHandle<WageChangeValues>;
  const { t } = useTranslation();
  const today = useToday();
  const currentValues = formatWageValues(currentRate, useCurrency());
  const [dailyWage, overtimeRate] = useWatch({ control: form.control, name: ['dailyWage', 'overtimeRate'] });
  const isChanged = dailyWage !== currentValues.dailyWage || overtimeRate !== currentValues.overtimeRate;
  const nextRate = rates.find((rate) => rate !== currentRate && rate.effectiveFrom > today);
  return (
    <>
      <WageAmountFields form={form} />
      {currentRate && isChanged && (
        <FormDateField
          form={form}
          name="effectiveFrom"
          label={t('wages.effectiveFrom')}
          hint={t('wages.effectiveFromHint')}
          maximumDate={null}
        />
      )}
      {nextRate && (
        <Banner
          tone="info"
          message={t('wages.upcomingRate', { amount: nextRate.dailyWage, date: nextRate.effectiveFrom })}
        />
      )}
    </>
  );
}
