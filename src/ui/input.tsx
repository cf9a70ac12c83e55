import type { ComponentRef, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLocale } from './locale';
import { useTheme } from './theme/theme';
import { type FontWeight, getTextStyle } from './theme/typography';

export type InputInstance = ComponentRef<typeof TextInput>;
export type InputProps = TextInputProps & { ref?: Ref<InputInstance> };

/** A themed TextInput without a frame. The enclosing frame shows the focus. */
export function Input({ weight, style, ...props }: InputProps & { weight?: FontWeight }): ReactNode {
  const { colors, scheme } = useTheme();
  const { fontSize, fontFamily, fontWeight } = getTextStyle('body', useLocale().language, weight);
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      {...props}
      style={[
        { fontSize, fontFamily, fontWeight, color: colors.text },
        { flex: 1, minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
        style,
      ]}
    />
  );
}
