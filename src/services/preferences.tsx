import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';

import { type Language, LANGUAGES } from '@/i18n/language';
import type { ThemePreference } from '@/ui/theme/theme';

import type { DeviceServices } from './services';

export const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

interface Preferences {
  theme: ThemePreference;
  language: Language;
}

interface PreferencesValue extends Preferences {
  /** Rejects, and changes nothing, if the value cannot be stored. */
  setPreference<Key extends keyof Preferences>(key: Key, value: Preferences[Key]): Promise<void>;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

async function loadPreferences(services: DeviceServices): Promise<Preferences> {
  // Defaults replace unreadable values, because the screen that reports a storage failure needs both.
  const [theme, language] = await Promise.all(
    ['theme', 'language'].map((key) => services.preferenceStorage.getItem(key).catch(() => null)),
  );
  const languageCode = language ?? services.deviceLanguageCode;
  return {
    theme: THEME_PREFERENCES.find((candidate) => candidate === theme) ?? 'system',
    language: LANGUAGES.find((candidate) => candidate === languageCode) ?? 'en',
  };
}

type PreferencesProviderProps = { services: DeviceServices; children: ReactNode };

/** Renders `children` once the stored preferences are loaded. */
export function PreferencesProvider({ services, children }: PreferencesProviderProps): ReactNode {
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  useEffect(() => {
    void loadPreferences(services).then(setPreferences);
  }, [services]);

  const contextValue = useMemo<PreferencesValue | null>(
    () =>
      preferences && {
        ...preferences,
        async setPreference(key, value) {
          await services.preferenceStorage.setItem(key, value);
          setPreferences((current) => current && { ...current, [key]: value });
        },
      },
    [preferences, services],
  );
  return contextValue && <PreferencesContext value={contextValue}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesValue {
  const preferences = use(PreferencesContext);
  if (preferences === null) throw new Error('usePreferences must be called under a PreferencesProvider');
  return preferences;
}
