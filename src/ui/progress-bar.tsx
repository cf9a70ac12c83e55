import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import type { TintName } from './theme/colors';
import { createStyles } from './theme/create-styles';
import { useTheme } from './theme/theme';

type BarProps = { fraction: number; tint?: TintName };

/** `fraction` may be NaN, as the share of a zero total is. */
function convertToPercent(fraction: number): number {
  return Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
}

/** A decorative bar; the adjacent text states its value. */
export function Bar({ fraction, tint }: BarProps): ReactNode {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const backgroundColor = tint ? tints[tint].foreground : colors.primary;
  return (
    <View style={styles.track}>
      {fraction > 0 && (
        <View style={[styles.fill, { width: `${convertToPercent(fraction)}%`, backgroundColor }]} />
      )}
    </View>
  );
}

export function ProgressBar({ label, fraction, tint }: BarProps & { label: string }): ReactNode {
  const styles = useStyles();
  const percent = convertToPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.labels}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="secondary">{percent}%</Text>
      </View>
      <Bar fraction={fraction} tint={tint} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, minWidth: 6, borderRadius: 3 },
  progress: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));
