import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/ui/skeleton';
import { Column, EqualColumns } from '@/ui/stack';

/** The outlines of the type control, the amount, the category chips and the first two fields. */
export function EditorSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      <Column gap="xl">
        <Skeleton height={48} />
        <View style={{ alignItems: 'center' }}>
          <Skeleton height={56} width={120} />
        </View>
        <Skeleton height={40} width="80%" />
        <EqualColumns>
          <Skeleton height={56} />
          <Skeleton height={56} />
        </EqualColumns>
      </Column>
    </View>
  );
}
