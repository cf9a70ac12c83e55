import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import {
  type Colors,
  DARK_COLORS,
  DARK_TINTS,
  LIGHT_COLORS,
  LIGHT_TINTS,
  type Tint,
  type TintName,
} from './colors';
import { RADIUS, SPACING } from './metrics';

export type ThemePreference = 'system' | 'light' | 'dark';

export type Theme = {
  scheme: 'light' | 'dark';
  colors: Colors;
  tints: Record<TintName, Tint>;
  spacing: typeof SPACING;
  radius: typeof RADIUS;
};

const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS, tints: LIGHT_TINTS, spacing: SPACING, radius: RADIUS },
  dark: { scheme: 'dark', colors: DARK_COLORS, tints: DARK_TINTS, spacing: SPACING, radius: RADIUS },
};

const ThemeContext = createContext(THEMES.light);

type ThemeProviderProps = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
