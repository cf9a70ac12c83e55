import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { usePreferences } from '@/services/preferences';
import type { DeviceServices } from '@/services/services';
import { LocaleProvider } from '@/ui/locale';
import { ThemeProvider, useTheme } from '@/ui/theme/theme';
import { FONT_SOURCES } from '@/ui/theme/typography';

function ThemedBackground({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

type AppearanceProviderProps = { services: DeviceServices; children: ReactNode };

/** Applies the fonts and the preferred theme and language. If a font fails to load, the system font is used. */
export function AppearanceProvider({ services, children }: AppearanceProviderProps): ReactNode {
  const { theme, language } = usePreferences();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  useEffect(() => services.setNativeTheme(theme), [services, theme]);

  if (!areFontsLoaded && fontError === null) return null;
  return (
    <ThemeProvider preference={theme}>
      <LocaleProvider language={language}>
        <ThemedBackground>{children}</ThemedBackground>
      </LocaleProvider>
    </ThemeProvider>
  );
}
