import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';
import { createStyles } from './theme/create-styles';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'position'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch; the track only shows its state. */
export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      aria-disabled={isDisabled}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      onPress={isDisabled ? undefined : () => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabledTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.switchTrack },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabledTrack: { opacity: 0.45 },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.surface },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
