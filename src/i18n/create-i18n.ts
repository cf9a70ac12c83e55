import { createInstance, type i18n } from 'i18next';

import { type Currency, DEFAULT_CURRENCY } from '@/core/common/currency';

import { en } from './en/messages';
import { createFormatter } from './formatter';
import { hi } from './hi/messages';
import type { Language } from './language';

/** Returns an initialised instance. A message formats a parameter as `{{amount, money}}`; see i18next.d.ts. */
export function createI18n(language: Language, currency: Currency = DEFAULT_CURRENCY): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, hi: { translation: hi } },
    initAsync: false,
    // React and the PDF renderer escape their own output.
    interpolation: { escapeValue: false },
  });

  const formatter = createFormatter(language, currency);
  const formats = {
    money: (amount: number) => formatter.formatMoney(amount),
    shortMoney: formatter.formatShortMoney,
    date: formatter.formatDate,
    shortDate: formatter.formatShortDate,
    month: formatter.formatMonth,
    monthName: formatter.formatMonthName,
  };
  for (const [name, format] of Object.entries(formats)) instance.services.formatter?.add(name, format);
  return instance;
}
