import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/language';
import { THEME_PREFERENCES, usePreferences } from '@/services/preferences';
import { ListCard } from '@/ui/card';
import { useToast } from '@/ui/toast';

import { OptionRow } from './setting-rows';

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { language, theme, setPreference } = usePreferences();
  const showFailure = (): void => showToast({ tone: 'error', message: t('errors.saveFailed') });
  return (
    <ListCard>
      <OptionRow
        title={t('settings.language')}
        icon={Languages}
        tint="blue"
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={(value) => setPreference('language', value).catch(showFailure)}
      />
      <OptionRow
        title={t('settings.theme.title')}
        icon={SunMoon}
        tint="slate"
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={(value) => setPreference('theme', value).catch(showFailure)}
      />
    </ListCard>
  );
}
