import { memo, type ReactNode } from 'react';
import { Text as NativeText, useWindowDimensions } from 'react-native';

import { getMoneyParts, type Money } from '@/core/common/money';

import { useCurrency } from './locale';
import type { ColorRole } from './theme/colors';
import { useTheme } from './theme/theme';
import { FONT_FAMILIES } from './theme/typography';

const SIZES = {
  total: { fontSize: 38, weight: 700, fractionRatio: 0.55 },
  large: { fontSize: 30, weight: 700, fractionRatio: 0.55 },
  tile: { fontSize: 19, weight: 600, fractionRatio: 0.76 },
  row: { fontSize: 16, weight: 600, fractionRatio: 0.82 },
  small: { fontSize: 14, weight: 500, fractionRatio: 1 },
} as const;

/** Upper bound of the mean advance width of the characters of an amount, in em. */
const CHARACTER_WIDTH_EM = 0.6;
/** Screen padding and card padding on both sides. */
const HORIZONTAL_INSET = 64;
const LINE_HEIGHT_RATIO = 1.3;

export type AmountProps = {
  amount: Money;
  size?: keyof typeof SIZES;
  /** Shows a positive amount with `+` and, unless `color` is given, in the income colour. */
  isSigned?: boolean;
  color?: ColorRole;
  isStruckThrough?: boolean;
};

/** One line that is never truncated: the font shrinks when the amount is wider than a card. */
export const Amount = memo(function Amount({
  amount,
  size = 'row',
  isSigned,
  color,
  isStruckThrough,
}: AmountProps): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { sign, symbol, whole, fraction } = getMoneyParts(amount, useCurrency(), { hasPlusSign: isSigned });
  const { fontSize: preferredSize, weight } = SIZES[size];
  // Two font sizes would draw the line at two heights.
  const fractionRatio = isStruckThrough ? 1 : SIZES[size].fractionRatio;

  const mainText = sign + symbol + whole;
  const widthEm = (mainText.length + fraction.length * fractionRatio) * CHARACTER_WIDTH_EM;
  const fontSize = Math.min(preferredSize * fontScale, (width - HORIZONTAL_INSET) / widthEm);
  const defaultColor = isSigned && amount > 0 ? 'income' : 'text';
  return (
    <NativeText
      allowFontScaling={false}
      style={{
        fontSize,
        lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
        fontFamily: FONT_FAMILIES[weight],
        fontVariant: ['tabular-nums'],
        letterSpacing: fontSize * (weight === 700 ? -0.03 : -0.01),
        color: colors[color ?? defaultColor],
        textDecorationLine: isStruckThrough ? 'line-through' : 'none',
        flexShrink: 0,
      }}
    >
      {mainText}
      <NativeText
        allowFontScaling={false}
        style={{ fontSize: fontSize * fractionRatio, fontFamily: FONT_FAMILIES[500], letterSpacing: 0 }}
      >
        {fraction}
      </NativeText>
    </NativeText>
  );
});
