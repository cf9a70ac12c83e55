import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ATTENDANCE_STATUSES, type AttendanceStatus } from '@/db/tables/labour';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/theme';

import { ATTENDANCE_TINTS } from './status-style';

type StatusButtonsProps = {
  workerName: string;
  value: AttendanceStatus | null;
  isReadOnly: boolean;
  onPress: (status: AttendanceStatus) => void;
};

/** Not built from Touchable, which would fade the selected status of a read-only row. */
export const StatusButtons = memo(function StatusButtons({
  workerName,
  value,
  isReadOnly,
  onPress,
}: StatusButtonsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tints } = useTheme();
  return (
    <View role="radiogroup" aria-label={workerName} style={styles.group}>
      {ATTENDANCE_STATUSES.map((status) => {
        const isSelected = status === value;
        const label = t(`attendance.statuses.${status}`);
        const fill = status === 'present' ? colors.primary : tints[ATTENDANCE_TINTS[status]].foreground;
        return (
          <Pressable
            key={status}
            role="radio"
            aria-label={`${workerName}: ${label}`}
            aria-checked={isSelected}
            disabled={isReadOnly}
            onPress={() => onPress(status)}
            style={({ pressed }) => [
              styles.button,
              isReadOnly && styles.readOnly,
              isSelected && { backgroundColor: fill, borderColor: fill },
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'surface' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
});

const useStyles = createStyles(({ colors, radius }) => ({
  group: { flexDirection: 'row', gap: 6 },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radius.icon,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  readOnly: { backgroundColor: colors.background, borderColor: colors.background },
  pressed: { opacity: 0.6 },
}));
