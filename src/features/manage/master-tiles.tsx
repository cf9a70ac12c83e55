import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MASTER_TABLE_STYLES } from '@/features/masters/master-badge';
import { getMastersHref, LISTED_TABLES } from '@/features/masters/master-routes';
import { Card } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { EqualColumns } from '@/ui/stack';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { Touchable } from '@/ui/touchable';

export function MasterTiles(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <EqualColumns minColumnWidth={96}>
      {LISTED_TABLES.map((table) => (
        <Touchable key={table} onPress={() => router.navigate(getMastersHref(table))} style={styles.button}>
          <Card style={styles.tile}>
            <IconBadge {...MASTER_TABLE_STYLES[table]} />
            <Text variant="secondaryStrong" align="center">
              {t(`masters.tables.${table}.plural`)}
            </Text>
          </Card>
        </Touchable>
      ))}
    </EqualColumns>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingVertical: spacing.card,
  },
}));
