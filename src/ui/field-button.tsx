import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FieldFrame, type FieldMessages, useControlStyles } from './field-frame';
import { Icon, type IconComponent } from './icon';
import { IconButton } from './icon-button';
import type { ViewInstance } from './screen-body';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING } from './theme/metrics';
import { Touchable } from './touchable';

const CLEAR_BUTTON_STYLE = { position: 'absolute', top: 4, right: 0 } as const;

const TOOLBAR_STYLE = { minHeight: MIN_TOUCH_SIZE + 2, gap: 0, paddingRight: SPACING.sm, paddingVertical: 0 };

export type FieldButtonProps = FieldMessages & {
  label: string;
  value?: string | null;
  placeholder?: string;
  onPress?: () => void;
  /** Replaces the trailing icon with a button that empties the field. */
  onClear?: () => void;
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
  onClear,
  icon = ChevronDown,
  isLabelHidden = false,
  isReadOnly = false,
  error,
  hint,
  ref,
}: FieldButtonProps): ReactNode {
  const styles = useControlStyles();
  const { t } = useTranslation();
  const text = value || placeholder;
  const accessibleName = `${label}: ${text}`;
  const boxStyle = [
    styles.control,
    styles.labelled,
    isLabelHidden && TOOLBAR_STYLE,
    error !== undefined && styles.invalid,
  ];
  const body = (
    <View style={styles.body}>
      {!isLabelHidden && <Text variant="caption">{label}</Text>}
      <Text
        weight={value ? 600 : 400}
        color={value ? 'text' : 'textSecondary'}
        numberOfLines={isLabelHidden ? 1 : 2}
      >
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
            onPress?.();
          }}
          style={boxStyle}
        >
          {body}
          {icon && !onClear && <Icon icon={icon} size={18} color="textSecondary" />}
        </Touchable>
      )}
      {onClear && (
        <View style={CLEAR_BUTTON_STYLE}>
          <IconButton icon={X} size={20} label={t('common.remove', { name: label })} onPress={onClear} />
        </View>
      )}
    </FieldFrame>
  );
}
