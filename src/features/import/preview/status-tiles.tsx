import type { ReactNode } from 'react';
import { View } from 'react-native';

import { groupDigits } from '@/core/common/decimal';
import { Text } from '@/ui/text';
import type { TintName } from '@/ui/theme/colors';
import { createStyles } from '@/ui/theme/create-styles';
import { useTheme } from '@/ui/theme/theme';
import { Touchable } from '@/ui/touchable';

type StatusTile<Status> = { status: Status; label: string; count: number; tint: TintName };

type StatusTilesProps<Status> = {
  tiles: StatusTile<Status>[];
  value: Status;
  onChange: (status: Status) => void;
};

/** The row count of each status. A tile also filters the rows below it. */
export function StatusTiles<Status extends string>({
  tiles,
  value,
  onChange,
}: StatusTilesProps<Status>): ReactNode {
  const styles = useStyles();
  const { tints } = useTheme();
  return (
    <View role="tablist" style={styles.tiles}>
      {tiles.map(({ status, label, count, tint }) => {
        const { foreground: color, background } = tints[count === 0 ? 'slate' : tint];
        const isSelected = status === value;
        return (
          <Touchable
            key={status}
            role="tab"
            aria-label={`${count} ${label}`}
            aria-selected={isSelected}
            onPress={() => onChange(status)}
            style={[
              styles.tile,
              { backgroundColor: background, borderColor: isSelected ? color : background },
            ]}
          >
            <Text variant="title" style={{ color }}>
              {groupDigits(String(count), 'thousand')}
            </Text>
            <Text variant="label" style={{ color }}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '30%', padding: 10, borderWidth: 2, borderRadius: radius.card },
}));
