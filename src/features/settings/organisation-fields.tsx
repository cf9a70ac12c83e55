import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createCalendarDate } from '@/core/common/calendar-date';
import { CURRENCIES } from '@/core/common/currency';
import { formatMoney } from '@/core/common/money';
import { FormSelectField } from '@/features/common/form/form-choice-fields';
import type { FormFieldProps } from '@/features/common/form/use-form-field';
import { useFormatter } from '@/ui/locale';

const EXAMPLE_MAJOR_UNITS = 125_000;

export function CurrencyField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const options = CURRENCIES.map((currency) => ({
    value: currency.code,
    label: `${currency.code} (${currency.symbol})`,
    description: formatMoney(EXAMPLE_MAJOR_UNITS * 10 ** currency.decimals, currency),
  }));
  return <FormSelectField {...props} label={t('common.organisation.currency')} options={options} />;
}

export function FinancialYearField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatter();
  const options = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatMonthName(createCalendarDate(2000, index + 1, 1)),
  }));
  return <FormSelectField {...props} label={t('common.organisation.fyStartMonth')} options={options} />;
}
