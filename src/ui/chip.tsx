import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import type { ColorRole } from './theme/colors';
import { createStyles } from './theme/create-styles';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { Touchable } from './touchable';

const CHIP_HEIGHT = 40;
const HIT_SLOP = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

const CONTENT_COLORS = {
  outlined: 'text',
  filled: 'onPrimary',
  tinted: 'primary',
  checked: 'primary',
  header: 'onHeader',
} as const satisfies Record<string, ColorRole>;

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** `tinted` marks an applied value; `header` is for the `header` background. */
  variant?: keyof typeof CONTENT_COLORS;
  /** Makes the chip a radio button, or the given `role`, that is filled while true. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  /** Adds a separate remove button. */
  onRemove?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

function getDefaultVariant(role: ChipProps['role'], isSelected?: boolean): keyof typeof CONTENT_COLORS {
  if (!isSelected) return 'outlined';
  return role === 'checkbox' ? 'checked' : 'filled';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  variant = getDefaultVariant(role, isSelected),
  onRemove,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = CONTENT_COLORS[variant];
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <View style={styles.container}>
      <Touchable
        role={role}
        aria-label={accessibilityLabel}
        aria-checked={isCheckable ? isSelected : undefined}
        aria-selected={isCheckable ? undefined : isSelected}
        isDisabled={isDisabled}
        hitSlop={HIT_SLOP}
        onPress={() => onPress()}
        style={[styles.chip, styles[variant], onRemove && styles.removableChip]}
      >
        {icon && <Icon icon={icon} size={17} color={color} />}
        <Text variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('common.remove', { name: label })}
          hitSlop={HIT_SLOP}
          onPress={() => onRemove()}
          style={styles.removeButton}
        >
          <Icon icon={X} size={17} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  // Android delivers no touch outside the parent, so the container includes the hit slop.
  container: { maxWidth: '100%', paddingVertical: HIT_SLOP, marginVertical: -HIT_SLOP },
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  removableChip: { paddingRight: CHIP_HEIGHT - spacing.xs },
  outlined: { backgroundColor: colors.surface, borderColor: colors.borderStrong },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  tinted: { backgroundColor: colors.primarySurface, borderColor: colors.primarySurface },
  checked: { backgroundColor: colors.primarySurface, borderColor: colors.primary },
  header: { backgroundColor: colors.headerTile, borderColor: colors.headerTile },
  label: { flexShrink: 1 },
  removeButton: {
    position: 'absolute',
    top: HIT_SLOP,
    bottom: HIT_SLOP,
    right: 0,
    width: CHIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
