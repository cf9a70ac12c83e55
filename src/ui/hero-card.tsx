import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Money } from '@/core/common/money';

import { Amount } from './amount';
import { Icon, type IconComponent } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { SPACING } from './theme/metrics';
import { Touchable } from './touchable';

type HeroFigure = { label: string; amount: Money; onPress?: () => void };
export type HeroTile = HeroFigure & { icon?: IconComponent };

type HeroCardProps = HeroFigure & {
  isSigned?: boolean;
  tiles?: HeroTile[];
  /** Makes the card the top of a Screen with `isEdgeToEdge`, with this row above the figure. */
  header?: ReactNode;
  /** Further lines below the figure, in the `onHeaderSecondary` colour. */
  children?: ReactNode;
};

export function HeroCard({
  label,
  amount,
  isSigned,
  onPress,
  tiles,
  header,
  children,
}: HeroCardProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Figure = onPress ? Touchable : View;
  return (
    <View style={[styles.card, !!header && [styles.screenTop, { paddingTop: insets.top + SPACING.sm }]]}>
      {header}
      <View>
        <Figure onPress={onPress}>
          <Text variant="secondary" color="onHeaderSecondary">
            {label}
          </Text>
          <Amount amount={amount} size="total" color="onHeader" isSigned={isSigned} />
        </Figure>
        {children}
      </View>
      {tiles && (
        <View style={styles.tiles}>
          {tiles.map((tile) => (
            <Tile key={tile.label} {...tile} />
          ))}
        </View>
      )}
    </View>
  );
}

function Tile({ label, amount, icon, onPress }: HeroTile): ReactNode {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.tile}>
      <Row gap="xs">
        {icon && <Icon icon={icon} size={16} color="onHeaderSecondary" />}
        <Text variant="secondary" color="onHeaderSecondary" style={styles.tileLabel}>
          {label}
        </Text>
      </Row>
      <Amount amount={amount} size="tile" color="onHeader" />
    </Container>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card + 4,
    backgroundColor: colors.header,
  },
  screenTop: {
    marginHorizontal: -spacing.screen,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  // A tile whose content is wider than half of the card wraps to a line of its own.
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radius.control,
    backgroundColor: colors.headerTile,
  },
  tileLabel: { flexShrink: 1 },
}));
