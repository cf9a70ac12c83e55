import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import type { TintName } from './theme/colors';
import { RADIUS, SPACING } from './theme/metrics';
import { useTheme } from './theme/theme';

const BADGE_STYLE = { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.badge };

export function Badge({ label, tint = 'slate' }: { label: string; tint?: TintName }): ReactNode {
  const { foreground, background } = useTheme().tints[tint];
  return (
    <View style={[BADGE_STYLE, { backgroundColor: background }]}>
      <Text variant="badge" style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}
