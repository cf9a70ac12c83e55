import type { ReactNode } from 'react';

import { Icon, type IconComponent } from './icon';
import type { ColorRole } from './theme/colors';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { Touchable } from './touchable';

const BUTTON_STYLE = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

type IconButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} isDisabled={isDisabled} style={BUTTON_STYLE}>
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}
