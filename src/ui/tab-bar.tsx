import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { COMPACT_MAX_FONT_SCALE, SPACING } from './theme/metrics';
import { Touchable } from './touchable';

export type TabBarItem = {
  key: string;
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isSelected?: boolean;
  /** A filled button that opens an editor instead of selecting a tab. */
  isAction?: boolean;
};

export function TabBar({ items }: { items: TabBarItem[] }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      {items.map((item) => (
        <TabBarButton key={item.key} item={item} />
      ))}
    </View>
  );
}

function TabBarButton({ item }: { item: TabBarItem }): ReactNode {
  const styles = useStyles();
  const { label, icon, onPress, isSelected = false, isAction = false } = item;
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={isAction ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isAction ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill, isAction && styles.actionPill]}>
        <Icon icon={icon} size={23} color={isAction ? 'onPrimary' : color} />
      </View>
      <Text
        variant="badge"
        weight={isSelected ? 700 : 500}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    width: 56,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: colors.primarySurface },
  actionPill: { backgroundColor: colors.primary },
}));
