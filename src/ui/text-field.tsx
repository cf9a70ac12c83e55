import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, type TextInputProps, View } from 'react-native';

import { FieldFrame, type FieldMessages, useControlStyles } from './field-frame';
import { Input, type InputInstance } from './input';
import { Row } from './stack';
import { Text } from './text';

const SINGLE_LINE_STYLE = { minHeight: 22 };
const MULTILINE_STYLE = { minHeight: 66, textAlignVertical: 'top' } as const;

export type TextFieldProps = Omit<TextInputProps, 'style' | 'editable'> &
  FieldMessages & {
    label: string;
    prefix?: string;
    /** A control at the end of the box. */
    accessory?: ReactNode;
    isReadOnly?: boolean;
    ref?: Ref<{ focus: () => void }>;
  };

export function TextField({
  label,
  error,
  hint,
  prefix,
  accessory,
  isReadOnly = false,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useControlStyles();
  const inputRef = useRef<InputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));
  return (
    <FieldFrame error={error} hint={hint}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          styles.control,
          styles.labelled,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          isReadOnly && styles.readOnly,
        ]}
      >
        <View style={styles.body}>
          <Text variant="caption" aria-hidden>
            {label}
          </Text>
          <Row gap="xs">
            {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
            <Input
              {...inputProps}
              ref={inputRef}
              aria-label={label}
              editable={!isReadOnly}
              weight={inputProps.value && !inputProps.multiline ? 600 : 400}
              style={inputProps.multiline ? MULTILINE_STYLE : SINGLE_LINE_STYLE}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
            />
          </Row>
        </View>
        {accessory}
      </Pressable>
    </FieldFrame>
  );
}
