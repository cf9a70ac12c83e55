import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportLocale } from '@/core/reports/report-locale';
import { createReportLocale } from '@/i18n/report-locale';
import { useLocale } from '@/ui/locale';

export function useReportLocale(): ReportLocale {
  const { t } = useTranslation();
  const { language, currency } = useLocale();
  return useMemo(() => createReportLocale(t, language, currency), [t, language, currency]);
}
