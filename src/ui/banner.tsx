import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './button';
import type { IconComponent } from './icon';
import { SplitLine } from './split-line';
import { Text } from './text';
import type { Tint } from './theme/colors';
import { createStyles } from './theme/create-styles';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { useTheme } from './theme/theme';
import { Touchable } from './touchable';

const DEFAULT_ICONS = { warning: TriangleAlert, error: CircleAlert, info: Info, success: CircleCheck };
/** A longer message takes the full width, with its action below it. */
const MAX_INLINE_MESSAGE_LENGTH = 48;

type BannerProps = {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconComponent;
  action?: Action;
};

export function Banner({ message, title, tone = 'warning', icon, action }: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const tintsByTone: Record<typeof tone, Tint> = {
    warning: { foreground: colors.warning, background: colors.warningSurface },
    error: { foreground: colors.danger, background: colors.dangerSurface },
    info: tints.blue,
    success: tints.green,
  };
  const { foreground: color, background } = tintsByTone[tone];
  const Glyph = icon ?? DEFAULT_ICONS[tone];
  const isActionInline = title === undefined && message.length <= MAX_INLINE_MESSAGE_LENGTH;
  const actionButton = action && (
    <Touchable aria-label={action.label} onPress={() => action.onPress()} hitSlop={14} style={styles.action}>
      <Text variant="label" weight={700} style={{ color }}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Glyph size={20} color={color} aria-hidden />
      <View style={styles.body}>
        <SplitLine end={isActionInline && actionButton}>
          {title !== undefined && (
            <Text variant="label" weight={700} style={{ color }}>
              {title}
            </Text>
          )}
          <Text variant="label" weight={400} role={tone === 'error' ? 'alert' : undefined} style={{ color }}>
            {message}
          </Text>
        </SplitLine>
        {!isActionInline && actionButton}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: 10,
    padding: spacing.card,
    borderRadius: radius.control,
  },
  body: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start' },
}));
