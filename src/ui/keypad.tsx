import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from './theme/metrics';
import { Touchable } from './touchable';
import { useIsWindowTall } from './use-is-window-tall';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'delete'],
] as const;

export type KeypadKey = (typeof KEY_ROWS)[number][number];

const TALL_KEY_HEIGHTS = { surface: 52, header: 64 };

type KeypadProps = {
  onKeyPress: (key: KeypadKey) => void;
  /** Called on a long press of the delete key. */
  onClear?: () => void;
  hasDecimalPoint?: boolean;
  /** `header` is for the `header` background. */
  tone?: 'surface' | 'header';
  isDisabled?: boolean;
};

export const Keypad = memo(function Keypad({
  onKeyPress,
  onClear,
  hasDecimalPoint = false,
  tone = 'surface',
  isDisabled,
}: KeypadProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWindowTall = useIsWindowTall();
  const height = isWindowTall ? TALL_KEY_HEIGHTS[tone] : MIN_TOUCH_SIZE;
  const color = tone === 'header' ? 'onHeader' : 'text';
  const gapStyle = { gap: isWindowTall ? 8 : 4 };
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': t('common.decimalPoint'),
    delete: t('common.deleteDigit'),
  };

  function renderKey(key: KeypadKey): ReactNode {
    if (key === '.' && !hasDecimalPoint) return <View key={key} style={styles.key} />;
    return (
      <Touchable
        key={key}
        aria-label={labels[key] ?? key}
        isDisabled={isDisabled}
        onPress={() => onKeyPress(key)}
        onLongPress={key === 'delete' ? onClear : undefined}
        style={[styles.key, styles[tone], { height }]}
      >
        {key === 'delete' ? (
          <Icon icon={Delete} size={24} color={color} />
        ) : (
          <Text variant="key" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={gapStyle}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={[styles.row, gapStyle]}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors, radius }) => ({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  surface: { backgroundColor: colors.surfaceMuted },
  header: { backgroundColor: colors.headerTile },
}));
