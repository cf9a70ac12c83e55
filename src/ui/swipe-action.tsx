import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGestureConfig, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles } from './theme/create-styles';

const ACTION_WIDTH = 104;
const ACTIVATION_DISTANCE = 10;
const COMPLETION_DISTANCE = 72;
/** A release counts as the distance that its velocity would add in this time. */
const PROJECTION_SECONDS = 0.05;

type SwipeActionProps = {
  /** Identifies the item that `children` show. A drag during which it changes calls nothing. */
  itemKey: string;
  label: string;
  icon: IconComponent;
  color: 'primary' | 'danger';
  onSwipe: () => void;
  children: ReactNode;
};

/**
 * Calls `onSwipe` when `children` are dragged to the left, and slides them back. They must offer the same action
 * to screen readers. The library's Swipeable mounts two gestures and six animated views for each row.
 */
export function SwipeAction({ itemKey, label, icon, color, onSwipe, children }: SwipeActionProps): ReactNode {
  const styles = useStyles();
  // Most rows never show their action.
  const [hasBeenDragged, setHasBeenDragged] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // New data can make a list recycle the row for another item while a finger holds it.
  const draggedItemKeyRef = useRef<string>(null);
  const startSwipe = useLatestCallback(() => {
    draggedItemKeyRef.current = itemKey;
    setHasBeenDragged(true);
  });
  const completeSwipe = useLatestCallback(() => {
    if (draggedItemKeyRef.current === itemKey) onSwipe();
  });
  // A new configuration would be sent to the native handler each time the list recycles the row.
  const gestureConfig = useMemo(
    (): PanGestureConfig => ({
      activeOffsetX: -ACTIVATION_DISTANCE,
      // On iOS, a drag to the right is the gesture that goes back.
      failOffsetX: ACTIVATION_DISTANCE,
      onActivate: () => {
        'worklet';
        scheduleOnRN(startSwipe);
      },
      onUpdate: ({ translationX }) => {
        'worklet';
        offset.set(clamp(translationX, -ACTION_WIDTH, 0));
      },
      onDeactivate: ({ translationX, velocityX, canceled }) => {
        'worklet';
        offset.set(withTiming(0));
        const distance = -(translationX + velocityX * PROJECTION_SECONDS);
        if (!canceled && distance > COMPLETION_DISTANCE) scheduleOnRN(completeSwipe);
      },
    }),
    [offset, startSwipe, completeSwipe],
  );
  const gesture = usePanGesture(gestureConfig);

  return (
    <>
      {hasBeenDragged && (
        <View aria-hidden style={[styles.action, styles[color]]}>
          <Icon icon={icon} color={color} />
          <Text variant="badge" color={color} align="center">
            {label}
          </Text>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  primary: { backgroundColor: colors.primarySurface },
  danger: { backgroundColor: colors.dangerSurface },
}));
