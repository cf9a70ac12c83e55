import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import type { ColorRole } from './theme/colors';
import { createStyles } from './theme/create-styles';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { useTheme } from './theme/theme';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  text: 'link',
  accent: 'onAccent',
  accentText: 'accent',
} as const satisfies Record<string, ColorRole>;

/** A labelled callback, for components that render their own button. */
export type Action = { label: string; onPress: () => void; icon?: IconComponent };

export type ButtonProps = Action & {
  /** `accent` and `accentText` are for the `header` background. */
  variant?: keyof typeof CONTENT_COLORS;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isFilled = variant === 'primary' || variant === 'accent';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} size={isFilled ? 20 : 18} />}
      <Text
        variant={isFilled ? 'bodyStrong' : 'label'}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => {
  const outlined = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong };
  const filled = { minHeight: 52, paddingHorizontal: spacing.xl };
  return {
    button: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.control,
    },
    primary: { ...filled, backgroundColor: colors.primary },
    accent: { ...filled, backgroundColor: colors.accent },
    secondary: outlined,
    danger: outlined,
    text: {},
    accentText: {},
    label: { flexShrink: 1 },
  };
});
