import type { ParseKeys, TFunction } from 'i18next';

import type { Currency } from '@/core/common/currency';
import type { ReportLocale, ReportMessageKey } from '@/core/reports/report-locale';

import { createFormatter } from './formatter';
import type { Language } from './language';

type MessageKey = Extract<ParseKeys, `reports.${ReportMessageKey}`>;

function cacheResults<Key extends string>(getText: (key: Key) => string): (key: Key) => string {
  const texts = new Map<Key, string>();
  return (key) => {
    const text = texts.get(key) ?? getText(key);
    texts.set(key, text);
    return text;
  };
}

/** Labels and dates repeat on every row of a report and are slow to format, so their texts are cached. */
export function createReportLocale(t: TFunction, language: Language, currency: Currency): ReportLocale {
  // The parameters differ by key, so only the key is checked here.
  const translate = t as unknown as (key: MessageKey, params?: object) => string;
  const translateLabel = cacheResults((key: ReportMessageKey) => translate(`reports.${key}`));
  const formatter = createFormatter(language, currency);
  return {
    language,
    currency,
    translate: (key, params) => (params ? translate(`reports.${key}`, params) : translateLabel(key)),
    formatDate: cacheResults(formatter.formatDate),
    formatShortDate: cacheResults(formatter.formatShortDate),
    formatShortMonth: cacheResults(formatter.formatShortMonth),
    formatDateRange: formatter.formatDateRange,
  };
}
