import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

import type { Language } from '@/i18n/language';

export const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const FONT_FAMILIES = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
} as const satisfies Record<number, keyof typeof FONT_SOURCES>;

export type FontWeight = keyof typeof FONT_FAMILIES;

const TEXT_VARIANTS = {
  total: { fontSize: 38, lineHeight: 48, weight: 700 },
  title: { fontSize: 28, lineHeight: 38, weight: 700 },
  key: { fontSize: 24, lineHeight: 32, weight: 500 },
  heading: { fontSize: 20, lineHeight: 27, weight: 700 },
  section: { fontSize: 17, lineHeight: 23, weight: 700 },
  body: { fontSize: 16, lineHeight: 22, weight: 400 },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: 600 },
  label: { fontSize: 15, lineHeight: 20, weight: 600 },
  secondary: { fontSize: 14, lineHeight: 19, weight: 400 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, weight: 600 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400 },
  badge: { fontSize: 13, lineHeight: 18, weight: 600 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const DEVANAGARI_LINE_HEIGHT_RATIO = 1.55;

/**
 * Inter has no Devanagari glyphs, and fallback glyphs ignore the weight of a custom family. Hindi therefore
 * uses the system font, with a line height that fits the vowel signs above and below a letter.
 */
export function getTextStyle(variant: TextVariant, language: Language, weight?: FontWeight): TextStyle {
  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const fontWeight = weight ?? defaultWeight;
  if (language === 'hi') {
    return {
      fontSize,
      lineHeight: Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
      fontWeight: `${fontWeight}`,
    };
  }
  return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[fontWeight] };
}
