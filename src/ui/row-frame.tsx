import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { hasTopEdge, type RowPosition, useCardSegmentStyle, useIsInListCard } from './card';
import { createStyles } from './theme/create-styles';
import { MIN_TOUCH_SIZE } from './theme/metrics';

export type RowFrameProps = Pick<
  PressableProps,
  | 'role'
  | 'aria-checked'
  | 'aria-disabled'
  | 'accessibilityLabel'
  | 'accessibilityHint'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'testID'
> & {
  /** Set for an item of a virtualised list, which then draws its own part of the card. */
  position?: RowPosition;
  onPress?: () => void;
};

/** The padding, divider and pressed state of a row. Outside a ListCard it has no padding and no divider. */
export function RowFrame({
  position,
  onPress,
  children,
  ...props
}: RowFrameProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isInCard = useIsInListCard() || position !== undefined;
  const segmentStyle = useCardSegmentStyle(position);
  const rowStyle = [
    styles.row,
    isInCard && styles.rowInCard,
    segmentStyle,
    hasTopEdge(position) && styles.topRow,
  ];
  const divider = isInCard && !hasTopEdge(position) && <View style={styles.divider} />;
  if (!onPress) {
    return (
      <View accessible={props.role !== undefined} {...props} style={rowStyle}>
        {divider}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {divider}
      {children}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowInCard: {
    paddingHorizontal: spacing.card,
    paddingTop: 11,
    paddingBottom: 10,
    backgroundColor: colors.surface,
  },
  // It has no divider above it.
  topRow: { paddingTop: 10 },
  pressed: { backgroundColor: colors.surfaceMuted },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.card,
    right: spacing.card,
    height: 1,
    backgroundColor: colors.divider,
  },
}));
