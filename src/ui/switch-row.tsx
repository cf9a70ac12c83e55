import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';
import { useTheme } from './theme/theme';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'position'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the control; the native switch only shows its state. */
export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      onPress={isDisabled ? undefined : () => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            disabled={isDisabled}
            trackColor={{ false: colors.switchTrack, true: colors.primary }}
            thumbColor={value ? colors.onPrimary : colors.onHeader}
            ios_backgroundColor={colors.switchTrack}
          />
        </View>
      }
    />
  );
}
