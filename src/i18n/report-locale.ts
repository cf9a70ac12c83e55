import type { ParseKeys, TFunction } from 'i18next';

import type { Currency } from '@/core/common/currency';
import { memoise } from '@/core/common/memoise';
import type { ReportLocale, ReportMessageKey } from '@/core/reports/report-locale';

import { createFormatter } from './formatter';
import type { Language } from './language';

type MessageKey = Extract<ParseKeys, `reports.${ReportMessageKey}`>;

/** Labels, rates and dates repeat on many rows of a report and are slow to format, so their texts are cached. */
export function createReportLocale(t: TFunction, language: Language, currency: Currency): ReportLocale {
  // The parameters differ by key, so only the key is checked here.
  const translate = t as unknown as (key: MessageKey, params?: object) => string;
  const translateLabel = memoise((key: ReportMessageKey) => translate(`reports.${key}`));
  const translateJson = memoise((json: string) => translate(...(JSON.parse(json) as [MessageKey, object])));
  const formatter = createFormatter(language, currency);
  return {
    language,
    currency,
    translate: (key, params) =>
      params ? translateJson(JSON.stringify([`reports.${key}`, params])) : translateLabel(key),
    formatDate: memoise(formatter.formatDate),
    formatShortDate: memoise(formatter.formatShortDate),
    formatShortMonth: memoise(formatter.formatShortMonth),
    formatDateRange: formatter.formatDateRange,
  };
}
