import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { type Theme, useTheme } from './theme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that calls `buildStyles` once per theme. */
export function createStyles<const Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};
  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.scheme] ??= buildStyles(theme));
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
