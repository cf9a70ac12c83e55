import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { createStyles } from './theme/create-styles';

type SplitLineProps = { end?: ReactNode; minStartWidth?: number; style?: ViewStyle; children: ReactNode };

/** `children` at the start and `end` at the end. An `end` that leaves too little width moves to a second line. */
export function SplitLine({ end, minStartWidth = 116, style, children }: SplitLineProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.line, style]}>
      <View style={[styles.start, { flexBasis: minStartWidth * fontScale }]}>{children}</View>
      {end && <View style={styles.end}>{end}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  // With `flexShrink`, Yoga would ignore the `flexBasis` of the only flexible child and never wrap.
  start: { flexGrow: 1, maxWidth: '100%' },
  end: { alignItems: 'flex-end' },
}));
