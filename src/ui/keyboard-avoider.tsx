import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type KeyboardAvoidingViewProps } from 'react-native-keyboard-controller';

type KeyboardAvoiderProps = Pick<
  KeyboardAvoidingViewProps,
  'automaticOffset' | 'enabled' | 'style' | 'children'
> & {
  /** The bottom padding that `children` already have, which the keyboard may cover. */
  bottomInset: number;
};

/**
 * Fills its parent and keeps `children` above the keyboard. The parent must start at the top of the window,
 * unless `automaticOffset` is set. Android can measure that offset before the view is attached, and get 0.
 */
export function KeyboardAvoider({ bottomInset, style, ...props }: KeyboardAvoiderProps): ReactNode {
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[{ flex: 1 }, style]}
    />
  );
}
