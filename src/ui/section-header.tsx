import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './button';
import { SplitLine } from './split-line';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { Touchable } from './touchable';

type SectionHeaderProps = { title: string; action?: Action; trailing?: ReactNode };

/** A heading between the cards of a Screen. It sits closer to the card that follows it. */
export function SectionHeader({ title, action, trailing }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  const actionButton = action && (
    <Touchable aria-label={action.label} hitSlop={14} onPress={() => action.onPress()}>
      <Text variant="label" color="link">
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.section}>
      <SplitLine end={actionButton ?? trailing}>
        <Text variant="section" role="heading">
          {title}
        </Text>
      </SplitLine>
    </View>
  );
}

type GroupHeaderProps = { title: string; value?: string; isFirst?: boolean };

/** A small heading above a group of rows in a virtualised list, such as a day and its total. */
export function GroupHeader({ title, value, isFirst }: GroupHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.group, isFirst && styles.firstGroup]}>
      <SplitLine end={value !== undefined && <Text variant="secondary">{value}</Text>}>
        <Text variant="secondaryStrong" weight={700} role="heading">
          {title}
        </Text>
      </SplitLine>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  group: { paddingTop: spacing.card, paddingBottom: 6, paddingHorizontal: 2 },
  firstGroup: { paddingTop: spacing.xs },
}));
