import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode, Ref } from 'react';
import { Keyboard, View } from 'react-native';

import { FieldFrame, useControlStyles, type FieldMessages } from './field-frame';
import { Icon, type IconComponent } from './icon';
import type { ViewInstance } from './screen-body';
import { Text } from './text';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { Touchable } from './touchable';

export type FieldButtonProps = FieldMessages & {
  label: string;
  value?: string | null;
  placeholder?: string;
  onPress: () => void;
  /** The trailing icon; null for none. */
  icon?: IconComponent | null;
  /** Shows only the value, for a toolbar. */
  isLabelHidden?: boolean;
  isReadOnly?: boolean;
  ref?: Ref<ViewInstance>;
};

/** Looks like a text field and opens a picker. Its accessible name is `label: value`. */
export function FieldButton({
  label,
  value,
  placeholder = '',
  onPress,
  icon = ChevronDown,
  isLabelHidden = false,
  isReadOnly = false,
  error,
  hint,
  ref,
}: FieldButtonProps): ReactNode {
  const styles = useControlStyles();
  const text = value || placeholder;
  const accessibleName = `${label}: ${text}`;
  const boxStyle = [
    styles.control,
    styles.labelled,
    isLabelHidden && { minHeight: MIN_TOUCH_SIZE + 2 },
    error !== undefined && styles.invalid,
  ];
  const body = (
    <View style={styles.body}>
      {!isLabelHidden && <Text variant="caption">{label}</Text>}
      <Text weight={value ? 600 : 400} color={value ? 'text' : 'textSecondary'} numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
  return (
    <FieldFrame ref={ref} error={error} hint={hint}>
      {isReadOnly ? (
        <View accessible aria-label={accessibleName} style={[boxStyle, styles.readOnly]}>
          {body}
        </View>
      ) : (
        <Touchable
          aria-label={accessibleName}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={boxStyle}
        >
          {body}
          {icon && <Icon icon={icon} size={18} color="textSecondary" />}
        </Touchable>
      )}
    </FieldFrame>
  );
}
