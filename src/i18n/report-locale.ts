import type { ParseKeys, TFunction } from 'i18next';

import type { Currency } from '@/core/common/currency';
import type { ReportLocale, ReportMessageKey } from '@/core/reports/report-locale';

import { createFormatter } from './formatter';
import type { Language } from './language';

type MessageKey = Extract<ParseKeys, `reports.${ReportMessageKey}`>;

export function createReportLocale(t: TFunction, language: Language, currency: Currency): ReportLocale {
  // The parameters differ by key, so only the key is checked here.
  const translate = t as unknown as (key: MessageKey, params?: object) => string;
  return {
    ...createFormatter(language, currency),
    language,
    currency,
    translate: (key, params) => translate(`reports.${key}`, params),
  };
}
