import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from './theme/metrics';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => !isSelected && onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="secondaryStrong"
              weight={isSelected ? 700 : 500}
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 2px #00000026' },
}));
