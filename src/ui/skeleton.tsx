import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { ListCard } from './card';
import { RowFrame } from './row-frame';
import type { ColorRole } from './theme/colors';
import { useTheme } from './theme/theme';

type SkeletonProps = { height: number; width?: DimensionValue; radius?: number; color?: ColorRole };

/** A static placeholder: local queries finish too soon for an animation to be seen. */
export function Skeleton({
  height,
  width = '100%',
  radius = Math.min(height / 2, 16),
  color = 'surfaceMuted',
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors[color] }} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowFrame key={index}>
            <Skeleton height={40} width={40} radius={12} />
            <View style={{ flex: 1, gap: 8 }}>
              <Skeleton height={14} width="55%" />
              <Skeleton height={10} width="35%" />
            </View>
          </RowFrame>
        ))}
      </ListCard>
    </View>
  );
}
