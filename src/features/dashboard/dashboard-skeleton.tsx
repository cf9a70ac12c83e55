import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListSkeleton, Skeleton } from '@/ui/skeleton';
import { EqualColumns } from '@/ui/stack';
import { createStyles } from '@/ui/theme/create-styles';

/** The height of `DashboardHeader` below the status bar, at the default font size. */
const HEADER_HEIGHT = 224;

export function DashboardSkeleton(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.header, { height: insets.top + HEADER_HEIGHT }]}>
        <Skeleton color="headerTile" height={14} width={96} />
        <Skeleton color="headerTile" height={40} width="60%" />
        <EqualColumns>
          <Skeleton color="headerTile" height={62} />
          <Skeleton color="headerTile" height={62} />
        </EqualColumns>
      </View>
      <View style={styles.sectionTitle}>
        <Skeleton height={16} width={96} />
      </View>
      <ListSkeleton rowCount={3} />
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  header: {
    justifyContent: 'flex-end',
    gap: spacing.md,
    marginHorizontal: -spacing.screen,
    padding: spacing.lg,
    backgroundColor: colors.header,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  sectionTitle: { paddingTop: spacing.sm },
}));
