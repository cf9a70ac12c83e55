import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Amount } from './amount';
import { Bar } from './progress-bar';
import { RowFrame, type RowFrameProps } from './row-frame';
import { SplitLine } from './split-line';
import { Text } from './text';
import type { TintName } from './theme/colors';

type RankedRowProps = RowFrameProps & {
  title: string;
  amount: number;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  tint?: TintName;
  leading?: ReactNode;
  caption?: string;
};

export function RankedRow({
  title,
  amount,
  fraction,
  tint,
  leading,
  caption,
  ...frameProps
}: RankedRowProps): ReactNode {
  return (
    <RowFrame {...frameProps}>
      {leading}
      <View style={{ flex: 1, gap: 5 }}>
        <SplitLine end={<Amount amount={amount} />}>
          <Text variant="bodyStrong">{title}</Text>
        </SplitLine>
        <Bar fraction={fraction} tint={tint} />
        {caption !== undefined && <Text variant="secondary">{caption}</Text>}
      </View>
    </RowFrame>
  );
}
