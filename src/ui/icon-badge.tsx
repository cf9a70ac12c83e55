import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_COLOURS } from '@/core/common/category-style';

import type { IconComponent } from './icon';
import { Text } from './text';
import type { TintName } from './theme/colors';
import { useTheme } from './theme/theme';

const DEFAULT_SIZE = 40;
const CENTERED_STYLE = { alignItems: 'center', justifyContent: 'center' } as const;

type IconBadgeProps = { icon: IconComponent; tint?: TintName; size?: number };

export const IconBadge = memo(function IconBadge({
  icon: Glyph,
  tint = 'slate',
  size = DEFAULT_SIZE,
}: IconBadgeProps): ReactNode {
  const { foreground, background } = useTheme().tints[tint];
  return (
    <View
      aria-hidden
      style={[
        CENTERED_STYLE,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background },
      ]}
    >
      <Glyph size={size * 0.55} color={foreground} />
    </View>
  );
});

/** A tint that is constant for `text`, for records that have no colour of their own. */
export function getTintForText(text: string): TintName {
  const checksum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return CATEGORY_COLOURS[checksum % CATEGORY_COLOURS.length] ?? 'slate';
}

function getInitials(name: string): string {
  const nameParts = name.split(/\s+/).filter((part) => !part.startsWith('('));
  return nameParts
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = DEFAULT_SIZE }: { name: string; size?: number }): ReactNode {
  const { foreground, background } = useTheme().tints[getTintForText(name)];
  return (
    <View
      aria-hidden
      style={[
        CENTERED_STYLE,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: background },
      ]}
    >
      <Text
        variant={size > DEFAULT_SIZE ? 'heading' : 'secondaryStrong'}
        weight={700}
        allowFontScaling={false}
        style={{ color: foreground }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
