import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from './theme/metrics';

type StackProps = ViewProps & { gap?: keyof typeof SPACING };

export function Column({ gap = 'md', style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap: SPACING[gap] }, style]} />;
}

type RowProps = StackProps & { isWrapping?: boolean; justify?: ViewStyle['justifyContent'] };

export function Row({ gap = 'sm', isWrapping = false, justify, style, ...props }: RowProps): ReactNode {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    gap: SPACING[gap],
  };
  return <View {...props} style={[rowStyle, style]} />;
}

type EqualColumnsProps = { minColumnWidth?: number; children: ReactNode };

/** Gives each child the same width, and wraps where `minColumnWidth` times the font scale does not fit. */
export function EqualColumns({ minColumnWidth = 130, children }: EqualColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm }}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}
