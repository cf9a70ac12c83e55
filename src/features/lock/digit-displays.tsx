import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PIN_LENGTH, RECOVERY_CODE_LENGTH } from '@/core/lock/set-pin';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';

const GROUP_PATTERN = /.{4}/g;

export function PinDots({ digitCount }: { digitCount: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('lock.digitProgress', { entered: digitCount, total: PIN_LENGTH })}
      style={styles.dots}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

/** `digits` in groups of four, with a dash for each digit that is still missing. */
export function RecoveryCodeText({ digits }: { digits: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const groups = digits.padEnd(RECOVERY_CODE_LENGTH, '–').match(GROUP_PATTERN) ?? [];
  return (
    <View
      accessible
      role="img"
      aria-label={t('lock.recoveryCode.label', { digits: [...digits].join(' ') })}
      style={styles.code}
    >
      {groups.map((group, index) => (
        <Text key={index} variant="key" weight={700} color="accent" style={styles.codeGroup}>
          {group}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  dots: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.sm },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.accent },
  filledDot: { backgroundColor: colors.accent },
  code: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.headerTile,
  },
  codeGroup: { fontVariant: ['tabular-nums'], letterSpacing: 2 },
}));
