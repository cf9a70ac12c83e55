import { createContext, type ReactNode, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { type Currency, DEFAULT_CURRENCY } from '@/core/common/currency';
import { createI18n } from '@/i18n/create-i18n';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import type { Language } from '@/i18n/language';

type Locale = { language: Language; currency: Currency; formatter: Formatter };

function createLocale(language: Language, currency: Currency): Locale {
  return { language, currency, formatter: createFormatter(language, currency) };
}

const LocaleContext = createContext(createLocale('en', DEFAULT_CURRENCY));

type LocaleProviderProps = { language?: Language; currency?: Currency; children: ReactNode };

/** Provides messages, formats and the currency. An omitted prop is inherited from the enclosing provider. */
export function LocaleProvider(props: LocaleProviderProps): ReactNode {
  const parentLocale = use(LocaleContext);
  const { language = parentLocale.language, currency = parentLocale.currency, children } = props;
  const locale = useMemo(() => createLocale(language, currency), [language, currency]);
  const i18n = useMemo(() => createI18n(language, currency), [language, currency]);
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): Locale {
  return use(LocaleContext);
}

export function useCurrency(): Currency {
  return useLocale().currency;
}

export function useFormatter(): Formatter {
  return useLocale().formatter;
}
