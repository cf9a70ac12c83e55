import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/ui/theme/theme';

const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;
const FURROW_OFFSETS = [0, 22, 46, 72, 100];

/** A sunrise over ploughed fields, which fills its parent. */
export function FieldIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={CONTAINER_STYLE}>
      <Svg width="100%" height="100%" viewBox="0 0 390 190" preserveAspectRatio="xMidYMin slice">
        <Circle cx={264} cy={52} r={46} fill={colors.chartExpense} opacity={0.2} />
        <Circle cx={264} cy={52} r={30} fill={colors.chartExpense} />
        <Path d="M0 50Q110 20 220 56T390 56V190H0Z" fill={colors.headerTile} />
        <Path d="M0 112Q170 58 390 88V190H0Z" fill={colors.accent} />
        {FURROW_OFFSETS.map((offset) => (
          <Path
            key={offset}
            d={`M0 ${132 + offset * 1.6}Q170 ${74 + offset} 390 ${98 + offset * 0.6}`}
            fill="none"
            stroke={colors.headerTile}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray="1 11"
          />
        ))}
      </Svg>
    </View>
  );
}
