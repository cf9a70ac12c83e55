import { createContext, type ReactNode, use } from 'react';
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

import { createStyles } from './theme/create-styles';

export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

const IsInListCardContext = createContext(false);

/** A padded surface for any content. */
export function Card({ style, children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.segment, styles.only, styles.padded, style]}>
      <IsInListCardContext value={false}>{children}</IsInListCardContext>
    </View>
  );
}

export function useIsInListCard(): boolean {
  return use(IsInListCardContext);
}

type ListCardProps = {
  /** The part of a card that one item of a virtualised list draws. */
  position?: RowPosition;
  children: ReactNode;
};

/** A surface for rows. Each row draws a divider above itself, and the card clips that of its first row. */
export function ListCard({ position = 'only', children }: ListCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles[position]]}>
      <View style={styles.clip}>
        <View style={hasTopEdge(position) && styles.dividerOffset}>
          <IsInListCardContext value={true}>{children}</IsInListCardContext>
        </View>
      </View>
    </View>
  );
}

/** The border and background of the part of a card that the row at `position` draws. */
export function useCardSegmentStyle(position: RowPosition | undefined): StyleProp<ViewStyle> {
  const styles = useStyles();
  return position && [styles.segment, styles[position]];
}

export function hasTopEdge(position: RowPosition | undefined): boolean {
  return position === 'only' || position === 'first';
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors, spacing, radius }) => {
  const top = { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card };
  const bottom = {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  };
  return {
    segment: {
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    only: { ...top, ...bottom },
    first: top,
    middle: {},
    last: bottom,
    padded: { padding: spacing.card, gap: spacing.md },
    clip: { overflow: 'hidden' },
    dividerOffset: { marginTop: -1 },
    divider: { height: 1, backgroundColor: colors.divider },
  };
});
