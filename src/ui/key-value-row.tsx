import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsInListCard } from './card';
import { RowFrame, type RowFrameProps } from './row-frame';
import { Text } from './text';
import { createStyles } from './theme/create-styles';

type KeyValueRowProps = RowFrameProps & {
  label: string;
  /** Text, or an element such as an Amount. */
  value: ReactNode;
  /** Marks a value that differs from the one it is compared with. */
  isHighlighted?: boolean;
};

/** A compact line in a Card, or a full row in a ListCard. */
export function KeyValueRow({ label, value, isHighlighted, ...frameProps }: KeyValueRowProps): ReactNode {
  const styles = useStyles();
  const isFullRow =
    useIsInListCard() || frameProps.position !== undefined || frameProps.onPress !== undefined;
  const line = (
    <View style={[styles.line, isFullRow && styles.fullLine]}>
      <Text variant="label" weight={400} color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.value, isHighlighted && styles.highlight]}>
        {typeof value === 'string' || typeof value === 'number' ? (
          <Text variant="label" color={isHighlighted ? 'warning' : 'text'} align="right">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
  return isFullRow ? <RowFrame {...frameProps}>{line}</RowFrame> : line;
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
  fullLine: { flex: 1 },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  highlight: {
    marginRight: -7,
    paddingHorizontal: 7,
    borderRadius: radius.badge,
    backgroundColor: colors.warningSurface,
  },
}));
