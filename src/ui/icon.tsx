import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import type { ColorRole } from './theme/colors';
import { useTheme } from './theme/theme';

export type IconComponent = LucideIcon;

type IconProps = { icon: IconComponent; size?: number; color?: ColorRole };

/** A decorative icon. The adjacent text or the enclosing control provides the accessible name. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} style={{ flexShrink: 0 }} aria-hidden />;
});
