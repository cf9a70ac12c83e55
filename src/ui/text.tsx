import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useLocale } from './locale';
import type { ColorRole } from './theme/colors';
import { useTheme } from './theme/theme';
import { type FontWeight, getTextStyle, type TextVariant } from './theme/typography';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
};

/** React Native's Text, unlike its View, ignores `aria-live`. */
export function Text({
  variant = 'body',
  color,
  weight,
  align,
  style,
  'aria-live': liveness,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { language } = useLocale();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <NativeText
      accessibilityLiveRegion={liveness === 'off' ? 'none' : liveness}
      {...props}
      style={[
        getTextStyle(variant, language, weight),
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
    />
  );
}
