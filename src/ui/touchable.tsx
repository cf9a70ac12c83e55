import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.45 };

export type TouchableProps = Omit<PressableProps, 'style' | 'disabled'> & {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
};

/** The base of every control: a button role, a pressed state and a disabled state. */
export function Touchable({ style, isDisabled = false, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isDisabled && DISABLED_STYLE]}
    />
  );
}
