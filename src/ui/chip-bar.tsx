import { Children, type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from './theme/create-styles';

/** The visible width of the chip before the selected one. */
const LEADING_MARGIN = 72;

type ChipBarProps = {
  /** The index of the child to keep in view. */
  selectedIndex?: number;
  children: ReactNode;
};

/** One line of chips that scrolls horizontally from screen edge to screen edge. */
export function ChipBar({ selectedIndex, children }: ChipBarProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Record<number, number>>({});
  const selectedOffset = selectedIndex === undefined ? undefined : offsetsByIndex[selectedIndex];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - LEADING_MARGIN, 0) });
  }, [selectedOffset]);

  function renderMeasuredChild(child: ReactNode, index: number): ReactNode {
    return (
      <View
        onLayout={(event) => {
          const { x } = event.nativeEvent.layout;
          setOffsetsByIndex((offsets) => ({ ...offsets, [index]: x }));
        }}
      >
        {child}
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {selectedIndex === undefined ? children : Children.map(children, renderMeasuredChild)}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
}));
