import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createCalendarDate } from '@/core/common/calendar-date';
import { CURRENCIES } from '@/core/common/currency';
import { formatMoney } from '@/core/common/money';
import { FormSelectField } from '@/features/common/form/form-choice-fields';
import type { FormFieldProps } from '@/features/common/form/use-form-field';
import type { Option } from '@/ui/choice-chips';
import { useFormatter } from '@/ui/locale';

const EXAMPLE_MAJOR_UNITS = 125_000;

export const CURRENCY_OPTIONS: Option<string>[] = CURRENCIES.map((currency) => ({
  value: currency.code,
  label: `${currency.code} (${currency.symbol})`,
  description: formatMoney(EXAMPLE_MAJOR_UNITS * 10 ** currency.decimals, currency),
}));

export function useMonthOptions(): Option<number>[] {
  const { formatMonthName } = useFormatter();
  return Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatMonthName(createCalendarDate(2000, index + 1, 1)),
  }));
}

export function CurrencyField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return <FormSelectField {...props} label={t('common.organisation.currency')} options={CURRENCY_OPTIONS} />;
}

export function FinancialYearField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const options = useMonthOptions();
  return <FormSelectField {...props} label={t('common.organisation.fyStartMonth')} options={options} />;
}
